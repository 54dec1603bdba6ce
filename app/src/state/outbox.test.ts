import { createStore } from 'zustand/vanilla';
import { dataUri, Hardware } from '../../test/memory-device';
import { ApiFailure } from '../api/failure';
import { httpFrom } from '../api/http';
import { loadDrafts } from './drafts';
import { loadOutbox } from './outbox';
import { openPartition } from './partitions';
import { KeychainLocked } from './tokens';

const ana = { workspaceId: 'harbour', conversationId: 'ana' };
const ben = { workspaceId: 'kestrel', conversationId: 'ben' };
const text = (body) => ({ type: 'text', body, fromDraft: 'text' });
const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

/** Time is simulated here, so the API is scripted. `sync.test.ts` runs the outbox against the real server. */
function scene() {
  const hardware = new Hardware();
  const online = createStore(() => true);
  const world = { hardware, online, tries: [], taken: new Map(), uploads: 0, answer: async (_request) => {} };
  const http = httpFrom(async (request) => {
    const { url, data } = request;
    world.tries.push({ at: Date.now(), url });
    await world.answer(request);
    if (url === '/attachments') return { id: `upload ${(world.uploads += 1)}` };
    if (!world.taken.has(data.clientId)) world.taken.set(data.clientId, data);
    return data;
  });
  world.bodies = () => [...world.taken.values()].map(({ body }) => body);
  world.launch = async () => {
    const lifetime = new AbortController();
    const { signal } = lifetime;
    hardware.onKill = () => lifetime.abort();
    const device = hardware.device('');
    const own = openPartition(device, 'own', signal);
    const drafts = await loadDrafts(own, device, signal);
    const connection = { online, check: async () => online.getState() };
    const onSent = async () => {};
    const outbox = await loadOutbox({ device, own, http, connection, drafts, signal, now: Date.now, onSent });
    outbox.start();
    const photo = async (caption) => {
      await own.files.keep(dataUri(Buffer.from('pixels')), caption);
      const files = [{ path: caption, mime: 'image/png', fileName: 'a.png' }];
      return { type: 'media', media: { kind: 'image', files, caption } };
    };
    return { outbox, drafts, photo, items: outbox.store.getState };
  };
  return world;
}

const refuse =
  (failure, when = (_request) => true) =>
  async (request) => {
    if (when(request)) throw failure;
  };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  ['a 5xx', new ApiFailure('internal', 500)],
  ['a 429', new ApiFailure('rate_limited', 429)],
  ['a timeout while the server otherwise answers', new ApiFailure('offline')],
])('%s is retried after 2, 4, 8, 16 and 32 s, then fails until Retry', async (_, failure) => {
  const world = scene();
  const { outbox, items } = await world.launch();
  world.answer = refuse(failure);
  await outbox.send(ana, text('hi'));
  await pass(600_000);
  const gaps = world.tries.slice(1).map(({ at }, index) => (at - world.tries[index].at) / 1000);
  expect(gaps).toEqual([2, 4, 8, 16, 32]);
  expect(items()).toMatchObject([{ body: 'hi', errorCode: 'gave_up' }]);

  world.answer = async () => {};
  await outbox.retry(items()[0].clientId);
  await pass();
  expect([world.bodies(), items()]).toEqual([['hi'], []]);
});

test.each([
  ['a 401', new ApiFailure('unauthenticated', 401)],
  ['a locked keychain', new KeychainLocked()],
])('%s uses up no attempt', async (_, failure) => {
  const world = scene();
  const { outbox, items } = await world.launch();
  world.answer = refuse(failure);
  await outbox.send(ana, text('hi'));
  await pass(120_000);
  expect(items()).toMatchObject([{ attempts: 0, errorCode: null }]);
  world.answer = async () => {};
  await pass(2000);
  expect(world.bodies()).toEqual(['hi']);
});

test('an unreachable server uses up no attempt, and the queue goes in order when it is back', async () => {
  const world = scene();
  const { outbox, items, photo } = await world.launch();
  world.answer = async () => {
    world.online.setState(false);
    throw new ApiFailure('offline');
  };
  await outbox.send(ana, await photo('first'));
  await outbox.send(ana, text('second'));
  jest.setSystemTime(Date.now() - 3_600_000);
  await outbox.send(ana, text('third'));
  await pass(86_400_000);
  expect(items().map(({ attempts }) => attempts)).toEqual([0, 0, 0]);
  world.answer = async () => {};
  world.online.setState(true);
  await pass();
  expect(world.bodies()).toEqual(['first', 'second', 'third']);
});

