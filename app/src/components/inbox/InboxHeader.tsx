import { inboxTab, type InboxFilter } from '@staff-messaging/contract/conversations';
import Funnel from 'lucide-react-native/icons/funnel';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMembership } from '../../hooks/useMembership';
import { useWorkspaceState } from '../../hooks/useWorkspaceState';
import { space } from '../../theme';
import { Header, IconButton, OnceOpened, SearchField, Segments } from '../../ui';
import { WorkspaceButton } from '../workspaces/WorkspaceButton';
import { AvailabilityChip } from './AvailabilityChip';
import { ActiveFilters, FilterSheet, type Narrowing } from './InboxFilters';

interface InboxHeaderProps {
  filter: InboxFilter;
  onChange: (filter: InboxFilter) => void;
}

interface ControlsProps extends InboxHeaderProps {
  filtering: boolean;
  onFiltering: (open: boolean) => void;
}

/** Memoised: neither a new message nor a switch of workspace need change them. */
const Controls = memo(function Controls({
  filter,
  onChange,
  filtering,
  onFiltering,
}: ControlsProps): ReactElement {
  const { t } = useTranslation();
  const { tab, q, ...narrowing } = filter;
  const narrowed = Object.values(narrowing).some(Boolean);
  const filters = { value: narrowing, onChange: (next: Narrowing) => onChange({ tab, q, ...next }) };
  return (
    <>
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
            onPress={() => onFiltering(true)}
          />
        </View>
        <Segments
          options={inboxTab.options.map((value) => ({ value, label: t(`inbox.tab.${value}`) }))}
          value={tab}
          onChange={(next) => onChange({ ...filter, tab: next })}
        />
        {narrowed && <ActiveFilters {...filters} />}
      </View>
      <OnceOpened open={filtering}>
        <FilterSheet {...filters} open={filtering} onClose={() => onFiltering(false)} />
      </OnceOpened>
    </>
  );
});

const leading = <WorkspaceButton />;
const actions = <AvailabilityChip />;

export function InboxHeader(props: InboxHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { workspace } = useMembership();
  const [filtering, setFiltering] = useWorkspaceState(false);
  return (
    <Header
      large
      title={t('common.tabs.inbox')}
      subtitle={workspace.name}
      leading={leading}
      actions={actions}
    >
      <Controls {...props} filtering={filtering} onFiltering={setFiltering} />
    </Header>
  );
}

const styles = StyleSheet.create({
  controls: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.sm },
  searchRow: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  search: { flex: 1 },
});
