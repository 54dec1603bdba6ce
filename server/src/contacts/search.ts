import { id, type Page } from '@staff-messaging/contract/common';
import { contactQuery, type ContactQuery, type SearchTest } from '@staff-messaging/contract/contact-search';
import { tagKey, type Contact, type ContactListQuery } from '@staff-messaging/contract/contacts';
import { and, arrayContains, or, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Scope } from '../access/scope';
import type { Db } from '../db/query';
import { asContact, contactColumns, listedContacts } from './contact-rows';
import { pageFrom, readCursor } from '../db/keyset';
import { contacts } from './book-tables';

const position = z.tuple([z.int32(), z.string().regex(/^[^\0]*$/), id]);

function occurs(within: SearchTest['within'], spelling: string): SQL {
  if (within === 'start') return sql`starts_with(${contacts.searchText}, ${spelling})`;
  if (within === 'name') return sql`strpos(split_part(${contacts.searchText}, chr(10), 1), ${spelling}) > 0`;
  // LIKE is what the trigram index serves.
  return sql`${contacts.searchText} like ${`%${spelling.replace(/[\\%_]/g, '\\$&')}%`}`;
}

export function passing({ within, terms }: SearchTest): SQL | undefined {
  return and(...terms.map((term) => or(...term.map((spelling) => occurs(within, spelling)))));
}

function rankBy({ ranks }: ContactQuery): SQL<number> {
  const cases = ranks.map((test, rank) => sql`when ${passing(test)} then ${sql.raw(String(rank))}`);
  return sql`case ${sql.join(cases, sql` `)} else ${sql.raw(String(ranks.length))} end`;
}

/** A to Z, or best match first by the rules that the phone uses on its own copy. */
export async function searchContacts(
  db: Db,
  scope: Scope,
  { q, tag, limit, cursor }: ContactListQuery,
): Promise<Page<Contact>> {
  const query = contactQuery(q ?? '');
  const rank = query ? rankBy(query) : sql<number>`0`;
  const byName = sql`${contacts.sortKey}, ${contacts.id}`;
  const after = ([lastRank, sortKey, lastId]: z.infer<typeof position>): SQL =>
    query
      ? sql`(${rank}, ${byName}) > (${lastRank}, ${sortKey}, ${lastId})`
      : sql`(${byName}) > (${sortKey}, ${lastId})`;

  const rows = await db
    .select({ contact: contactColumns, rank: rank.as('rank'), sortKey: contacts.sortKey })
    .from(contacts)
    .where(
      and(
        listedContacts(scope),
        query ? passing(query.match) : undefined,
        tag.length > 0 ? arrayContains(contacts.tagKeys, tag.map(tagKey)) : undefined,
        cursor ? after(readCursor(cursor, position)) : undefined,
      ),
    )
    .orderBy(query ? sql`rank, ${byName}` : byName)
    .limit(limit + 1);
  return pageFrom(
    rows,
    limit,
    (row) => asContact(row.contact),
    (row) => [row.rank, row.sortKey, row.contact.id],
  );
}
