import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { expect, test } from 'vitest';
import { startAgeingTestbed } from './support/ageing';
import { eventually } from './support/people';

test('a customer’s file waits for the server’s own disk, however long that fails', async () => {
  const { bed, whileStopped } = await startAgeingTestbed();
  const { bridge, members } = await bed.createWorkspace({ members: { maya: 'agent' } });
  const { api } = members.maya;
  const scratch = join(bed.server.dataDir!, 'files', 'scratch');
  mkdirSync(dirname(scratch), { recursive: true });
  writeFileSync(scratch, 'in the way');
  const media = {
    kind: 'file',
    mime: 'text/plain',
    fileName: 'order.txt',
    bytes: Buffer.from('A vase'),
  } as const;
  await bridge.write('+447700900123', { media });
  const { id } = await api.conversationWith('+447700900123');

  await whileStopped(
    `update jobs set created_at = created_at - interval '1 day', run_at = now(), attempts = 0`,
  );
  bed.server.log.length = 0;
  await bed.server.start();
  await eventually(() => expect(bed.server.log.join()).toMatch(/media-copy|Gave up/));
  rmSync(scratch);
  await eventually(async () =>
    expect(await api.thread(id)).toMatchObject([{ errorCode: null, attachment: { fileName: 'order.txt' } }]),
  );
});
