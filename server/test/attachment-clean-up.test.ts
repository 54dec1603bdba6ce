import { randomUUID } from 'node:crypto';
import { mkdir, mkdtemp, readdir, rm, utimes } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import { pg_trgm } from '@electric-sql/pglite/contrib/pg_trgm';
import { startTestbed } from '@staff-messaging/testbed';
import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';

test('the clean-up removes only old uploads that were never sent', async () => {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'clean-up-'));
  const bed = await startTestbed({ DATA_DIR });
  onTestFinished(() => bed.close().then(() => rm(DATA_DIR, { recursive: true })));
  const { id: workspaceId, bridge, members } = await bed.createWorkspace({ members: { maya: 'agent' } });
  const { api } = members.maya;
  const bytes = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
    .png()
    .toBuffer();
  const upload = async (fileName) =>
    (
      await api.postFiles('/attachments', { workspaceId, kind: 'image' }, [
        { bytes, fileName, mime: 'image/png' },
      ])
    ).id;
  const ids = [await upload('old.png'), await upload('sent.png'), await upload('recent.png')];
  await bridge.write('dana', 'Hello');
  const { id: conversationId } = await api.conversationWith('dana');
  await api.post('/messages', {
    conversationId,
    clientId: randomUUID(),
    type: 'image',
    attachmentId: ids[1],
  });

  await bed.server.stop();
  const db = await PGlite.create(join(DATA_DIR, 'database'), { extensions: { pg_trgm } });
  await db.exec(`update attachments set created_at = now() - interval '31 days' where file_name <> 'recent.png';
    update jobs set run_at = now() where kind = 'attachment-clean-up'`);
  await db.close();
  const leftByCrash = join(DATA_DIR, 'files', 'scratch', 'work-left');
  await mkdir(leftByCrash);
  await utimes(leftByCrash, 0, 0);
  await bed.server.start();

  const statuses = () =>
    Promise.all(ids.map(async (id) => (await api.send('HEAD', `/attachments/${id}`)).status));
  await expect.poll(statuses, { timeout: 30_000 }).toEqual([404, 200, 200]);
  const kept = () =>
    readdir(join(DATA_DIR, 'files'), { recursive: true }).then((paths) =>
      paths.filter((path) => path.includes('-')),
    );
  // Two photos, each with its preview.
  await expect.poll(kept, { timeout: 30_000 }).toHaveLength(4);
});