test('a message that is backing off holds up its own conversation only', async () => {
  const world = scene();
  const { outbox } = await world.launch();
  world.answer = refuse(new ApiFailure('internal', 500), () => world.tries.length === 1);
  await outbox.send(ana, text('one'));
  await outbox.send(ana, text('two'));
  await outbox.send(ben, text('elsewhere'));
  await pass(1000);
  expect(world.bodies()).toEqual(['elsewhere']);
  await pass(1000);
  expect(world.bodies()).toEqual(['elsewhere', 'one', 'two']);
});

test('a refused upload fails at once with its reason, keeps its file and steps aside', async () => {
  const world = scene();
  const { outbox, items, photo } = await world.launch();
  world.answer = refuse(new ApiFailure('unreadable_media', 422), ({ url }) => url === '/attachments');
  await outbox.send(ana, await photo('photo'));
  await outbox.send(ana, text('after'));
  await pass();
  expect(world.bodies()).toEqual(['after']);
  expect(items()).toMatchObject([{ errorCode: 'unreadable_media' }]);
  expect([...world.hardware.files.keys()]).toEqual(['own/photo']);
});

test('an upload that the server has since cleared out is made again', async () => {
  const world = scene();
  const { outbox, items, photo } = await world.launch();
  const gone = new ApiFailure('invalid_reference', 422, { fields: { attachmentId: 'invalid' } });
  world.answer = refuse(new ApiFailure('internal', 500), ({ url }) => url === '/messages');
  await outbox.send(ana, await photo('photo'));
  await pass();
  world.answer = refuse(gone, ({ data }) => data.attachmentId === 'upload 1');
  await pass(2000);
  expect([...world.taken.values(), ...items()]).toMatchObject([{ attachmentId: 'upload 2' }]);

  world.answer = refuse(gone, ({ url }) => url === '/messages');
  await outbox.send(ana, await photo('never'));
  await pass(600_000);
  expect([world.uploads, items()[0].errorCode]).toEqual([3, 'invalid_reference']);
});

test('cancelling an upload stops it, deletes its file and lets the next message go', async () => {
  const world = scene();
  const { outbox, items, photo } = await world.launch();
  world.answer = ({ url, signal, onUploadProgress }) =>
    new Promise((resolve, reject) => {
      if (url !== '/attachments') return resolve();
      onUploadProgress({ progress: 0.4 });
      signal.addEventListener('abort', () => reject(new ApiFailure('cancelled')));
    });
  await outbox.send(ana, await photo('photo'));
  await outbox.send(ana, text('after'));
  await pass();
  const { clientId } = items()[0];
  expect(outbox.progress.getState()[clientId]).toBe(0.4);
  await outbox.discard(clientId);
  await pass();
  expect([world.bodies(), items(), world.hardware.files.size]).toEqual([['after'], [], 0]);
  expect(world.tries.map(({ url }) => url)).toEqual(['/attachments', '/messages']);
});

test('a send that cannot be stored is refused, and its draft comes back', async () => {
  const world = scene();
  const { outbox, drafts } = await world.launch();
  await drafts.save({ ...ana, kind: 'text', body: 'precious' });
  world.hardware.diskFull = true;
  await expect(outbox.send(ana, text('precious'))).rejects.toThrow('full');
  expect(drafts.get('ana', 'text').body).toBe('precious');
});

test('what is typed while a send is being stored becomes the next draft', async () => {
  const world = scene();
  const { outbox, drafts } = await world.launch();
  world.online.setState(false);
  await drafts.save({ ...ana, kind: 'text', body: 'sent' });
  await Promise.all([outbox.send(ana, text('sent')), drafts.save({ ...ana, kind: 'text', body: 'n' })]);
  world.hardware.kill();
  expect((await world.launch()).drafts.get('ana', 'text').body).toBe('n');
});

test.each([0, 1, 2, 3, 4, 5])(
  'killed before write %i, a recording is a draft or is sent once',
  async (writes) => {
    const world = scene();
    const before = await world.launch();
    const { media } = await before.photo('note');
    await before.drafts.save({ ...ana, kind: 'voice', files: media.files });
    world.hardware.writesUntilKill = writes;
    void before.outbox.send(ana, { type: 'media', media: { ...media, kind: 'voice', fromDraft: 'voice' } });
    await pass();
    world.hardware.kill();

    const after = await world.launch();
    await pass();
    const stillDraft = writes === 0;
    expect(Boolean(after.drafts.get('ana', 'voice'))).toBe(stillDraft);
    expect(world.hardware.files.size).toBe(stillDraft ? 1 : 0);
    expect(world.bodies()).toEqual(stillDraft ? [] : ['note']);
    expect(after.items()).toEqual([]);
  },
);
