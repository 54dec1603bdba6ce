import { useUserSession } from '../../auth/contexts';
import { voiceOf, type Voice } from '../../state/voice/voice';

export function useVoice(): Voice {
  return voiceOf(useUserSession());
}
