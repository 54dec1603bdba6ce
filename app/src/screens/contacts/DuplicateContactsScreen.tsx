import { displayPhone } from '@staff-messaging/contract/phones';
import Merge from 'lucide-react-native/icons/merge';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardListScreen } from '../../components/contacts/CardListScreen';
import { useBookState } from '../../hooks/contacts/useBook';
import { useOffline } from '../../hooks/useOffline';
import { keepLeftToRight } from '../../i18n/direction';
import { possibleDuplicates } from '../../lib/contacts/possible-duplicates';
import type { RootScreenProps } from '../../navigation/routes';
import { Avatar, Button, Divider, Empty, ListRow, RowsSkeleton } from '../../ui';

export function DuplicateContactsScreen({ navigation }: RootScreenProps<'DuplicateContacts'>): ReactElement {
  const { t } = useTranslation();
  const offline = useOffline();
  const { phase, entries } = useBookState();
  const none = (
    <Empty icon={Merge} title={t('contacts.duplicates.empty')} hint={t('contacts.duplicates.emptyHint')} />
  );
  return (
    <CardListScreen
      title={t('contacts.duplicates.title')}
      items={useMemo(() => possibleDuplicates(entries), [entries])}
      keyOf={({ first, second }) => first.id + second.id}
      cardOf={({ first, second, shared }) => (
        <>
          <ListRow
            title={t(`contacts.duplicates.${shared}`)}
            trailing={
              <Button
                pill
                small
                variant="soft"
                label={t('contacts.duplicates.review')}
                disabled={offline}
                onPress={() =>
                  navigation.navigate('ContactMerge', { survivorId: first.id, sourceId: second.id })
                }
              />
            }
          />
          <Divider />
          {[first, second].map(({ id, name, phones: [phone], email, company }) => (
            <ListRow
              key={id}
              leading={<Avatar name={name} />}
              title={name}
              subtitle={[company, phone && keepLeftToRight(displayPhone(phone)), email]
                .filter(Boolean)
                .join('\n')}
              onPress={() => navigation.navigate('Contact', { contactId: id })}
            />
          ))}
        </>
      )}
      instead={phase === 'ready' ? none : <RowsSkeleton rows={4} />}
    />
  );
}
