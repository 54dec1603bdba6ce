import type { ReactElement } from 'react';
import { radius, themedStyles, TOUCH, type Tone } from '../theme';
import { Icon, type Glyph } from './Icon';
import { Tap, type TapProps } from './Tap';

const tones = { plain: 'inkSoft', outline: 'inkSoft', filled: 'onFill', danger: 'danger' } as const;

interface IconButtonProps extends Omit<TapProps, 'children'> {
  icon: Glyph;
  /** What a screen reader calls it. */
  label: string;
  variant?: keyof typeof tones;
  tone?: Tone;
  mirror?: boolean;
}

export function IconButton(props: IconButtonProps): ReactElement {
  const { icon, label, variant = 'plain', tone = tones[variant], mirror, style, ...rest } = props;
  const styles = useStyles();
  return (
    <Tap
      aria-label={label}
      {...rest}
      style={[
        styles.plain,
        styles[variant],
        rest.selected && styles.selected,
        rest.disabled && styles.disabled,
        style,
      ]}
    >
      <Icon glyph={icon} tone={rest.selected ? 'accent' : tone} mirror={mirror} />
    </Tap>
  );
}

const useStyles = themedStyles((palette) => ({
  plain: {
    width: TOUCH,
    height: TOUCH,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outline: { borderWidth: 1, borderColor: palette.edge, backgroundColor: palette.panel },
  filled: { backgroundColor: palette.accentFill },
  danger: { backgroundColor: palette.dangerWash },
  selected: { backgroundColor: palette.accentWash, borderColor: palette.accent },
  disabled: { opacity: 0.4 },
}));
