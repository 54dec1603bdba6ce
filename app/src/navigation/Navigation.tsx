import {
  DefaultTheme,
  NavigationContainer,
  type NavigationContainerProps,
  type Theme,
} from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { layoutDirection } from '../i18n/direction';
import { usePalette } from '../theme';
import { navigator } from './navigator';
import { RootNavigator } from './RootNavigator';

export function Navigation(
  props: Pick<NavigationContainerProps, 'initialState' | 'onStateChange'>,
): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const theme = useMemo(
    (): Theme => ({
      ...DefaultTheme,
      dark: palette.dark,
      colors: {
        primary: palette.accent,
        background: palette.canvas,
        card: palette.panel,
        text: palette.ink,
        border: palette.edge,
        notification: palette.accentFill,
      },
    }),
    [palette],
  );
  return (
    <NavigationContainer
      ref={navigator}
      theme={theme}
      direction={layoutDirection()}
      documentTitle={{ formatter: () => t('common.appName') }}
      {...props}
    >
      <RootNavigator />
    </NavigationContainer>
  );
}
