import type { ReactElement, Ref } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { fontFamily, mostGrowthOf, scaledText, typeScale, usePalette } from '../theme';
import { startAlignment } from './Txt';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  /** Draws another input, such as a masked one, with the props that the plain one would get. */
  renderInput?: (props: TextInputProps & { ref?: Ref<TextInput> }) => ReactElement;
}

/** A text input in the app's type and colours, with no frame. Whatever holds it shows the focus. */
export function Input({ renderInput, style, ...rest }: InputProps): ReactElement {
  const palette = usePalette();
  // A browser aligns an input by its text, so an empty one would always start at the left.
  const placeholderInBrowser = Platform.OS === 'web' && !rest.value;
  const most = rest.maxFontSizeMultiplier ?? mostGrowthOf('input');
  const props: TextInputProps = {
    placeholderTextColor: palette.inkFaint,
    cursorColor: palette.accent,
    keyboardAppearance: palette.dark ? 'dark' : 'light',
    maxFontSizeMultiplier: most,
    ...rest,
    style: scaledText(
      [styles.input, { color: palette.ink }, placeholderInBrowser && { textAlign: startAlignment() }, style],
      most,
    ),
  };
  return renderInput ? renderInput(props) : <TextInput {...props} />;
}

const styles = StyleSheet.create({
  input: {
    fontFamily,
    fontSize: typeScale.input.fontSize,
    minWidth: 0,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    ...(Platform.OS === 'web' && { textOverflow: 'ellipsis' }),
  },
});
