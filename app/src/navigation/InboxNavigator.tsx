import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { ConversationsScreen } from '../screens/inbox/ConversationsScreen';
import type { InboxRoutes } from './routes';

const Screens = createNativeStackNavigator<InboxRoutes>();

export function InboxNavigator(): ReactElement {
  return (
    <Screens.Navigator screenOptions={{ headerShown: false }}>
      <Screens.Screen name="Inbox" component={ConversationsScreen} />
    </Screens.Navigator>
  );
}
