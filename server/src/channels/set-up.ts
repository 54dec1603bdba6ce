import { randomUUID } from 'node:crypto';
import type { ChannelVia } from '@staff-messaging/contract/admin-channels';
import { and, eq } from 'drizzle-orm';
import type { Origin } from '../audit/trail';
import type { Tx } from '../context';
import { notFound } from '../errors';
import { checkWorkspaceId } from '../workspaces/workspaces';
import { reportSetUp } from './report';
import { channels } from './tables';

type ChannelFields = typeof channels.$inferInsert;

export async function insertChannel(tx: Tx, origin: Origin, fields: ChannelFields): Promise<string> {
  const { workspaceId } = fields;
  const id = randomUUID();
  await checkWorkspaceId(tx, workspaceId);
  await tx.insert(channels).values({ ...fields, id });
  await reportSetUp(tx, origin, 'channel_created', { id, workspaceId }, { name: fields.displayName });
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
    .returning({ id: channels.id, workspaceId: channels.workspaceId, name: channels.displayName });
  if (!changed) throw notFound('channel');
  await reportSetUp(tx, origin, 'channel_changed', changed, {
    name: changed.name,
    fields: Object.keys(given),
  });
}
