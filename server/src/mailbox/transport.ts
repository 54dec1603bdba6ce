import type { MailFault } from '@staff-messaging/contract/admin-channels';
import { oneLine } from '@staff-messaging/contract/contacts';
import { eq } from 'drizzle-orm';
import type { SendMailOptions } from 'nodemailer';
import { storeOf } from '../attachments/workshop';
import { cutText } from '../contacts/cut-text';
import type { Context } from '../context';
import type { Outcome, Outgoing, Transport } from '../delivery/transport';
import { faultOf, mailboxSender } from './connect';
import { findMailbox, type Mailbox } from './find';
import { ownMessageId } from './message-id';
import { mailboxes } from './tables';
import { bareSubject, findThread, saveThread, type Thread } from './threads';

/** Few mail servers take more, and a larger file would only come back as a bounce. */
const FILE_BYTES = 25 * 1_048_576;
const SUBJECT_CHARS = 70;
const TOO_LARGE = { errorCode: 'mail_too_large', refused: true };

/** A mail that starts a thread is titled by its first line. */
function newThread(box: Mailbox, { body }: Outgoing, messageId: string): Thread {
  const firstLine = oneLine(body?.trim().split('\n')[0] ?? '');
  return { subject: cutText(firstLine, SUBJECT_CHARS) || box.displayName, messageIds: [messageId] };
}

function threadHeaders({ subject, messageIds }: Thread, messageId: string): SendMailOptions {
  const references = messageIds.filter((each) => each !== messageId);
  if (references.length < messageIds.length) return { messageId, subject };
  return {
    messageId,
    subject: `Re: ${bareSubject(subject)}`.trim(),
    inReplyTo: references.at(-1),
    references,
  };
}

/** A refusal of this one mail says nothing against the mailbox; any other error is the mailbox's fault. */
function judge(error: unknown): { outcome: Outcome; fault: MailFault | null } {
  const {
    code,
    command,
    responseCode = 0,
  } = error as { code?: string; command?: string; responseCode?: number };
  if (code !== 'EMESSAGE' && code !== 'EENVELOPE') {
    const fault = responseCode === 530 ? 'login_refused' : faultOf(error);
    return { outcome: { trouble: fault }, fault };
  }
  // Without a reply, it is the library that has compared the size with the server's stated limit.
  const overLimit = code === 'EMESSAGE' && command === 'MAIL FROM';
  if (overLimit || (responseCode === 552 && command !== 'RCPT TO'))
    return { outcome: TOO_LARGE, fault: null };
  if (responseCode >= 400 && responseCode < 500)
    return { outcome: { trouble: String(responseCode) }, fault: null };
  const fault = command === 'MAIL FROM' && responseCode >= 500 ? 'login_refused' : null;
  return { outcome: { errorCode: 'channel_refused', refused: true }, fault };
}

async function submit(
  ctx: Context,
  box: Mailbox,
  mail: SendMailOptions & { messageId: string },
): Promise<Outcome> {
  const sender = await mailboxSender(box);
  const { outcome, fault } = await sender
    .sendMail(mail)
    .then(() => ({ outcome: { externalId: mail.messageId }, fault: null }), judge);
  if (fault !== box.smtpFault) {
    await ctx.write((tx) =>
      tx.update(mailboxes).set({ smtpFault: fault }).where(eq(mailboxes.channelId, box.channelId)),
    );
  }
  return outcome;
}

/** A shutdown lets a mail finish: cutting it off could send it twice. */
export const mailboxTransport: Transport = {
  async send(ctx, message) {
    const { channelId, address, file } = message;
    const box = await findMailbox(ctx.db, channelId);
    if (!box) throw new Error('A mailbox channel has no mailbox');
    const messageId = ownMessageId(message.deliveryId, box.address);
    const known = await findThread(ctx.db, channelId, address);
    const thread = known ?? newThread(box, message, messageId);

    const store = storeOf(ctx);
    if (file && ((await store.size(file.storageKey)) ?? 0) > FILE_BYTES) return TOO_LARGE;
    const content = file && (await store.read(file.storageKey));
    if (file && !content) return { errorCode: 'media_unprepared', refused: true };
    const outcome = await submit(ctx, box, {
      ...threadHeaders(thread, messageId),
      messageId,
      // As objects, so that nothing in them is read as a list or a comment.
      from: { name: oneLine(box.displayName), address: box.address },
      to: { name: '', address },
      text: message.body ?? '',
      attachments: file && content ? [{ filename: file.fileName, contentType: file.mime, content }] : [],
      headers: { 'X-Auto-Response-Suppress': 'OOF, AutoReply' },
    }).finally(() => content?.destroy());
    if (!known && 'externalId' in outcome)
      await ctx.write((tx) => saveThread(tx, channelId, address, thread, 'staff'));
    return outcome;
  },
};
