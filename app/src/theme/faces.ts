import { dayPalette } from './palette';
import { blend, hues, nameHash } from './tints';

export const faceColors = hues.map((hue, place) =>
  blend(hue, dayPalette.panel, place % 2 === 0 ? 0.75 : 0.4),
);

export const FACES = 360;
/** The browser's one picture of them all. A tile is in pixels. */
export const faceSheet = { columns: 20, tile: 128 };

export function faceOf(name: string): number {
  return nameHash(name) % FACES;
}

/**
 * One character, which the phones' library and the browser's hash alike. They take a face's parts from its code's
 * digits and remainders, so the codes are spread by a prime.
 */
export function faceSeed(face: number): string {
  return String.fromCharCode(1000 + face * 7);
}
