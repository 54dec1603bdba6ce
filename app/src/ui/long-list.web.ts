import type { FlashListProps } from '@shopify/flash-list';
import {
  createElement,
  useEffect,
  useEffectEvent,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';

export interface CellProps {
  ref: RefObject<HTMLDivElement | null>;
  style: { top: number; width: number };
  onLayout(event: { nativeEvent: { layout: DOMRectReadOnly } }): void;
  children: ReactNode;
}

/** Cheaper than a view, which walks its ancestors to find its size and is painted again whenever it moves. */
export function Cell({ ref, style: { top, width }, onLayout, children }: CellProps): ReactElement {
  const resized = useEffectEvent((layout: DOMRectReadOnly) => onLayout({ nativeEvent: { layout } }));
  useEffect(() => {
    // A row that has just been removed has no size, which is no reason to lay the list out again.
    const observer = new ResizeObserver(([entry]) => entry?.contentRect.width && resized(entry.contentRect));
    if (ref.current) observer.observe(ref.current);
    return () => observer.disconnect();
  }, [ref]);
  return createElement('div', { ref, style: { ...CELL, top, width } }, children);
}

const CELL = {
  position: 'absolute',
  insetInlineStart: 0,
  display: 'flex',
  flexDirection: 'column',
  contain: 'content',
  // Room for a row's focus ring.
  overflowClipMargin: '4px',
} as const;

/** A browser renders on the thread that draws its frames, so the list catches up only on every third. */
export const longList: Pick<FlashListProps<unknown>, 'scrollEventThrottle' | 'CellRendererComponent'> = {
  scrollEventThrottle: 48,
  CellRendererComponent: Cell,
};
