import { BackHandler, Platform } from 'react-native';

/** Takes over Android's Back button, for a screen that is outside the navigator. */
export function onHardwareBack(goBack: () => void): (() => void) | undefined {
  if (Platform.OS !== 'android') return undefined;
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    goBack();
    return true;
  });
  return () => subscription.remove();
}
