import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { CallLogScreen } from '../screens/calls/CallLogScreen';
import type { CallsRoutes } from './routes';

const Screens = createNativeStackNavigator<CallsRoutes>();

export function CallsNavigator(): ReactElement {
  return (
    <Screens.Navigator screenOptions={{ headerShown: false }}>
      <Screens.Screen name="Calls" component={CallLogScreen} />
    </Screens.Navigator>
  );
}
