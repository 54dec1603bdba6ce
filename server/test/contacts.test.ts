import { contactSortKey } from '@staff-messaging/contract/contact-order';
import { contactQuery, contactRank, contactSearchText } from '@staff-messaging/contract/contact-search';
import { io } from 'socket.io-client';
import { describe, expect, it, onTestFinished } from 'vitest';
import { useDesks } from './support/desk';

const openDesk = useDesks();
const PHONE = '+447700900123';

describe('saving', () => {
  it('stores numbers as E.164, and puts each fault under its field', async () => {
    const { agent, workspaceId } = await openDesk();
    const saved = await agent.add({
      name: ' Ann\n Lee ',
      phones: ['07700 900123', PHONE],
      email: 'ANN@example.com',
    });
    expect(saved).toMatchObject({
      name: 'Ann Lee',
      phones: [PHONE],
      email: 'ann@example.com',
      company: null,
    });
    expect((await agent.get(`/contacts/${saved.id}`)).body).toEqual(saved);

    const refused = await agent.post('/contacts', { workspaceId, name: 'Bo', phones: ['+15550100', '123'] });
    expect(refused).toMatchObject({
      status: 400,
      body: { error: { fields: { 'phones.1': 'phone_too_short' } } },
    });
  });

  it('acceptance 7: refuses a number that another contact has, also when eight save at once', async () => {
    const { agent, workspaceId } = await openDesk();
    const other = await agent.add({ name: 'Other' });
    const replies = await Promise.all([
      ...Array.from({ length: 7 }, () =>
        agent.post('/contacts', { workspaceId, name: 'A', phones: [PHONE] }),
      ),
      agent.put(`/contacts/${other.id}`, { ...other, phones: ['07700 900123'] }),
    ]);
    const [winner, ...losers] = replies.toSorted((a, b) => a.status - b.status);
    expect(winner?.status).toBeLessThan(300);
    for (const { body } of losers) {
      expect(body.error).toMatchObject({
        code: 'duplicate_phone',
        contactId: winner?.body.id,
        fields: { 'phones.0': 'duplicate_phone' },
      });
    }
  });

  it("refuses an edit made on a colleague's older copy, and shows a rename in the conversation", async () => {
    const { agent, write } = await openDesk();
    const conversation = await write({ address: PHONE, name: 'Ann' });
    const path = `/contacts/${conversation.contactId}`;
    const read = (await agent.get(path)).body;
    expect((await agent.put(path, { ...read, name: 'Ann Lee' })).status).toBe(200);
    expect((await agent.put(path, { ...read, name: 'Anne' })).body.error.code).toBe('edit_conflict');
    const shown = (await agent.get(`/conversations/${conversation.id}`)).body;
    expect(shown.contact.name).toBe('Ann Lee');
    expect(shown.rev).toBeGreaterThan(conversation.rev);
  });
});

describe('senders', () => {
  it.each([
    [PHONE, PHONE, true],
    ['+5511987654321', '+551187654321', true],
    ['+525512345678', '+5215512345678', true],
    ['+551133334444', '+5511933334444', false],
  ])('saved %s, and %s writes: the same contact is %s', async (saved, address, same) => {
    const { agent, write } = await openDesk();
    const contact = await agent.add({ name: 'Saved', phones: [saved] });
    const conversation = await write({ address, name: 'Profile name' });
    expect(conversation).toMatchObject({ address, contact: { name: same ? 'Saved' : 'Profile name' } });
    expect((await agent.get(`/contacts/${contact.id}`)).body).toEqual(contact);
  });

  it('links by a number that the bridge vouches for, but not by a claimed e-mail or where two contacts match', async () => {
    const { agent, write } = await openDesk();
    const ann = await agent.add({ name: 'Ann', phones: [PHONE], email: 'ann@example.com' });
    const bo = await agent.add({ name: 'Bo', phones: ['+15550100'] });
    expect((await write({ address: 'id-1', phone: PHONE })).contactId).toBe(ann.id);
    expect((await write({ address: 'id-2', email: 'ann@example.com' })).contactId).not.toBe(ann.id);
    expect([ann.id, bo.id]).not.toContain((await write({ address: '+15550100', phone: PHONE })).contactId);
  });

  it('makes one contact for five messages at once, whatever its name', async () => {
    const { agent, write } = await openDesk();
    await Promise.all(Array.from({ length: 5 }, () => write({ address: PHONE, name: '😀'.repeat(200) })));
    expect(await agent.list()).toMatchObject([{ name: '😀'.repeat(120), phones: [PHONE] }]);
  });
});

