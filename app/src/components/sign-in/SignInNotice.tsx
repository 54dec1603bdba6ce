import Info from 'lucide-react-native/icons/info';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOffline } from '../../hooks/useOffline';
import type { Ending } from '../../state/sign-in';
import { Banner } from '../../ui';

interface SignInNoticeProps {
  /** How the last sign-in on this device ended. */
  ending?: Ending | null;
}

/** Says why signing in is not possible, or why it is needed again. */
export function SignInNotice({ ending }: SignInNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  if (useOffline()) {
    return (
      <Banner
        inset
        kind="caution"
        icon={WifiOff}
        title={t('signIn.offlineTitle')}
        body={t('signIn.offlineBody')}
      />
    );
  }
  if (!ending || ending === 'signedOut') return null;
  if (ending === 'deleted')
    return <Banner inset kind="info" icon={Info} title={t('signIn.accountDeleted')} />;
  const title = ending === 'expired' ? t('common.error.session_expired') : t('common.error.access_revoked');
  return <Banner inset kind="info" icon={Info} title={title} body={t('signIn.unsentKept')} />;
}
