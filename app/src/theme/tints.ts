import type { Palette } from './palette';

export interface Tint {
  fill: string;
  edge: string;
  text: string;
  dot: string;
}

/** Blue, amber, green, rose, violet and cyan. */
export const hues = ['#2563eb', '#f59e0b', '#10b981', '#f43f5e', '#8b5cf6', '#06b6d4'] as const;

/** Mixes two `#rrggbb` colours: `share` of the first, and the rest of the second. */
export function blend(color: string, base: string, share: number): string {
  const channels = [1, 3, 5].map((at) => {
    const level = (hex: string): number => parseInt(hex.slice(at, at + 2), 16);
    return Math.round(level(color) * share + level(base) * (1 - share));
  });
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}

/** People choose label colours freely, so the text is pulled towards the ink until it is readable on the fill. */
export function tintOf(color: string, palette: Palette): Tint {
  return {
    fill: blend(color, palette.panel, palette.dark ? 0.2 : 0.12),
    edge: blend(color, palette.panel, 0.3),
    text: blend(color, palette.dark ? palette.onFill : palette.ink, 0.4),
    dot: color,
  };
}

/** A number under 65,521 that picks a name's looks, so that they are the same on every screen and phone. */
export function nameHash(name: string): number {
  let hash = 0;
  for (let at = 0; at < name.length; at++) hash = (hash * 31 + name.charCodeAt(at)) % 65_521;
  return hash;
}

export function tintFor(name: string, palette: Palette): Tint {
  const hue = hues[nameHash(name) % hues.length] ?? hues[0];
  return { ...tintOf(hue, palette), fill: blend(hue, palette.panel, 0.2) };
}
