import { FlashList } from '@shopify/flash-list';
import { useCallback, type ReactElement } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import type { EvenListProps } from './props';

/** A long list whose rows of one type are equally tall. A browser has use for that; a phone needs nothing. */
export function EvenList<Item>({ onOffset, ...list }: EvenListProps<Item>): ReactElement {
  const onScroll = useCallback(
    ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) => onOffset(nativeEvent.contentOffset.y),
    [onOffset],
  );
  return <FlashList {...list} onScroll={onScroll} />;
}
