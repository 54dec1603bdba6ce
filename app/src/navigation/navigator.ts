import { createNavigationContainerRef } from '@react-navigation/native';
import type { RootRoutes } from './routes';

/** For opening a screen from outside the tree, as a notification does. */
export const navigator = createNavigationContainerRef<RootRoutes>();
