import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ContactView } from '../../hooks/contacts/useContact';
import { failureText } from '../../hooks/failure-text';
import { Empty, LoadError, RowsSkeleton } from '../../ui';

/** Stands where a contact would be while it loads, can't be loaded or is gone. */
export function ContactPending({ view: { gone, error, reload } }: { view: ContactView }): ReactElement {
  const { t } = useTranslation();
  if (gone) return <Empty icon={UserX} title={t('contacts.gone')} />;
  return error ? <LoadError reason={failureText(error)} onRetry={reload} /> : <RowsSkeleton rows={4} />;
}
