import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { Switch, View } from 'react-native';
import { hasLargeText, radius, space, textScale, themedStyles, usePalette } from '../theme';
import { CheckMark } from './Badge';
import { Icon, IconDisc, type Glyph } from './Icon';
import { Tap } from './Tap';
import { Txt } from './Txt';

interface RowContent {
  title: string;
  subtitle?: string;
  icon?: Glyph;
  leading?: ReactNode;
  trailing?: ReactNode;
  danger?: boolean;
}

/** With less room than this left for the words, what trails them goes below. */
const LEAST_WORDS_WIDTH = 90;

function RowBody({ title, subtitle, icon, leading, trailing, danger }: RowContent): ReactElement {
  const styles = useStyles();
  const words = (
    <View
      style={trailing ? [styles.wrappingWords, { flexBasis: LEAST_WORDS_WIDTH * textScale() }] : styles.words}
    >
      <Txt variant="name" tone={danger ? 'danger' : 'ink'}>
        {title}
      </Txt>
      {subtitle ? (
        <Txt variant="preview" tone="inkSoft">
          {subtitle}
        </Txt>
      ) : null}
    </View>
  );
  return (
    <>
      {icon && !hasLargeText() && (
        <IconDisc glyph={icon} {...(danger && { tone: 'danger', wash: 'dangerWash' })} />
      )}
      {leading}
      {trailing ? (
        <View style={styles.wrapping}>
          {words}
          {trailing}
        </View>
      ) : (
        words
      )}
    </>
  );
}

interface ListRowProps extends RowContent {
  onPress?: () => void;
  chevron?: boolean;
  disabled?: boolean;
}

export function ListRow({ onPress, chevron, disabled, ...content }: ListRowProps): ReactElement {
  const styles = useStyles();
  const body = <RowBody {...content} />;
  if (!onPress) return <View style={styles.row}>{body}</View>;
  return (
    <Tap onPress={onPress} disabled={disabled} style={[styles.row, disabled && styles.disabled]}>
      {body}
      {chevron && <Icon glyph={ChevronRight} size={18} tone="inkFaint" mirror />}
    </Tap>
  );
}

interface SwitchRowProps extends Omit<RowContent, 'trailing' | 'danger'> {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch, since the platform's own is too small a target. */
export function SwitchRow({ value, onChange, disabled, ...content }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <Tap
      role="switch"
      checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[styles.row, disabled && styles.disabled]}
    >
      <RowBody {...content} />
      <View aria-hidden style={styles.picture} {...{ inert: true }}>
        <Switch
          value={value}
          thumbColor={palette.onFill}
          trackColor={{ false: palette.fieldEdge, true: palette.accentFill }}
          {...{ activeThumbColor: palette.onFill }}
        />
      </View>
    </Tap>
  );
}

interface OptionRowProps extends Omit<RowContent, 'danger'> {
  selected: boolean;
  /** One of several that can be on together. */
  multiple?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

export function OptionRow({
  selected,
  multiple,
  disabled,
  onPress,
  ...content
}: OptionRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Tap
      role={multiple ? 'checkbox' : 'radio'}
      checked={selected}
      disabled={disabled}
      onPress={onPress}
      style={[styles.row, styles.option, selected && styles.selected, disabled && styles.disabled]}
    >
      <CheckMark checked={selected} />
      <RowBody {...content} />
    </Tap>
  );
}

const useStyles = themedStyles((palette) => ({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
  },
  words: { flex: 1, gap: 1 },
  wrapping: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
    rowGap: space.xs,
  },
  wrappingWords: { flexGrow: 1, flexShrink: 1, gap: 1 },
  picture: { pointerEvents: 'none' },
  option: {
    minHeight: 52,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: radius.option,
    borderColor: palette.edge,
  },
  selected: { borderColor: palette.accent, backgroundColor: palette.accentWash },
  disabled: { opacity: 0.5 },
}));
