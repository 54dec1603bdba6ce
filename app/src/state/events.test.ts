import { QueryClient } from '@tanstack/react-query';
import fc from 'fast-check';
import { httpFrom } from '../api/http';
import { createInbox } from './inbox';
import { fitsFilter, newestFirst } from './inbox-list';
import { inboxKey, threadKey } from './queries';
import { threadRows } from './thread-rows';
import { createThreads } from './threads';

const settle = () => new Promise((resolve) => setImmediate(resolve));
const runs = { seed: 7, numRuns: 150 };

/** A network on which replies, read at the moment of asking, and events are delivered in any order. */
function shuffledNetwork(answer) {
  const inFlight = [];
  const http = httpFrom(
    (request) =>
      new Promise((resolve) => {
        const reply = answer(request.params);
        inFlight.push(() => resolve(reply));
      }),
  );
  const deliver = async (pick) => {
    inFlight.splice(pick % Math.max(1, inFlight.length), 1)[0]?.();
    await settle();
  };
  const drain = async (picks) => {
    await settle();
    for (let turn = 0; inFlight.length > 0; turn += 1) await deliver(picks[turn % picks.length]);
  };
  return { http, deliver, drain, emit: (event) => inFlight.push(event) };
}

function clientFor(fetch) {
  const queries = { gcTime: Infinity, retry: false, structuralSharing: false, queryFn: fetch };
  return new QueryClient({ defaultOptions: { queries } });
}

const steps = (...kinds) =>
  fc.array(fc.record({ kind: fc.constantFrom(...kinds), pick: fc.nat(99) }), { maxLength: 40, size: 'max' });
const picks = fc.array(fc.nat(99), { minLength: 1 });

test('an inbox, after any events in any order around fetches and paging, equals a fresh fetch', async () => {
  const filters = fc.constantFrom({ tab: 'all' }, { tab: 'mine' }, { tab: 'all', status: 'open' });
  const kinds = steps('write', 'assign', 'close', 'hide', 'deliver', 'deliver', 'refetch', 'more');
  const property = fc.asyncProperty(filters, kinds, picks, async (filter, script, order) => {
    let clock = 100;
    const rows = Array.from({ length: 12 }, (_, index) => ({
      id: `c${index}`,
      rev: 1,
      lastMessageAt: String(100 - (index % 5)).padStart(4, '0'),
      status: 'open',
      assigneeId: index % 2 ? 'me' : null,
      labelIds: [],
      hidden: false,
    }));
    const fresh = () => rows.filter((row) => !row.hidden && fitsFilter(row, filter, 'me')).sort(newestFirst);
    const network = shuffledNetwork(({ cursor }) => {
      const rest = fresh().filter((row) => !cursor || newestFirst(row, JSON.parse(cursor)) > 0);
      return { items: rest.slice(0, 4), nextCursor: rest.length > 4 ? JSON.stringify(rest[3]) : null };
    });
    const queryKey = inboxKey(filter);
    const queryClient = clientFor(() => inbox.fetchList(filter));
    const inbox = createInbox({ ...network, queryClient, workspaceId: 'w', userId: 'me', onRemoved() {} });

    void queryClient.prefetchQuery({ queryKey });
    for (const { kind, pick } of script) {
      const old = rows[pick % rows.length];
      const change = {
        write: { lastMessageAt: String((clock += 1)).padStart(4, '0'), status: 'open' },
        assign: { assigneeId: old.assigneeId ? null : 'me' },
        close: { status: 'closed' },
        hide: { hidden: !old.hidden },
      }[kind];
      if (change) {
        const row = (rows[pick % rows.length] = { ...old, ...change, rev: old.rev + 1 });
        network.emit(() => (row.hidden ? inbox.remove(row.id, row.rev) : inbox.accept(row)));
      } else if (kind === 'refetch') void queryClient.refetchQueries({ queryKey });
      else if (kind === 'more') void inbox.loadMore(filter);
      else await network.deliver(pick);
    }
    await network.drain(order);
    while (queryClient.getQueryData(queryKey).more) {
      void inbox.loadMore(filter);
      await network.drain(order);
    }
    expect(queryClient.getQueryData(queryKey).items).toEqual(fresh());
  });
  await fc.assert(property, runs);
});

