import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { CallFilter } from '@staff-messaging/contract/calls';
import Phone from 'lucide-react-native/icons/phone';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCallLog, type LoggedCall } from '../../hooks/calls/useCallLog';
import { failureText } from '../../hooks/failure-text';
import { useServerNow } from '../../hooks/useServerNow';
import { momentText } from '../../i18n/format';
import { Empty, LoadError, RowsSkeleton } from '../../ui';
import { CallRow } from './CallRow';
import { useCallSheet } from './useCallSheet';

interface CallRowsProps {
  filter: CallFilter | undefined;
  onDial: () => void;
}

/** A new call must come into view, not be held above the rows on screen. */
const unanchored = { disabled: true };

export function CallRows({ filter, onDial }: CallRowsProps): ReactElement {
  const { t } = useTranslation();
  const log = useCallLog(filter);
  const now = useServerNow();
  const { call, sheet } = useCallSheet();
  const list = useRef<FlashListRef<LoggedCall>>(null);
  useScrollToTop(list as Parameters<typeof useScrollToTop>[0]);

  function whyEmpty(): ReactElement {
    if (log.loading) return <RowsSkeleton />;
    if (log.error) return <LoadError reason={failureText(log.error)} onRetry={log.reload} />;
    if (filter) return <Empty icon={Phone} title={t('contactImport.report.empty')} />;
    const dial = { label: t('calls.dial'), onPress: onDial };
    return <Empty icon={Phone} title={t('calls.empty')} hint={t('calls.emptyHint')} action={dial} />;
  }

  return (
    <>
      <FlashList
        ref={list}
        data={log.items}
        keyExtractor={(item) => item.call.id}
        renderItem={({ item }) => (
          <CallRow item={item} when={momentText(item.call.startedAt, now)} onCall={call} />
        )}
        maintainVisibleContentPosition={unanchored}
        onEndReached={log.loadMore}
        onEndReachedThreshold={1}
        ListEmptyComponent={whyEmpty()}
      />
      {sheet}
    </>
  );
}
