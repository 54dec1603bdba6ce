import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import type { SettingsRoutes } from './routes';

const Screens = createNativeStackNavigator<SettingsRoutes>();

export function SettingsNavigator(): ReactElement {
  return (
    <Screens.Navigator screenOptions={{ headerShown: false }}>
      <Screens.Screen name="Settings" component={SettingsScreen} />
    </Screens.Navigator>
  );
}
