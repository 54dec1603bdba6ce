import { randomUUID } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import type { NewWorkspace, WorkspaceChange } from '@staff-messaging/contract/admin';
import type { Workspace } from '@staff-messaging/contract/workspaces';
import { audit, type Origin } from '../audit/trail';
import type { Tx } from '../context';
import { rows } from '../db/query';
import { ApiError, notFound } from '../errors';
import { announceMemberships } from '../live/announce';
import { workspaces } from './tables';

export const workspaceColumns = sql`id, name, timezone, country,
  partners_see_all_contacts as "partnersSeeAllContacts"`;

async function findWorkspace(tx: Tx, workspaceId: string): Promise<Workspace | undefined> {
  return (
    await rows<Workspace>(tx, sql`select ${workspaceColumns} from workspaces where id = ${workspaceId}`)
  )[0];
}

export function badReference(field: string): ApiError {
  return new ApiError('invalid_reference', `${field} names something that does not exist here.`, {
    fields: { [field]: 'invalid' },
  });
}

export async function checkWorkspaceId(tx: Tx, workspaceId: string): Promise<void> {
  if (!(await findWorkspace(tx, workspaceId))) throw badReference('workspaceId');
}

export async function createWorkspace(tx: Tx, origin: Origin, fields: NewWorkspace): Promise<Workspace> {
  const created = { id: randomUUID(), partnersSeeAllContacts: false, ...fields };
  await tx.insert(workspaces).values(created);
  await audit(tx, origin, 'workspace_created', { workspaceId: created.id, details: fields });
  return created;
}

export async function changeWorkspace(
  tx: Tx,
  origin: Origin,
  workspaceId: string,
  change: WorkspaceChange,
): Promise<Workspace> {
  const before = await findWorkspace(tx, workspaceId);
  if (!before) throw notFound('workspace');
  if (Object.keys(change).length === 0) return before;
  await tx.update(workspaces).set(change).where(eq(workspaces.id, workspaceId));
  await audit(tx, origin, 'workspace_changed', { workspaceId, details: change });
  announceMemberships(tx, workspaceId);
  return { ...before, ...change };
}
