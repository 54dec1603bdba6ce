import type { ImportRow } from '@staff-messaging/contract/contact-import';
import { tagKey, type ContactValues } from '@staff-messaging/contract/contacts';
import { phoneMatchKey } from '@staff-messaging/contract/phones';
import type { StoredValues } from '../stored-values';

/** A contact that a row may repeat: one in the book, or one that an earlier `row` of the file creates. */
export interface Known extends ContactValues {
  id: string | null;
  row: number | null;
  likeness: string;
}

/** Finds a contact by any of its numbers, or by its likeness. The two kinds of key cannot collide. */
export type KnownIndex = Map<string, Known>;

export function remember(index: KnownIndex, known: Known): void {
  for (const key of [...known.phones.map(phoneMatchKey), known.likeness]) {
    if (!index.has(key)) index.set(key, known);
  }
}

export function findKnown(
  indexes: readonly KnownIndex[],
  { phoneKeys, likeness }: StoredValues,
): Known | undefined {
  return [...phoneKeys, likeness].flatMap((key) => indexes.flatMap((index) => index.get(key) ?? []))[0];
}

export function wouldAdd(known: ContactValues, row: ContactValues): NonNullable<ImportRow['wouldAdd']> {
  const lacking = (field: 'phones' | 'tags', keyOf: (value: string) => string): string[] | undefined => {
    const held = new Set(known[field].map(keyOf));
    const more = row[field].filter((value) => !held.has(keyOf(value)));
    return more.length > 0 ? more : undefined;
  };
  const differing = (field: 'email' | 'company'): string | undefined =>
    row[field] === known[field] ? undefined : (row[field] ?? undefined);
  return {
    phones: lacking('phones', phoneMatchKey),
    email: differing('email'),
    company: differing('company'),
    tags: lacking('tags', tagKey),
    notes: known.notes.includes(row.notes) ? undefined : row.notes,
  };
}
