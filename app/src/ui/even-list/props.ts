import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import type { RefObject } from 'react';

export interface EvenListProps<Item> extends Omit<FlashListProps<Item>, 'onScroll'> {
  ref: RefObject<FlashListRef<Item> | null>;
  /** How far the list is scrolled, in points, as it moves. */
  onOffset: (offset: number) => void;
}
