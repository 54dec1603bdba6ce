import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ContactSeed } from '../lib/contacts/contact-form';

export type InboxRoutes = {
  Inbox: undefined;
};

export type ContactsRoutes = {
  Contacts: undefined;
};

export type CallsRoutes = {
  Calls: undefined;
};

export type SettingsRoutes = {
  Settings: undefined;
};

export type TabRoutes = {
  InboxTab: NavigatorScreenParams<InboxRoutes> | undefined;
  ContactsTab: NavigatorScreenParams<ContactsRoutes> | undefined;
  CallsTab: NavigatorScreenParams<CallsRoutes> | undefined;
  SettingsTab: NavigatorScreenParams<SettingsRoutes> | undefined;
};

/** Screens over the tabs: they open from anywhere, and cover the tab bar. */
export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** `seq` is a message to open at. */
  Conversation: { conversationId: string; seq?: number };
  Contact: { contactId: string };
  /** Without `contactId` it makes a new contact, starting from the seed. */
  ContactEdit: { contactId?: string } & ContactSeed;
  ContactMerge: { survivorId: string; sourceId: string };
  ContactTags: undefined;
  DeletedContacts: undefined;
  DuplicateContacts: undefined;
  ContactImport: undefined;
};

export type RootScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation types `useNavigation`
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootRoutes {}
  }
}
