import { randomUUID } from 'node:crypto';
import type { Sender } from '@staff-messaging/contract/bridge';
import type { ChannelKind } from '@staff-messaging/contract/channels';
import { emailAddress } from '@staff-messaging/contract/common';
import { contactLimits, distinctPhones, oneLine } from '@staff-messaging/contract/contacts';
import { displayPhone, phoneMatchKey, readPhone } from '@staff-messaging/contract/phones';
import { and, eq, isNull } from 'drizzle-orm';
import type { Tx } from '../context';
import type { Db } from '../db/query';
import { insertContacts, lockBook } from './book-writes';
import { cutText } from './cut-text';
import { phoneOwners } from './phone-owners';
import { storedValues } from './stored-values';
import { contacts } from './book-tables';

/** Only with its "+": digits alone may be a channel's own id for the customer. */
function numberIn(text: string | null | undefined): string[] {
  const reading = text?.trim().startsWith('+') ? readPhone(text, '') : null;
  return reading?.ok ? [reading.e164] : [];
}

async function withEmail(tx: Db, workspaceId: string, email: string | undefined): Promise<string[]> {
  if (email === undefined) return [];
  const rows = await tx
    .select({ id: contacts.id })
    .from(contacts)
    .where(and(eq(contacts.workspaceId, workspaceId), eq(contacts.email, email), isNull(contacts.deletedAt)))
    .limit(2);
  return rows.map(({ id }) => id);
}

/**
 * The one contact that a sender's address or vouched-for number names, or else a new one. It never refuses a
 * sender and never changes a contact. On web chat the address is an id that the visitor may have picked, so
 * it names nobody.
 */
export async function contactForSender(
  tx: Tx,
  workspaceId: string,
  sender: Sender,
  channelType: ChannelKind,
): Promise<string> {
  const address = channelType === 'web' ? undefined : sender.address;
  const phones = distinctPhones([...numberIn(address), ...numberIn(sender.phone)]);
  const ownEmail = emailAddress.safeParse(address).data;

  await lockBook(tx, workspaceId);
  const owners = await phoneOwners(tx, workspaceId, phones.map(phoneMatchKey));
  const [match, ...rivals] = new Set([...owners.values(), ...(await withEmail(tx, workspaceId, ownEmail))]);
  if (match !== undefined && rivals.length === 0) return match;

  const email = ownEmail ?? emailAddress.safeParse(oneLine(sender.email ?? '')).data ?? null;
  const name = oneLine(sender.name ?? '') || oneLine(displayPhone(sender.address)) || '?';
  const id = randomUUID();
  const values = storedValues({
    name: cutText(name, contactLimits.nameChars),
    phones: phones.filter((phone) => !owners.has(phoneMatchKey(phone))),
    email,
    company: null,
    tags: [],
    notes: '',
  });
  await insertContacts(tx, workspaceId, null, [{ id, ...values }]);
  return id;
}
