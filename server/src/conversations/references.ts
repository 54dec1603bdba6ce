import type { ConversationChange } from '@staff-messaging/contract/conversations';
import { sql, type SQL } from 'drizzle-orm';
import { rows, uuids, type Db } from '../db/query';
import { ApiError } from '../errors';

/** The same whether the row is missing or someone else's, so that it tells nothing. */
export function badReference(field: string): ApiError {
  return new ApiError('invalid_reference', `${field} names nothing that can be used here`, {
    fields: { [field]: 'invalid' },
  });
}

/** Refuses ids from outside the workspace, and holds their rows so that none is removed before the commit. */
export async function holdReferences(
  tx: Db,
  workspaceId: string,
  { assigneeId, teamId, labelIds }: ConversationChange,
): Promise<void> {
  async function hold(field: string, count: number, from: SQL): Promise<void> {
    const held = await rows(tx, sql`select 1 from ${from} and workspace_id = ${workspaceId} for share`);
    if (held.length < count) throw badReference(field);
  }

  if (assigneeId) {
    const enabled = sql`exists (select from users where users.id = ${assigneeId} and not disabled)`;
    await hold('assigneeId', 1, sql`memberships where user_id = ${assigneeId} and active and ${enabled}`);
  }
  if (teamId) await hold('teamId', 1, sql`teams where id = ${teamId}`);
  if (labelIds?.length) {
    await hold('labelIds', new Set(labelIds).size, sql`labels where id = any(${uuids(labelIds)})`);
  }
}
