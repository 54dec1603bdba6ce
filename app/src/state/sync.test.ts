import { wavTone } from '@staff-messaging/testbed';
import { dataUri } from '../../test/memory-device';
import { CUSTOMER, withRealServer } from '../../test/phones';
import { eventually } from '../../test/simulated-phone';
import { getMe } from '../api/me';
import { noticeTray } from '../native/notice-tray';
import { noticesOf } from './notices';

const lab = withRealServer();
const to = ({ id, conversation }) => ({ workspaceId: id, conversationId: conversation.id });
const text = (body) => ({ type: 'text', body });
const bodies = (messages) => messages?.map(({ body }) => body);
const drained = (phone) => eventually(() => expect(phone.session.outbox.store.getState()).toEqual([]));
const holds = (phone, words) => eventually(() => expect(phone.hardware.dump()).toContain(words));
const forgets = (phone, words) => eventually(() => expect(phone.hardware.dump()).not.toContain(words));
const expireToken = async (phone) => phone.link.expiredTokens.add(await phone.session.tokens.current());

async function document(phone, caption) {
  await phone.session.files.keep(dataUri(Buffer.from('An invoice')), caption);
  const files = [{ path: caption, mime: 'text/plain', fileName: 'invoice.txt' }];
  return { type: 'media', media: { kind: 'file', files, caption } };
}

