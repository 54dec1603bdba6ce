import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ContactEditor } from '../../components/contacts/ContactEditor';
import { ContactPending } from '../../components/contacts/ContactPending';
import { useContact } from '../../hooks/contacts/useContact';
import type { RootScreenProps } from '../../navigation/routes';
import { Header, Screen } from '../../ui';

export function ContactEditScreen({ route, navigation }: RootScreenProps<'ContactEdit'>): ReactElement {
  const { contactId, ...seed } = route.params;
  const { t } = useTranslation();
  const view = useContact(contactId);
  // Held from the first sight of it: what a colleague does later must not take away what is being typed.
  const [opened, setOpened] = useState(view.whole);
  if (!opened && view.whole) setOpened(view.whole);
  if (opened || !contactId) return <ContactEditor contact={opened} seed={seed} />;
  return (
    <Screen insetBottom header={<Header title={t('contacts.edit.title')} onClose={navigation.goBack} />}>
      <ContactPending view={view} />
    </Screen>
  );
}
