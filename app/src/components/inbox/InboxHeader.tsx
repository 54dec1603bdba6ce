import { inboxTab, type InboxFilter } from '@staff-messaging/contract/conversations';
import Funnel from 'lucide-react-native/icons/funnel';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMembership } from '../../hooks/useMembership';
import { useWorkspaceState } from '../../hooks/useWorkspaceState';
import { space } from '../../theme';
import { Header, IconButton, SearchField, Segments } from '../../ui';
import { WorkspaceButton } from '../workspaces/WorkspaceButton';
import { AvailabilityChip } from './AvailabilityChip';
import { ActiveFilters, FilterSheet, type Narrowing } from './InboxFilters';

interface InboxHeaderProps {
  filter: InboxFilter;
  onChange: (filter: InboxFilter) => void;
}

export function InboxHeader({ filter, onChange }: InboxHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { workspace } = useMembership();
  const [filtering, setFiltering] = useWorkspaceState(false);
  const { tab, q, ...narrowing } = filter;
  const narrowed = Object.values(narrowing).some(Boolean);
  const filters = { value: narrowing, onChange: (next: Narrowing) => onChange({ tab, q, ...next }) };
  return (
    <Header
      large
      title={t('common.tabs.inbox')}
      subtitle={workspace.name}
      leading={<WorkspaceButton />}
      actions={<AvailabilityChip />}
    >
      <View style={styles.controls}>
        <View style={styles.searchRow}>
          <View style={styles.search}>
            <SearchField
              value={q ?? ''}
              onChangeText={(text) => onChange({ ...filter, q: text })}
              placeholder={t('inbox.search')}
            />
          </View>
          <IconButton
            icon={Funnel}
            label={t('inbox.filters')}
            variant="outline"
            selected={narrowed}
            onPress={() => setFiltering(true)}
          />
        </View>
        <Segments
          options={inboxTab.options.map((value) => ({ value, label: t(`inbox.tab.${value}`) }))}
          value={tab}
          onChange={(next) => onChange({ ...filter, tab: next })}
        />
        {narrowed && <ActiveFilters {...filters} />}
      </View>
      <FilterSheet {...filters} open={filtering} onClose={() => setFiltering(false)} />
    </Header>
  );
}

const styles = StyleSheet.create({
  controls: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.sm },
  searchRow: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  search: { flex: 1 },
});
