import { useEffect, useState } from 'react';
import { useUserSession } from '../../auth/contexts';
import { bestEffort } from '../../lib/lifetime';
import { isEngaged } from '../../state/calls/call-state';
import { callsOf } from '../../state/calls/calls';
import { voiceOf } from '../../state/voice/voice';

export interface Viewer {
  viewing: boolean;
  open(): void;
  close(): void;
}

/**
 * Whether a photo or a video fills the screen. On iOS a video takes the audio session for playback alone, which
 * would cut the microphone. So a recording first becomes a draft, and a call keeps the video closed.
 */
export function useViewer(video: boolean): Viewer {
  const session = useUserSession();
  const [viewing, setViewing] = useState(false);
  useEffect(() => {
    if (!video || !viewing) return undefined;
    return callsOf(session).store.subscribe((calls) => isEngaged(calls) && setViewing(false));
  }, [session, video, viewing]);

  async function openVideo(): Promise<void> {
    await voiceOf(session).silence();
    const { store } = callsOf(session);
    if (isEngaged(store.getState())) store.setState({ notice: { kind: 'inCall' } });
    else setViewing(true);
  }

  return {
    viewing,
    open: () => (video ? bestEffort(openVideo()) : setViewing(true)),
    close: () => setViewing(false),
  };
}
