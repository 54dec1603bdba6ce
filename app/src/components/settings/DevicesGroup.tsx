import { useIsFocused } from '@react-navigation/native';
import type { SignedInDevice } from '@staff-messaging/contract/auth';
import LogOut from 'lucide-react-native/icons/log-out';
import Monitor from 'lucide-react-native/icons/monitor';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevices } from '../../hooks/useDevices';
import { errorText } from '../../i18n/errors';
import { dayText, timeText } from '../../i18n/format';
import { Button, Card, IconButton, ListRow, RowsSkeleton } from '../../ui';
import { AskFirst } from './AskFirst';

interface DeviceRowProps {
  device: SignedInDevice;
  signOut(deviceId: string): Promise<void>;
}

function DeviceRow({ device, signOut }: DeviceRowProps): ReactElement {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const { id, platform, current, lastUsedAt } = device;
  const given = device.name ?? t('settings.devices.unnamed');
  const name = platform === 'web' ? t('settings.devices.browser', { system: given }) : given;
  const action = t('settings.devices.signOutNamed', { name });
  const lastUsed = t('settings.devices.lastUsed', { day: dayText(lastUsedAt), time: timeText(lastUsedAt) });
  return (
    <>
      <ListRow
        icon={platform === 'ios' || platform === 'android' ? Smartphone : Monitor}
        title={name}
        subtitle={current ? t('settings.devices.thisDevice') : lastUsed}
        trailing={
          !current && (
            <IconButton icon={LogOut} label={action} tone="danger" mirror onPress={() => setAsking(true)} />
          )
        }
      />
      <AskFirst
        open={asking}
        onClose={() => setAsking(false)}
        icon={LogOut}
        title={action}
        body={t('settings.devices.confirmBody')}
        confirmLabel={t('settings.signOut.action')}
        danger
        action={() => signOut(id)}
      />
    </>
  );
}

export function DevicesGroup(): ReactElement {
  const { t } = useTranslation();
  const { devices, error, reload, signOut } = useDevices(useIsFocused());
  return (
    <Card title={t('settings.devices.title')} flush>
      {devices?.map((device) => (
        <DeviceRow key={device.id} device={device} signOut={signOut} />
      ))}
      {!devices && !error && <RowsSkeleton rows={1} />}
      {!devices && error && (
        <ListRow
          title={t('common.loadFailed')}
          subtitle={errorText(error)}
          trailing={<Button label={t('common.tryAgain')} variant="link" small onPress={reload} />}
        />
      )}
    </Card>
  );
}
