import type {
  adminChannel,
  channelChange,
  createdChannel,
  createdNumber,
  newChannel,
  NewNumber,
} from '@staff-messaging/contract/admin-channels';
import type { Template } from '@staff-messaging/contract/templates';
import { and, eq, getTableColumns } from 'drizzle-orm';
import type { z } from 'zod';
import { newBridgeSecret } from '../bridge/signing';
import type { Tx } from '../context';
import { ApiError, notFound } from '../errors';
import { announceList } from '../live/announce';
import { memberships, workspaces } from '../workspaces/tables';
import { channels, phoneNumbers, templates } from './tables';

const { secret: _secret, ...shownColumns } = getTableColumns(channels);

function unknownReference(field: string, message: string): ApiError {
  return new ApiError('invalid_reference', message, { fields: { [field]: 'invalid' } });
}

async function demandWorkspace(tx: Tx, workspaceId: string): Promise<void> {
  if (await tx.$count(workspaces, eq(workspaces.id, workspaceId))) return;
  throw unknownReference('workspaceId', 'There is no such workspace.');
}

export async function addChannel(
  tx: Tx,
  fields: z.infer<typeof newChannel>,
): Promise<z.infer<typeof createdChannel>> {
  await demandWorkspace(tx, fields.workspaceId);
  const [added] = await tx
    .insert(channels)
    .values({ ...fields, secret: newBridgeSecret() })
    .returning();
  if (!added) throw new Error('The insert returned no channel');
  announceList(tx, added.workspaceId, 'channels');
  return added;
}

export async function changeChannel(
  tx: Tx,
  id: string,
  change: z.infer<typeof channelChange>,
): Promise<z.infer<typeof adminChannel>> {
  const [changed] = await tx
    .update(channels)
    // With its id, an empty change is still a statement.
    .set({ ...change, id })
    .where(eq(channels.id, id))
    .returning(shownColumns);
  if (!changed) throw notFound('channel');
  announceList(tx, changed.workspaceId, 'channels');
  return changed;
}

export async function addTemplate(tx: Tx, fields: Omit<Template, 'id'>): Promise<Template> {
  const [channel] = await tx.select(shownColumns).from(channels).where(eq(channels.id, fields.channelId));
  if (!channel) throw unknownReference('channelId', 'There is no such channel.');
  const [added] = await tx.insert(templates).values(fields).onConflictDoNothing().returning();
  if (!added) throw new ApiError('already_exists', 'The channel has a template of this name and language.');
  announceList(tx, channel.workspaceId, 'templates');
  return added;
}

export async function addNumber(tx: Tx, fields: NewNumber): Promise<z.infer<typeof createdNumber>> {
  const { workspaceId, assignedUserId } = fields;
  await demandWorkspace(tx, workspaceId);
  if (assignedUserId) {
    const isMember = and(
      eq(memberships.workspaceId, workspaceId),
      eq(memberships.userId, assignedUserId),
      eq(memberships.active, true),
    );
    if (!(await tx.$count(memberships, isMember))) {
      throw unknownReference('assignedUserId', 'That person is not a member of the workspace.');
    }
  }
  const secret = fields.kind === 'virtual' ? newBridgeSecret() : undefined;
  const [added] = await tx
    .insert(phoneNumbers)
    .values({ ...fields, secret })
    .onConflictDoNothing()
    .returning();
  if (!added) throw new ApiError('already_exists', 'The workspace has this number already.');
  announceList(tx, workspaceId, 'numbers');
  return { ...added, secret };
}