describe('sending', () => {
  test('a file, then text, queued offline reach the channel once and in order, through a restart, a switch and a lost reply', async () => {
    const [harbour, kestrel] = [await lab.office(), await lab.office('Kestrel')];
    await lab.bed.addMember(kestrel.id, harbour.members.maya, 'agent');
    const phone = await lab.phoneOf(harbour.members.maya);
    phone.setNetwork(false);
    await phone.session.outbox.send(to(harbour), await document(phone, 'first'));
    await phone.session.outbox.send(to(harbour), text('second'));
    await phone.restart();
    phone.session.workspaces.choose(kestrel.id);
    phone.link.failNext('POST /api/messages', 'lose_reply');
    phone.setNetwork(true);
    await drained(phone);
    await harbour.bridge.arrivals.waitForCount(2);
    expect(harbour.bridge.arrivals.all.map((message) => message.text)).toEqual(['first', 'second']);
    expect(await harbour.members.omar.api.thread(harbour.conversation.id)).toHaveLength(3);
    expect(phone.link.count('POST /api/attachments')).toBe(1);
    expect(kestrel.bridge.arrivals.all).toEqual([]);
  });

  test('a voice note goes to its own customer once, through a switch during its upload and a lost reply', async () => {
    const [harbour, kestrel] = [await lab.office(), await lab.office('Kestrel')];
    await lab.bed.addMember(kestrel.id, harbour.members.maya, 'agent');
    const phone = await lab.phoneOf(harbour.members.maya);
    const { workspaces, outbox } = phone.session;
    workspaces.choose(harbour.id);
    await phone.session.files.keep(dataUri(wavTone(3)), 'note.wav');
    const files = [{ path: 'note.wav', mime: 'audio/wav', fileName: 'note.wav' }];
    phone.link.failNext('POST /api/attachments', 'lose_reply');
    outbox.progress.subscribe(() => workspaces.choose(kestrel.id));
    await outbox.send(to(harbour), { type: 'media', media: { kind: 'voice', files } });
    await new Promise((sent) => outbox.store.subscribe((items) => items.length === 0 && sent(null)));
    await harbour.bridge.arrivals.waitFor(({ kind }) => kind === 'voice');
    expect(await harbour.members.omar.api.thread(harbour.conversation.id)).toHaveLength(2);
    expect(phone.workspace.workspaceId).toBe(kestrel.id);
    expect([kestrel.bridge.arrivals.all, phone.hardware.files.size]).toEqual([[], 0]);
  });

  test('a reply whose answer was lost counts as sent, though the conversation has since been taken away', async () => {
    const office = await lab.office();
    const { omar, priya } = office.members;
    await omar.api.changeConversation(office.conversation.id, { assigneeId: priya.id });
    const phone = await lab.phoneOf(priya);
    phone.setNetwork(false);
    await phone.session.outbox.send(to(office), text('hi'));
    const [{ clientId, conversationId }] = phone.session.outbox.store.getState();
    await priya.api.post('/messages', { ...text('hi'), clientId, conversationId });
    await omar.api.changeConversation(conversationId, { assigneeId: omar.id });
    phone.setNetwork(true);
    await drained(phone);
    expect(await omar.api.thread(conversationId)).toHaveLength(2);
  });

  test('a late answer does not bring back a conversation that was taken away unheard', async () => {
    const { conversation, members } = await lab.office();
    const { omar, priya } = members;
    const theirs = await omar.api.changeConversation(conversation.id, { assigneeId: priya.id });
    await omar.api.changeConversation(conversation.id, { assigneeId: omar.id });
    const { inbox } = (await lab.phoneOf(priya)).workspace;
    await inbox.acceptReply(
      Promise.resolve()
        .then(() => inbox.fetchList({ tab: 'all' }))
        .then(() => theirs),
    );
    expect(inbox.find(conversation.id)).toBeUndefined();
  });

  test('availability goes over the socket, and stays as it was when that fails', async () => {
    const { maya } = (await lab.office()).members;
    const phone = await lab.phoneOf(maya);
    await phone.joined();
    await phone.session.setAvailability('away');
    expect(await maya.api.get('/me')).toMatchObject({ availability: 'away' });
    expect(phone.link.count('PATCH /api/me')).toBe(0);
    phone.setNetwork(false);
    await expect(phone.session.setAvailability('online')).rejects.toMatchObject({ code: 'offline' });
    expect(phone.session.user.getState().availability).toBe('away');
  });

  test("a colleague's reply made while this phone was offline is there after reconnecting, and after an offline restart", async () => {
    const { members, conversation, bridge } = await lab.office();
    const phone = await lab.phoneOf(members.maya);
    const [thread, inbox] = [phone.watchThread(conversation.id), phone.watchInbox()];
    await phone.joined();
    await bridge.write(CUSTOMER, 'Hello?');
    await eventually(() => expect(inbox()).toMatchObject([{ unreadCount: 2 }]));
    phone.setNetwork(false);
    await members.omar.api.reply(conversation.id, 'On its way');
    phone.setNetwork(true);
    const all = ['Where is my order?', 'Hello?', 'On its way'];
    await eventually(() => expect(bodies(thread())).toEqual(all));

    phone.hardware.foreground.setState(false);
    await holds(phone, 'On its way');
    phone.setNetwork(false);
    await phone.restart();
    await phone.workspace.restored;
    expect(bodies(phone.watchThread(conversation.id)())).toEqual(all);
  });

  test('a catch-up whose requests fail while the socket stays up is made again', async () => {
    const { members, conversation, bridge } = await lab.office();
    const phone = await lab.phoneOf(members.maya);
    const [thread, inbox] = [phone.watchThread(conversation.id), phone.watchInbox()];
    const unread = () => phone.session.workspaces.store.getState().memberships[0].unreadCount;
    await phone.joined();
    await eventually(() => expect([thread()?.length, inbox()?.length, unread()]).toEqual([1, 1, 1]));
    phone.setNetwork(false);
    await members.omar.api.markRead(conversation.id);
    await members.omar.api.reply(conversation.id, 'On its way');
    await bridge.arrivals.waitFor();
    for (const path of ['memberships', 'conversations', `conversations/${conversation.id}/messages`])
      phone.link.failNext(`GET /api/${path}`, 'lose_reply', 503);
    phone.setNetwork(true);
    await eventually(() => expect([thread().length, inbox()[0].unreadCount, unread()]).toEqual([2, 0, 0]));
  });
});

test('a change to too many conversations to be sent one by one reaches the inbox', async () => {
  const { id: workspaceId, bridge, members } = await lab.office();
  await Promise.all(Array.from({ length: 100 }, (_, index) => bridge.write(`visitor-${index}`, 'Hello')));
  const phone = await lab.phoneOf(members.maya);
  await phone.joined();
  const inbox = phone.watchInbox();
  await eventually(() => expect(inbox()?.[0].contact).toBeTruthy());
  const { rows } = await members.omar.api.get('/contacts/sync', { workspaceId });
  await members.omar.api.post('/contacts/bulk', {
    workspaceId,
    action: 'delete',
    ids: rows.map(([id]) => id),
  });
  await eventually(() => expect(inbox()?.[0].contact).toBeNull());
});

