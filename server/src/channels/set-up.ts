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
import { audit, type Origin } from '../audit/trail';
import { newBridgeSecret } from '../bridge/signing';
import type { Tx } from '../context';
import { ApiError, notFound } from '../errors';
import { announceList } from '../live/announce';
import { memberships } from '../workspaces/tables';
import { badReference, checkWorkspaceId } from '../workspaces/workspaces';
import { channels, phoneNumbers, templates } from './tables';

const { secret: _secret, ...shownColumns } = getTableColumns(channels);

export async function addChannel(
  tx: Tx,
  origin: Origin,
  fields: z.infer<typeof newChannel>,
): Promise<z.infer<typeof createdChannel>> {
  await checkWorkspaceId(tx, fields.workspaceId);
  const [added] = await tx
    .insert(channels)
    .values({ ...fields, secret: newBridgeSecret() })
    .returning();
  if (!added) throw new Error('The insert returned no channel');
  await audit(tx, origin, 'channel_created', {
    workspaceId: added.workspaceId,
    details: { channelId: added.id },
  });
  announceList(tx, added.workspaceId, 'channels');
  return added;
}

export async function changeChannel(
  tx: Tx,
  origin: Origin,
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
  // A bridge's address may hold a key, so only the names of the fields are kept.
  const details = { channelId: id, fields: Object.keys(change) };
  await audit(tx, origin, 'channel_changed', { workspaceId: changed.workspaceId, details });
  announceList(tx, changed.workspaceId, 'channels');
  return changed;
}

export async function addTemplate(tx: Tx, origin: Origin, fields: Omit<Template, 'id'>): Promise<Template> {
  const [channel] = await tx.select(shownColumns).from(channels).where(eq(channels.id, fields.channelId));
  if (!channel) throw badReference('channelId');
  const [added] = await tx.insert(templates).values(fields).onConflictDoNothing().returning();
  if (!added) throw new ApiError('already_exists', 'The channel has a template of this name and language.');
  await audit(tx, origin, 'template_created', {
    workspaceId: channel.workspaceId,
    details: { templateId: added.id },
  });
  announceList(tx, channel.workspaceId, 'templates');
  return added;
}

export async function addNumber(
  tx: Tx,
  origin: Origin,
  fields: NewNumber,
): Promise<z.infer<typeof createdNumber>> {
  const { workspaceId, assignedUserId } = fields;
  await checkWorkspaceId(tx, workspaceId);
  if (assignedUserId) {
    const isMember = and(
      eq(memberships.workspaceId, workspaceId),
      eq(memberships.userId, assignedUserId),
      eq(memberships.active, true),
    );
    if (!(await tx.$count(memberships, isMember))) {
      throw badReference('assignedUserId');
    }
  }
  const secret = fields.kind === 'virtual' ? newBridgeSecret() : undefined;
  const [added] = await tx
    .insert(phoneNumbers)
    .values({ ...fields, secret })
    .onConflictDoNothing()
    .returning();
  if (!added) throw new ApiError('already_exists', 'The workspace has this number already.');
  await audit(tx, origin, 'number_created', { workspaceId, details: { numberId: added.id } });
  announceList(tx, workspaceId, 'numbers');
  return { ...added, secret };
}
