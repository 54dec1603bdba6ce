import type { CallFilter } from '@staff-messaging/contract/calls';
import Grip from 'lucide-react-native/icons/grip';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CallRows } from '../../components/calls/CallRows';
import { DiallerSheet } from '../../components/calls/DiallerSheet';
import { OfflineBanner } from '../../components/OfflineBanner';
import { useOwnNumbers } from '../../hooks/calls/useOwnNumbers';
import { space } from '../../theme';
import { Banner, Header, IconButton, Screen, Segments } from '../../ui';

export function CallLogScreen(): ReactElement {
  const { t } = useTranslation();
  const { off } = useOwnNumbers();
  const [filter, setFilter] = useState<CallFilter | 'all'>('all');
  const [dialling, setDialling] = useState(false);
  const dial = (): void => setDialling(true);
  const filters = [
    { value: 'all', label: t('common.all') },
    { value: 'missed', label: t('calls.outcome.missed') },
    { value: 'incoming', label: t('calls.incoming') },
    { value: 'outgoing', label: t('calls.outgoing') },
  ] as const;

  const header = (
    <Header
      large
      title={t('common.tabs.calls')}
      actions={<IconButton icon={Grip} variant="filled" label={t('calls.dial')} onPress={dial} />}
    >
      <View style={styles.filters}>
        <Segments options={filters} value={filter} onChange={setFilter} label={t('inbox.filters')} />
      </View>
    </Header>
  );
  return (
    <Screen tone="panel" header={header}>
      <OfflineBanner hint={t('calls.off.offline')} />
      {off === 'noNumber' && <Banner kind="info" icon={PhoneOff} title={t('calls.off.noNumber')} />}
      <CallRows key={filter} filter={filter === 'all' ? undefined : filter} onDial={dial} />
      <DiallerSheet open={dialling} onClose={() => setDialling(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({ filters: { paddingHorizontal: space.lg, paddingBottom: space.md } });
