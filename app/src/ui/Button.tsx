import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { BAR_GROWTH, hasLargeText, radius, space, TOUCH, usePalette, type Tone } from '../theme';
import { Icon, type Glyph } from './Icon';
import { Tap, type TapProps } from './Tap';
import { Txt } from './Txt';

interface Colors {
  text: Tone;
  fill?: Tone;
  edge?: Tone;
}

const variants = {
  primary: { text: 'onFill', fill: 'accentFill' },
  secondary: { text: 'accent', fill: 'panel', edge: 'edge' },
  soft: { text: 'accent', fill: 'accentWash' },
  danger: { text: 'onFill', fill: 'dangerFill' },
  dangerOutline: { text: 'danger', fill: 'panel', edge: 'dangerEdge' },
  link: { text: 'accent' },
  dangerLink: { text: 'danger' },
} satisfies Record<string, Colors>;

interface ButtonProps extends Omit<TapProps, 'children'> {
  label: string;
  variant?: keyof typeof variants;
  /** Replaces the variant's text colour. */
  tone?: Tone;
  icon?: Glyph;
  pill?: boolean;
  small?: boolean;
  busy?: boolean;
  /** Beside a title, where large text must leave that some room. */
  inBar?: boolean;
}

export function Button(props: ButtonProps): ReactElement {
  const {
    label,
    variant = 'primary',
    tone,
    icon,
    pill,
    small,
    busy,
    inBar,
    disabled,
    style,
    ...rest
  } = props;
  const palette = usePalette();
  const usual: Colors = variants[variant];
  const { text, fill, edge }: Colors = disabled
    ? { text: 'inkFaint', fill: usual.fill && 'disabledFill' }
    : { ...usual, text: tone ?? usual.text };
  const compact = small || !fill;
  return (
    <Tap
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      {...rest}
      style={[
        styles.button,
        compact && styles.compact,
        pill && styles.pill,
        fill ? { backgroundColor: palette[fill] } : styles.bare,
        edge && { borderWidth: 1, borderColor: palette[edge] },
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator color={palette[text]} />
      ) : (
        icon && !hasLargeText() && <Icon glyph={icon} size={18} tone={text} />
      )}
      <Txt
        variant={compact ? 'control' : 'name'}
        tone={text}
        center
        maxFontSizeMultiplier={inBar ? BAR_GROWTH : undefined}
        style={styles.label}
      >
        {label}
      </Txt>
    </Tap>
  );
}

/** For two buttons side by side, which go one under the other where their labels don't fit. */
export const buttonPair = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  half: { flexGrow: 1, minWidth: '47%', maxWidth: '100%', paddingHorizontal: space.md },
});

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    minWidth: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.field,
  },
  compact: { minHeight: TOUCH },
  // Round on one line. Fully round corners would cut into a label of several.
  pill: { borderRadius: 25 },
  bare: { paddingHorizontal: space.xs, gap: 6 },
  label: { flexShrink: 1 },
});
