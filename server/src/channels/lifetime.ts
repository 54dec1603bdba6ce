import { eq } from 'drizzle-orm';
import type { Origin } from '../audit/trail';
import { newBridgeSecret } from '../bridge/signing';
import type { Tx } from '../context';
import { conversations } from '../conversations/tables';
import { ApiError, notFound } from '../errors';
import { announceList } from '../live/announce';
import { demandSoleChannel } from '../mailbox/set-up';
import { reportSetUp } from './report';
import { channels, templates } from './tables';

/** The lock also keeps a first conversation from starting while the channel is being deleted. */
async function lockChannel(tx: Tx, id: string): Promise<typeof channels.$inferSelect> {
  const [found] = await tx.select().from(channels).where(eq(channels.id, id)).for('update');
  if (!found) throw notFound('channel');
  return found;
}

export async function replaceChannelSecret(tx: Tx, origin: Origin, id: string): Promise<string> {
  const channel = await lockChannel(tx, id);
  if (channel.via !== 'bridge') throw new ApiError('wrong_state', 'Only a bridge’s channel has a secret.');
  const secret = newBridgeSecret();
  await tx.update(channels).set({ secret }).where(eq(channels.id, id));
  await reportSetUp(tx, origin, 'channel_secret_replaced', channel, { name: channel.displayName });
  return secret;
}

export async function setChannelRetired(tx: Tx, origin: Origin, id: string, retired: boolean): Promise<void> {
  const channel = await lockChannel(tx, id);
  if (channel.retired === retired) return;
  if (!retired && channel.via === 'mailbox') await demandSoleChannel(tx, id, channel.externalId);
  await tx.update(channels).set({ retired }).where(eq(channels.id, id));
  const action = retired ? 'channel_retired' : 'channel_restored';
  await reportSetUp(tx, origin, action, channel, { name: channel.displayName });
}

export async function removeUnusedChannel(tx: Tx, origin: Origin, id: string): Promise<void> {
  const channel = await lockChannel(tx, id);
  const [used] = await tx
    .select({ id: conversations.id })
    .from(conversations)
    .where(eq(conversations.channelId, id))
    .limit(1);
  if (used) throw new ApiError('wrong_state', 'The channel has conversations. Retire it instead.');
  await tx.delete(templates).where(eq(templates.channelId, id));
  await tx.delete(channels).where(eq(channels.id, id));
  await reportSetUp(tx, origin, 'channel_deleted', channel, { name: channel.displayName });
  announceList(tx, channel.workspaceId, 'templates');
}
