import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { createContext, startTransition, useContext, useEffect, useMemo, useState } from 'react';
import type { ReactElement, RefObject } from 'react';
import { ScrollView } from 'react-native';
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollViewProps } from 'react-native';
import { textScale } from '../../theme';
import { Cell, type CellProps } from '../long-list.web';
import { DRAW_DISTANCE, Glide } from './glide';
import type { EvenListProps } from './props';
import { RowTurns } from './row-turns';

interface Pacing {
  glide: Glide;
  turns: RowTurns;
  list: RefObject<Pick<FlashListRef<unknown>, 'getScrollableNode'> | null>;
  onOffset: (offset: number) => void;
}

const REST_MS = 200;

const PacingContext = createContext<Pacing>(null!);

/** While the list glides, FlashList hears of it once a stride, and the page's other listeners not at all. */
function StridingScroller({ onScroll, ...props }: ScrollViewProps): ReactElement {
  const { glide, list, onOffset } = useContext(PacingContext);
  useEffect(() => {
    let offset = 0;
    let rest: ReturnType<typeof setTimeout> | undefined;
    function catchUp(): void {
      const scroll = { nativeEvent: { contentOffset: { x: 0, y: offset } } };
      onScroll?.(scroll as NativeSyntheticEvent<NativeScrollEvent>);
    }
    function lookForRest(lastSeen: number): void {
      rest = offset === lastSeen ? undefined : setTimeout(lookForRest, REST_MS, offset);
      if (rest) return;
      glide.interrupt();
      catchUp();
    }
    function follow(event: Event): void {
      if (event.target !== list.current?.getScrollableNode()) return;
      offset = (event.target as HTMLElement).scrollTop;
      rest ??= setTimeout(lookForRest, REST_MS, offset);
      onOffset(offset);
      const pace = glide.follow(offset, event.timeStamp);
      if (pace !== 'settling') event.stopPropagation();
      if (pace === 'stride') startTransition(catchUp);
      else if (pace !== 'held') catchUp();
    }
    const listening = new AbortController();
    const first = { capture: true, signal: listening.signal };
    window.addEventListener('scroll', follow, first);
    // A pressed row has to hear of a scroll, to let go.
    window.addEventListener('pointerdown', () => glide.interrupt(), first);
    return () => {
      listening.abort();
      clearTimeout(rest);
      glide.interrupt();
    };
  }, [glide, list, onOffset, onScroll]);
  return <ScrollView {...props} />;
}

/** Recycled in a stride, it stays behind as it was until its turn. */
function WaitingCell(wanted: CellProps): ReactElement {
  const { glide, turns } = useContext(PacingContext);
  const [drawn, setDrawn] = useState(wanted);
  const move = wanted.style.top - drawn.style.top;
  // FlashList measures the old row for the new one, and in larger text their heights may differ.
  const waits = glide.unhurried && Math.abs(move) > DRAW_DISTANCE && textScale() <= 1;
  if (drawn !== wanted && !waits) setDrawn(wanted);
  useEffect(() => {
    if (drawn !== wanted) return turns.wait(Math.sign(move) * wanted.style.top, () => setDrawn(wanted));
  }, [turns, move, drawn, wanted]);
  return <Cell {...drawn} />;
}

/** A browser renders on the thread that draws its frames, where most of a row's cost can be shared by several. */
export function EvenList<Item>({ ref, onOffset, ...list }: EvenListProps<Item>): ReactElement {
  const [kept] = useState(() => ({ glide: new Glide(), turns: new RowTurns() }));
  const pacing = useMemo(() => ({ ...kept, list: ref, onOffset }), [kept, ref, onOffset]);
  return (
    <PacingContext value={pacing}>
      <FlashList
        {...list}
        ref={ref}
        drawDistance={DRAW_DISTANCE}
        renderScrollComponent={StridingScroller}
        CellRendererComponent={WaitingCell}
      />
    </PacingContext>
  );
}