describe('search', () => {
  it('finds, ranks and pages as the phone does', async () => {
    const { agent } = await openDesk();
    const names = [
      'Éric Roy',
      'Frederic',
      'Roy Eric',
      'Łukasz',
      'Søren',
      'Đặng',
      '100% Wool',
      'a_b',
      'Иван',
      '田中',
    ];
    const book = await Promise.all(names.map((name) => agent.add({ name })));
    book.push(await agent.add({ name: 'Zed', company: 'Eric & Co', phones: [PHONE] }));
    const found = async (q: string) => (await agent.list({ q, limit: 2 })).map(({ name }) => name);

    for (const [q, name] of Object.entries({
      lukasz: 'Łukasz',
      soren: 'Søren',
      dang: 'Đặng',
      '07700 900': 'Zed',
      900123: 'Zed',
      '%': '100% Wool',
      _: 'a_b',
    })) {
      expect(await found(q)).toEqual([name]);
    }
    for (const q of ['', 'eric', 'roy eric', 'r', 'ИВ', '田', '\\']) {
      const query = contactQuery(q);
      const expected = book
        .map((contact) => ({ name: contact.name, text: contactSearchText(contact) }))
        .map(({ name, text }) => ({
          name,
          rank: query ? contactRank(text, query) : 0,
          key: contactSortKey(text),
        }))
        .filter(({ rank }) => rank !== null)
        .sort((a, b) => a.rank! - b.rank! || (a.key < b.key ? -1 : 1));
      expect(await found(q)).toEqual(expected.map(({ name }) => name));
    }
  });
});

describe('tags', () => {
  it('are one tag in any case, combine as filters, and change everywhere', async () => {
    const { agent, workspaceId } = await openDesk();
    const ann = await agent.add({ name: 'Ann', tags: ['VIP', 'Trade'] });
    const bo = await agent.add({ name: 'Bo', tags: ['vip'] });
    const cy = await agent.add({ name: 'Cy' });
    expect(bo.tags).toEqual(['VIP']);
    await agent.bulk('tag', [bo.id, cy.id], ['trade']);
    await agent.bulk('untag', [ann.id], ['TRADE']);
    const both = await agent.get(`/contacts?workspaceId=${workspaceId}&tag=vip&tag=Trade`);
    expect(both.body.items).toMatchObject([{ name: 'Bo' }]);
    expect(await agent.list({ q: '', tag: '' })).toHaveLength(3);

    await agent.bulk('delete', [cy.id]);
    expect((await agent.post('/tags/rename', { workspaceId, from: 'trade', to: 'vip' })).body).toEqual({
      changed: 1,
    });
    await agent.bulk('restore', [cy.id]);
    expect(await agent.tags()).toEqual([{ name: 'VIP', count: 3 }]);
    await agent.post('/tags/remove', { workspaceId, name: 'Vip' });
    expect(await agent.tags()).toEqual([]);
  });
});

describe('deleting', () => {
  it('keeps the conversation as unknown, and restoring brings the name back', async () => {
    const { agent, write } = await openDesk();
    const { id, contactId } = await write({ address: PHONE, name: 'Ann' });
    expect((await agent.delete(`/contacts/${contactId}`)).status).toBe(204);
    expect((await agent.get(`/contacts/${contactId}`)).status).toBe(404);
    expect((await agent.get(`/conversations/${id}`)).body.contact).toBeNull();
    expect(await agent.deleted()).toMatchObject([{ id: contactId, name: 'Ann' }]);
    await agent.bulk('restore', [contactId]);
    expect((await agent.get(`/conversations/${id}`)).body.contact).toMatchObject({
      name: 'Ann',
      phones: [PHONE],
    });
  });

  it('makes a new contact if the customer writes again, which keeps the number after a restore', async () => {
    const { agent, write } = await openDesk();
    const { contactId } = await write({ address: PHONE });
    await agent.bulk('delete', [contactId]);
    expect((await write({ address: PHONE })).contactId).not.toBe(contactId);
    expect((await agent.bulk('restore', [contactId])).takenPhones).toEqual([{ id: contactId, phone: PHONE }]);
    expect((await agent.get(`/contacts/${contactId}`)).body).toMatchObject({ phones: [], notes: PHONE });
  });
});

