import { limits } from '@staff-messaging/contract/limits';
import { sql } from 'drizzle-orm';
import type { ImapFlow } from 'imapflow';
import type { KeptFile } from '../attachments/inbound';
import { isStoreFailure } from '../attachments/storage/store-failure';
import { hasReceived, receiveMessage } from '../bridge/inbound';
import { cutText } from '../contacts/cut-text';
import type { Context, Tx } from '../context';
import { addressKey } from '../conversations/address';
import { rows } from '../db/query';
import { recordStatus } from '../delivery/statuses';
import { keepOriginal, readContent, type Content, type StoredMail } from './content';
import type { Mailbox } from './find';
import { readHeading, type Letter } from './heading';
import { withoutQuotedHistory } from './quotes';
import { bareSubject, findThread, saveThread } from './threads';

/** Enough for the headers, and for a bounce to have named the mail that it returns. */
const START_BYTES = 128 * 1024;
/** After these, a mail that keeps ending the connection or the process is no longer taken apart. */
const FULL_TRIES = 3;
const MORE = '…';
const UNREAD: Content = { text: '', files: [], whole: false };

/** Writes what a mail brought. It runs in the transaction that moves past the mail. */
export type MailWrite = (tx: Tx) => Promise<void>;

/** The text that this letter answers, if we sent it to this same customer, whose thread therefore shows it. */
async function answeredText(ctx: Context, channelId: string, letter: Letter): Promise<string | undefined> {
  const [answered] = await rows<{ body: string }>(
    ctx.db,
    sql`select coalesce(m.body, '') as body from messages m join conversations c on c.id = m.conversation_id
      where m.channel_id = ${channelId} and m.direction = 'out' and m.external_message_id = ${letter.answers ?? null}
        and c.address_key = ${addressKey('email', letter.from.address)}`,
  );
  return answered?.body;
}

/** The subject heads the text, unless the letter only carries on the customer's last thread. */
async function wording(ctx: Context, box: Mailbox, letter: Letter, text: string): Promise<string> {
  const thread = await findThread(ctx.db, box.channelId, letter.from.address);
  const carriesOn = letter.answers && thread && bareSubject(thread.subject) === bareSubject(letter.subject);
  const answered = await answeredText(ctx, box.channelId, letter);
  const { address, displayName } = box;
  const body =
    answered === undefined ? text : withoutQuotedHistory(text, { address, displayName, text: answered });
  return [carriesOn ? '' : letter.subject, body].filter(Boolean).join('\n\n');
}

async function importLetter(
  ctx: Context,
  box: Mailbox,
  mail: StoredMail,
  letter: Letter & { sentAt: string },
): Promise<MailWrite> {
  const takeApart = (): Promise<Content> =>
    readContent(ctx, mail).catch((err: unknown) => {
      if (!mail.client.usable || isStoreFailure(err)) throw err;
      ctx.log.warn({ err, channelId: box.channelId }, 'a mail could not be taken apart, so it is kept whole');
      return UNREAD;
    });
  const { files, ...content } = box.tries < FULL_TRIES ? await takeApart() : UNREAD;
  const worded = await wording(ctx, box, letter, content.text);
  const whole = content.whole && worded.length <= limits.inboundTextChars;
  const text = whole ? worded : cutText(worded, limits.inboundTextChars - MORE.length) + MORE;
  const kept: KeptFile[] = whole ? files : [...files, await keepOriginal(ctx, mail)];

  const { id, from, sentAt } = letter;
  const pieces = [
    ...(text || kept.length === 0 ? [{ text: text || letter.subject || MORE }] : []),
    ...kept.map((file) => ({ file })),
  ];
  return async (tx) => {
    for (const [index, piece] of pieces.entries()) {
      await receiveMessage(tx, box.channel, { id: `${id}/${index}`, from, sentAt, ...piece });
    }
    await saveThread(tx, box.channelId, from.address, letter, 'customer');
  };
}

/** Reads one mail and stores its files. Null for one that brings nothing new. */
export async function importMail(
  ctx: Context,
  box: Mailbox,
  client: ImapFlow,
  uid: number,
): Promise<MailWrite | null> {
  const mail = { client, uid: String(uid), workspaceId: box.channel.workspaceId };
  const query = { internalDate: true, source: { maxLength: START_BYTES } };
  const found = await client.fetchOne(mail.uid, query, { uid: true });
  if (!client.usable) throw new Error('The connection ended');
  // Someone has moved or deleted it.
  if (!found || !found.source) return null;
  const arrivedAt = found.internalDate instanceof Date ? found.internalDate : new Date();
  if (arrivedAt < new Date(box.importsFrom)) return null;

  const heading = await readHeading(found.source, box.address);
  if (heading.kind === 'bounce') {
    const report = {
      type: 'status',
      id: heading.messageId,
      status: 'failed',
      errorCode: 'mail_bounced',
    } as const;
    return (tx) => recordStatus(tx, box.channelId, report);
  }
  if (heading.kind === 'ignored' || (await hasReceived(ctx.db, box.channelId, `${heading.id}/0`)))
    return null;
  return importLetter(ctx, box, mail, { ...heading, sentAt: heading.sentAt ?? arrivedAt.toISOString() });
}
