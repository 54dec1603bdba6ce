import { randomUUID } from 'node:crypto';
import type { Contact } from '@staff-messaging/contract/contacts';
import { startTestbed, type Testbed } from '@staff-messaging/testbed';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { phoneOf } from './support/phones';

const DANA = '+15550100';
const iceServers = [{ urls: 'turn:turn.example.com', username: 'staff', credential: 'secret' }];
let bed: Testbed;
beforeAll(
  async () =>
    void (bed = await startTestbed({ DATA_DIR: ':memory:', ICE_SERVERS: JSON.stringify(iceServers) })),
);
afterAll(() => bed.close());

async function office(assignee: 'maya' | 'priya' | null = 'maya') {
  const { id: workspaceId, members } = await bed.createWorkspace({
    members: { maya: 'agent', omar: 'support', priya: 'partner' },
  });
  const line = await bed.addVirtualNumber(workspaceId, assignee && members[assignee].id);
  const addContact = (name: string, phone: string) =>
    members.omar.api.post<Contact>('/contacts', { workspaceId, name, phones: [phone] });
  const dana = await addContact('Dana Fox', DANA);
  const [maya, omar, priya] = await Promise.all([
    phoneOf(bed.server.url, members.maya),
    phoneOf(bed.server.url, members.omar),
    phoneOf(bed.server.url, members.priya),
  ]);
  return { workspaceId, members, line, carrier: line.carrier, addContact, dana, maya, omar, priya };
}

test('acceptance 8: a contact rings in whichever workspace is open, and declining is logged', async () => {
  const { members, carrier, dana, maya, omar, priya } = await office();
  const other = await bed.createWorkspace();
  await bed.addMember(other.id, members.maya, 'agent');
  const elsewhere = await phoneOf(bed.server.url, members.maya, other.id);
  const line = await carrier.ring(DANA, { sdp: 'the-offer' });

  const ringing = {
    state: 'ringing',
    contactId: dana.id,
    contactName: 'Dana Fox',
    ringsYou: true,
    sdp: 'the-offer',
  };
  await elsewhere.hears('call:incoming', ringing);
  await elsewhere.hears('push', { kind: 'call', from: 'Dana Fox' });
  const [call] = await maya.live();
  expect(call).toMatchObject(ringing);

  expect((await omar.act(call!.id, 'accept')).outcome).toBe('forbidden');
  expect((await maya.act(call!.id, 'decline')).body.state).toBe('declined');
  await elsewhere.hears('call:update', { state: 'declined', ringsYou: false });
  expect((await carrier.heard('hangup', line)).reason).toBe('declined');
  expect(await omar.log()).toMatchObject([{ state: 'declined', userId: members.maya.id, durationSec: 0 }]);

  await omar.hears('call:update', { state: 'declined' });
  expect(JSON.stringify(omar.events)).not.toContain('the-offer');
  await priya.caughtUp();
  expect([priya.heard('call:update'), await priya.log(), omar.heard('push')]).toEqual([[], [], []]);
});

