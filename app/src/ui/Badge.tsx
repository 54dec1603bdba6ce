import Check from 'lucide-react-native/icons/check';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { numberText } from '../i18n/format';
import { BAR_GROWTH, radius, themedStyles, usePalette, type Tone } from '../theme';
import { Icon, type Glyph } from './Icon';
import { Txt } from './Txt';

export function Dot({ color, size = 8 }: { color: string; size?: number }): ReactElement {
  return <View style={{ width: size, height: size, borderRadius: size / 2, backgroundColor: color }} />;
}

function countText(count: number): string {
  return count > 99 ? `${numberText(99)}+` : numberText(count);
}

export const CountBadge = memo(function CountBadge({ count }: { count: number }): ReactElement | null {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View style={styles.count}>
      <Txt variant="micro" weight={700} tone="onFill" center maxFontSizeMultiplier={BAR_GROWTH}>
        {countText(count)}
      </Txt>
    </View>
  );
});

interface PillProps {
  label: string;
  icon?: Glyph;
  tone?: Tone;
  wash?: Tone;
}

/** A short fact that can't be tapped: a role, a day, the time left to reply. */
export function Pill({ label, icon, tone = 'inkSoft', wash = 'well' }: PillProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View style={[styles.pill, { backgroundColor: palette[wash] }]}>
      {icon && <Icon glyph={icon} size={14} tone={tone} />}
      <Txt variant="caption" weight={600} tone={tone} style={styles.pillText}>
        {label}
      </Txt>
    </View>
  );
}

export function CheckMark({ checked }: { checked: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.mark, checked && styles.checked]}>
      {checked && <Icon glyph={Check} size={15} tone="onFill" />}
    </View>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round } as const;

const useStyles = themedStyles((palette) => ({
  count: {
    ...centred,
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 5,
    backgroundColor: palette.accentFill,
  },
  pill: {
    ...centred,
    flexShrink: 1,
    flexDirection: 'row',
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: radius.toast,
  },
  pillText: { flexShrink: 1 },
  mark: { ...centred, width: 24, height: 24, borderWidth: 1.5, borderColor: palette.fieldEdge },
  checked: { borderColor: palette.accentFill, backgroundColor: palette.accentFill },
}));
