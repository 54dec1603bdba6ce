import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type Ref } from 'react';
import type { PlacedRow } from '../lib/placed-rows';
import type { ThreadRow } from '../state/thread-rows';

/** Within this many points of the end, the thread follows new messages. */
const FOLLOW_WITHIN = 80;
const OFFER_JUMP_BEYOND = 400;
/**
 * FlashList first draws the row that it starts at, and the rest only after a scroll event, some frames later. A new
 * distance makes it fill the screen in the same frame. Rows beyond the screen wait until the thread has opened.
 */
const DRAW_DISTANCE = { placing: 0, filling: 1, open: 250 };
const OPENING_MS = 250;

interface ThreadScroll {
  listProps: Partial<FlashListProps<PlacedRow>> & { ref: Ref<FlashListRef<PlacedRow>> };
  scrolledUp: boolean;
  toLatest(): void;
}

/**
 * Keeps the latest message in view as the thread grows or the keyboard takes room, unless the person has
 * scrolled up to read. Sending always goes back down. `startIndex` is -1 to start at the end.
 */
export function useThreadScroll(rows: ThreadRow[], startIndex: number): ThreadScroll {
  const list = useRef<FlashListRef<PlacedRow>>(null);
  const following = useRef(startIndex < 0);
  const lastOffset = useRef(0);
  const [scrolledUp, setScrolledUp] = useState(false);
  const [initialScrollIndex] = useState(startIndex < 0 ? undefined : startIndex);

  const [stage, setStage] = useState<keyof typeof DRAW_DISTANCE>('placing');
  useEffect(() => {
    const timer = setTimeout(() => setStage('open'), OPENING_MS);
    return () => clearTimeout(timer);
  }, []);

  function follow(): void {
    if (following.current) list.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }

  function toLatest(): void {
    following.current = true;
    follow();
  }

  const sendingId = rows.at(-1)?.pending?.clientId;
  const seenSendingId = useRef(sendingId);
  useEffect(() => {
    if (sendingId && sendingId !== seenSendingId.current) toLatest();
    seenSendingId.current = sendingId;
  });

  return {
    scrolledUp,
    toLatest,
    listProps: {
      ref: list,
      initialScrollIndex,
      drawDistance: DRAW_DISTANCE[stage],
      onCommitLayoutEffect() {
        if (stage === 'placing') setStage('filling');
        if (stage === 'filling') follow();
      },
      onContentSizeChange: follow,
      onLayout: follow,
      onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
        const below = contentSize.height - layoutMeasurement.height - contentOffset.y;
        // Content that grows also leaves more below, so only a move upwards stops the following.
        if (below < FOLLOW_WITHIN) following.current = true;
        else if (contentOffset.y < lastOffset.current) following.current = false;
        lastOffset.current = contentOffset.y;
        setScrolledUp(!following.current && below > OFFER_JUMP_BEYOND);
      },
    },
  };
}
