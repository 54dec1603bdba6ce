import { PixelRatio } from 'react-native';

/** How much larger than usual the person has asked for text to be. */
export function textScale(): number {
  return PixelRatio.getFontScale();
}
