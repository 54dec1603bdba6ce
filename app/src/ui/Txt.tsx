import { createContext, useContext, type ReactElement } from 'react';
import { Platform, StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';
import { i18n } from '../i18n';
import { keepLeftToRight, layoutDirection, type Direction } from '../i18n/direction';
import {
  fontFamily,
  mostGrowthOf,
  scaledText,
  usePalette,
  type Palette,
  type Tone,
  type typeScale,
} from '../theme';
import { typeScaleFor } from '../theme/scripts';

export interface TxtProps extends TextProps {
  variant?: keyof typeof typeScale;
  tone?: Tone;
  weight?: 400 | 500 | 600 | 700 | 800;
  center?: boolean;
  /** Digits of one width, so that a timer does not jitter. */
  tabular?: boolean;
  /** For something a person wrote, which may run against the layout. */
  direction?: Direction;
}

/** One often stands in for a name. With no letter to go by, a mirrored phone would reverse its groups. */
const PHONE_NUMBER = /^\+\d[\d ()-]*$/;

const InsideText = createContext(false);

/** A browser's left and right are the screen's; a phone swaps them in a right-to-left layout. */
export function startAlignment(direction: Direction = layoutDirection()): TextStyle['textAlign'] {
  return direction === (Platform.OS === 'web' ? 'ltr' : layoutDirection()) ? 'left' : 'right';
}

type Look = Pick<TxtProps, 'variant' | 'tone' | 'weight' | 'center' | 'tabular' | 'direction'>;

const looks = new Map<string, TextStyle>();

/** Each look is made into one style once. Merging its parts again for each text was much of a row's cost. */
function styleOf(look: Look, palette: Palette, nested: boolean): TextStyle {
  const { variant, tone, weight, center, tabular, direction } = look;
  const { language } = i18n;
  const key = `${language} ${palette.dark} ${nested} ${variant} ${tone} ${weight} ${center} ${tabular} ${direction}`;
  const known = looks.get(key);
  if (known) return known;
  const scale = typeScaleFor(language);
  const textAlign = center ? 'center' : startAlignment(direction);
  const { style } = StyleSheet.create<{ style: TextStyle }>({
    style: {
      // Without a least width, a browser lets a long word push out of its row, where a phone breaks it.
      ...(!nested && { minWidth: 0, fontFamily, ...scale.body, color: palette.ink, textAlign }),
      ...(variant && scale[variant]),
      ...(tone && { color: palette[tone] }),
      ...(weight && { fontWeight: weight }),
      ...(direction && { writingDirection: direction }),
      ...(tabular && { fontVariant: ['tabular-nums'] }),
    },
  });
  looks.set(key, style);
  return style;
}

/** Text in the app's type. Inside another `Txt` it inherits whatever it does not set. */
export function Txt(props: TxtProps): ReactElement {
  const { variant, tone, weight, center, tabular, direction, style, children, ...rest } = props;
  const nested = useContext(InsideText);
  const look = styleOf({ variant, tone, weight, center, tabular, direction }, usePalette(), nested);
  const plain = typeof children === 'string';
  const most =
    rest.allowFontScaling === false ? 1 : (rest.maxFontSizeMultiplier ?? mostGrowthOf(variant ?? 'body'));
  const text = (
    <Text
      {...rest}
      maxFontSizeMultiplier={nested ? undefined : most}
      style={scaledText(style ? [look, style] : look, most)}
    >
      {plain && PHONE_NUMBER.test(children) ? keepLeftToRight(children) : children}
    </Text>
  );
  return nested || plain ? text : <InsideText value>{text}</InsideText>;
}
