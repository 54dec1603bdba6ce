import notifee, { AndroidImportance, AndroidVisibility, EventType, type Event } from '@notifee/react-native';
import { Platform } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { bestEffort } from '../lib/lifetime';
import type { NoticeTray } from '../lib/notice-tray';

const tapped = createStore<string | null>(() => null);

async function takeEvent({ type, detail }: Event): Promise<void> {
  if (type === EventType.PRESS) tapped.setState(detail.notification?.id ?? null);
}

notifee.onForegroundEvent(takeEvent);
notifee.onBackgroundEvent(takeEvent);
// iOS reports the tap that launched the app as an ordinary event.
if (Platform.OS === 'android') {
  bestEffort(
    notifee.getInitialNotification().then((first) => first && tapped.setState(first.notification.id ?? null)),
  );
}

/** On Android, Notifee reads a title and a body as HTML. */
const literal = (text: string): string =>
  Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;

export const noticeTray: NoticeTray = {
  tapped,
  async askPermission() {
    await notifee.requestPermission();
  },
  async show({ id, title, body, category }) {
    await notifee.createChannel({ ...category, importance: AndroidImportance.HIGH, sound: 'default' });
    await notifee.displayNotification({
      id,
      title: literal(title),
      body: literal(body),
      android: {
        channelId: category.id,
        // Put in the build by plugins/notification-icon.js.
        smallIcon: 'notification_icon',
        pressAction: { id: 'default' },
        visibility: AndroidVisibility.PRIVATE,
      },
      ios: { sound: 'default' },
    });
  },
  async dismiss(matches) {
    for (const { id } of await notifee.getDisplayedNotifications()) {
      if (id && matches(id)) await notifee.cancelNotification(id);
    }
  },
};
