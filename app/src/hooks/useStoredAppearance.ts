import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useState } from 'react';
import { Appearance, Platform } from 'react-native';
import { bestEffort } from '../lib/lifetime';
import { readStored } from '../lib/stored-json';
import { keyValue } from '../native/key-value';
import { changeAppearance, useAppearance, type AppearanceChoice, type Palette } from '../theme';

const KEY = 'appearance';

/** Keeps the choice of theme and avatars on this device. False until it is read, so the wrong theme never flashes. */
export function useStoredAppearance({ canvas }: Palette): boolean {
  const [ready, setReady] = useState(false);
  const scheme = useAppearance((appearance) => appearance.scheme);

  useEffect(() => {
    bestEffort(
      readStored<AppearanceChoice>(keyValue, KEY)
        .then((stored) => changeAppearance(stored ?? {}))
        .finally(() => setReady(true)),
    );
    return useAppearance.subscribe((choice) => bestEffort(keyValue.set(KEY, JSON.stringify(choice))));
  }, []);

  // The phone's own pickers and menus, and the window behind the app, follow the choice too.
  useEffect(() => {
    if (Platform.OS !== 'web') Appearance.setColorScheme(scheme === 'system' ? 'unspecified' : scheme);
  }, [scheme]);
  useEffect(() => bestEffort(setBackgroundColorAsync(canvas)), [canvas]);

  return ready;
}
