import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, space, themedStyles, tintFor, tintOf, TOUCH, usePalette } from '../theme';
import { Dot } from './Badge';
import { Icon, type Glyph } from './Icon';
import { Tap, type TapProps } from './Tap';
import { Txt } from './Txt';

interface ChipProps {
  label: string;
  /** `#rrggbb`; without one, the label's own tint. */
  color?: string;
  icon?: Glyph;
  onRemove?: () => void;
  removeLabel?: string;
}

/** A label or a tag. With `onRemove` the whole chip is the button. */
export function Chip({ label, color, icon, onRemove, removeLabel }: ChipProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const tint = tintOf(color ?? tintFor(label, palette).dot, palette);
  const chip = (
    <View
      style={[styles.chip, onRemove && styles.large, { backgroundColor: tint.fill, borderColor: tint.edge }]}
    >
      {icon ? <Icon glyph={icon} size={12} color={tint.text} /> : <Dot color={tint.dot} size={6} />}
      <Txt
        variant={onRemove ? 'preview' : 'micro'}
        weight={600}
        numberOfLines={1}
        style={[styles.text, { color: tint.text }]}
      >
        {label}
      </Txt>
      {onRemove && <Icon glyph={X} size={14} color={tint.text} />}
    </View>
  );
  if (!onRemove) return chip;
  return (
    <Tap aria-label={removeLabel} onPress={onRemove} style={styles.target}>
      {chip}
    </Tap>
  );
}

interface FilterChipProps extends Omit<TapProps, 'children' | 'style'> {
  label: string;
  color?: string;
  icon?: Glyph;
  trailingIcon?: Glyph;
  /** A count or the like, after the label. */
  detail?: string;
}

export function FilterChip({
  label,
  color,
  icon,
  trailingIcon,
  detail,
  ...tap
}: FilterChipProps): ReactElement {
  const styles = useStyles();
  const tone = tap.selected ? 'onFill' : 'inkSoft';
  return (
    <Tap {...tap} style={styles.target}>
      <View style={[styles.chip, styles.large, trailingIcon && styles.menu, tap.selected && styles.selected]}>
        {icon && <Icon glyph={icon} size={14} tone={tone} />}
        {!icon && color ? (
          <View style={tap.selected && styles.ring}>
            <Dot color={color} />
          </View>
        ) : null}
        <Txt variant="preview" weight={600} tone={tone} numberOfLines={1} style={styles.text}>
          {label}
        </Txt>
        {detail !== undefined && (
          <Txt variant="preview" tone={tap.selected ? 'onFillSoft' : 'inkFaint'}>
            {detail}
          </Txt>
        )}
        {trailingIcon && <Icon glyph={trailingIcon} size={14} tone={tone} />}
      </View>
    </Tap>
  );
}

const useStyles = themedStyles((palette) => ({
  target: { minHeight: TOUCH, minWidth: TOUCH, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    minHeight: 22,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    paddingHorizontal: space.sm,
    borderWidth: 1,
    borderRadius: radius.round,
    borderColor: palette.edge,
    backgroundColor: palette.panel,
  },
  large: { minHeight: 32, gap: 6, paddingHorizontal: space.md },
  menu: { gap: 5, paddingStart: 10, paddingEnd: 6 },
  selected: { backgroundColor: palette.accentFill, borderColor: palette.accentFill },
  ring: { borderRadius: radius.round, boxShadow: `0 0 0 2px ${palette.onFill}` },
  text: { flexShrink: 1 },
}));
