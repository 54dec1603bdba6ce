import { startTestbed, type Testbed } from '@staff-messaging/testbed';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { answerTo, eventually, listenAt, signInAt } from './support/people';

let bed: Testbed;
beforeAll(async () => void (bed = await startTestbed()));
afterAll(() => bed.close());

async function openDesk() {
  const workspace = await bed.createWorkspace({
    members: { maya: 'agent', omar: 'support', priya: 'partner' },
  });
  await workspace.bridge.write('+447700900123', 'Hello');
  const { id } = await workspace.members.omar.api.conversationWith('+447700900123');
  return { ...workspace.members, workspaceId: workspace.id, conversationId: id };
}

test('a partner hears and is heard only in a conversation that they can see', async () => {
  const { workspaceId, conversationId, ...people } = await openDesk();
  async function connect(person: typeof people.maya) {
    const { accessToken } = await signInAt(bed.server.url, person);
    const { socket, heard } = await listenAt(bed.server.url, accessToken, workspaceId);
    return {
      report: (activity: string) =>
        socket.emitWithAck('attendance:report', { conversationId, activity, arriving: false }),
      heard: () => heard('attendance:update').map(({ userId, activity }) => [userId, activity]),
    };
  }
  const maya = await connect(people.maya);
  const priya = await connect(people.priya);

  expect(await maya.report('dancing')).toMatchObject({ ok: false });
  expect(await maya.report('replying')).toMatchObject({ ok: true });
  expect(await priya.report('replying')).toMatchObject({ ok: false, error: { code: 'not_found' } });

  // A socket's events keep their order, so one that had leaked above would come before these.
  await people.omar.api.changeConversation(conversationId, { assigneeId: people.priya.id });
  await maya.report('viewing');
  await priya.report('viewing');
  await eventually(() => {
    expect(priya.heard()).toEqual([[people.maya.id, 'viewing']]);
    expect(maya.heard()).toEqual([[people.priya.id, 'viewing']]);
  });
});

test('a disabled account cannot be given a conversation until it is enabled again', async () => {
  const { maya, omar, conversationId } = await openDesk();
  const change = { assigneeId: maya.id };
  await bed.admin.changeUser(maya.id, { disabled: true });
  const refusal = await answerTo(omar.api.send('PATCH', `/conversations/${conversationId}`, change));
  expect(refusal.outcome).toBe('invalid_reference');

  await bed.admin.changeUser(maya.id, { disabled: false });
  expect(await omar.api.changeConversation(conversationId, change)).toMatchObject(change);
});
