import { randomUUID } from 'node:crypto';
import type { ImportQuery, ImportRow } from '@staff-messaging/contract/contact-import';
import { tagKey } from '@staff-messaging/contract/contacts';
import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Scope } from '../../access/scope';
import type { Context } from '../../context';
import type { Db } from '../../db/query';
import { announceContacts } from '../../live/announce';
import { insertContacts, type ContactWrite } from '../book-writes';
import { changeBook } from '../change-book';
import { contactPhones, contacts } from '../book-tables';
import { spellingsInUse } from '../tag-spelling';
import { findKnown, remember, wouldAdd, type KnownIndex } from './known-contacts';
import { readApart, type Candidate } from './read-apart';

/** What an import has settled so far, which its later rows must agree with. */
interface Settled {
  created: KnownIndex;
  tagSpellings: Map<string, string>;
}

async function alreadyInBook(db: Db, workspaceId: string, batch: Candidate[]): Promise<KnownIndex> {
  const phoneKeys = sql.param(batch.flatMap(({ values }) => values.phoneKeys));
  const likenesses = sql.param(batch.map(({ values }) => values.likeness));
  const inBook = and(eq(contacts.workspaceId, workspaceId), isNull(contacts.deletedAt));
  const { id, name, phones, email, company, tags, notes, likeness } = contacts;
  // Each key is looked up by its index, whatever the statistics say of a table that is growing this fast.
  const matches = sql`
    select (select contact_id from ${contactPhones} where workspace_id = ${workspaceId} and match_key = key)
    from unnest(${phoneKeys}::text[]) key
    union select (select ${id} from (select * from ${contacts} where ${likeness} = key offset 0) contacts where ${inBook} limit 1)
    from unnest(${likenesses}::text[]) key`;
  const rows = await db
    .select({ id, name, phones, email, company, tags, notes, likeness })
    .from(contacts)
    .where(sql`${id} = any(array(${matches}))`);
  const index: KnownIndex = new Map();
  for (const row of rows) remember(index, { ...row, row: null });
  return index;
}

async function judgeBatch(
  db: Db,
  scope: Scope,
  batch: Candidate[],
  { created, tagSpellings }: Settled,
): Promise<{ rows: ImportRow[]; writes: ContactWrite[] }> {
  const inBook = await alreadyInBook(db, scope.workspaceId, batch);
  const unmet = new Set(
    batch.flatMap(({ values }) => values.tagKeys).filter((key) => !tagSpellings.has(key)),
  );
  for (const [key, name] of await spellingsInUse(db, scope, [...unmet])) tagSpellings.set(key, name);

  const writes: ContactWrite[] = [];
  const rows = batch.map(({ row, values, problems }): ImportRow => {
    const { name, phones, email, company, notes, likeness } = values;
    const tags = values.tags.map((tag) => tagSpellings.get(tagKey(tag)) ?? tag);
    const contact = { name, phones, email, company, tags, notes };
    if (name === '') return { row, outcome: 'skipped', contact, problems };
    const known = findKnown([created, inBook], values);
    if (known) {
      const duplicateOf = { name: known.name, contactId: known.id, row: known.row };
      return {
        row,
        outcome: 'duplicate',
        contact,
        problems,
        duplicateOf,
        wouldAdd: wouldAdd(known, contact),
      };
    }
    for (const tag of tags) tagSpellings.set(tagKey(tag), tag);
    remember(created, { ...contact, likeness, id: null, row });
    writes.push({ ...values, tags, id: randomUUID() });
    return { row, outcome: 'created', contact, problems };
  });
  return { rows, writes };
}

/** Gives the JSON of an `ImportReport` in pieces: writing 100,000 rows at once would stall every other request. */
export async function runImport(
  ctx: Context,
  scope: Scope,
  bytes: Buffer,
  { dryRun, columns, encoding }: ImportQuery,
  onProgress: (done: number, total: number) => void,
): Promise<string[]> {
  const settled: Settled = { created: new Map(), tagSpellings: new Map() };
  const save = (batch: Candidate[]): Promise<ImportRow[]> =>
    changeBook(ctx, scope.workspaceId, async (book) => {
      const { rows, writes } = await judgeBatch(book.tx, scope, batch, settled);
      if (writes.length === 0) return rows;
      await insertContacts(book.tx, scope.workspaceId, scope.userId, writes);
      announceContacts(
        book.tx,
        scope.workspaceId,
        writes.map(({ id }) => id),
      );
      return rows;
    });

  const pieces: string[] = [];
  let done = 0;
  const task = { country: scope.country, choices: { columns, encoding } };
  const reading = await readApart(bytes, task, async (batch, total) => {
    const rows = dryRun ? (await judgeBatch(ctx.db, scope, batch, settled)).rows : await save(batch);
    pieces.push((done > 0 ? ',' : '') + JSON.stringify(rows).slice(1, -1));
    done += rows.length;
    onProgress(done, total);
  });
  const head = `{"columns":${JSON.stringify(reading.columns)},"leftOut":${JSON.stringify(reading.leftOut)}`;
  return [`${head},"rows":[`, ...pieces, ']}'];
}
