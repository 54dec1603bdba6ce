import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, shadow, space, themedStyles, TOUCH } from '../theme';
import { Tap } from './Tap';
import { Txt } from './Txt';

interface SegmentsProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** Names the group for a screen reader. */
  label?: string;
}

/** One choice among a few. It wraps when a language's words or large text don't fit. */
export function Segments<Value extends string>({
  options,
  value,
  onChange,
  label,
}: SegmentsProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Tap
            key={option.value}
            role="tab"
            selected={selected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, selected && styles.selected]}>
              <Txt variant="preview" weight={selected ? 700 : 600} tone={selected ? 'ink' : 'inkSoft'}>
                {option.label}
              </Txt>
            </View>
          </Tap>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: TOUCH / 2, backgroundColor: palette.well },
  target: { flexGrow: 1, minHeight: TOUCH, minWidth: TOUCH, maxWidth: '100%', padding: 3 },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.round,
  },
  selected: { backgroundColor: palette.panel, boxShadow: shadow.soft },
}));
