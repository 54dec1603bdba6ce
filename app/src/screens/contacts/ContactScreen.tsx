import { may } from '@staff-messaging/contract/roles';
import Merge from 'lucide-react-native/icons/merge';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { CallButton } from '../../components/calls/CallButton';
import { AddressCard, NotesCard, ProfileCard } from '../../components/contacts/ContactFacts';
import { ContactPending } from '../../components/contacts/ContactPending';
import { ContactPickerSheet } from '../../components/contacts/ContactPickerSheet';
import { HistoryCard } from '../../components/contacts/HistoryCard';
import { NewConversationSheet } from '../../components/contacts/NewConversationSheet';
import { OfflineBanner } from '../../components/OfflineBanner';
import { useContact } from '../../hooks/contacts/useContact';
import { useContactHistory } from '../../hooks/contacts/useContactHistory';
import { useMembership } from '../../hooks/useMembership';
import { useOffline } from '../../hooks/useOffline';
import { useWorkspaceList } from '../../hooks/useWorkspaceList';
import { unusedRoutes } from '../../lib/contacts/message-routes';
import type { RootScreenProps } from '../../navigation/routes';
import { space } from '../../theme';
import { Button, buttonPair, Header, Screen, Txt } from '../../ui';

export function ContactScreen({ route, navigation }: RootScreenProps<'Contact'>): ReactElement {
  const { contactId } = route.params;
  const { t } = useTranslation();
  const { role } = useMembership();
  const offline = useOffline();
  const view = useContact(contactId);
  const history = useContactHistory(contactId);
  const channels = useWorkspaceList('channels');
  const [sheet, setSheet] = useState<'message' | 'merge' | null>(null);
  const close = (): void => setSheet(null);
  const { summary: contact, notes } = view;
  const [latest] = history.conversations;
  const routes = contact ? unusedRoutes(contact, channels, history.conversations) : [];

  const edit = contact && (
    <Button
      inBar
      variant="link"
      icon={Pencil}
      label={t('common.edit')}
      disabled={offline}
      onPress={() => navigation.push('ContactEdit', { contactId })}
    />
  );
  return (
    <Screen
      insetBottom
      header={<Header title={t('contacts.detail.title')} onBack={navigation.goBack} actions={edit} />}
    >
      <OfflineBanner hint={t('contacts.offline')} />
      {contact ? (
        <ScrollView contentContainerStyle={styles.cards}>
          <ProfileCard contact={contact}>
            <CallButton shape="pill" phones={contact.phones} style={buttonPair.half} />
            <Button
              pill
              small
              icon={MessageSquareText}
              label={t('contacts.detail.message')}
              style={buttonPair.half}
              onPress={() =>
                latest
                  ? navigation.navigate('Conversation', { conversationId: latest.id })
                  : setSheet('message')
              }
            />
          </ProfileCard>
          <AddressCard contact={contact} />
          {notes ? <NotesCard notes={notes} /> : null}
          {notes === undefined && offline && (
            <Txt variant="preview" tone="inkSoft" center>
              {t('contacts.detail.notesOffline')}
            </Txt>
          )}
          <HistoryCard history={history}>
            {latest && routes.length > 0 && (
              <Button
                variant="link"
                icon={Plus}
                label={t('contacts.detail.newConversation')}
                onPress={() => setSheet('message')}
              />
            )}
          </HistoryCard>
          {may(role, 'mergeContacts') && (
            <Button
              variant="link"
              icon={Merge}
              label={t('contacts.merge.start')}
              disabled={offline}
              onPress={() => setSheet('merge')}
            />
          )}
        </ScrollView>
      ) : (
        <ContactPending view={view} />
      )}
      <NewConversationSheet
        open={sheet === 'message'}
        contactId={contactId}
        routes={routes}
        onClose={close}
      />
      <ContactPickerSheet
        open={sheet === 'merge'}
        title={t('contacts.merge.start')}
        exceptId={contactId}
        onClose={close}
        onPick={(sourceId) => {
          close();
          navigation.navigate('ContactMerge', { survivorId: contactId, sourceId });
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  cards: { padding: space.lg, paddingTop: space.md, gap: 10 },
});
