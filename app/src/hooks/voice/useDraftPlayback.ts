import { useEffect } from 'react';
import { useUserSession } from '../../auth/contexts';
import type { Draft } from '../../state/drafts';
import { localNote } from '../../state/voice/playables';
import { usePlayback, type Playback } from './usePlayback';
import { useVoice } from './useVoice';

/** Plays a draft, or a note that waits in the outbox, for as long as it is on screen. */
export function useDraftPlayback({ id, files = [] }: Pick<Draft, 'id' | 'files'>): Playback {
  const { player } = useVoice();
  useEffect(
    () => (): void => {
      if (player.store.getState().current?.id === id) player.pause();
    },
    [player, id],
  );
  return usePlayback(localNote(id, useUserSession().files, files));
}
