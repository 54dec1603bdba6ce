import { createContext, useContext, type ReactElement } from 'react';
import { Platform, StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';
import { i18n } from '../i18n';
import { keepLeftToRight, layoutDirection, type Direction } from '../i18n/direction';
import { fontFamily, usePalette, type Tone, type typeScale } from '../theme';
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

/** Text in the app's type. Inside another `Txt` it inherits whatever it does not set. */
export function Txt({
  variant,
  tone,
  weight,
  center,
  tabular,
  direction,
  style,
  children,
  ...rest
}: TxtProps): ReactElement {
  const palette = usePalette();
  const nested = useContext(InsideText);
  const scale = typeScaleFor(i18n.language);
  const text = (
    <Text
      {...rest}
      style={[
        !nested && [
          styles.base,
          scale.body,
          { color: palette.ink, textAlign: center ? 'center' : startAlignment(direction) },
        ],
        variant && scale[variant],
        tone && { color: palette[tone] },
        weight && { fontWeight: weight },
        direction && { writingDirection: direction },
        tabular && styles.tabular,
        style,
      ]}
    >
      {typeof children === 'string' && PHONE_NUMBER.test(children) ? keepLeftToRight(children) : children}
    </Text>
  );
  return nested ? text : <InsideText value>{text}</InsideText>;
}

const styles = StyleSheet.create({
  base: { fontFamily },
  tabular: { fontVariant: ['tabular-nums'] },
});
