import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { radius, space, TOUCH, usePalette, type Tone } from '../theme';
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
}

export function Button(props: ButtonProps): ReactElement {
  const { label, variant = 'primary', tone, icon, pill, small, busy, disabled, style, ...rest } = props;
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
        icon && <Icon glyph={icon} size={18} tone={text} />
      )}
      <Txt variant={compact ? 'control' : 'name'} tone={text} center style={styles.label}>
        {label}
      </Txt>
    </Tap>
  );
}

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
  pill: { borderRadius: radius.round },
  bare: { paddingHorizontal: space.xs, gap: 6 },
  label: { flexShrink: 1 },
});
