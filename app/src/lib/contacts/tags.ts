import { tagKey, type TagCount } from '@staff-messaging/contract/contacts';
import { foldText } from '@staff-messaging/contract/fold';

interface Tagged {
  tags: readonly string[];
}

export function hasTag(tags: readonly string[], tag: string): boolean {
  const key = tagKey(tag);
  return tags.some((held) => tagKey(held) === key);
}

export function withoutTag(tags: readonly string[], tag: string): string[] {
  return tags.filter((held) => !hasTag([held], tag));
}

/** A book has many rows and few spellings, so letter case is compared only once for each spelling. */
function countSpellings(contacts: readonly Tagged[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const { tags } of contacts) for (const tag of tags) counts.set(tag, (counts.get(tag) ?? 0) + 1);
  return counts;
}

/** Most used first. */
export function countTags(contacts: readonly Tagged[]): TagCount[] {
  const byKey = new Map<string, TagCount>();
  for (const [name, count] of countSpellings(contacts)) {
    const held = byKey.get(tagKey(name));
    if (held) held.count += count;
    else byKey.set(tagKey(name), { name, count });
  }
  return [...byKey.values()].sort((a, b) => b.count - a.count || (a.name < b.name ? -1 : 1));
}

/** The contacts that have every one of `wanted`. */
export function withAllTags<Row extends Tagged>(
  contacts: readonly Row[],
  wanted: readonly string[],
): readonly Row[] {
  if (wanted.length === 0) return contacts;
  const known = [...countSpellings(contacts).keys()];
  const spellings = wanted.map((tag) => known.filter((spelling) => hasTag([spelling], tag)));
  return contacts.filter(({ tags }) => spellings.every((forms) => forms.some((form) => tags.includes(form))));
}

/** Tags in use that contain what was typed, those that begin with it first. */
export function suggestTags(known: readonly TagCount[], typed: string, taken: readonly string[]): string[] {
  const wanted = foldText(typed.trim());
  const free = known.map(({ name }) => name).filter((name) => !hasTag(taken, name));
  return [
    ...free.filter((name) => foldText(name).startsWith(wanted)),
    ...free.filter((name) => foldText(name).indexOf(wanted) > 0),
  ];
}

const MOST_CHIPS = 40;

/** A strip of chips in the book's order, so that they don't jump about as `counts` change. `chosen` always show. */
export function shownTags(
  known: readonly TagCount[],
  counts: readonly TagCount[],
  chosen: readonly string[],
): TagCount[] {
  const byKey = new Map(counts.map(({ name, count }) => [tagKey(name), count]));
  const wanted = new Set([...counts, ...known].slice(0, MOST_CHIPS).map(({ name }) => tagKey(name)));
  const usual = known.map(({ name }) => name).filter((name) => wanted.has(tagKey(name)));
  return [...chosen.filter((name) => !hasTag(usual, name)), ...usual].map((name) => ({
    name,
    count: byKey.get(tagKey(name)) ?? 0,
  }));
}
