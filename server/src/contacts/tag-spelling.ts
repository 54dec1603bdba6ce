import { tagKey } from '@staff-messaging/contract/contacts';
import { sql } from 'drizzle-orm';
import type { Scope } from '../access/scope';
import type { Db } from '../db/query';
import { liveContacts } from './contact-rows';
import { contacts } from './book-tables';

/** How the contacts that this person can see already spell each tag, by its key. */
export async function spellingsInUse(db: Db, scope: Scope, keys: string[]): Promise<Map<string, string>> {
  if (keys.length === 0) return new Map();
  // Without `materialized`, the limit tempts the planner to read the whole table for a tag that is new.
  const { rows } = await db.execute<{ key: string; name: string }>(sql`
    select key, name from unnest(${sql.param(keys)}::text[]) key, lateral (
      with tagged as materialized (
        select ${contacts.tags}[array_position(${contacts.tagKeys}, key)] as name from ${contacts}
        where ${liveContacts(scope)} and ${contacts.tagKeys} @> array[key]
      ) select name from tagged limit 1
    ) spelled`);
  return new Map(rows.map(({ key, name }) => [key, name]));
}

/** "vip" joins "VIP" rather than standing beside it. */
export async function spelledAsInUse(db: Db, scope: Scope, tags: string[]): Promise<string[]> {
  const spellings = await spellingsInUse(db, scope, tags.map(tagKey));
  return tags.map((tag) => spellings.get(tagKey(tag)) ?? tag);
}
