import type { ReactElement, ReactNode } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { notePressed } from './screen-reader';

export interface TapProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  /** For a checkbox, a radio button or a switch. */
  checked?: boolean | 'mixed';
  /** For a tab, or a button that stays down. */
  selected?: boolean;
  children?: ReactNode;
}

/** Anything that can be tapped: it has a role, and dims while it is pressed. */
export function Tap({ role = 'button', checked, selected, style, ...rest }: TapProps): ReactElement {
  // ARIA has its own word for a button that stays down; phones do not.
  const selection = Platform.OS === 'web' && role === 'button' ? 'aria-pressed' : 'aria-selected';
  return (
    <Pressable
      // iOS has no trait for a tab, and would read one as plain text.
      role={Platform.OS === 'ios' && role === 'tab' ? 'button' : role}
      aria-checked={checked}
      {...{ [selection]: selected }}
      onPressIn={notePressed}
      {...rest}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
