import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBookState } from '../../hooks/contacts/useBook';
import { failureText } from '../../hooks/failure-text';
import { useOffline } from '../../hooks/useOffline';
import { Banner } from '../../ui';
import { OfflineBanner } from '../OfflineBanner';

/** Says why the book may be behind the server: no connection, a failure, or a download under way. */
export function BookBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { progress, failure } = useBookState();
  if (useOffline()) return <OfflineBanner hint={t('contacts.offline')} />;
  if (failure)
    return <Banner icon={CircleAlert} title={failureText(failure)} body={t('common.offlineHint')} />;
  if (!progress) return null;
  return (
    <Banner
      kind="info"
      icon={CloudDownload}
      title={t('contacts.downloading')}
      body={t('contacts.select.partial', progress)}
    />
  );
}