test('the first phone to answer wins, and a second call leaves the first alone', async () => {
  const { members, carrier, maya } = await office();
  const phones = [maya, await phoneOf(bed.server.url, members.maya)];
  const line = await carrier.ring(null, { sdp: 'offer' });
  const { id } = (await maya.live())[0]!;
  const replies = await Promise.all(
    phones.map((phone, n) => phone.act(id, 'accept', { sdp: `answer-${n}` })),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  const won = replies.findIndex(({ status }) => status === 200);
  const [winner, loser] = [phones[won]!, phones[1 - won]!];
  await loser.hears('call:update', { state: 'active', fromE164: null, ringsYou: false, heldHere: false });
  expect((await winner.act(id, 'accept', { sdp: `answer-${won}` })).status).toBe(200);
  expect((await winner.act(id, 'accept', { sdp: 'another tab' })).status).toBe(409);
  expect((await loser.act(id, 'decline')).body.state).toBe('active');
  expect((await loser.act(id, 'digits', { digits: '1' })).outcome).toBe('wrong_state');
  expect(carrier.commands.all).toEqual([{ type: 'answer', id: line, sdp: `answer-${won}` }]);

  await carrier.ring(DANA);
  const [, second] = await winner.live();
  await winner.act(second!.id, 'decline');
  expect(await winner.live()).toMatchObject([{ id, state: 'active', heldHere: true }]);
  expect((await winner.act(id, 'digits', { digits: '12#' })).status).toBe(200);
  expect((await carrier.heard('digits', line)).digits).toBe('12#');
  await carrier.hangUp(line);
  await winner.hears('call:update', { id, state: 'ended', heldHere: false });
});

test('a number that is nobody’s rings the support staff who are online', async () => {
  const { workspaceId, members, carrier, maya, omar } = await office(null);
  const colleague = await bed.addMember(workspaceId, await bed.createAccount('Sue'), 'support');
  const sue = await phoneOf(bed.server.url, colleague);
  await carrier.ring(DANA);
  const { id } = (await omar.live())[0]!;
  expect(await maya.live()).toEqual([]);
  expect((await omar.act(id, 'decline')).body).toMatchObject({ state: 'ringing', ringsYou: false });
  expect((await sue.act(id, 'accept')).body).toMatchObject({ state: 'active', userId: colleague.id });
  expect((await omar.act(id, 'end')).body.state).toBe('active');

  await members.omar.api.patch('/me', { availability: 'away' });
  await colleague.api.patch('/me', { availability: 'away', notifyCalls: false });
  await carrier.heard('hangup', await carrier.ring(DANA));
  await omar.hears('push', { kind: 'missed_call', from: 'Dana Fox' });
  await sue.caughtUp();
  expect(sue.heard('push').map(({ kind }) => kind)).toEqual(['call']);
});

test('a number whose assignee left or deleted their account rings support', async () => {
  const { workspaceId, members, carrier, maya, omar } = await office();
  const partners = await bed.addVirtualNumber(workspaceId, members.priya.id);
  await carrier.ring(DANA);
  const { id } = (await maya.live())[0]!;
  await bed.admin.setMembership({ workspaceId, userId: members.maya.id, role: 'agent', active: false });
  await members.priya.api.delete('/me');
  expect((await maya.act(id, 'accept')).status).toBe(404);

  await carrier.ring(DANA);
  await partners.carrier.ring(DANA);
  expect([(await omar.live()).length, await maya.live()]).toEqual([2, []]);
});

test('hooks may repeat and overtake each other, but must be signed', async () => {
  const { line, carrier, maya } = await office();
  carrier.behave({ webhookCopies: 3 });
  await carrier.hangUp('overtaken');
  await carrier.ring(DANA, { id: 'overtaken' });
  await maya.hears('push', { kind: 'missed_call' });
  expect(maya.heard('call:incoming')).toEqual([]);
  await Promise.all(['a', 'b', 'c', 'd'].flatMap((id) => [carrier.ring(DANA, { id }), carrier.hangUp(id)]));
  await carrier.ring(DANA, { id: 'a' });
  await carrier.answer('never dialled');
  expect((await maya.log()).map(({ state }) => state)).toEqual(Array(5).fill('missed'));

  const ring = { type: 'ring', id: 'refused', from: DANA };
  expect((await carrier.post(ring, { secret: `whsec_${btoa('another secret')}` })).status).toBe(401);
  expect((await carrier.post({ type: 'ring' })).status).toBe(400);
  await bed.admin.patch(`/admin/numbers/${line.id}`, { retired: true });
  expect((await carrier.post(ring)).status).toBe(404);
  expect((await maya.dial(line.id, DANA)).outcome).toBe('invalid_reference');
});

test('an outgoing call is dialled, answered and hung up; a personal one is only logged', async () => {
  const { workspaceId, members, line, carrier, maya, omar } = await office();
  const tablet = await phoneOf(bed.server.url, members.maya);
  const id = randomUUID();
  const placed = await maya.dial(line.id, DANA, { id, sdp: 'offer' });
  expect(placed).toMatchObject({
    status: 201,
    body: { id, state: 'ringing', contactName: 'Dana Fox', heldHere: true },
  });
  expect(carrier.commands.all).toEqual([{ type: 'dial', id, from: line.e164, to: DANA, sdp: 'offer' }]);
  expect((await maya.dial(line.id, DANA, { id })).outcome).toBe('already_exists');
  await carrier.answer(id, 'the-answer');
  await maya.hears('call:update', { state: 'active', heldHere: true, sdp: 'the-answer' });
  await tablet.hears('call:update', { state: 'active', heldHere: false, sdp: null });
  carrier.failNext({ status: 503 });
  expect((await maya.act(id, 'end')).body.state).toBe('ended');
  await carrier.heard('hangup', id);

  const personal = await bed.addPersonalNumber(workspaceId, members.maya.id);
  expect((await maya.dial(personal.id, DANA)).body).toMatchObject({
    state: 'ended',
    durationSec: 0,
    fromE164: personal.e164,
  });
  for (const { id: numberId } of [line, personal])
    expect((await omar.dial(numberId, DANA)).outcome).toBe('forbidden');
  expect([(await maya.log({ filter: 'outgoing' })).length, await maya.log({ filter: 'missed' })]).toEqual([
    2,
    [],
  ]);
  expect(await maya.api.get('/calls/ice-servers')).toMatchObject({ items: iceServers });
});

test('a bad number or a failing bridge gives a clear error and a true log', async () => {
  const { line, carrier, maya } = await office();
  const latest = async () => (await maya.log())[0]!;
  expect((await maya.dial(line.id, '12')).outcome).toBe('invalid_request');
  const faults = [
    [{ status: 422 }, 'bad_number'],
    [{ status: 503 }, 'call_failed'],
    ['drop', 'call_failed'],
  ] as const;
  for (const [fault, problem] of faults) {
    carrier.failNext(fault);
    expect((await maya.dial(line.id, DANA)).outcome).toBe(problem);
    expect(await latest()).toMatchObject({ state: 'failed', problem });
    await carrier.heard('hangup', (await latest()).id);
  }

  await carrier.hangUp((await maya.dial(line.id, DANA)).body.id, 'busy');
  const busy = await latest();
  expect(busy).toMatchObject({ state: 'declined', problem: 'busy' });
  await carrier.answer(busy.id);
  await carrier.heard('hangup', busy.id);

  await carrier.ring(DANA);
  carrier.failNext({ status: 500 });
  expect((await maya.act((await latest()).id, 'accept')).outcome).toBe('call_failed');
  expect(await latest()).toMatchObject({ state: 'failed', answeredAt: null });
});

test('a partner is not told a hidden contact’s name', async () => {
  const { carrier, dana, omar, priya } = await office('priya');
  await carrier.hangUp(await carrier.ring(DANA));
  await priya.hears('push', { kind: 'missed_call', from: DANA });
  expect(JSON.stringify([priya.events, await priya.log()])).not.toMatch(new RegExp(`Dana|${dana.id}`));
  expect(await priya.log({ contactId: dana.id })).toEqual([]);
  expect(await omar.log({ contactId: dana.id })).toHaveLength(1);
});

test('calls follow a contact that is added later, merged or deleted', async () => {
  const { carrier, addContact, dana, omar } = await office();
  const names = async () => (await omar.log()).map(({ contactName }) => contactName);
  // The same Brazilian mobile, without and with its ninth digit.
  await carrier.ring('+551187654321');
  const rui = await addContact('Rui', '+5511987654321');
  await carrier.ring('+551187654321');
  expect(await names()).toEqual(['Rui', 'Rui']);
  await omar.api.post(`/contacts/${dana.id}/merge`, { sourceId: rui.id });
  expect(await names()).toEqual(['Dana Fox', 'Dana Fox']);
  await omar.api.delete(`/contacts/${dana.id}`);
  expect(await omar.log()).toMatchObject(Array(2).fill({ contactId: null, contactName: null }));
});
