import { useWindowDimensions } from 'react-native';

/** True on a small phone, where a full-sized keypad or picture would push the call's buttons off the screen. */
export function useShortWindow(): boolean {
  return useWindowDimensions().height < 760;
}
