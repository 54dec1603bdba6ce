import { ImpactFeedbackStyle, impactAsync, NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { AudioDevice, Cue } from '../../lib/voice/audio-device';
import { audioSessionSettled } from './audio-session';
import { microphone } from './microphone';
import { play } from './speaker';

const KEEP_AWAKE_TAG = 'voice-note';

const haptics: Record<Cue, () => Promise<void>> = {
  start: () => impactAsync(ImpactFeedbackStyle.Medium),
  lock: () => impactAsync(ImpactFeedbackStyle.Rigid),
  send: () => impactAsync(ImpactFeedbackStyle.Light),
  delete: () => impactAsync(ImpactFeedbackStyle.Heavy),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

let screenChanges: Promise<void> = Promise.resolve();

// A device may lack a vibrator or refuse a wake lock; recording goes on without them.
export const thisAudioDevice: AudioDevice = {
  microphone,
  play,
  released: audioSessionSettled,
  vibrate: (cue: Cue): void => void haptics[cue]().catch(() => undefined),
  keepScreenOn(on: boolean): void {
    screenChanges = screenChanges
      .then(() => (on ? activateKeepAwakeAsync(KEEP_AWAKE_TAG) : deactivateKeepAwake(KEEP_AWAKE_TAG)))
      .catch(() => undefined);
  },
};
