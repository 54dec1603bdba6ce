import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, usePalette, type Tone } from '../theme';

interface ScreenProps {
  /** A `Header`, which then takes the top inset. */
  header?: ReactNode;
  /** Keeps clear of the home bar; for screens with no tab bar below them. */
  insetBottom?: boolean;
  tone?: Tone;
  children?: ReactNode;
}

export function Screen({ header, insetBottom, tone = 'canvas', children }: ScreenProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const backgroundColor = usePalette()[tone];
  return (
    <View
      style={[
        styles.fill,
        { backgroundColor, paddingTop: header ? 0 : top, paddingBottom: insetBottom ? bottom : 0 },
      ]}
    >
      {header}
      {children}
    </View>
  );
}

/** Scrolls the focused field, and the error under it, clear of the keyboard. */
export function FormScroll({ contentContainerStyle, ...rest }: ScrollViewProps): ReactElement {
  return (
    <KeyboardAwareScrollView
      bottomOffset={72}
      keyboardShouldPersistTaps="handled"
      style={styles.fill}
      {...rest}
      contentContainerStyle={[styles.form, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  form: { flexGrow: 1, padding: space.lg, gap: space.lg },
});
