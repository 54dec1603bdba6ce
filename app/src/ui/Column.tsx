import type { ReactElement } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';
import { layoutDirection } from '../i18n/direction';
import { COLUMN_WIDTH } from '../theme';

/** In a browser, holds its content to a phone's width and gives it the language's direction. */
export function Column({ style, ...rest }: ViewProps): ReactElement {
  const inBrowser = Platform.OS === 'web';
  return (
    <View
      {...(inBrowser && { dir: layoutDirection() })}
      {...rest}
      style={[styles.fill, inBrowser && styles.narrow, style]}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  narrow: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center', overflow: 'hidden' },
});
