import { startPostgres, startTestbed } from '@staff-messaging/testbed';
import { contactQuery } from '@staff-messaging/contract/contact-search';
import fc from 'fast-check';
import { eventually, SimulatedPhone } from '../../../test/simulated-phone';
import { getWholeList } from '../../api/pages';
import { bookViews } from './book-views';
import { contactBookOf } from './contact-book';
import { contactWritesOf } from './contact-writes';

let postgres, bed, workspace, phone;

// PostgreSQL, because the embedded database's one connection would put the writers in a queue.
beforeAll(async () => {
  postgres = await startPostgres();
  bed = await startTestbed({ DATABASE_URL: postgres.url });
});
afterAll(async () => {
  await bed?.close();
  await postgres?.stop();
});
beforeEach(async () => {
  workspace = await bed.createWorkspace({ members: { maya: 'agent', omar: 'support', priya: 'partner' } });
  phone = await SimulatedPhone.open(bed.server.url);
});
afterEach(() => phone.close());

const colleague = () => workspace.members.omar.api;
const add = (name, fields = {}) =>
  colleague().post('/contacts', { workspaceId: workspace.id, name, ...fields });
const bulk = (change) => colleague().post('/contacts/bulk', { workspaceId: workspace.id, ...change });
const book = () => contactBookOf(phone.workspace);
const entries = () => book().store.getState().entries;
const names = () => entries().map(({ name }) => name);
const slim = (rows) => rows.map(({ id, rev, name, phones, tags }) => ({ id, rev, name, phones, tags }));
const onServer = (params = {}) =>
  getWholeList(phone.workspace.http, '/contacts', { workspaceId: workspace.id, ...params });

async function openBook(member = workspace.members.maya) {
  await phone.signIn(member);
  await phone.joined();
  await book().catchUp();
}

async function restartOffline() {
  phone.setNetwork(false);
  phone.link.failNext('GET /api/contacts/sync', ...Array(20).fill('lose_reply'));
  await phone.restart();
  await eventually(() => phone.workspace);
  await book().opened;
}

test('the book follows a colleague’s changes, and answers search and caller ID after a restart offline', async () => {
  const [, gone] = [await add('Łukasz', { phones: ['+5511987654321'] }), await add('Gone')];
  await openBook();
  await add('Éric', { phones: ['+447700900123'] });
  await bulk({ action: 'delete', ids: [gone.id] });
  await eventually(() => expect(names()).toEqual(['Éric', 'Łukasz']));
  await book().catchUp();

  await restartOffline();
  const search = (text) =>
    bookViews
      .index(entries())
      .best(contactQuery(text), 50)
      .map(({ name }) => name);
  expect(['eric', 'lukasz', '07700 900', '900123'].map(search)).toEqual([
    ['Éric'],
    ['Łukasz'],
    ['Éric'],
    ['Éric'],
  ]);
  expect(book().ownerOf('+551187654321')?.name).toBe('Łukasz');
});

test('with eight writers at once, the phone’s book ends equal to the server’s', async () => {
  await openBook();
  await Promise.all(
    Array.from({ length: 8 }, async (_, writer) => {
      for (let turn = 0; turn < 15; turn += 1) {
        const { id, rev } = await add(`Person ${turn} by ${writer}`);
        if (turn % 3 === 0) await colleague().put(`/contacts/${id}`, { rev, name: `Edited ${turn}` });
        if (turn % 4 === 0) await bulk({ action: 'tag', ids: [id], tags: ['VIP'] });
        if (turn % 5 === 0) await bulk({ action: 'delete', ids: [id] });
        if (turn % 10 === 0) await bulk({ action: 'restore', ids: [id] });
      }
    }),
  );
  const expected = slim(await onServer());
  expect(expected).toHaveLength(8 * 14);
  await eventually(() => expect(slim(entries())).toEqual(expected));
  await book().catchUp();
  await restartOffline();
  expect(slim(entries())).toEqual(expected);
});

test('the phone and the server give the same results in the same order', async () => {
  const word = fc.constantFrom(
    'Éric',
    'Erica',
    'Fox',
    'O’Fox',
    'Søren',
    'Иван',
    '王小明',
    'محمد',
    '100%',
    'a_b',
    'Mark',
    'Bismark',
  );
  const words = fc.array(word, { minLength: 1, maxLength: 2 }).map((some) => some.join(' '));
  const people = fc.sample(fc.tuple(words, words), { seed: 2, numRuns: 40 });
  for (const [n, [name, company]] of people.entries())
    await add(name, { company, email: `mark${n}@fox.example`, phones: [`+447700900${100 + n * 7}`] });
  await openBook();
  const fragment = fc
    .tuple(
      fc.oneof(words, fc.constantFrom('07700 900121', '+44 7700 9002', '0044 7700', 'mark1@fox.example')),
      fc.nat(3),
      fc.nat(12),
    )
    .map(([text, from, length]) => text.slice(from, from + length + 1))
    .filter((text) => contactQuery(text) !== null);
  for (const q of fc.sample(fragment, { seed: 2, numRuns: 80 })) {
    const ids = (rows) => [q, rows.map(({ id }) => id)];
    expect(ids(bookViews.index(entries()).best(contactQuery(q), 100))).toEqual(ids(await onServer({ q })));
  }
});

test.each([0, 1])(
  'killed after %i writes of a change, the phone catches up on the next start',
  async (writes) => {
    const { id } = await add('Before');
    await openBook();
    const { signal } = phone.workspace;
    phone.hardware.writesUntilKill = writes;
    await colleague().put(`/contacts/${id}`, { rev: book().entry(id).rev, name: 'After' });
    await eventually(() => expect(signal.aborted).toBe(true));
    await phone.restart();
    await eventually(() => expect(names()).toEqual(['After']));
  },
);

test('a damaged shard or a full disk costs a download and nothing else', async () => {
  await add('Ann');
  await openBook();
  phone.hardware.diskFull = true;
  await contactWritesOf(phone.workspace).create({
    name: 'Bob',
    phones: [],
    email: null,
    company: null,
    tags: [],
    notes: '',
  });
  expect(names()).toEqual(['Ann', 'Bob']);
  phone.hardware.diskFull = false;
  await book().catchUp();
  const { values } = phone.hardware;
  const [key] = [...values].find(([, value]) => value.includes('"Bob"'));
  values.set(key, '[[');
  await phone.restart();
  await eventually(() => expect(names()).toEqual(['Ann', 'Bob']));
});

test('a partner’s book holds only their customers, and loses one with the conversation', async () => {
  const { priya, maya } = workspace.members;
  await add('Somebody Else');
  await workspace.bridge.write({ address: '+447700900555', name: 'Their Customer' }, 'hi');
  const { id } = await colleague().conversationWith('+447700900555');
  await colleague().changeConversation(id, { assigneeId: priya.id });
  await openBook(priya);
  expect(names()).toEqual(['Their Customer']);
  await colleague().changeConversation(id, { assigneeId: maya.id });
  await eventually(() => expect(names()).toEqual([]));
  await eventually(() => expect(phone.hardware.dump()).not.toContain('Their Customer'));
});

test('an agent who is made a partner keeps nothing of the whole book', async () => {
  const { maya } = workspace.members;
  await add('Somebody Else');
  await openBook();
  await bed.admin.setMembership({
    userId: maya.id,
    workspaceId: workspace.id,
    role: 'partner',
    teamIds: [],
    active: true,
  });
  await eventually(() => expect(phone.hardware.dump()).not.toContain('Somebody Else'));
  await book().catchUp();
  expect(names()).toEqual([]);
});