describe('tokens', () => {
  test('ten requests with an expired token share one refresh', async () => {
    const phone = await lab.phoneOf((await lab.office()).members.maya);
    await expireToken(phone);
    const users = await Promise.all(Array.from({ length: 10 }, () => getMe(phone.session.http)));
    expect(users.map(({ id }) => id)).toEqual(Array(10).fill(phone.session.userId));
    expect(phone.link.count('POST /api/auth/refresh')).toBe(1);
  });

  test('a refresh whose reply is lost, or that meets a 5xx, leaves the person signed in', async () => {
    const phone = await lab.phoneOf((await lab.office()).members.maya);
    await expireToken(phone);
    phone.link.failNext('POST /api/auth/refresh', 'lose_reply', 500);
    await eventually(() => getMe(phone.session.http));
    expect(phone.link.count('POST /api/auth/refresh')).toBe(3);
  });

  test('a locked keychain wipes nothing, and is tried again', async () => {
    const office = await lab.office();
    const phone = await lab.phoneOf(office.members.maya);
    phone.hardware.keychainLocked = true;
    await phone.restart();
    await phone.session.outbox.send(to(office), text('later'));
    await expect(getMe(phone.session.http)).rejects.toMatchObject({ code: 'offline' });
    phone.hardware.keychainLocked = false;
    await office.bridge.arrivals.waitFor((message) => message.text === 'later');
  });
});

