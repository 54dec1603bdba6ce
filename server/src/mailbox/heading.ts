import { hash } from 'node:crypto';
import type { Sender } from '@staff-messaging/contract/bridge';
import { emailAddress } from '@staff-messaging/contract/common';
import { oneLine } from '@staff-messaging/contract/contacts';
import type { Address, Email } from 'postal-mime';
import { cutText } from '../contacts/cut-text';
import { PERSONAL_HEADER } from '../mail/send';
import { isOwnMessageId, messageIdsIn, shortReferences } from './message-id';

const SUBJECT_CHARS = 500;
const UNKNOWN_SENDER = 'unknown@sender.invalid';

export interface Letter {
  kind: 'letter';
  /** The same for every copy of a mail, under whatever UID. */
  id: string;
  from: Sender;
  subject: string;
  sentAt: string | undefined;
  answers: string | undefined;
  /** Its references, then its own Message-ID. */
  messageIds: string[];
}
export type Heading = Letter | { kind: 'bounce'; messageId: string } | { kind: 'ignored' };

function headerOf({ headers }: Email, key: string): string {
  return headers.find((header) => header.key === key)?.value.toLowerCase() ?? '';
}

function senderIn(named: Address | undefined): Sender | undefined {
  const address = emailAddress.safeParse(named?.address).data;
  return address && !/\p{C}/u.test(address) ? { address, name: named?.name } : undefined;
}

/** A warning of delay or a read receipt fails nothing. */
function reportIn(mail: Email, body: string): Heading {
  const actions = body.match(/^Action: *\w+/gim);
  const failed = actions
    ? actions.some((action) => /failed$/i.test(action))
    : !/delay|warning/i.test(mail.subject ?? '') && !/disposition-notif/.test(headerOf(mail, 'content-type'));
  // The returned mail's References name earlier mail of ours too, so only its Message-ID line counts.
  const returned = body.match(/^Message-ID:\s{0,20}<[^<>\s]{1,250}>/gim)?.join('');
  const messageId = [...messageIdsIn(returned), ...messageIdsIn(mail.inReplyTo)].find(isOwnMessageId);
  return failed && messageId ? { kind: 'bounce', messageId } : { kind: 'ignored' };
}

/** `auto-generated` alone is not enough: contact forms and help desks say that of a person's own words. */
function isAutoReply(mail: Email): boolean {
  return (
    headerOf(mail, 'auto-submitted').startsWith('auto-replied') ||
    headerOf(mail, 'precedence') === 'auto_reply' ||
    headerOf(mail, 'x-autoreply') !== '' ||
    headerOf(mail, 'x-autorespond') !== '' ||
    (headerOf(mail, 'auto-submitted').startsWith('auto-generated') && headerOf(mail, 'return-path') === '<>')
  );
}

/** Judges a mail by its first bytes. It never throws: headers that can't be read make a letter from nobody. */
export async function readHeading(start: Buffer, ownAddress: string): Promise<Heading> {
  const { default: PostalMime } = await import('postal-mime');
  const raw = start.toString('latin1');
  const headerBytes = /\r?\n\r?\n/.exec(raw)?.index ?? raw.length;
  const unread: Email = { headers: [], headerLines: [], attachments: [] };
  const mail = await PostalMime.parse(start.subarray(0, headerBytes)).catch(() => unread);

  const author = senderIn(mail.from);
  const isReport =
    headerOf(mail, 'content-type').startsWith('multipart/report') ||
    headerOf(mail, 'x-failed-recipients') !== '' ||
    /^mailer-daemon\b/i.test(mail.from?.address || mail.from?.name || '');
  if (isReport) return reportIn(mail, raw.slice(headerBytes));

  // An answer belongs at Reply-To, which is where a contact form names the customer. But a list names us there.
  const replyTo = mail.replyTo?.map(senderIn).find((sender) => sender && sender.address !== ownAddress);
  const from = replyTo ?? author ?? { address: UNKNOWN_SENDER };
  if (isAutoReply(mail) || from.address === ownAddress || headerOf(mail, PERSONAL_HEADER) !== '') {
    return { kind: 'ignored' };
  }
  const [messageId] = messageIdsIn(mail.messageId);
  const [answers] = messageIdsIn(mail.inReplyTo);
  const earlier = messageIdsIn(mail.references ?? answers);
  return {
    kind: 'letter',
    // Some programs reuse a Message-ID, and a stranger could claim another's.
    id: hash(
      'sha256',
      messageId ? JSON.stringify([messageId, from.address, mail.date, mail.subject]) : start,
    ),
    from: { ...from, name: from.name || (from.address === author?.address ? author.name : null) },
    subject: cutText(oneLine(mail.subject ?? ''), SUBJECT_CHARS),
    sentAt: Number.isNaN(Date.parse(mail.date ?? '')) ? undefined : mail.date,
    answers,
    messageIds: shortReferences(messageId ? [...earlier, messageId] : earlier),
  };
}
