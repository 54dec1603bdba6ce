import type { BookSection } from './book-entry';

export interface RailStop {
  heading: string;
  /** The section that it jumps to: its own, or for a letter with no contacts the next one. */
  section: number;
  empty: boolean;
}

const LATIN = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ'.split('');

/** A book with Latin names shows that whole alphabet, so that letters keep their places. Other scripts follow. */
export function railStops(sections: readonly BookSection[]): RailStop[] {
  const held = sections.map(({ heading }, section) => ({ heading, section, empty: false }));
  const latin = held.filter(({ heading }) => LATIN.includes(heading));
  if (latin.length === 0) return held;
  const alphabet = LATIN.map((letter) => {
    const next = latin.find(({ heading }) => heading >= letter);
    const section = next?.section ?? Math.min(latin.length, held.length - 1);
    return { heading: letter, section, empty: next?.heading !== letter };
  });
  return [...alphabet, ...held.slice(latin.length)];
}
