import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { hasLargeText } from '../theme';

/** True where a full-sized keypad or picture would push the call's buttons off the screen. */
export function useShortWindow(): boolean {
  const { top, bottom } = useSafeAreaInsets();
  return useWindowDimensions().height - top - bottom < 760 || hasLargeText();
}
