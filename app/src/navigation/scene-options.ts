import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { NavigationState } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { Platform, type ViewStyle } from 'react-native';

interface Scene {
  route: { key: string };
  navigation: { getState(): NavigationState };
}

const UNSEEN = { visibility: 'hidden' } as ViewStyle;

/**
 * On a phone, a screen behind another keeps its layout, and is neither drawn nor reached. In a browser, a tab
 * would still be painted and take the Tab key, and a stack's screen would lose its size, and its list its place.
 */
function styleOf({ route, navigation }: Scene): ViewStyle | undefined {
  const { routes, index } = navigation.getState();
  return Platform.OS === 'web' && routes[index]?.key !== route.key ? UNSEEN : undefined;
}

export function tabScene(scene: Scene): BottomTabNavigationOptions {
  return { headerShown: false, sceneStyle: styleOf(scene) };
}

export function stackScene(scene: Scene): NativeStackNavigationOptions {
  const presentation = Platform.OS === 'web' ? 'transparentModal' : 'card';
  return { headerShown: false, presentation, contentStyle: styleOf(scene) };
}
