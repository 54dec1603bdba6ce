// Draws the picture that src/ui/Face.web.tsx cuts its faces from.
import { mkdirSync } from 'node:fs';
import Drawing from 'boring-avatars';
import { createElement } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import sharp from 'sharp';
import { faceColors, FACES, faceSeed, faceSheet } from '../src/theme/faces';

const tiles = Array.from({ length: FACES }, (_, face) => {
  const look = { variant: 'beam', name: faceSeed(face), colors: faceColors, size: faceSheet.tile } as const;
  return Buffer.from(renderToStaticMarkup(createElement(Drawing, look)));
});

mkdirSync('dist', { recursive: true });
void sharp(tiles, { join: { across: faceSheet.columns, background: 'transparent' } })
  .png({ palette: true, dither: 0, effort: 2 })
  .toFile('dist/faces.png');
