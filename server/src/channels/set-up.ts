import { randomUUID } from 'node:crypto';
import type { ChannelVia, createdNumber, NewNumber } from '@staff-messaging/contract/admin-channels';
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

type ChannelFields = typeof channels.$inferInsert;

export async function insertChannel(tx: Tx, origin: Origin, fields: ChannelFields): Promise<string> {
  const { workspaceId } = fields;
  const id = randomUUID();
  await checkWorkspaceId(tx, workspaceId);
  await tx.insert(channels).values({ ...fields, id });
  await audit(tx, origin, 'channel_created', { workspaceId, details: { channelId: id } });
  announceList(tx, workspaceId, 'channels');
  return id;
}

/** An address may hold a key, so the trail keeps only the names of the fields that were `given`. */
export async function updateChannel(
  tx: Tx,
  origin: Origin,
  { id, via }: { id: string; via: ChannelVia },
  change: Partial<ChannelFields>,
  given: object = change,
): Promise<void> {
  const [changed] = await tx
    .update(channels)
    // With its id, an empty change is still a statement.
    .set({ ...change, id })
    .where(and(eq(channels.id, id), eq(channels.via, via)))
    .returning({ workspaceId: channels.workspaceId });
  if (!changed) throw notFound('channel');
  const details = { channelId: id, fields: Object.keys(given) };
  await audit(tx, origin, 'channel_changed', { workspaceId: changed.workspaceId, details });
  announceList(tx, changed.workspaceId, 'channels');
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
