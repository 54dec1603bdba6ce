import { Platform } from 'react-native';

// Notifee's own JavaScript runs here, its checks included. Only the native module under it is a stand-in.
jest.unmock('@notifee/react-native');

const android = Platform.OS === 'android';
const [DISMISSED, PRESS, HIGH, PRIVATE] = [0, 1, 4, 0];
const EVENT = 'app.notifee.notification-event';
const notice = {
  id: 'dana',
  title: 'Dana & Co',
  body: '<b>1 < 2',
  category: { id: 'messages', name: 'Messages' },
};

function launch(initialNotification = null) {
  jest.resetModules();
  const { AppRegistry, DeviceEventEmitter, NativeModules } = require('react-native');
  const [shown, channels, headless] = [new Map(), new Map(), new Map()];
  jest
    .spyOn(AppRegistry, 'registerHeadlessTask')
    .mockImplementation((name, task) => headless.set(name, task));
  const onAndroid = {
    ANDROID_API_LEVEL: 35,
    createChannel: async (channel) => channels.set(channel.id, channel),
    cancelAllNotificationsWithIds: async (ids) => ids.forEach((id) => shown.delete(id)),
  };
  const native = {
    addListener() {},
    removeListeners() {},
    requestPermission: jest.fn(async () => ({ authorizationStatus: 0 })),
    getInitialNotification: async () => initialNotification,
    getDisplayedNotifications: async () => [...shown].map(([id, notification]) => ({ id, notification })),
    async displayNotification(notification) {
      // Android shows nothing on a channel that does not exist.
      if (!android || channels.has(notification.android.channelId)) shown.set(notification.id, notification);
    },
    ...(android ? onAndroid : { cancelNotification: async (id) => shown.delete(id) }),
  };
  NativeModules.NotifeeApiModule = native;
  const eventOf = (type, id) => ({ type, detail: { notification: { id } } });
  return {
    tray: require('./notice-tray').noticeTray,
    native,
    shown,
    channels,
    inFront: (type, id) => DeviceEventEmitter.emit(EVENT, eventOf(type, id)),
    behind: (type, id) =>
      android
        ? headless.get(EVENT)()(eventOf(type, id))
        : DeviceEventEmitter.emit(`${EVENT}-background`, eventOf(type, id)),
  };
}

test('a notice is shown as plain text, replaced by the next of its conversation, and cleared', async () => {
  const { tray, native, shown, channels } = launch();
  await tray.askPermission();
  expect(native.requestPermission).toHaveBeenCalledTimes(1);
  await tray.show({ ...notice, body: 'Earlier' });
  await tray.show(notice);
  await tray.show({ ...notice, id: 'ben' });

  const onAndroid = {
    title: 'Dana &amp; Co',
    body: '&lt;b>1 &lt; 2',
    android: { smallIcon: 'notification_icon', visibility: PRIVATE, pressAction: { id: 'default' } },
  };
  const onIos = {
    title: notice.title,
    body: notice.body,
    ios: { sound: 'default', foregroundPresentationOptions: { banner: true } },
  };
  expect(shown.get('dana')).toMatchObject(android ? onAndroid : onIos);
  expect([...channels.values()]).toMatchObject(android ? [{ name: 'Messages', importance: HIGH }] : []);
  await tray.dismiss((id) => id === 'dana');
  expect([...shown.keys()]).toEqual(['ben']);
});

test('a tap is heard with the app in front, behind or closed, and a swipe is no tap', async () => {
  const { tray, inFront, behind } = launch({
    notification: { id: 'launcher' },
    pressAction: { id: 'default' },
  });
  await new Promise(setImmediate);
  // iOS sends the launching tap as an event too, so reading it here would open the thread twice.
  expect(tray.tapped.getState()).toBe(android ? 'launcher' : null);
  inFront(PRESS, 'dana');
  inFront(DISMISSED, 'swiped');
  expect(tray.tapped.getState()).toBe('dana');
  await behind(PRESS, 'ben');
  expect(tray.tapped.getState()).toBe('ben');
});