describe('merging', () => {
  it('refuses a contact with itself, loses nothing unless chosen, and moves the conversation', async () => {
    const { agent, write } = await openDesk();
    const ann = await agent.add({
      name: 'Ann',
      phones: ['+15550100'],
      email: 'a@example.com',
      tags: ['VIP'],
      notes: 'a'.repeat(1500),
    });
    const twin = await agent.add({
      name: 'Annie',
      phones: [PHONE],
      email: 'b@example.com',
      tags: ['Trade'],
      notes: 'b'.repeat(1500),
    });
    const conversation = await write({ address: PHONE });
    const merge = (body: object) => agent.post(`/contacts/${ann.id}/merge`, body);

    expect((await merge({ sourceId: ann.id })).status).toBe(400);
    expect((await merge({ sourceId: twin.id })).body.error).toMatchObject({
      code: 'merge_overflow',
      fields: { notes: 'too_long' },
    });
    expect(await agent.list()).toEqual([ann, twin]);

    await agent.put(`/contacts/${twin.id}`, { ...twin, notes: 'Short' });
    expect((await merge({ sourceId: twin.id, sourceRev: twin.rev })).body.error.code).toBe('edit_conflict');
    const merged = (await merge({ sourceId: twin.id })).body;
    expect(merged).toMatchObject({
      phones: ['+15550100', PHONE],
      tags: ['VIP', 'Trade'],
      email: 'a@example.com',
    });
    expect(merged.notes).toBe(`${ann.notes}\n\nShort\nAnnie\nb@example.com`);
    expect(await agent.list()).toEqual([merged]);
    expect(await agent.deleted()).toEqual([]);
    expect((await agent.get(`/conversations/${conversation.id}`)).body.contactId).toBe(ann.id);
  });
});

describe('a partner', () => {
  it('with one conversation among 500 contacts sees one contact everywhere, until it is reassigned', async () => {
    const { agent, partner, write, assign, workspaceId } = await openDesk();
    const lines = Array.from(
      { length: 500 },
      (_, n) => `Customer ${n},+447700900${String(n).padStart(3, '0')},VIP`,
    );
    await agent.importFile(['Name,Phone,Tags', ...lines].join('\n'));
    const conversation = await write({ address: PHONE });
    await assign(conversation.id, partner.userId);

    const theirs = [{ id: conversation.contactId }];
    expect(await partner.list()).toMatchObject(theirs);
    expect(await partner.list({ q: 'customer' })).toMatchObject(theirs);
    expect(await partner.tags()).toEqual([{ name: 'VIP', count: 1 }]);
    expect(await partner.sync()).toMatchObject({
      reset: true,
      rows: [{ 0: conversation.contactId }],
      remaining: 0,
    });
    const refused = await partner.post('/contacts', { workspaceId, name: 'Mine', phones: ['+447700900124'] });
    expect(refused.body.error.code).toBe('duplicate_phone');
    expect(refused.body.error).not.toHaveProperty('contactId');
    expect((await partner.delete(`/contacts/${conversation.contactId}`)).status).toBe(403);

    await assign(conversation.id, agent.userId);
    expect(await partner.sync()).toMatchObject({ reset: true, rows: [] });
    expect((await partner.get(`/contacts/${conversation.contactId}`)).status).toBe(404);
    expect((await partner.bulk('tag', [conversation.contactId], ['x'])).refused).toMatchObject([
      { code: 'not_found' },
    ]);
  });

  it('deletes their own contact unless it has history hidden from them, and loses it in a merge', async () => {
    const { agent, partner, write } = await openDesk();
    const own = await partner.add({ name: 'Own', phones: [PHONE] });
    expect((await partner.bulk('delete', [own.id])).done).toEqual([own.id]);
    expect((await partner.bulk('restore', [own.id])).done).toEqual([own.id]);
    await write({ address: PHONE });
    expect((await partner.delete(`/contacts/${own.id}`)).status).toBe(403);
    await agent.post(`/contacts/${own.id}/merge`, { sourceId: (await agent.add({ name: 'Private' })).id });
    expect(await partner.list()).toEqual([]);
  });
});

it('shows a colleague a new sender, a rename, a delete, a restore and a merge as they happen', async () => {
  const { bed, workspaceId, agent, support, write } = await openDesk();
  const socket = io(bed.server.url, {
    auth: { token: await support.api.accessToken() },
    transports: ['websocket'],
  });
  onTestFinished(() => void socket.close());
  await socket.emitWithAck('workspace:join', { workspaceId });
  let shownName: string | undefined;
  let bookChanges = 0;
  socket.on('conversation:update', ({ contact }) => (shownName = contact?.name ?? 'Unknown'));
  socket.on('contacts:changed', () => bookChanges++);
  async function shows<Result>(name: string, change: () => Promise<Result>) {
    const before = bookChanges;
    const result = await change();
    await expect.poll(() => [shownName, bookChanges > before], { timeout: 20_000 }).toEqual([name, true]);
    return result;
  }

  const { contactId } = await shows('Ann', () => write({ address: PHONE, name: 'Ann' }));
  await shows('Ann Lee', () => agent.put(`/contacts/${contactId}`, { rev: 1, name: 'Ann Lee' }));
  await shows('Unknown', () => agent.bulk('delete', [contactId]));
  await shows('Ann Lee', () => agent.bulk('restore', [contactId]));
  const twin = await shows('Ann Lee', () => agent.add({ name: 'Dr Lee' }));
  await shows('Dr Lee', () => agent.post(`/contacts/${twin.id}/merge`, { sourceId: contactId }));
});
