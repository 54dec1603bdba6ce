import type { BottomTabBarProps, BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTabBar } from '../hooks/useTabBarHidden';
import { BAR_GROWTH, radius, themedStyles } from '../theme';
import { CountBadge, Icon, Tap, Txt, type Glyph } from '../ui';

export function tabOptions(title: string, glyph: Glyph, unread = 0): BottomTabNavigationOptions {
  return {
    title,
    tabBarBadge: unread,
    tabBarIcon: ({ focused }) => <Icon glyph={glyph} size={24} tone={focused ? 'accent' : 'inkFaint'} />,
  };
}

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  if (useTabBar((bar) => bar.hidden)) return null;
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name }, index) => {
        const { title, tabBarBadge, tabBarIcon } = descriptors[key]?.options ?? {};
        const focused = index === state.index;
        const count = Number(tabBarBadge ?? 0);
        function press(): void {
          // A stack listens for this, to go back to its first screen.
          const event = navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
          if (!focused && !event.defaultPrevented) navigation.navigate(name);
        }
        return (
          <Tap
            // By name, since a switch of workspace gives the routes new keys.
            key={name}
            role="tab"
            selected={focused}
            aria-label={count > 0 ? `${title}, ${t('common.unread', { count })}` : title}
            onPress={press}
            style={styles.tab}
          >
            {tabBarIcon?.({ focused, color: '', size: 24 })}
            <Txt
              variant="micro"
              weight={focused ? 700 : 600}
              tone={focused ? 'accent' : 'inkFaint'}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={BAR_GROWTH}
            >
              {title}
            </Txt>
            {count > 0 && (
              <View style={styles.badge}>
                <CountBadge count={count} />
              </View>
            )}
          </Tap>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderColor: palette.edge, backgroundColor: palette.panel },
  tab: { flex: 1, minHeight: 54, alignItems: 'center', justifyContent: 'center', gap: 2, paddingTop: 4 },
  badge: {
    position: 'absolute',
    top: 0,
    start: '50%',
    marginStart: 3,
    padding: 2,
    borderRadius: radius.round,
    backgroundColor: palette.panel,
  },
}));