test('a thread, after any events in any order around fetches and paging, equals a fresh fetch', async () => {
  const kinds = steps('new', 'lost', 'status', 'deliver', 'deliver', 'refetch', 'older');
  const property = fc.asyncProperty(fc.nat(130), kinds, picks, async (length, script, order) => {
    const made = (seq) => ({ conversationId: 'c', seq, rev: 1 });
    const messages = Array.from({ length }, (_, index) => made(index + 1));
    const network = shuffledNetwork(({ cursor = Infinity, limit }) => {
      const items = messages
        .filter(({ seq }) => seq < cursor)
        .reverse()
        .slice(0, limit);
      return { items, nextCursor: items.at(-1)?.seq > 1 ? String(items.at(-1).seq) : null };
    });
    const queryKey = threadKey('c');
    const queryClient = clientFor(() => threads.fetch('c'));
    const threads = createThreads({ ...network, queryClient, onHidden() {} });
    const announce = (message) => network.emit(() => threads.accept(message));
    const add = () => messages[messages.push(made(messages.length + 1)) - 1];

    void queryClient.prefetchQuery({ queryKey });
    for (const { kind, pick } of script) {
      // A lost event shows as a gap when the next message comes.
      if (kind === 'lost') add();
      if (kind === 'lost' || kind === 'new') announce(add());
      const index = messages.length - 1 - pick;
      if (kind === 'status' && index >= 0) {
        announce((messages[index] = { ...messages[index], rev: messages[index].rev + 1 }));
      }
      if (kind === 'refetch') void queryClient.refetchQueries({ queryKey });
      if (kind === 'older') void threads.loadOlder('c');
      if (kind === 'deliver') await network.deliver(pick);
    }
    await network.drain(order);
    const thread = queryClient.getQueryData(queryKey);
    expect(thread.length).toBeGreaterThanOrEqual(Math.min(40, messages.length));
    expect(thread).toEqual(messages.slice(messages.length - thread.length));
  });
  await fc.assert(property, runs);
});

test("the server's copy takes a queued message's place, and no other row changes", () => {
  const me = { id: 'me', displayName: 'Maya' };
  const first = { clientId: 'a', seq: 1 };
  const queued = [{ clientId: 'b' }, { clientId: 'c', errorCode: 'gave_up' }];
  const before = threadRows([first], queued, me);
  const after = threadRows([first, { clientId: 'b', seq: 2, status: 'sent' }], queued, me);
  expect(before.slice(1).map(({ status }) => status)).toEqual(['queued', 'failed']);
  expect(after.map(({ clientId }) => clientId)).toEqual(['a', 'b', 'c']);
  expect(after.map((row, index) => row === before[index])).toEqual([true, false, true]);
});

test('a refetch turns a deleted sender into a former member, and leaves other messages as they were', async () => {
  const message = (seq, senderName) => ({ conversationId: 'c', seq, rev: 1, senderName });
  const held = [message(1, 'Maya'), message(2, 'Omar')];
  const http = httpFrom(async () => ({ items: [message(2, null), message(1, 'Maya')], nextCursor: null }));
  const queryClient = clientFor();
  queryClient.setQueryData(threadKey('c'), held);
  const thread = await createThreads({ http, queryClient, onHidden() {} }).fetch('c');
  expect(thread[0]).toBe(held[0]);
  expect(thread[1].senderName).toBeNull();
});

test('after the server is restored, a new message takes the place of a lost one with a higher rev', async () => {
  const arrived = { id: 'new', conversationId: 'c', seq: 1, rev: 1 };
  const http = httpFrom(async () => ({ items: [arrived], nextCursor: null }));
  const queryClient = clientFor();
  queryClient.setQueryData(threadKey('c'), [{ ...arrived, id: 'lost', rev: 3 }]);
  expect(await createThreads({ http, queryClient, onHidden() {} }).fetch('c')).toEqual([arrived]);
});
