import { and, eq, type SQL } from 'drizzle-orm';
import type { Tx } from '../context';
import { addressKey } from '../conversations/address';
import type { Db } from '../db/query';
import { mailThreads } from './tables';

export type Thread = Pick<typeof mailThreads.$inferSelect, 'subject' | 'messageIds'>;

/** "Re:" and its kin in other languages, but not "Fwd:", which says something. */
export function bareSubject(subject: string): string {
  return subject.replace(/^((re|aw|sv|vs|res|antw|odp|回复|答复) ?[:：] *)+/i, '');
}

function ofCustomer(channelId: string, address: string): SQL | undefined {
  return and(eq(mailThreads.channelId, channelId), eq(mailThreads.addressKey, addressKey('email', address)));
}

export async function findThread(db: Db, channelId: string, address: string): Promise<Thread | undefined> {
  const [thread] = await db.select().from(mailThreads).where(ofCustomer(channelId, address));
  return thread;
}

/** A customer's mail replaces the thread to answer. Our own only starts one where there is none. */
export async function saveThread(
  tx: Tx,
  channelId: string,
  address: string,
  { subject, messageIds }: Thread,
  author: 'customer' | 'staff',
): Promise<void> {
  const insert = tx
    .insert(mailThreads)
    .values({ channelId, addressKey: addressKey('email', address), subject, messageIds });
  const target = [mailThreads.channelId, mailThreads.addressKey];
  await (author === 'staff'
    ? insert.onConflictDoNothing()
    : insert.onConflictDoUpdate({ target, set: { subject, messageIds } }));
}
