import { once } from 'node:events';
import fs from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { ApiClient } from '@staff-messaging/testbed';
import { expect, onTestFinished, test, vi } from 'vitest';
import { startEmbedded } from '../../src/db/embedded';
import { createPool } from '../../src/db/open';
import { keepUp } from '../../src/db/upkeep';
import {
  backUpUnderLoad,
  filePart,
  newServer,
  patiently,
  rowsIn,
  scratchFolder,
  startCompany,
} from './company';

test('a backup taken under load restores whole, once, and only if it is intact', async () => {
  const SIGNING_KEY = 'a key that both servers are given';
  const company = await startCompany({ SIGNING_KEY });
  const { server, api, maya, workspaceId, conversationId } = company;
  const { email, password } = maya;
  const { refreshToken } = await new ApiClient(server.url).post('/auth/login', { email, password });
  const [backup, second] = ['first', 'second'].map((name) => join(scratchFolder(), name));
  const expectWhole = await backUpUnderLoad(company, backup);
  expect((await server.command('backup', backup)).output).toContain('already exists');
  expect(fs.readdirSync(join(backup, '..'))).toEqual(['first']);
  expect(rowsIn(backup).join()).not.toContain(SIGNING_KEY);
  const remembered = await api.changeConversation(conversationId, { status: 'closed' });
  const { cursor } = await api.get('/contacts/sync', { workspaceId });
  await server.stop();
  expect((await server.command('restore', backup)).output).toContain('already holds data');

  const restored = newServer({ SIGNING_KEY });
  const file = join(backup, 'files', fs.readdirSync(join(backup, 'files'))[0]);
  const intact = fs.readFileSync(file);
  fs.writeFileSync(file, intact.subarray(1));
  expect(await restored.command('restore', backup)).toEqual({
    code: 1,
    output: expect.stringContaining('The backup is damaged'),
  });
  fs.writeFileSync(file, intact);
  expect(await restored.command('restore', backup)).toMatchObject({ code: 0 });
  expect(await restored.command('backup', second)).toMatchObject({ code: 0 });
  expect(rowsIn(second)).toEqual(rowsIn(backup));

  await restored.start();
  const again = company.apiOn(restored);
  const conversation = await again.conversationWith('dana');
  expect(conversation.status).toBe('open');
  expect(conversation.rev).toBeGreaterThan(remembered.rev);
  const book = await again.get('/contacts/sync', { workspaceId, cursor });
  expect(book.reset).toBe(true);
  expect(book.cursor.split('.')[0]).not.toBe(cursor.split('.')[0]);
  const refresh = new ApiClient(restored.url).post('/auth/refresh', { refreshToken });
  await expect(refresh).rejects.toThrow('session_expired');
  await expectWhole(restored);
});

test('uploads have a quota, metrics need the admin token, and a shutdown lets a request finish', async () => {
  const { bed, server, api, workspaceId } = await startCompany({ UPLOAD_MB_PER_DAY: '1' });
  const upload = (bytes) =>
    api.postFiles('/attachments', { workspaceId, kind: 'file' }, [filePart(Buffer.alloc(bytes))]);
  await upload(600_000);
  await expect(upload(600_000)).rejects.toThrow(/429.*1 MB in 24 hours/);

  expect((await api.send('GET', '/admin/metrics')).status).toBe(401);
  const metrics = await (await bed.admin.send('GET', '/admin/metrics')).text();
  expect(metrics).toContain('staff_messaging_database_up 1');
  expect(metrics).toContain('_request_seconds_count{method="POST",route="/api/attachments",status="429"} 1');
  expect(metrics).not.toContain(workspaceId);

  const scratch = join(server.dataDir, 'files', 'scratch');
  const headers = {
    authorization: `Bearer ${await api.accessToken()}`,
    'content-type': 'multipart/form-data; boundary=x',
  };
  const form =
    '--x\r\nContent-Disposition: form-data; name="file"; filename="a.txt"\r\n\r\nslow\r\n--x--\r\n';
  const slow = Array.from({ length: 10 }, () => {
    const sending = request(`${server.url}/api/attachments?workspaceId=${workspaceId}&kind=file`, {
      method: 'POST',
      headers: { ...headers, 'content-length': form.length },
    });
    sending.write(form.slice(0, -5));
    return sending;
  });
  await expect.poll(() => fs.readdirSync(scratch), patiently).toHaveLength(10);
  await expect(upload(10)).rejects.toThrow(/429.*10 files at once/);

  const stopped = server.stop();
  await expect.poll(() => server.log.join(), patiently).toContain('stopping');
  const replies = await Promise.all(slow.map((sending) => once(sending.end(form.slice(-5)), 'response')));
  expect(replies.map(([reply]) => reply.resume().statusCode)).toEqual(Array(10).fill(201));
  await stopped;
  await expect.poll(() => server.log.at(-1), patiently).toContain('stopped');
});

test('the upkeep vacuums, analyses and checkpoints once enough has been written', async () => {
  const folder = scratchFolder();
  const log = { info: vi.fn(), warn: vi.fn(), error: vi.fn() };
  const embedded = await startEmbedded(join(folder, 'database'), log);
  const pool = createPool(embedded.config, log);
  onTestFinished(() => pool.end().then(embedded.close));
  await pool.query(`create table churn as select n, repeat('x', 1000) from generate_series(1, 40000) n;
    delete from churn where n > 100`);
  async function state() {
    const { rows } = await pool.query(`select reltuples::int as rows, pg_relation_size(oid)::int as bytes,
        (select pg_current_wal_insert_lsn() - redo_lsn from pg_control_checkpoint())::int as "logBytes"
      from pg_class where relname = 'churn'`);
    return rows[0];
  }
  expect((await state()).logBytes).toBeGreaterThan(32 * 2 ** 20);

  onTestFinished(keepUp(pool, log, folder));
  await expect.poll(() => log.info, patiently).toHaveBeenCalled();
  const { rows, bytes, logBytes } = await state();
  expect(rows).toBe(100);
  expect(Math.max(bytes, logBytes)).toBeLessThan(2 ** 20);
});
