import type { mailboxChange, MailLogin, newMailbox } from '@staff-messaging/contract/admin-channels';
import { and, eq, ne, sql } from 'drizzle-orm';
import type { z } from 'zod';
import type { Origin } from '../audit/trail';
import { insertChannel, updateChannel } from '../channels/set-up';
import { channels } from '../channels/tables';
import type { Context, Tx } from '../context';
import { rows } from '../db/query';
import { ApiError, notFound } from '../errors';
import { enqueue } from '../jobs/job';
import { faultOf, mailboxSender, openInbox } from './connect';
import { findMailbox } from './find';
import { readMailbox } from './reader';
import { mailboxes } from './tables';

const DAY_MS = 24 * 60 * 60_000;

type Position = Pick<typeof mailboxes.$inferSelect, 'uidValidity' | 'lastUid' | 'tries' | 'importsFrom'>;

/** The time is that of the newest mail, since the mail server's clock need not agree with ours. */
async function endOfInbox(login: MailLogin): Promise<Position> {
  const { client, uidValidity, uidNext } = await openInbox(login);
  try {
    let newest = Date.now() - DAY_MS;
    const recent = client.fetch({ since: new Date(newest - DAY_MS) }, { uid: true, internalDate: true });
    for await (const { uid, internalDate } of recent) {
      if (uid < uidNext && internalDate instanceof Date) newest = Math.max(newest, internalDate.getTime());
    }
    const importsFrom = new Date(Math.min(newest, Date.now())).toISOString();
    return { uidValidity, lastUid: uidNext - 1, tries: 0, importsFrom };
  } finally {
    client.close();
  }
}

/** Signs in to both servers, so that a mistake shows under its field rather than as mail that never comes. */
async function tryLogin(login: MailLogin): Promise<Position> {
  const [imap, smtp] = await Promise.allSettled([
    endOfInbox(login),
    mailboxSender(login).then((sender) => sender.verify()),
  ]);
  const fields: Record<string, string> = {};
  for (const [field, result] of [
    ['imapUrl', imap],
    ['smtpUrl', smtp],
  ] as const) {
    const fault = result.status === 'rejected' && faultOf(result.reason);
    if (fault) fields[fault === 'login_refused' ? 'password' : field] = fault;
  }
  if (imap.status === 'fulfilled' && smtp.status === 'fulfilled') return imap.value;
  const causes = Object.entries(fields).map(([field, fault]) => `${field}: ${fault}`);
  throw new ApiError('invalid_reference', `Could not sign in to the mailbox (${causes.join('; ')}).`, {
    fields,
  });
}

/** Two channels on one address would each answer the same mail. */
export async function demandSoleChannel(tx: Tx, id: string, address: string): Promise<void> {
  await rows(tx, sql`select pg_advisory_xact_lock(hashtextextended(${`mailbox ${address}`}, 0))`);
  const rivals = and(
    eq(channels.via, 'mailbox'),
    eq(channels.externalId, address),
    eq(channels.retired, false),
    ne(channels.id, id),
  );
  if (await tx.$count(channels, rivals)) {
    throw new ApiError('already_exists', 'This address is a channel already.', {
      fields: { address: 'taken' },
    });
  }
}

export async function addMailbox(
  ctx: Context,
  origin: Origin,
  { workspaceId, displayName, address, ...login }: z.infer<typeof newMailbox>,
): Promise<string> {
  const position = await tryLogin(login);
  return ctx.write(async (tx) => {
    const channelId = await insertChannel(tx, origin, {
      workspaceId,
      displayName,
      type: 'email',
      via: 'mailbox',
      externalId: address,
      // The one format that every mail program's device can play.
      voiceFormat: 'mp3',
    });
    await demandSoleChannel(tx, channelId, address);
    await tx.insert(mailboxes).values({ channelId, ...login, ...position });
    await enqueue(tx, readMailbox, { channelId }, { pool: channelId });
    return channelId;
  });
}

export async function changeMailbox(
  ctx: Context,
  origin: Origin,
  id: string,
  change: z.infer<typeof mailboxChange>,
): Promise<void> {
  const box = await findMailbox(ctx.db, id);
  if (!box) throw notFound('channel');
  const { imapUrl, smtpUrl, username, password } = { ...box, ...change };
  const login = { imapUrl, smtpUrl, username, password };
  const otherUser = username !== box.username;
  if ((otherUser || imapUrl !== box.imapUrl || smtpUrl !== box.smtpUrl) && !change.password) {
    throw new ApiError('invalid_request', 'A new server or user needs the password again.', {
      fields: { password: 'required' },
    });
  }
  const position = change.password ? await tryLogin(login) : undefined;
  await ctx.write(async (tx) => {
    const { displayName, address } = change;
    await updateChannel(tx, origin, { id, via: 'mailbox' }, { displayName, externalId: address }, change);
    if (address) await demandSoleChannel(tx, id, address);
    if (!position) return;
    // Another user is another inbox, whose old mail stays out. A mailbox that only moved is read on.
    await tx
      .update(mailboxes)
      .set({ ...login, ...(otherUser && position), imapFault: null, smtpFault: null })
      .where(eq(mailboxes.channelId, id));
  });
}
