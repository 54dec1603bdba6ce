import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { ContactImportScreen } from '../screens/contacts/ContactImportScreen';
import { ThreadScreen } from '../screens/inbox/ThreadScreen';
import type { RootRoutes } from './routes';
import { TabNavigator } from './TabNavigator';

const Screens = createNativeStackNavigator<RootRoutes>();

export function RootNavigator(): ReactElement {
  return (
    <Screens.Navigator screenOptions={{ headerShown: false }}>
      <Screens.Screen name="Tabs" component={TabNavigator} />
      <Screens.Screen name="Conversation" component={ThreadScreen} />
      <Screens.Screen name="ContactImport" component={ContactImportScreen} />
    </Screens.Navigator>
  );
}
