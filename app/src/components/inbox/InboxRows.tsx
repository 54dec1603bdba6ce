import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { InboxItem } from '@staff-messaging/contract/conversations';
import { useCallback, useLayoutEffect, useRef, type ReactElement } from 'react';
import { RefreshControl } from 'react-native';
import { useWorkspaceSession } from '../../auth/contexts';
import type { InboxView } from '../../hooks/useInbox';
import { useOwnerNames } from '../../hooks/useOwnerNames';
import { useServerNow } from '../../hooks/useServerNow';
import { useWorkspaceList } from '../../hooks/useWorkspaceList';
import { ageText } from '../../i18n/format';
import { usePalette } from '../../theme';
import { longList, RowsSkeleton } from '../../ui';
import { InboxRow } from './InboxRow';

interface InboxRowsProps {
  inbox: InboxView;
  query: string;
  empty: ReactElement;
}

/** A conversation that moves to the top must come into view, not be held above the rows on screen. */
const unanchored = { disabled: true };
/** Each row drawn beyond the screen is drawn again on a switch of workspace. */
const DRAW_DISTANCE = 150;

export function InboxRows({ inbox, query, empty }: InboxRowsProps): ReactElement {
  const navigation = useNavigation();
  const { accent, panel } = usePalette();
  const now = useServerNow();
  const labels = useWorkspaceList('labels');
  const ownerOf = useOwnerNames();
  const list = useRef<FlashListRef<InboxItem>>(null);
  useScrollToTop(list as Parameters<typeof useScrollToTop>[0]);
  const workspace = useWorkspaceSession();
  useLayoutEffect(() => {
    if (list.current?.getAbsoluteLastScrollOffset()) list.current.scrollToTop({ animated: false });
  }, [workspace]);

  const open = useCallback(
    ({ id, match }: InboxItem) =>
      navigation.navigate('Conversation', { conversationId: id, seq: match?.seq }),
    [navigation],
  );

  return (
    <FlashList
      ref={list}
      CellRendererComponent={longList.CellRendererComponent}
      data={inbox.items}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <InboxRow
          item={item}
          query={item.match ? query : ''}
          age={ageText(item.lastMessageAt, now)}
          labels={labels}
          owner={ownerOf(item)}
          onOpen={open}
        />
      )}
      drawDistance={DRAW_DISTANCE}
      maintainVisibleContentPosition={unanchored}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onEndReached={inbox.loadMore}
      onEndReachedThreshold={1}
      refreshControl={
        <RefreshControl
          refreshing={inbox.refreshing}
          onRefresh={inbox.refresh}
          tintColor={accent}
          colors={[accent]}
          progressBackgroundColor={panel}
        />
      }
      ListEmptyComponent={empty}
      ListFooterComponent={inbox.loadingMore ? <RowsSkeleton rows={1} /> : null}
    />
  );
}
