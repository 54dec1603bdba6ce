import { limits } from '@staff-messaging/contract/limits';
import type { Message } from '@staff-messaging/contract/messages';
import type { QueryClient } from '@tanstack/react-query';
import { failureCode } from '../api/failure';
import type { Http } from '../api/http';
import { listMessages } from '../api/messages';
import { bestEffort } from '../lib/lifetime';
import { createJournal } from './journal';
import { patchQuery, refetchNow, threadKey } from './queries';

const PAGE_MESSAGES = 40;
/** After a longer absence a thread starts afresh from its newest messages. */
const CATCH_UP_MESSAGES = 200;
const GAP_TRIES = 5;

/** A thread's query holds its newest messages, oldest first. */
export interface Threads {
  /** Takes in a message from an event or a reply, unless a newer copy is known. */
  accept(message: Message): void;
  /** Loads from the newest message back to the oldest one that the thread already has. */
  fetch(conversationId: string): Promise<Message[]>;
  /** Loads one more page, or all the way back to a `seq`. */
  loadOlder(conversationId: string, toSeq?: number): Promise<void>;
}

interface ThreadParts {
  http: Http;
  queryClient: QueryClient;
  onHidden(conversationId: string): void;
}

const bySeq = (one: Message, other: Message): number => one.seq - other.seq;

/** A sender who is renamed or deleted changes their messages' `senderName` without a new `rev`. */
function supersedes(message: Message, held: Message | undefined): boolean {
  // After the server is restored from a backup, another message can take a lost one's place.
  if (!held || held.id !== message.id) return true;
  return message.rev === held.rev ? message.senderName !== held.senderName : message.rev > held.rev;
}

/** Each message at its higher `rev`. Those before `fromSeq` are left out: they would leave a gap. */
function merged(held: Message[], incoming: Message[], fromSeq: number): Message[] {
  const messages = new Map(held.map((message) => [message.seq, message]));
  for (const message of incoming) {
    if (supersedes(message, messages.get(message.seq))) messages.set(message.seq, message);
  }
  return [...messages.values()].filter(({ seq }) => seq >= fromSeq).sort(bySeq);
}

/** The newest messages that follow each other with none missing. */
export function unbrokenTail(thread: Message[]): Message[] {
  const newestSeq = thread.at(-1)?.seq ?? 0;
  return thread.filter(({ seq }, index) => newestSeq - seq === thread.length - 1 - index);
}

export function createThreads({ http, queryClient, onHidden }: ThreadParts): Threads {
  const journal = createJournal<Message>();
  const held = (id: string): Message[] | undefined => queryClient.getQueryData(threadKey(id));

  /** Pages back from `beforeSeq`, adding what arrived meanwhile. `stillWanted` sizes each page. */
  async function fetchBack(
    conversationId: string,
    beforeSeq: number | undefined,
    stillWanted: (oldestSeq: number | undefined, count: number) => number,
  ): Promise<{ messages: Message[]; fromSeq: number }> {
    const fetched: Message[] = [];
    const oldestSeq = (): number | undefined => fetched.at(-1)?.seq ?? beforeSeq;
    const [, meanwhile] = await journal.during(async () => {
      for (let wanted; (wanted = stillWanted(oldestSeq(), fetched.length)) > 0;) {
        const page = await listMessages(
          http,
          conversationId,
          Math.min(wanted, limits.pageItems),
          oldestSeq(),
        );
        fetched.push(...page.items);
        if (!page.nextCursor) break;
      }
    });
    const events = meanwhile.filter((message) => message.conversationId === conversationId);
    return { messages: [...fetched, ...events], fromSeq: oldestSeq() ?? 1 };
  }

  function closeGap(conversationId: string, thread: Message[]): void {
    if (unbrokenTail(thread).length === thread.length) return;
    bestEffort(refetchNow(queryClient, { queryKey: threadKey(conversationId), type: 'all' }));
  }

  return {
    accept(message) {
      journal.note(message);
      const before = held(message.conversationId);
      if (!before) return;
      const thread = merged(before, [message], before[0]?.seq ?? 1);
      patchQuery(queryClient, threadKey(message.conversationId), thread);
      const fetching = queryClient.isFetching({ queryKey: threadKey(message.conversationId) }) > 0;
      if (!fetching) closeGap(message.conversationId, thread);
    },
    async fetch(conversationId) {
      const most = (held(conversationId)?.length ?? 0) + CATCH_UP_MESSAGES;
      const stillWanted = (oldestSeq: number | undefined, count: number): number =>
        oldestSeq === undefined
          ? PAGE_MESSAGES
          : Math.min(most - count, oldestSeq - (held(conversationId)?.[0]?.seq ?? oldestSeq));
      try {
        for (let tries = 1; ; tries += 1) {
          const { messages, fromSeq } = await fetchBack(conversationId, undefined, stillWanted);
          const thread = merged(held(conversationId) ?? [], messages, fromSeq);
          const newestFetched = Math.max(0, ...messages.map(({ seq }) => seq));
          // A restored server may have fewer messages than the phone remembers.
          const current = thread.filter(({ seq }) => seq <= newestFetched);
          // A gap here means that an event overtook the one before it while the reply was on its way.
          if (unbrokenTail(current).length === current.length || tries === GAP_TRIES) return current;
        }
      } catch (error) {
        if (failureCode(error) === 'not_found') onHidden(conversationId);
        throw error;
      }
    },
    async loadOlder(conversationId, toSeq) {
      const firstSeq = held(conversationId)?.[0]?.seq;
      if (!firstSeq) return;
      const target = Math.max(1, toSeq ?? firstSeq - PAGE_MESSAGES);
      const older = await fetchBack(conversationId, firstSeq, (oldestSeq = target) => oldestSeq - target);
      const now = held(conversationId);
      if (!now?.[0] || now[0].seq > firstSeq) return;
      const thread = merged(now, older.messages, Math.min(older.fromSeq, now[0].seq));
      patchQuery(queryClient, threadKey(conversationId), thread);
    },
  };
}
