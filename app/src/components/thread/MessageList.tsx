import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useCallback, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useServerNow } from '../../hooks/useServerNow';
import type { ThreadView } from '../../hooks/useThread';
import { useThreadScroll } from '../../hooks/useThreadScroll';
import { dayText } from '../../i18n/format';
import { placedRows, type PlacedRow } from '../../lib/placed-rows';
import type { ThreadRow } from '../../state/thread-rows';
import { shadow, space, usePalette } from '../../theme';
import { IconButton, longList } from '../../ui';
import { MessageRow } from './MessageRow';

interface MessageListProps {
  thread: ThreadView;
  /** The message to open at, in place of the latest. */
  foundSeq: number | undefined;
  onChooseTemplate: () => void;
}

const fromBottom = { startRenderingFromBottom: true };
const keyOf = ({ row }: PlacedRow): string => row.clientId;
/** A recycled row then has the same parts and styles as before, and only its words change. */
const typeOf = ({ row }: PlacedRow): string => `${row.type} ${row.direction}`;
const dayOf = ({ at }: ThreadRow): string => new Date(at).toDateString();

export function MessageList({ thread, foundSeq, onChooseTemplate }: MessageListProps): ReactElement {
  const { t } = useTranslation();
  const { rows } = thread;
  const { inkFaint } = usePalette();
  const me = useCurrentUser().id;
  const now = useServerNow(60_000);
  const foundIndex = foundSeq === undefined ? -1 : rows.findIndex(({ seq }) => seq === foundSeq);
  const { listProps, scrolledUp, toLatest } = useThreadScroll(rows, foundIndex);

  const items = useMemo(() => placedRows(rows), [rows]);

  const renderRow = useCallback(
    ({ item: { row, before } }: ListRenderItemInfo<PlacedRow>) => {
      const sameDay = before !== undefined && dayOf(before) === dayOf(row);
      const sameSender = sameDay && before.direction === 'out' && before.senderUserId === row.senderUserId;
      const named = row.direction === 'out' && row.senderUserId !== me && !sameSender;
      return (
        <MessageRow
          row={row}
          day={sameDay ? undefined : dayText(row.at, now)}
          sender={named ? (row.senderName ?? t('thread.formerMember')) : undefined}
          found={row.seq === foundSeq}
          onChooseTemplate={onChooseTemplate}
        />
      );
    },
    [me, now, foundSeq, onChooseTemplate, t],
  );

  return (
    <View style={styles.fill}>
      <FlashList
        {...listProps}
        {...longList}
        testID="thread"
        data={items}
        keyExtractor={keyOf}
        getItemType={typeOf}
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
