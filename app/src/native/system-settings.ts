import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { Linking, Platform } from 'react-native';

/** Opens this app's page in the system settings, where permissions are given. Null where there is no such page. */
export const openSystemSettings: (() => Promise<void>) | null = async (): Promise<void> => {
  if (Platform.OS !== 'android') return Linking.openSettings();
  await startActivityAsync(ActivityAction.APPLICATION_DETAILS_SETTINGS, {
    data: `package:${Constants.expoConfig?.android?.package}`,
  });
};
