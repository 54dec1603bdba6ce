import { expect, it } from 'vitest';
import { useDesks } from './support/desk';

const openDesk = useDesks();

it("lists channels, templates and numbers without secrets, another workspace's rows or a colleague's own number", async () => {
  const { bed, workspaceId, channel, agent, partner } = await openDesk();
  const other = await openDesk();
  const list = async (path: string, more = '') =>
    (await partner.get(`${path}?workspaceId=${workspaceId}${more}`)).body.items;
  const fields = { name: 'hello', language: 'en', body: 'Hello {{1}}' };
  const template = await bed.admin.createTemplate({ channelId: channel.id, ...fields });
  await bed.admin.createTemplate({ channelId: other.channel.id, ...fields });
  const numbers = [
    { workspaceId, e164: '+447700900001', kind: 'virtual', assignedUserId: agent.userId },
    { workspaceId, e164: '+447700900002', kind: 'personal', assignedUserId: partner.userId },
    { workspaceId, e164: '+447700900003', kind: 'personal', assignedUserId: agent.userId },
  ] as const;
  for (const number of numbers) {
    await bed.admin.createNumber({
      ...number,
      bridgeUrl: number.kind === 'virtual' ? channel.bridge.url : undefined,
    });
  }

  const { id, type, externalId, displayName } = channel;
  expect(await list('/channels')).toEqual([{ id, workspaceId, type, externalId, displayName }]);
  expect(await list('/templates')).toEqual([template]);
  expect(await list('/templates', `&channelId=${other.channel.id}`)).toEqual([]);
  expect(await list('/numbers')).toEqual(
    numbers.slice(0, 2).map((number) => ({ ...number, id: expect.any(String) })),
  );
  expect(await list('/calls')).toEqual([]);
  expect((await partner.get('/countries?locale=fr')).body.DE).toBe('Allemagne');
});

it('lets only support change labels, keeps their names apart, and takes a deleted one off conversations', async () => {
  const { workspaceId, agent, support, write } = await openDesk();
  const color = '#aa3300';
  const urgent = await support.api.createLabel({ name: 'Urgent', color });
  const trade = await support.api.createLabel({ name: 'Trade', color });
  const path = `/labels/${urgent.id}`;
  expect((await agent.post('/labels', { workspaceId, name: 'Mine', color })).status).toBe(403);
  expect((await agent.delete(path)).status).toBe(403);
  expect((await (await openDesk()).support.delete(path)).status).toBe(404);
  expect((await support.post('/labels', { workspaceId, name: 'URGENT', color })).status).toBe(409);
  expect((await support.api.send('PATCH', path, { name: 'trade' })).status).toBe(409);
  expect(await support.api.patch(path, { name: 'Now' })).toEqual({ ...urgent, name: 'Now' });

  const { id } = await write({ address: '+447700900123' });
  const labelled = await agent.api.changeConversation(id, { labelIds: [urgent.id, trade.id] });
  expect((await support.delete(path)).status).toBe(204);
  expect((await agent.get(`/conversations/${id}`)).body).toMatchObject({
    labelIds: [trade.id],
    rev: labelled.rev + 1,
  });
  expect((await agent.get(`/labels?workspaceId=${workspaceId}`)).body.items).toEqual([trade]);
});
