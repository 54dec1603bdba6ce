import type { SyncPage } from '@staff-messaging/contract/contact-sync';
import type { Contact } from '@staff-messaging/contract/contacts';
import { expect, it } from 'vitest';
import { startAgeingTestbed } from './support/ageing';

it('erases a deleted contact after 30 days, and not before', async () => {
  const { bed, whileStopped } = await startAgeingTestbed();
  const { id: workspaceId, members } = await bed.createWorkspace({ members: { maya: 'agent' } });
  const { api } = members.maya;
  const old = await api.post<Contact>('/contacts', {
    workspaceId,
    name: 'Secret',
    phones: ['+447700900123'],
  });
  const recent = await api.post<Contact>('/contacts', { workspaceId, name: 'Recent' });
  const ids = [old.id, recent.id];
  await api.post('/contacts/bulk', { workspaceId, action: 'delete', ids });
  const { cursor } = await api.get<SyncPage>('/contacts/sync', { workspaceId });

  await whileStopped(`
    update contacts set deleted_at = now() - make_interval(days => case name when 'Secret' then 31 else 29 end);
    update jobs set run_at = now()`);
  await bed.server.start();
  await expect
    .poll(() => api.get('/contacts/sync', { workspaceId, cursor }), { timeout: 30_000 })
    .toMatchObject({ removedIds: [old.id] });
  expect(await api.post('/contacts/bulk', { workspaceId, action: 'restore', ids })).toMatchObject({
    done: [recent.id],
  });

  const stored = await whileStopped('select * from contacts; select * from contact_phones');
  expect(stored).toContain('Recent');
  expect(stored).not.toMatch(/secret|7700900123/i);
});
