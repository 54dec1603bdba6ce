import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import AddressCard from 'lucide-react-native/icons/contact';
import InboxTray from 'lucide-react-native/icons/inbox';
import Phone from 'lucide-react-native/icons/phone';
import Cog from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWorkspaceSession } from '../auth/contexts';
import { useBookWarmUp } from '../hooks/contacts/useBook';
import { useListsWarmUp } from '../hooks/useListsWarmUp';
import { useMembership } from '../hooks/useMembership';
import { CallsNavigator } from './CallsNavigator';
import { ContactsNavigator } from './ContactsNavigator';
import { InboxNavigator } from './InboxNavigator';
import type { TabRoutes } from './routes';
import { tabScene } from './scene-options';
import { SettingsNavigator } from './SettingsNavigator';
import { TabBar, tabOptions } from './TabBar';
import { workspaceLayout } from './workspace-layout';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const { unreadCount } = useMembership();
  const { key } = useWorkspaceSession();
  useBookWarmUp();
  useListsWarmUp();
  return (
    <Tabs.Navigator screenOptions={tabScene} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen
        name="InboxTab"
        component={InboxNavigator}
        options={tabOptions(t('common.tabs.inbox'), InboxTray, unreadCount)}
      />
      {/* With a new key these tabs are unmounted until they are next opened. */}
      <Tabs.Group navigationKey={key} screenLayout={workspaceLayout}>
        <Tabs.Screen
          name="ContactsTab"
          component={ContactsNavigator}
          options={tabOptions(t('common.tabs.contacts'), AddressCard)}
        />
        <Tabs.Screen
          name="CallsTab"
          component={CallsNavigator}
          options={tabOptions(t('common.tabs.calls'), Phone)}
        />
        <Tabs.Screen
          name="SettingsTab"
          component={SettingsNavigator}
          options={tabOptions(t('common.tabs.settings'), Cog)}
        />
      </Tabs.Group>
    </Tabs.Navigator>
  );
}
