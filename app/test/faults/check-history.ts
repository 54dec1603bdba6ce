import type { Conversation } from '@staff-messaging/contract/conversations';
import type { Message } from '@staff-messaging/contract/messages';
import { everyPage, type Customer } from './company';
import type { Entry, Ledger } from './ledger';
import type { Stage } from './stage';

/** Encoding pads a recording a little. */
const LENGTH_SLACK_MS = 400;

function entryOf(ledger: Ledger, { direction, clientId, externalMessageId }: Message): Entry | undefined {
  return ledger.byId.get(direction === 'out' ? clientId : (externalMessageId ?? ''));
}

function isIntact({ body, attachment }: Message, { mark, voiceSeconds }: Entry): boolean {
  if (!voiceSeconds) return body === mark;
  return Math.abs((attachment?.durationMs ?? 0) - voiceSeconds * 1000) < LENGTH_SLACK_MS;
}

/** One author's message, acknowledged before their next was written, stays ahead of it unless it failed. */
function mustPrecede(one: Entry, other: Entry): boolean {
  return one.phone === other.phone && !one.failed && (one.acknowledgedAt ?? Infinity) < other.writtenAt;
}

function* wrongsInThread(ledger: Ledger, customer: Customer, thread: Message[]): Generator<string> {
  const earlier = new Set<Entry>();
  for (const [index, message] of thread.entries()) {
    const entry = entryOf(ledger, message);
    if (message.seq !== index + 1) yield `gap: ${customer.address} has ${message.seq} in place ${index + 1}`;
    if (entry?.customer !== customer) {
      yield `misplaced: nobody wrote ${message.body} in the thread of ${customer.address}`;
      continue;
    }
    if (earlier.has(entry)) yield `doubled: ${entry.mark} on the server`;
    if (!isIntact(message, entry)) yield `damaged: ${entry.mark} (${message.errorCode})`;
    for (const other of earlier)
      if (mustPrecede(entry, other)) yield `out of order: ${other.mark} is before ${entry.mark}`;
    earlier.add(entry);
  }
  for (const entry of ledger.entries.values())
    if (entry.customer === customer && entry.acknowledgedAt && !entry.discarded && !earlier.has(entry))
      yield `lost: ${entry.mark} from ${entry.phone ?? customer.address}`;
}

/** The customer got the thread's replies: each once, whole and in its order. */
function* wrongsAtCustomer(
  ledger: Ledger,
  { address, office }: Customer,
  thread: Message[],
): Generator<string> {
  const arrivals = office.bridge.arrivals.all.filter(({ to }) => to === address);
  const replies = thread.filter(({ direction }) => direction === 'out');
  if (arrivals.length !== replies.length)
    return yield `lost or doubled: ${address} got ${arrivals.length} messages for ${replies.length} replies`;
  for (const [index, reply] of replies.entries()) {
    const { externalId, text, bytes } = arrivals[index]!;
    const mark = entryOf(ledger, reply)?.mark;
    const reported = ledger.statuses.get(externalId);
    if (externalId !== reply.externalMessageId) yield `out of order: ${mark} at ${address}`;
    else if (reply.attachment ? !bytes?.length : text !== reply.body) yield `damaged: ${mark} at ${address}`;
    else if (reply.status !== reported) yield `wrong tick: ${mark} is ${reply.status}, not ${reported}`;
  }
}

/** Holds every thread on the server, and all that reached the customers, against the ledger. */
export async function checkHistory({ customers, offices, support, ledger }: Stage): Promise<string[]> {
  const rows: Conversation[] = [];
  for (const { id } of offices)
    rows.push(...(await everyPage<Conversation>(support.api, '/conversations', { workspaceId: id })));
  const wrongs = rows.length > customers.length ? ['doubled: a conversation'] : [];
  for (const customer of customers) {
    const row = rows.find(({ address }) => address === customer.address);
    const thread = row ? await everyPage<Message>(support.api, `/conversations/${row.id}/messages`) : [];
    thread.reverse();
    wrongs.push(...wrongsInThread(ledger, customer, thread), ...wrongsAtCustomer(ledger, customer, thread));
  }
  return wrongs;
}
