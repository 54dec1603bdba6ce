import notifee, { AndroidForegroundServiceType, AndroidImportance } from '@notifee/react-native';
import { callTiming } from '@staff-messaging/contract/calls';
import { Platform, Vibration } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import type { CallAudio, CallDevice, OngoingNotice } from '../../lib/calls/call-device';
import { takingTurns } from '../../lib/in-turn';
import { bestEffort } from '../../lib/lifetime';

/** The tones that `plugins/calls.js` puts in the app. */
const OUR_TONE = '_BUNDLE_';
/** As long as a call can ring, in beats of three seconds, since the library does not repeat a pattern. */
const BUZZES = [0, ...Array.from({ length: callTiming.ringMs / 3000 }, () => [1000, 2000]).flat()];

// The service runs until it is stopped.
if (Platform.OS === 'android') notifee.registerForegroundService(() => new Promise(() => undefined));

const inTurn = takingTurns();

async function startService({ id, title }: OngoingNotice): Promise<void> {
  const channelId = await notifee.createChannel({
    id: 'ongoing-call',
    name: title,
    importance: AndroidImportance.LOW,
  });
  await notifee.displayNotification({
    id,
    title,
    android: {
      channelId,
      smallIcon: 'notification_icon',
      ongoing: true,
      asForegroundService: true,
      foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MICROPHONE],
      pressAction: { id: 'default' },
    },
  });
}

export const ring: CallDevice['ring'] = (style) => {
  // The library's ringtone ends the audio of a call that is under way.
  if (style === 'gently') {
    Vibration.vibrate();
    return () => undefined;
  }
  // It obeys the silent switch and the ringer's volume. Android stops it by itself, as timers sleep in the background.
  InCallManager.startRingtone(OUR_TONE, BUZZES, 'default', callTiming.ringMs / 1000);
  return () => InCallManager.stopRingtone();
};

/** react-native-webrtc does no routing. This gives the earpiece, wired headsets and the proximity sensor. */
export function takeAudio(notice: OngoingNotice): CallAudio {
  InCallManager.start({ media: 'audio' });
  if (Platform.OS === 'android') bestEffort(inTurn(() => startService(notice)));
  return {
    setRingback: (on) => (on ? InCallManager.startRingback(OUR_TONE) : InCallManager.stopRingback()),
    setSpeaker(on): void {
      // Only on Android does the library stop blanking the screen under a hand while on Speaker.
      if (Platform.OS === 'ios') InCallManager[on ? 'stopProximitySensor' : 'startProximitySensor']();
      // `false` would force the earpiece even with a headset in; anything else leaves the choice to the phone.
      InCallManager.setForceSpeakerphoneOn((on || undefined) as boolean);
    },
    release(): void {
      InCallManager.stop();
      if (Platform.OS === 'android') bestEffort(inTurn(() => notifee.stopForegroundService()));
    },
  };
}
