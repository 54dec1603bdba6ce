import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { PreferencesScreen } from '../screens/settings/PreferencesScreen';
import type { SettingsRoutes } from './routes';

const Screens = createNativeStackNavigator<SettingsRoutes>();

export function SettingsNavigator(): ReactElement {
  return (
    <Screens.Navigator screenOptions={{ headerShown: false }}>
      <Screens.Screen name="Settings" component={PreferencesScreen} />
    </Screens.Navigator>
  );
}