describe('access', () => {
  test('a second workspace, once chosen, opens after a restart and gets the notifications', async () => {
    const [harbour, kestrel] = [await lab.office(), await lab.office('Kestrel')];
    await lab.bed.addMember(kestrel.id, harbour.members.maya, 'agent');
    const phone = await lab.phoneOf(harbour.members.maya);
    expect(phone.session.workspaces.store.getState().current).toBeNull();
    phone.session.workspaces.choose(harbour.id);
    phone.setNetwork(false);
    phone.session.workspaces.choose(kestrel.id);
    await holds(phone, `workspaceChoice","{\\"workspaceId\\":\\"${kestrel.id}`);
    await phone.restart();
    expect(phone.workspace.workspaceId).toBe(kestrel.id);

    const notices = [];
    phone.session.push.onReceive((notice) => notices.push(notice.workspaceId));
    phone.setNetwork(true);
    await phone.joined();
    await phone.session.push.register(kestrel.id);
    await harbour.bridge.write('+447700900124', 'Not announced');
    await kestrel.bridge.write(CUSTOMER, 'Announced');
    await eventually(() => expect(notices).toEqual([kestrel.id]));
    const counts = () => phone.session.workspaces.store.getState().memberships.map((one) => one.unreadCount);
    await eventually(() => expect(counts()).toEqual([2, 1]));
  });

  test('a push registration that failed is made at the next launch', async () => {
    const { members, bridge } = await lab.office();
    const phone = await lab.phoneOf(members.maya);
    await phone.session.push.unregister();
    const route = 'PUT /api/devices/current/push';
    phone.link.failNext(route, ...Array(20).fill(500));
    await expect(phone.session.push.register(phone.workspace.workspaceId)).rejects.toThrow('internal');
    await holds(phone, 'workspaceChoice');
    phone.hardware.kill();
    phone.link.failNext(route);
    await phone.restart();

    const notices = [];
    phone.session.push.onReceive((notice) => notices.push(notice));
    await eventually(async () => {
      await bridge.write(CUSTOMER, 'Anyone?');
      expect(notices).not.toEqual([]);
    });
  });

  test('signing out offline leaves nothing for the next person, and ends the sign-in once online', async () => {
    const office = await lab.office();
    const { maya, priya } = office.members;
    const phone = await lab.phoneOf(maya);
    const shown = new Set<string>();
    jest.spyOn(noticeTray, 'show').mockImplementation(async ({ id }) => void shown.add(id));
    jest
      .spyOn(noticeTray, 'dismiss')
      .mockImplementation(async (matches) => shown.forEach((id) => matches(id) && shown.delete(id)));
    noticesOf(phone.session);
    phone.watchThread(office.conversation.id);
    await phone.joined();
    await office.bridge.write(CUSTOMER, 'Hello?');
    await eventually(() => expect(shown.size).toBe(1));
    await holds(phone, 'Where is my order?');
    phone.setNetwork(false);
    await phone.session.outbox.send(to(office), await document(phone, 'private'));
    await phone.engines.signIn.signOut();
    expect([...phone.hardware.values.keys(), ...phone.hardware.files.keys()]).toEqual(['signIn']);
    await eventually(() => expect(shown.size).toBe(0));

    phone.setNetwork(true);
    await phone.signIn(priya);
    expect(phone.session.outbox.store.getState()).toEqual([]);
    await eventually(async () =>
      expect((await maya.api.get('/devices')).items).toMatchObject([{ current: true }]),
    );
  });

  test('a sign-in revoked from elsewhere drops the cache, and keeps drafts for their writer alone', async () => {
    const office = await lab.office();
    const { maya, priya } = office.members;
    const phone = await lab.phoneOf(maya);
    phone.watchThread(office.conversation.id);
    await phone.joined();
    await phone.session.drafts.save({ ...to(office), kind: 'text', body: 'Half a thought' });
    await holds(phone, 'Where is my order?');
    const { items } = await maya.api.get('/devices');
    await maya.api.delete(`/devices/${items.find(({ current }) => !current).id}`);
    await eventually(() => expect(phone.state).toMatchObject({ phase: 'signedOut', ending: 'revoked' }));
    expect(phone.hardware.dump()).not.toContain('Where is my order?');

    await phone.signIn(priya);
    expect(phone.session.drafts.store.getState()).toEqual({});
    await phone.engines.signIn.signOut();
    await phone.signIn(maya);
    expect(phone.session.drafts.get(office.conversation.id, 'text').body).toBe('Half a thought');
  });

  test.each([true, false])(
    'a conversation taken from a partner goes with its files (online: %s)',
    async (online) => {
      const { members, conversation } = await lab.office();
      const { omar, priya } = members;
      const bytes = Buffer.from('An invoice');
      const part = { bytes, mime: 'text/plain', fileName: 'invoice.txt' };
      const { attachment } = await omar.api.replyWithMedia(conversation.id, 'file', part);
      await omar.api.changeConversation(conversation.id, { assigneeId: priya.id });
      const phone = await lab.phoneOf(priya);
      const { media, queryClient } = phone.workspace;
      const inbox = phone.watchInbox();
      await phone.joined();
      await eventually(() => queryClient.fetchQuery({ queryKey: ['thread', conversation.id] }));
      await expireToken(phone);
      expect(await media.uri(conversation.id, attachment)).toBe(dataUri(bytes));
      await holds(phone, 'Where is my order?');

      phone.setNetwork(online);
      await omar.api.changeConversation(conversation.id, { assigneeId: omar.id });
      phone.setNetwork(true);
      await forgets(phone, conversation.id);
      expect(inbox()).toEqual([]);
      await expect(media.uri(conversation.id, attachment)).rejects.toMatchObject({ code: 'not_found' });
    },
  );

  test('a conversation taken from a partner goes while another workspace is open', async () => {
    const [harbour, kestrel] = [await lab.office(), await lab.office('Kestrel')];
    const { omar, priya } = harbour.members;
    await lab.bed.addMember(kestrel.id, priya, 'partner');
    await omar.api.changeConversation(harbour.conversation.id, { assigneeId: priya.id });
    const phone = await lab.phoneOf(priya);
    phone.session.workspaces.choose(harbour.id);
    phone.watchInbox();
    await phone.joined();
    await holds(phone, 'Where is my order?');
    phone.session.workspaces.choose(kestrel.id);
    await phone.joined();
    await phone.restart();
    await phone.joined();
    await omar.api.changeConversation(harbour.conversation.id, { assigneeId: omar.id });
    await forgets(phone, 'Where is my order?');
  });

  test('a changed role starts the cache afresh, and an ended membership leaves only what was unsent', async () => {
    const office = await lab.office();
    const { maya } = office.members;
    const change = (fields) =>
      lab.bed.admin.setMembership({ workspaceId: office.id, userId: maya.id, role: 'partner', ...fields });
    const phone = await lab.phoneOf(maya);
    phone.watchInbox();
    await phone.joined();
    await holds(phone, 'Where is my order?');
    await change({});
    await eventually(() => expect(phone.workspace.membership().role).toBe('partner'));
    expect(phone.hardware.dump()).not.toContain('Where is my order?');

    phone.setNetwork(false);
    await phone.session.outbox.send(to(office), text('Stranded'));
    await change({ active: false });
    phone.setNetwork(true);
    await eventually(() => {
      expect(phone.session.workspaces.store.getState()).toMatchObject({ memberships: [], current: null });
      expect(phone.session.outbox.store.getState()).toMatchObject([
        { body: 'Stranded', errorCode: expect.any(String) },
      ]);
    });
  });
});
