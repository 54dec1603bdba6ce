import { sql, type Placeholder, type SQL } from 'drizzle-orm';
import { rows, statement, violates, type Db } from '../db/query';
import type { StoredValues } from './stored-values';

/**
 * Every search reads the entries that wait to be indexed, so their list is kept short. A large write is a third
 * quicker with a long one, which the next small write or vacuum clears.
 */
function indexBacklog(count: number | Placeholder): SQL {
  return sql`set_config('gin_pending_list_limit', case when ${count} > 100 then '2MB' else '128kB' end, true)`;
}

/**
 * Every write to a workspace's contacts takes its next numbers from one counter, whose row stays locked until
 * the commit. So the order of `change_seq` is the order of commits, and a phone that asks for "everything
 * after n" misses nothing.
 */
function advanced(workspaceId: string | Placeholder, count: number | Placeholder): SQL {
  return sql`
    insert into contact_books (workspace_id, counter) values (${workspaceId}, ${count})
    on conflict (workspace_id) do update set counter = contact_books.counter + excluded.counter
    returning counter - ${count} as base, ${indexBacklog(count)}`;
}

/** Waits for other writers, so that what a transaction reads next stays true until it commits. */
export async function lockBook(tx: Db, workspaceId: string): Promise<void> {
  await rows(tx, advanced(workspaceId, 0));
}

export interface ContactWrite extends StoredValues {
  id: string;
}

function given(writesAsJson: string | Placeholder): SQL {
  return sql`
    select * from rows from (json_to_recordset(${writesAsJson}::json) as (
      id uuid, name text, phones text[], email text, company text, tags text[], notes text,
      "searchText" text, "sortKey" text, "tagKeys" text[], "phoneKeys" text[], likeness text
    )) with ordinality`;
}

/** Calls with a number that was nobody's join the history of the contact who now holds it. */
function adoptCalls(workspaceId: string | Placeholder): SQL {
  return sql`
    update calls set contact_id = held.contact_id, rev = rev + 1 from held
    where calls.workspace_id = ${workspaceId} and calls.contact_id is null and calls.match_key = held.match_key`;
}

export class PhoneTaken extends Error {}

function asPhoneTaken(error: Error): never {
  throw violates(error, 'contact_phones_workspace_id_match_key_pk') ? new PhoneTaken() : error;
}

const WORKSPACE = sql.placeholder('workspaceId');
const insertUnlessTaken = statement(sql`
    with book as (${advanced(WORKSPACE, sql.placeholder('count'))}),
    given as (${given(sql.placeholder('writes'))}),
    taken as (
      select from given, unnest("phoneKeys") key
      where (select true from contact_phones where workspace_id = ${WORKSPACE} and match_key = key)
    ),
    added as (
      insert into contacts (id, workspace_id, created_by, updated_at, change_seq, name, phones, email, company,
        tags, notes, search_text, sort_key, tag_keys, likeness)
      select id, ${WORKSPACE}, ${sql.placeholder('createdBy')}, ${sql.placeholder('at')}, base + ordinality,
        name, phones, email, company, tags, notes, "searchText", "sortKey", "tagKeys", likeness
      from given, book where not exists (select from taken)
    ),
    held as (
      insert into contact_phones (workspace_id, match_key, contact_id)
      select ${WORKSPACE}, unnest("phoneKeys"), id from given, book where not exists (select from taken)
      returning match_key, contact_id
    ),
    adopted as (${adoptCalls(WORKSPACE)})
    select from taken limit 1`);

/** Adds all or none, in one statement. In a race for a number, the key of `contact_phones` decides. */
export async function insertContacts(
  db: Db,
  workspaceId: string,
  createdBy: string | null,
  writes: readonly ContactWrite[],
  at: Date = new Date(),
): Promise<void> {
  const count = writes.length;
  const values = { workspaceId, createdBy, at, count, writes: JSON.stringify(writes) };
  // An import can outgrow a plan that was made for a small book.
  const taken = await insertUnlessTaken(db, values, { replan: count > 1 }).catch(asPhoneTaken);
  if (taken.length > 0) throw new PhoneTaken();
}

/** `deleted` can be restored. `erased` is a tombstone: only its id is left, for phones that have yet to hear. */
export type Standing = 'live' | 'deleted' | 'erased';

/** Replaces contacts' values. Only a live contact holds its numbers against others. Lock the book first. */
export async function rewriteContacts(
  tx: Db,
  workspaceId: string,
  writes: readonly ContactWrite[],
  standing: Standing = 'live',
): Promise<void> {
  if (writes.length === 0) return;
  const live = standing === 'live';
  await tx.execute(sql`
    with book as (${advanced(workspaceId, writes.length)}),
    given as (${given(JSON.stringify(writes))}),
    held as (select unnest("phoneKeys") as match_key, id as contact_id from given where ${live}),
    changed as (
      update contacts set rev = rev + 1, change_seq = base + ordinality, updated_at = now(),
        deleted_at = case when ${live} then null else coalesce(deleted_at, now()) end, erased = ${standing === 'erased'},
        name = given.name, phones = given.phones, email = given.email, company = given.company,
        tags = given.tags, notes = given.notes, search_text = "searchText", sort_key = "sortKey",
        tag_keys = "tagKeys", likeness = given.likeness
      from given, book where contacts.id = given.id and workspace_id = ${workspaceId}
    ),
    adopted as (${adoptCalls(workspaceId)}),
    released as (
      delete from contact_phones where contact_id = any(array(select id from given))
      and (match_key, contact_id) not in (select * from held)
    )
    insert into contact_phones (workspace_id, match_key, contact_id)
    select ${workspaceId}, * from held where not exists (
      select from contact_phones own where own.contact_id = held.contact_id and own.match_key = held.match_key)`);
}
