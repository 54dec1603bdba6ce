// Draws the app's icons into assets/. Run `npm run icons -w app` after changing the mark.
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

/** Two speech bubbles, a question and its answer, on a grid of 100. */
const mark = `
  <g fill="none" stroke="#fff" stroke-width="8" stroke-linecap="round" stroke-linejoin="round">
    <path d="M17 8h38a11 11 0 0 1 11 11v22a11 11 0 0 1-11 11H24L6 68V19A11 11 0 0 1 17 8z"/>
    <path d="M82 36h1a11 11 0 0 1 11 11v47L77 79H47a11 11 0 0 1-11-11"/>
  </g>`;

/** `share` is how much of the width the mark takes. With no `corner` there is no tile behind it. */
function picture({ share, corner }) {
  const tile = corner === undefined ? '' : `<rect width="100" height="100" rx="${corner}" fill="#2563eb"/>`;
  const margin = 50 * (1 - share);
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="0 0 100 100">
    ${tile}<g transform="translate(${margin} ${margin}) scale(${share})">${mark}</g></svg>`;
}

const icons = {
  icon: { size: 1024, share: 0.56, corner: 0 },
  // Android shows only a circle of 61% of this one for certain.
  'adaptive-icon': { size: 1024, share: 0.42 },
  // Android draws only this one's outline, in the status bar.
  'notification-icon': { size: 96, share: 0.92 },
  splash: { size: 512, share: 0.52, corner: 26 },
  favicon: { size: 96, share: 0.62, corner: 24 },
};

for (const [name, { size, ...drawing }] of Object.entries(icons)) {
  const file = fileURLToPath(new URL(`../assets/${name}.png`, import.meta.url));
  await sharp(Buffer.from(picture(drawing)))
    .resize(size)
    .png({ compressionLevel: 9 })
    .toFile(file);
}
