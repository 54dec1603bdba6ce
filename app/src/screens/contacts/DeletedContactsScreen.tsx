import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardListScreen } from '../../components/contacts/CardListScreen';
import { useSelectionChange } from '../../components/contacts/selection-change';
import { useDeletedContacts } from '../../hooks/contacts/useDeletedContacts';
import { failureText } from '../../hooks/failure-text';
import { useOffline } from '../../hooks/useOffline';
import { dateText } from '../../i18n/format';
import { Avatar, Button, Empty, ListRow, LoadError, RowsSkeleton } from '../../ui';

export function DeletedContactsScreen(): ReactElement {
  const { t } = useTranslation();
  const offline = useOffline();
  const { items, loading, error, reload, loadMore } = useDeletedContacts();
  const { mutate, isPending, variables } = useSelectionChange();
  const empty = <Empty icon={Trash} title={t('contacts.deleted.empty')} hint={t('contacts.deleted.hint')} />;
  return (
    <CardListScreen
      title={t('contacts.deleted.title')}
      items={items}
      keyOf={({ id }) => id}
      cardOf={({ id, name, deletedAt }) => (
        <ListRow
          leading={<Avatar name={name} />}
          title={name}
          subtitle={t('contacts.deleted.on', { date: dateText(deletedAt) })}
          trailing={
            <Button
              pill
              small
              variant="soft"
              label={t('contacts.deleted.restore')}
              aria-label={t('contacts.deleted.restoreNamed', { name })}
              disabled={offline}
              busy={isPending && variables.ids.includes(id)}
              onPress={() => mutate({ action: 'restore', ids: [id] })}
            />
          }
        />
      )}
      onEndReached={loadMore}
      instead={
        loading ? (
          <RowsSkeleton rows={4} />
        ) : error ? (
          <LoadError reason={failureText(error)} onRetry={reload} />
        ) : (
          empty
        )
      }
    />
  );
}
