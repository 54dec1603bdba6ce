import { randomUUID } from 'node:crypto';
import type { Label, LabelFields } from '@staff-messaging/contract/labels';
import { limits } from '@staff-messaging/contract/limits';
import { eq, sql } from 'drizzle-orm';
import { demand, type Caller, type Scope } from '../access/scope';
import type { Tx } from '../context';
import { demandListRoom } from '../db/list-room';
import { rows } from '../db/query';
import { refuseTaken } from '../db/refuse-taken';
import { notFound } from '../errors';
import { announceConversations, announceList } from '../live/announce';
import { labels } from './tables';

const refuseTakenName = refuseTaken('labels_name_unique', 'name', 'Another label has this name.');

async function lockLabel(tx: Tx, caller: Caller, id: string): Promise<Label> {
  const [found] = await tx.select().from(labels).where(eq(labels.id, id)).for('update');
  const scope = caller.scopes.find(({ workspaceId }) => workspaceId === found?.workspaceId);
  if (!found || !scope) throw notFound('label');
  demand(scope, 'manageLabels');
  return found;
}

export async function addLabel(tx: Tx, scope: Scope, { name, color }: LabelFields): Promise<Label> {
  demand(scope, 'manageLabels');
  await demandListRoom(tx, scope.workspaceId, {
    table: labels,
    where: eq(labels.workspaceId, scope.workspaceId),
    most: limits.labelsPerWorkspace,
    called: 'labels',
    field: 'name',
  });
  const added = { id: randomUUID(), workspaceId: scope.workspaceId, name, color };
  await tx.insert(labels).values(added).catch(refuseTakenName);
  announceList(tx, scope.workspaceId, 'labels');
  return added;
}

export async function changeLabel(
  tx: Tx,
  caller: Caller,
  id: string,
  change: Partial<LabelFields>,
): Promise<Label> {
  const changed = { ...(await lockLabel(tx, caller, id)), ...change };
  const { name, color } = changed;
  await tx.update(labels).set({ name, color }).where(eq(labels.id, id)).catch(refuseTakenName);
  announceList(tx, changed.workspaceId, 'labels');
  return changed;
}

export async function dropLabel(tx: Tx, caller: Caller, id: string): Promise<void> {
  const { workspaceId } = await lockLabel(tx, caller, id);
  await tx.delete(labels).where(eq(labels.id, id));
  const unlabelled = await rows<{ id: string }>(
    tx,
    sql`
    update conversations set label_ids = array_remove(label_ids, ${id}::uuid), rev = rev + 1
    where workspace_id = ${workspaceId} and ${id}::uuid = any(label_ids) returning id`,
  );
  announceList(tx, workspaceId, 'labels');
  announceConversations(
    tx,
    unlabelled.map((conversation) => conversation.id),
  );
}
