import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BAR_GROWTH, space, type Tone } from '../../theme';
import { IconDisc, Tap, Txt, type Glyph } from '../../ui';

interface RoundButtonProps {
  icon: Glyph;
  label: string;
  onPress: () => void;
  /** For accepting and ending, which are larger too. */
  fill?: Tone;
  selected?: boolean;
  disabled?: boolean;
}

export function RoundButton({ icon, label, fill, ...tap }: RoundButtonProps): ReactElement {
  return (
    <Tap {...tap} style={[styles.button, tap.disabled && styles.disabled]}>
      <IconDisc
        glyph={icon}
        size={fill ? 76 : 72}
        tone={tap.selected ? 'canvas' : 'onFill'}
        wash={fill ?? (tap.selected ? 'ink' : 'well')}
      />
      <Txt variant="control" center maxFontSizeMultiplier={BAR_GROWTH}>
        {label}
      </Txt>
    </Tap>
  );
}

export function RoundButtons({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-evenly' },
  button: { flex: 1, maxWidth: 130, alignItems: 'center', gap: space.sm },
  disabled: { opacity: 0.45 },
});
