import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWorkspaceSession } from '../auth/contexts';
import { useKeptPlace } from '../auth/useKeptPlace';
import { layoutDirection } from '../i18n/direction';
import { usePalette } from '../theme';
import { navigator } from './navigator';
import { RootNavigator } from './RootNavigator';

/** A change of workspace starts every screen afresh. Only an Inbox that is in front is kept, and drawn again. */
export function Navigation(): ReactElement {
  const { key } = useWorkspaceSession();
  const [shown, setShown] = useState({ key, mountedFor: key });
  if (shown.key !== key) {
    const atInbox = navigator.isReady() && navigator.getCurrentRoute()?.name === 'Inbox';
    setShown({ key, mountedFor: atInbox ? shown.mountedFor : key });
  }
  return <Screens key={shown.mountedFor} />;
}

/** One element, so that a switch of workspace does not render every navigator again. */
const rootNavigator = <RootNavigator />;

function Screens(): ReactElement {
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
      {rootNavigator}
    </NavigationContainer>
  );
}
