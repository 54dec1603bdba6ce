import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { ContactImportScreen } from '../screens/contacts/ContactImportScreen';
import { ContactScreen } from '../screens/contacts/ContactScreen';
import { ContactEditScreen } from '../screens/contacts/ContactEditScreen';
import { ContactMergeScreen } from '../screens/contacts/ContactMergeScreen';
import { ContactTagsScreen } from '../screens/contacts/ContactTagsScreen';
import { DeletedContactsScreen } from '../screens/contacts/DeletedContactsScreen';
import { DuplicateContactsScreen } from '../screens/contacts/DuplicateContactsScreen';
import { ThreadScreen } from '../screens/inbox/ThreadScreen';
import type { RootRoutes } from './routes';
import { stackScene } from './scene-options';
import { TabNavigator } from './TabNavigator';
import { workspaceLayout } from './workspace-layout';

const Screens = createNativeStackNavigator<RootRoutes>();

export function RootNavigator(): ReactElement {
  return (
    <Screens.Navigator screenOptions={stackScene}>
      <Screens.Screen name="Tabs" component={TabNavigator} />
      <Screens.Group screenLayout={workspaceLayout}>
        {/* From iOS 26 a swipe anywhere goes back, and would take over a drag along a voice note. */}
        <Screens.Screen
          name="Conversation"
          component={ThreadScreen}
          options={{ fullScreenGestureEnabled: false }}
        />
        <Screens.Screen name="Contact" component={ContactScreen} />
        <Screens.Screen name="ContactEdit" component={ContactEditScreen} />
        <Screens.Screen name="ContactMerge" component={ContactMergeScreen} />
        <Screens.Screen name="ContactTags" component={ContactTagsScreen} />
        <Screens.Screen name="DeletedContacts" component={DeletedContactsScreen} />
        <Screens.Screen name="DuplicateContacts" component={DuplicateContactsScreen} />
        <Screens.Screen name="ContactImport" component={ContactImportScreen} />
      </Screens.Group>
    </Screens.Navigator>
  );
}
