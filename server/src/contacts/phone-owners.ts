import { and, eq, sql } from 'drizzle-orm';
import type { Db } from '../db/query';
import { contactPhones } from './book-tables';

/** The id of the contact that holds each of these match keys, for those that are held. */
export async function phoneOwners(db: Db, workspaceId: string, keys: string[]): Promise<Map<string, string>> {
  if (keys.length === 0) return new Map();
  const rows = await db
    .select()
    .from(contactPhones)
    .where(
      and(
        eq(contactPhones.workspaceId, workspaceId),
        sql`${contactPhones.matchKey} = any(${sql.param(keys)})`,
      ),
    );
  return new Map(rows.map(({ matchKey, contactId }) => [matchKey, contactId]));
}
