import { BackHandler, Platform } from 'react-native';

/** Takes over Android's Back button, until the function returned is called. */
export function onHardwareBack(goBack: () => void): (() => void) | undefined {
  if (Platform.OS !== 'android') return undefined;
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    goBack();
    return true;
  });
  return () => subscription.remove();
}
