import { QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';
import { Hardware } from '../../../test/memory-device';
import { eventually } from '../../../test/simulated-phone';
import { ApiFailure } from '../../api/failure';
import { httpFrom } from '../../api/http';
import { contactBookOf } from './contact-book';

const row = (n, name, rev = 1) => [
  `id-${String(n).padStart(2, '0')}`,
  rev,
  name,
  null,
  null,
  [],
  [],
  ` ${name} \n  `,
];
const page = (cursor, rows, more = {}) => ({
  cursor,
  rows,
  reset: false,
  removedIds: [],
  remaining: 0,
  ...more,
});
const lifetimes = [];
afterEach(() => lifetimes.splice(0).forEach((lifetime) => lifetime.abort()));

/** A book whose requests the test answers one by one, for what a real server does only at size or after a restore. */
function openBook(device) {
  const asked = [];
  const lifetime = new AbortController();
  lifetimes.push(lifetime);
  const book = contactBookOf({
    workspaceId: 'w',
    signal: lifetime.signal,
    cache: device.storage,
    queryClient: new QueryClient(),
    http: httpFrom(
      ({ params }) => new Promise((resolve, reject) => asked.push({ ...params, resolve, reject })),
    ),
    session: { device, connection: { online: createStore(() => false) } },
    on: () => undefined,
    onSync: () => undefined,
  });
  async function answer(cursor, reply) {
    await eventually(() => expect(asked).toHaveLength(1));
    const request = asked.pop();
    expect(request.cursor).toBe(cursor);
    request[reply instanceof Error ? 'reject' : 'resolve'](reply);
    await new Promise((settled) => setImmediate(settled));
  }
  const state = () => book.store.getState();
  return { book, answer, state, names: () => state().entries.map(({ name }) => name) };
}

test('a first download shows its progress, and resumes where the connection broke', async () => {
  const { book, answer, state, names } = openBook(new Hardware().device(''));
  await answer(undefined, page('a2', [row(1, 'zoe'), row(2, 'gone')], { reset: true, remaining: 2 }));
  expect(state()).toMatchObject({ phase: 'fetching', entries: [], progress: { done: 2, total: 4 } });
  await answer('a2', new ApiFailure('offline'));
  void book.catchUp();
  await answer('a2', page('a4', [row(3, 'ann')], { removedIds: ['id-02'] }));
  expect([state().phase, state().progress, names()]).toEqual(['ready', null, ['ann', 'zoe']]);
});

test('after the server is restored from a backup, the old book shows until the new one is whole', async () => {
  const device = new Hardware().device('');
  const { book, answer, names } = openBook(device);
  await answer(undefined, page('a2', [row(1, 'ann'), row(2, 'lost')], { reset: true }));
  void book.catchUp();
  await answer('a2', page('b1', [row(1, 'anna')], { reset: true, remaining: 1 }));
  expect(names()).toEqual(['ann', 'lost']);
  await answer('b1', page('b2', [row(3, 'bob')]));
  const restarted = openBook(device);
  await restarted.book.opened;
  expect([names(), restarted.names()]).toEqual([
    ['anna', 'bob'],
    ['anna', 'bob'],
  ]);
});

test('a browser tab that is behind does not leave a gap in what another stored', async () => {
  const device = new Hardware().device('');
  const ahead = openBook(device);
  await ahead.answer(undefined, page('1', [row(1, 'v1')], { reset: true }));
  const behind = openBook(device);
  void ahead.book.catchUp();
  await ahead.answer('1', page('3', [row(1, 'v3', 3)]));
  await behind.answer('1', page('2', [row(1, 'v2', 2)]));
  void ahead.book.catchUp();
  await ahead.answer('3', page('4', [row(2, 'w')]));
  const next = openBook(device);
  await next.answer('4', page('4', []));
  expect(next.names()).toEqual(['v3', 'w']);
});
