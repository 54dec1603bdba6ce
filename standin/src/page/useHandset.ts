import { useEffect, useState } from 'react';
import type { ShownCall } from '../site/view';
import { CallAudio } from './call-audio';
import { answerCall, hangUpCall, ringNumber } from './site-api';

export interface Handset {
  /** The sound of each call that this tab is on. */
  audio: ReadonlyMap<string, CallAudio>;
  busy: boolean;
  failure: string | undefined;
  ring: (numberId: string, from: string | null) => void;
  answer: (call: ShownCall) => void;
  hangUp: (call: ShownCall, reason?: string) => void;
}

export function useHandset(calls: ShownCall[], sendsTone: boolean): Handset {
  const [audio] = useState(() => new Map<string, CallAudio>());
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<string>();
  const report = (error: Error): void => setFailure(error.message);

  useEffect(() => {
    for (const { id, state, caller, sdp } of calls) {
      if (caller === 'customer' && sdp) audio.get(id)?.takeAnswer(sdp).catch(report);
      if (state !== 'over') continue;
      audio.get(id)?.close();
      audio.delete(id);
    }
  }, [audio, calls]);

  useEffect(() => {
    const hangUpAll = (): void => audio.forEach((_sound, id) => void hangUpCall(id));
    addEventListener('pagehide', hangUpAll);
    return () => removeEventListener('pagehide', hangUpAll);
  }, [audio]);

  function connect(id: string, send: (sound: CallAudio) => Promise<void>): void {
    const sound = new CallAudio(sendsTone);
    audio.set(id, sound);
    setFailure(undefined);
    setBusy(true);
    send(sound)
      .catch((error: Error) => {
        if (audio.delete(id)) sound.close();
        report(error);
      })
      .finally(() => setBusy(false));
  }

  return {
    audio,
    busy,
    failure,
    ring(numberId, from) {
      const id = crypto.randomUUID();
      connect(id, async (sound) => ringNumber({ id, numberId, from, sdp: await sound.describe() }));
    },
    answer: ({ id, sdp }) =>
      connect(id, async (sound) => answerCall(id, sdp ? await sound.describe(sdp) : undefined)),
    hangUp: ({ id }, reason) => void hangUpCall(id, reason).catch(report),
  };
}
