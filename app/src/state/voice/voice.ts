import { atEnd } from '../../lib/lifetime';
import type { AudioDevice } from '../../lib/voice/audio-device';
import { thisAudioDevice } from '../../native/voice/this-audio-device';
import { attached } from '../attached';
import type { UserSession } from '../user-session';
import { createPlayer, type Player } from './player';
import { createRecorder, type Recorder } from './recorder';

export type Voice = {
  recorder: Recorder;
  player: Player;
  /** For a call: a recording becomes a draft and playback stops. Resolves once the audio hardware is free. */
  silence(): Promise<void>;
};

function createVoice(session: UserSession, audio: AudioDevice): Voice {
  const recorder = createRecorder(session, audio);
  const player = createPlayer(session.storage, audio);

  async function silence(): Promise<void> {
    player.pause();
    await recorder.interrupt();
    await audio.released();
  }

  // The speaker is never on together with the microphone. Whichever was asked for last wins.
  recorder.store.subscribe((now, before) => {
    if (now.recording && !before.recording) player.pause();
  });
  player.store.subscribe((now, before) => {
    if (now.current && !before.current) recorder.pause();
  });

  atEnd(
    session.signal,
    () => void silence(),
    session.device.foreground.subscribe((shown) => {
      if (!shown) void silence();
    }),
    session.workspaces.store.subscribe((now, before) => {
      if (now.current !== before.current) void silence();
    }),
  );

  return { recorder, player, silence };
}

export const voiceOf = attached((session: UserSession): Voice => createVoice(session, thisAudioDevice));
