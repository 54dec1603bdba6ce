import type { InboxFilter } from '@staff-messaging/contract/conversations';
import InboxTray from 'lucide-react-native/icons/inbox';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { InboxHeader } from '../../components/inbox/InboxHeader';
import { InboxRows } from '../../components/inbox/InboxRows';
import { OfflineBanner } from '../../components/OfflineBanner';
import { failureText } from '../../hooks/failure-text';
import { useInbox } from '../../hooks/useInbox';
import { useWorkspaceState } from '../../hooks/useWorkspaceState';
import { Empty, LoadError, RowsSkeleton, Screen } from '../../ui';

const EVERYTHING: InboxFilter = { tab: 'all' };

export function ConversationsScreen(): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useWorkspaceState(EVERYTHING);
  const inbox = useInbox(filter);
  const { tab, q, channelId, labelId, status } = filter;
  const searching = Boolean(q?.trim());

  function whyEmpty(): ReactElement {
    if (inbox.loading) return <RowsSkeleton />;
    if (inbox.error) return <LoadError reason={failureText(inbox.error)} onRetry={inbox.refresh} />;
    if (tab === 'all' && !searching && !channelId && !labelId && !status) {
      return <Empty icon={InboxTray} title={t('inbox.empty')} hint={t('inbox.emptyHint')} />;
    }
    const showAll = { label: t('inbox.showAll'), onPress: () => setFilter(EVERYTHING) };
    return (
      <Empty icon={SearchX} title={t('inbox.noMatches')} hint={t('inbox.noMatchesHint')} action={showAll} />
    );
  }

  return (
    <Screen tone="panel" header={<InboxHeader filter={filter} onChange={setFilter} />}>
      <OfflineBanner hint={searching ? t('inbox.offlineSearch') : undefined} />
      {/* Another list starts at its top. */}
      <InboxRows
        key={[tab, searching, channelId, labelId, status].join()}
        inbox={inbox}
        query={q ?? ''}
        empty={whyEmpty()}
      />
    </Screen>
  );
}
