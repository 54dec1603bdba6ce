import { eq, getTableColumns } from 'drizzle-orm';
import type { ReceivingChannel } from '../bridge/inbound';
import { channels } from '../channels/tables';
import type { Db } from '../db/query';
import { mailboxes } from './tables';

export type Mailbox = typeof mailboxes.$inferSelect & {
  address: string;
  displayName: string;
  retired: boolean;
  channel: ReceivingChannel;
};

/** It holds the password, so it goes into no reply and no log. */
export async function findMailbox(db: Db, channelId: string): Promise<Mailbox | undefined> {
  const { id, workspaceId, type, externalId: address, displayName, retired } = channels;
  const [found] = await db
    .select({
      ...getTableColumns(mailboxes),
      address,
      displayName,
      retired,
      channel: { id, workspaceId, type },
    })
    .from(mailboxes)
    .innerJoin(channels, eq(id, mailboxes.channelId))
    .where(eq(id, channelId));
  return found;
}
