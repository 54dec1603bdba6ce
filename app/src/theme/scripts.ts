import { StyleSheet, type TextStyle } from 'react-native';
import { typeScale } from './metrics';

type Scale = Record<keyof typeof typeScale, TextStyle>;

/** Inter's tight headings would break joined letters and crowd square ones, so these have no letter-spacing. */
function withLeading(least: number): Scale {
  const entries = Object.entries(typeScale).map(([variant, { fontSize, fontWeight, lineHeight }]) => [
    variant,
    { fontSize, fontWeight, lineHeight: Math.max(lineHeight, Math.ceil(fontSize * least)) },
  ]);
  return StyleSheet.create(Object.fromEntries(entries) as Scale);
}

const latin: Scale = StyleSheet.create(typeScale);
const square = withLeading(1.35);
/** A phone cuts off whatever reaches above or below a line, as these scripts' marks and tails do. */
const tall = withLeading(1.55);

const scales: Record<string, Scale> = {
  ar: tall,
  bn: tall,
  fa: tall,
  hi: tall,
  ta: tall,
  th: tall,
  ur: withLeading(1.7),
  he: square,
  ja: square,
  ko: square,
  vi: square,
  'zh-Hans': square,
  'zh-Hant': square,
};

export function typeScaleFor(locale: string): Scale {
  return scales[locale] ?? latin;
}
