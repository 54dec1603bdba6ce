import { sql, type SQL } from 'drizzle-orm';
import type { Scope } from '../access/scope';
import { seesCall, seesConversation } from '../access/visibility';
import type { Tx } from '../context';
import { rows, uuids } from '../db/query';
import { announceConversations } from '../live/announce';

/** Whether a row of `contacts` has a conversation or a call that this person may not see. */
export function hasHiddenHistory(scope: Scope): SQL {
  return sql`(
    exists (select from conversations c where c.contact_id = contacts.id and (${seesConversation(scope)}) is not true)
    or exists (select from calls where calls.contact_id = contacts.id and (${seesCall(scope)}) is not true))`;
}

/** A conversation carries its contact's name and numbers, so it changes when they do. */
export async function showInConversations(tx: Tx, contactIds: string[]): Promise<void> {
  const changed = await rows<{ id: string }>(
    tx,
    sql`update conversations set rev = rev + 1 where contact_id = any(${uuids(contactIds)}) returning id`,
  );
  if (changed.length > 0)
    announceConversations(
      tx,
      changed.map(({ id }) => id),
    );
}

/** Gives one contact's conversations and calls to another. */
export async function moveHistory(tx: Tx, fromId: string, toId: string): Promise<void> {
  await tx.execute(sql`update conversations set contact_id = ${toId} where contact_id = ${fromId}`);
  await tx.execute(sql`update calls set contact_id = ${toId}, rev = rev + 1 where contact_id = ${fromId}`);
}
