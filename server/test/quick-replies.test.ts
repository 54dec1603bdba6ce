import type { QuickReply } from '@staff-messaging/contract/quick-replies';
import { expect, it } from 'vitest';
import { useDesks, type Caller } from './support/desk';

const openDesk = useDesks();

it('keeps own quick replies private, and lets only support change shared ones', async () => {
  const { workspaceId, agent, support, partner } = await openDesk();
  const add = (who: Caller, shortcut: string, shared = false) =>
    who.post('/quick-replies', { workspaceId, shortcut, text: 'Thank you', shared });
  const list = async (who: Caller) => (await who.get(`/quick-replies?workspaceId=${workspaceId}`)).body.items;
  const own: QuickReply = (await add(partner, '/Thanks')).body;
  const shared: QuickReply = (await add(support, 'thanks', true)).body;

  expect(await list(partner)).toEqual([{ ...own, shortcut: 'thanks' }, shared]);
  expect(await list(support)).toEqual([shared]);
  expect((await add(partner, 'thanks')).status).toBe(409);
  expect((await add(partner, 'no spaces')).status).toBe(400);
  expect((await add(agent, 'hours', true)).status).toBe(403);
  expect((await agent.delete(`/quick-replies/${shared.id}`)).status).toBe(403);
  expect((await support.delete(`/quick-replies/${own.id}`)).status).toBe(404);
  expect((await (await openDesk()).support.delete(`/quick-replies/${shared.id}`)).status).toBe(404);

  await partner.api.patch(`/quick-replies/${own.id}`, { text: 'Cheers' });
  await support.delete(`/quick-replies/${shared.id}`);
  expect(await list(partner)).toEqual([{ ...own, text: 'Cheers' }]);
});
