import type { DeviceLabel } from '@staff-messaging/contract/auth';
import { modelName } from 'expo-device';
import { Platform } from 'react-native';

export const configuredServerUrl: string = process.env.EXPO_PUBLIC_SERVER_URL ?? '';

export const installationLabel: DeviceLabel =
  Platform.OS === 'ios'
    ? { platform: 'ios', name: modelName || 'iPhone' }
    : { platform: 'android', name: modelName || 'Android' };
