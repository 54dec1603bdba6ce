import type { DeviceLabel } from '@staff-messaging/contract/auth';
import { osName } from 'expo-device';

export const configuredServerUrl: string = process.env.EXPO_PUBLIC_SERVER_URL || location.origin;

export const installationLabel: DeviceLabel = { platform: 'web', name: osName || 'Web' };
