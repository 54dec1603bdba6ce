import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeptPlace } from '../auth/useKeptPlace';
import { layoutDirection } from '../i18n/direction';
import { usePalette } from '../theme';
import { navigator } from './navigator';
import { RootNavigator } from './RootNavigator';

export function Navigation(): ReactElement {
  const { t } = useTranslation();
  const place = useKeptPlace();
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
      {...place}
    >
      <RootNavigator />
    </NavigationContainer>
  );
}
