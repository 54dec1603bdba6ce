import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import InboxTray from 'lucide-react-native/icons/inbox';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMembership } from '../hooks/useMembership';
import { InboxNavigator } from './InboxNavigator';
import type { TabRoutes } from './routes';
import { TabBar, tabOptions } from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const { unreadCount } = useMembership();
  return (
    <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen
        name="InboxTab"
        component={InboxNavigator}
        options={tabOptions(t('common.tabs.inbox'), InboxTray, unreadCount)}
      />
    </Tabs.Navigator>
  );
}
