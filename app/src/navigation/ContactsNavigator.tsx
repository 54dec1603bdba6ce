import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { ContactBookScreen } from '../screens/contacts/ContactBookScreen';
import type { ContactsRoutes } from './routes';

const Screens = createNativeStackNavigator<ContactsRoutes>();

export function ContactsNavigator(): ReactElement {
  return (
    <Screens.Navigator screenOptions={{ headerShown: false }}>
      <Screens.Screen name="Contacts" component={ContactBookScreen} />
    </Screens.Navigator>
  );
}
