import { setTimeout as sleep } from 'node:timers/promises';
import type { MailLogin } from '@staff-messaging/contract/admin-channels';
import { and, eq, sql } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import type { ImapFlow } from 'imapflow';
import { isStoreFailure } from '../attachments/storage/store-failure';
import type { Context, Tx } from '../context';
import { defineJob } from '../jobs/job';
import { faultOf, openInbox, type Inbox } from './connect';
import { findMailbox, type Mailbox } from './find';
import { importMail } from './import-mail';
import { mailboxes } from './tables';

/** IDLE brings mail at once. This is for servers without it, and for noticing a change of settings. */
const LOOK_MS = 20_000;
const SHIFT_MS = 15 * 60_000;
const DAY_MS = 24 * 60 * 60_000;
/** Providers lock an account after many refused logins. */
const WAIT_MS = {
  reconnect: 1000,
  retired: LOOK_MS,
  unreachable: 10_000,
  not_stored: 10_000,
  tls_failed: 60_000,
  login_refused: 120_000,
};
/** By now the mail server has refused even the plain bytes of this mail, again and again. */
const MOST_TRIES = 10;

const loginOf = ({ imapUrl, username, password }: MailLogin): string =>
  JSON.stringify([imapUrl, username, password]);

/** Changes nothing, and says so, if another reader or the administrator has moved the mailbox on meanwhile. */
async function update(tx: Tx, box: Mailbox, change: PgUpdateSetSource<typeof mailboxes>): Promise<boolean> {
  const keys = ['channelId', 'imapUrl', 'username', 'uidValidity', 'lastUid'] as const;
  const updated = await tx
    .update(mailboxes)
    .set(change)
    .where(and(...keys.map((key) => eq(mailboxes[key], box[key]))))
    .returning({ channelId: mailboxes.channelId });
  return updated.length > 0;
}

async function newUids(client: ImapFlow, { lastUid, importsFrom }: Mailbox): Promise<number[]> {
  await client.noop();
  const since = new Date(Date.parse(importsFrom) - DAY_MS);
  const uids = await client.search({ uid: `${lastUid + 1}:*`, since }, { uid: true });
  if (!uids) throw new Error('The inbox could not be searched');
  // A range that ends in * always takes in the newest mail.
  return uids.filter((uid) => uid > lastUid).sort((a, b) => a - b);
}

/** A server that is throttling us, or has lost its storage, refuses every mail for a while. */
async function handsOutLaterMail(client: ImapFlow, uid: number): Promise<boolean> {
  const newest = await client.fetchOne('*', { uid: true, source: { maxLength: 1 } });
  return Boolean(newest && newest.uid > uid && newest.source);
}

/** A mail's messages and the step past it are one commit, so a crash neither loses nor doubles it. */
export async function readMail(ctx: Context, box: Mailbox, client: ImapFlow, uid: number): Promise<boolean> {
  if (!(await ctx.write((tx) => update(tx, box, { tries: box.tries + 1 })))) return false;
  const write = await importMail(ctx, box, client, uid).catch(async (error: unknown) => {
    const refusedByMailServer = client.usable && (error as { responseStatus?: string }).responseStatus;
    if (!refusedByMailServer || box.tries < MOST_TRIES || !(await handsOutLaterMail(client, uid)))
      throw error;
    ctx.log.error({ channelId: box.channelId, uid }, 'passed over a mail that its server will not hand out');
    return null;
  });
  return ctx.write(async (tx) => {
    const moved = await update(tx, box, { lastUid: uid, tries: 0 });
    if (moved) await write?.(tx);
    return moved;
  });
}

async function readToEnd(ctx: Context, start: Mailbox, { client, uidValidity }: Inbox): Promise<void> {
  let box = start;
  if (box.uidValidity !== uidValidity) {
    // The inbox was renumbered, so it is read again and what is known is recognised. The newest mail from
    // before the channel stands exactly at `importsFrom`, and until now only its UID kept it out.
    const importsFrom = new Date(Date.parse(box.importsFrom) + 1).toISOString();
    const afresh = { uidValidity, lastUid: 0, tries: 0, importsFrom };
    await ctx.write((tx) => update(tx, start, afresh));
    box = { ...box, ...afresh };
  }
  for (const uid of await newUids(client, box)) {
    if (!(await readMail(ctx, box, client, uid))) return;
    box = { ...box, lastUid: uid, tries: 0 };
  }
  await ctx.write((tx) => update(tx, box, { readAt: sql`now()`, imapFault: null }));
}

async function watch(ctx: Context, opened: Mailbox, inbox: Inbox, stopping: AbortSignal): Promise<void> {
  const { client } = inbox;
  let stirred = new AbortController();
  const stir = (): void => stirred.abort();
  const close = (): void => client.close();
  client.on('exists', stir).on('close', stir);
  stopping.addEventListener('abort', close);
  try {
    for (const end = Date.now() + SHIFT_MS; Date.now() < end && client.usable && !stopping.aborted;) {
      stirred = new AbortController();
      const box = await findMailbox(ctx.db, opened.channelId);
      if (!box || box.retired || loginOf(box) !== loginOf(opened)) return;
      await readToEnd(ctx, box, inbox);
      await sleep(LOOK_MS, undefined, { signal: stirred.signal }).catch(() => undefined);
    }
  } finally {
    stopping.removeEventListener('abort', close);
    close();
  }
}

/** One job for each mailbox, for as long as it exists. Its lease is what makes one process the reader. */
export const readMailbox = defineJob<{ channelId: string }>({
  kind: 'read-mailbox',
  concurrency: 1,
  async run(ctx, { channelId }, { signal }) {
    const box = await findMailbox(ctx.db, channelId);
    if (!box) return;
    if (box.retired) return { againInMs: WAIT_MS.retired };
    try {
      await watch(ctx, box, await openInbox(box), signal);
      return { againInMs: WAIT_MS.reconnect };
    } catch (error) {
      signal.throwIfAborted();
      // Our own failure is not held against the mail, which would then be kept only as a file.
      const change = isStoreFailure(error)
        ? ({ imapFault: 'not_stored', tries: 0 } as const)
        : { imapFault: faultOf(error) };
      const { imapFault } = change;
      const { code } = error as NodeJS.ErrnoException;
      ctx.log.warn({ channelId, fault: imapFault, code }, 'a mailbox could not be read');
      await ctx.write((tx) => tx.update(mailboxes).set(change).where(eq(mailboxes.channelId, channelId)));
      return { againInMs: WAIT_MS[imapFault] };
    }
  },
});
