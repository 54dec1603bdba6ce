import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOffline } from '../hooks/useOffline';
import { Banner } from '../ui';

/** `hint` says what being offline means on this screen. */
export function OfflineBanner({ hint }: { hint?: string }): ReactElement | null {
  const { t } = useTranslation();
  if (!useOffline()) return null;
  return <Banner icon={WifiOff} title={t('common.offline')} body={hint ?? t('common.offlineHint')} />;
}
