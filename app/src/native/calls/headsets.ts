import { PermissionsAndroid, Platform } from 'react-native';

const ANDROID_12 = 31;

/** Without this, react-native-incall-manager passes over Bluetooth headsets. A call goes ahead whatever the answer. */
export async function askForHeadsets(): Promise<void> {
  if (Platform.OS !== 'android' || Platform.Version < ANDROID_12) return;
  await PermissionsAndroid.request('android.permission.BLUETOOTH_CONNECT').catch(() => undefined);
}
