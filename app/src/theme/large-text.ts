import { Platform, StyleSheet, type StyleProp, type TextStyle } from 'react-native';
import type { typeScale } from './metrics';
import { textScale } from './text-scale';

/** From here on, parts that sat side by side go one under the other. */
export function hasLargeText(): boolean {
  return textScale() >= 1.5;
}

/** The most that text grows in a bar or a badge, which would otherwise leave no room for the content. */
export const BAR_GROWTH = 1.4;

/** Titles start large and grow less, as the platforms' own do. Messages grow as far as a phone goes. */
const growth: Partial<Record<keyof typeof typeScale, number>> = {
  display: 1.3,
  title: 1.35,
  heading: 1.7,
  body: 4,
};

export function mostGrowthOf(variant: keyof typeof typeScale): number {
  return growth[variant] ?? 2;
}

/** A phone scales text by itself. This does the same in a browser, whose setting leaves pixel sizes alone. */
export function scaledText(style: StyleProp<TextStyle>, mostGrowth: number): StyleProp<TextStyle> {
  if (Platform.OS !== 'web' || textScale() === 1) return style;
  const scale = Math.min(textScale(), mostGrowth);
  const { fontSize, lineHeight } = StyleSheet.flatten(style) ?? {};
  return [style, { fontSize: fontSize && fontSize * scale, lineHeight: lineHeight && lineHeight * scale }];
}
