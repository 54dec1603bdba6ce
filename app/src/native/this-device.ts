import { randomUUID } from 'expo-crypto';
import type { Device } from '../lib/device';
import { watchForeground, watchNetwork } from './device-flags';
import { configuredServerUrl, installationLabel } from './installation';
import { keyValue } from './key-value';
import { localFiles } from './local-files';
import { secrets } from './secrets';
import { tabs } from './tabs';

export function thisDevice(): Device {
  return {
    serverUrl: configuredServerUrl.replace(/\/$/, ''),
    label: installationLabel,
    storage: keyValue,
    secrets,
    files: localFiles,
    tabs,
    network: watchNetwork(),
    foreground: watchForeground(),
    newId: randomUUID,
  };
}
