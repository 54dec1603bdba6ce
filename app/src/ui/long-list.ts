import type { FlashListProps } from '@shopify/flash-list';

/** What a long FlashList needs in a browser. A phone scrolls on a thread of its own, and needs none of it. */
export const longList: Pick<FlashListProps<unknown>, 'scrollEventThrottle' | 'CellRendererComponent'> = {};
