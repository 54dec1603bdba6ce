import type { StoreApi } from 'zustand/vanilla';
import { i18n } from '../../i18n';
import type { CallAudio, CallDevice } from '../../lib/calls/call-device';
import { takingTurns } from '../../lib/in-turn';
import { bestEffort } from '../../lib/lifetime';
import type { UserSession } from '../sessions';
import { voiceOf } from '../voice/voice';
import { isEngaged, type CallsState } from './call-state';

/**
 * Keeps the ringtone and the phone's audio in step with the calls, and voice notes out of their way.
 * Returns a function that resolves once the audio has caught up.
 */
export function followWithSound(
  session: UserSession,
  store: StoreApi<CallsState>,
  device: CallDevice,
): () => Promise<void> {
  const voice = voiceOf(session);
  const inTurn = takingTurns();
  let bell: { style: 'aloud' | 'gently'; id: string; stop(): void } | null = null;
  let audio: { route: CallAudio; ringback: boolean; speaker: boolean } | null = null;
  const engaged = (): boolean => isEngaged(store.getState());

  async function catchUp(): Promise<void> {
    // A recording hands the audio session back as it stops, which would undo all that follows.
    if (engaged() && !bell && !audio) await voice.silence();
    const { held, ringing } = store.getState();
    const id = ringing.find((call) => call.id !== held?.id)?.id;
    const style = held ? 'gently' : 'aloud';
    if (bell && (bell.id !== id || bell.style !== style)) {
      bell.stop();
      bell = null;
    }
    if (held) {
      const notice = { id: `${session.userId}/${held.workspaceId}`, title: i18n.t('calls.company') };
      audio ??= { route: device.takeAudio(notice), ringback: false, speaker: false };
      const ringback = held.phase === 'ringing';
      if (ringback !== audio.ringback) audio.route.setRingback(ringback);
      if (held.speaker !== audio.speaker) audio.route.setSpeaker(held.speaker);
      audio = { ...audio, ringback, speaker: held.speaker };
    } else {
      audio?.route.release();
      audio = null;
    }
    if (id) bell ??= { id, style, stop: device.ring(style) };
  }

  /** A voice note would take the call's microphone or its route. This runs before it reaches the hardware. */
  function refuseVoiceNote(): void {
    if (!engaged()) return;
    bestEffort(Promise.resolve().then(voice.silence));
    store.setState({ notice: { kind: 'inCall' } });
  }

  store.subscribe(() => bestEffort(inTurn(catchUp)));
  voice.recorder.store.subscribe((now, before) => now.recording && !before.recording && refuseVoiceNote());
  voice.player.store.subscribe((now, before) => now.current && !before.current && refuseVoiceNote());
  return () => inTurn(catchUp);
}
