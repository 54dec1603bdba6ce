import Drawing from 'boring-avatars';
import type { ReactElement } from 'react';
import type { FaceProps } from './Face';

const UNSQUEEZED = { flexShrink: 0 };

/** The library that the phones' one was ported from. It draws the same face, without react-native-svg's layers. */
export function Face({ seed, size, colors }: FaceProps): ReactElement {
  return <Drawing aria-hidden variant="beam" name={seed} size={size} colors={colors} style={UNSQUEEZED} />;
}
