import { domainToASCII } from 'node:url';

const MOST_REFERENCES = 20;

/** The same on every attempt, so a recipient's server can drop a double. It is also the external id. */
export function ownMessageId(deliveryId: string, address: string): string {
  return `<staff-messaging.${deliveryId}@${domainToASCII(address.split('@')[1] ?? '') || 'mailbox.invalid'}>`;
}

export function isOwnMessageId(messageId: string): boolean {
  return messageId.startsWith('<staff-messaging.');
}

/** Printable ASCII alone, since these go back out in our headers. */
export function messageIdsIn(header: string | undefined): string[] {
  return header?.match(/<[!-;=?-~]{1,250}>/g) ?? [];
}

/** RFC 5537's way to shorten a thread: its first mail and its latest ones. */
export function shortReferences(messageIds: string[]): string[] {
  const [first, ...rest] = new Set(messageIds);
  return first === undefined ? [] : [first, ...rest.slice(1 - MOST_REFERENCES)];
}
