import { bestEffort } from '../lib/lifetime';
import { openSystemSettings } from '../native/system-settings';

/** Opens the app's page in the system settings. Null in a browser, which has to be told in words. */
export function useSystemSettings(): (() => void) | null {
  const open = openSystemSettings;
  return open && ((): void => bestEffort(open()));
}
