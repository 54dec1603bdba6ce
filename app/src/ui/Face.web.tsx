import Drawing from 'boring-avatars';
import { Asset } from 'expo-asset';
import type { ReactElement } from 'react';
import { preload } from 'react-dom';
import { faceColors, faceOf, faceSeed, faceSheet } from '../theme/faces';
import type { FaceProps } from './Face';

const SHEET = Asset.fromModule(require('../../dist/faces.png')).uri;
// Fetched now rather than on first use, which may be offline.
preload(SHEET, { as: 'image', fetchPriority: 'low' });

const UNSQUEEZED = { flexShrink: 0 };
const CUT_OUT = {
  ...UNSQUEEZED,
  backgroundImage: `url("${SHEET}")`,
  backgroundSize: `${faceSheet.columns * 100}%`,
};

/** A drawing is the dearest part of a list's row, so a face is cut from a picture wherever that is sharp enough. */
export function Face({ name, size }: FaceProps): ReactElement {
  const face = faceOf(name);
  if (size * 2 > faceSheet.tile)
    return (
      <Drawing
        aria-hidden
        variant="beam"
        name={faceSeed(face)}
        size={size}
        colors={faceColors}
        style={UNSQUEEZED}
      />
    );
  const [column, row] = [face % faceSheet.columns, Math.floor(face / faceSheet.columns)];
  const backgroundPosition = `${-column * size}px ${-row * size}px`;
  return <div style={{ ...CUT_OUT, width: size, height: size, backgroundPosition }} />;
}
