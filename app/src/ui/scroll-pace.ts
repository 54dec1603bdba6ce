import { Platform, type ScrollViewProps } from 'react-native';

/**
 * For a long list. A browser renders rows on the thread that draws its frames, so there the list catches up every
 * third frame, well within the rows drawn ahead. A phone scrolls on a thread of its own.
 */
export const scrollPace: Pick<ScrollViewProps, 'scrollEventThrottle'> =
  Platform.OS === 'web' ? { scrollEventThrottle: 48 } : {};
