import { expect, test } from 'vitest';
import { startAgeingTestbed } from './support/ageing';
import { eventually } from './support/people';
import { phoneOf } from './support/phones';

test('after a restart, calls that rang out, lost their phone or lost their access are closed, and others go on', async () => {
  const { bed, whileStopped } = await startAgeingTestbed();
  const { id: workspaceId, members } = await bed.createWorkspace({
    members: { maya: 'agent', leaver: 'agent' },
  });
  const { carrier } = await bed.addVirtualNumber(workspaceId, members.maya.id);
  const leavers = await bed.addVirtualNumber(workspaceId, members.leaver.id);
  const [maya, leaver] = await Promise.all([
    phoneOf(bed.server.url, members.maya),
    phoneOf(bed.server.url, members.leaver),
  ]);
  for (const [id, line, phone] of [
    ['lost', carrier, maya],
    ['kept', carrier, maya],
    ['revoked', leavers.carrier, leaver],
  ] as const) {
    await line.ring('+15550100', { id });
    await phone.act((await phone.log())[0]!.id, 'accept');
  }
  await carrier.ring('+15550100', { id: 'unanswered' });
  await bed.admin.setMembership({ workspaceId, userId: members.leaver.id, role: 'agent', active: false });

  await whileStopped(`
    update jobs set run_at = now();
    update calls set started_at = started_at - interval '5 min';
    update calls set renewed_at = now() + interval '1 hour' where external_id in ('kept', 'revoked');
    update calls set answered_at = now() - interval '200 s', renewed_at = now() - interval '80 s' where external_id = 'lost'`);
  await bed.server.start();

  expect((await carrier.heard('hangup', 'unanswered')).reason).toBe('no_answer');
  await Promise.all([carrier.heard('hangup', 'lost'), leavers.carrier.heard('hangup', 'revoked')]);
  await eventually(async () =>
    expect(await maya.log()).toMatchObject([
      { state: 'missed' },
      { state: 'ended', problem: 'connection_lost' },
      { state: 'active' },
      { state: 'ended', problem: 'connection_lost', durationSec: 120 },
    ]),
  );
});
