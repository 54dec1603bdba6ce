import { FlashList } from '@shopify/flash-list';
import dayjs from 'dayjs';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useServerNow } from '../../hooks/useServerNow';
import type { ThreadView } from '../../hooks/useThread';
import { useThreadScroll } from '../../hooks/useThreadScroll';
import { dayText } from '../../i18n/format';
import type { ThreadRow } from '../../state/thread-rows';
import { shadow, space, usePalette } from '../../theme';
import { IconButton } from '../../ui';
import { MessageRow } from './MessageRow';

interface MessageListProps {
  thread: ThreadView;
  /** The message to open at, in place of the latest. */
  foundSeq: number | undefined;
  onChooseTemplate: () => void;
}

const fromBottom = { startRenderingFromBottom: true };

export function MessageList({ thread, foundSeq, onChooseTemplate }: MessageListProps): ReactElement {
  const { t } = useTranslation();
  const { rows } = thread;
  const { inkFaint } = usePalette();
  const me = useCurrentUser().id;
  const now = useServerNow(60_000);
  const foundIndex = foundSeq === undefined ? -1 : rows.findIndex(({ seq }) => seq === foundSeq);
  const { listProps, scrolledUp, toLatest } = useThreadScroll(rows, foundIndex);

  function renderRow({ item: row, index }: { item: ThreadRow; index: number }): ReactElement {
    const before = rows[index - 1];
    const sameDay = before !== undefined && dayjs(before.at).isSame(row.at, 'day');
    const sameSender = sameDay && before.direction === 'out' && before.senderUserId === row.senderUserId;
    const named = row.direction === 'out' && row.senderUserId !== me && !sameSender;
    return (
      <MessageRow
        row={row}
        day={sameDay ? undefined : dayText(row.at, now)}
        sender={named ? (row.senderName ?? t('thread.formerMember')) : undefined}
        found={index === foundIndex}
        onChooseTemplate={onChooseTemplate}
      />
    );
  }

  return (
    <View style={styles.fill}>
      <FlashList
        {...listProps}
        testID="thread"
        data={rows}
        keyExtractor={({ clientId }) => clientId}
        getItemType={({ type }) => type}
        renderItem={renderRow}
        maintainVisibleContentPosition={fromBottom}
        onStartReached={thread.loadOlder}
        onStartReachedThreshold={1}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
      />
      {thread.loadingOlder && (
        <ActivityIndicator aria-label={t('common.loading')} color={inkFaint} style={styles.older} />
      )}
      {scrolledUp && (
        <IconButton
          icon={ArrowDown}
          label={t('thread.toLatest')}
          variant="outline"
          onPress={toLatest}
          style={styles.latest}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  older: { position: 'absolute', top: space.md, alignSelf: 'center' },
  latest: { position: 'absolute', end: space.xl, bottom: space.sm, boxShadow: shadow.raised },
});
