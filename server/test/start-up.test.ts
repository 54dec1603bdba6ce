import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { startServer, startTestbed } from '@staff-messaging/testbed';
import { openDurablePglite } from '../src/db/durable-pglite';

const scratch = fs.mkdtempSync(join(tmpdir(), 'start-up-'));
const DATA_DIR = join(scratch, 'data');
let bed;
beforeAll(async () => {
  bed = await startTestbed({ DATA_DIR, LOG_LEVEL: 'debug' });
});
afterAll(async () => {
  await bed.close();
  fs.rmSync(scratch, { recursive: true });
});

/** The one line that a server prints when it refuses to start. */
async function refusal(settings) {
  const { message } = await startServer(settings).catch((error) => error);
  expect(message.split('\n')).toHaveLength(1);
  return message;
}

test('a second server on the data folder refuses to start, and the first carries on', async () => {
  expect(await refusal({ DATA_DIR })).toContain('Another server is already using the data folder');
  expect((await fetch(`${bed.server.url}/healthz`)).status).toBe(200);
});

test('a taken port or a wrong setting gets one clear line', async () => {
  const PORT = new URL(bed.server.url).port;
  expect(await refusal({ PORT, DATA_DIR: ':memory:' })).toContain(`Port ${PORT} is already in use`);
  expect(await refusal({ PORT: 'http' })).toContain('PORT: must be a whole number');
  expect(await refusal({ DATABASE_URL: 'mysql://me:secret@127.0.0.1/x' })).not.toContain('secret');
});

const plainFile = import.meta.filename;
test.each([
  ['MAIL_FROM: must be', { SMTP_URL: 'smtp://127.0.0.1' }],
  ['DATA_DIR must be a folder', { DATA_DIR: plainFile }],
  ['TLS_CERT_FILE: must be a PEM', { TLS_CERT_FILE: plainFile, TLS_KEY_FILE: plainFile }],
])('a refusal names its setting: %s', async (line, settings) => {
  expect(await refusal(settings)).toContain(line);
});

test('a commit on the embedded database reaches the disk before it is acknowledged', async () => {
  const database = await openDurablePglite(join(scratch, 'synced'));
  onTestFinished(() => database.close());
  await database.exec('create table kept (n int)');
  const fsync = vi.spyOn(fs, 'fsyncSync');
  onTestFinished(() => fsync.mockRestore());
  await database.exec('select 1');
  expect(fsync).not.toHaveBeenCalled();
  await database.exec('insert into kept values (1)');
  expect(fsync).toHaveBeenCalled();
});

test('the log is JSON, with no message text, search words, addresses or secrets', async () => {
  const { bridge, channel, members } = await bed.createWorkspace({ members: { maya: 'agent' } });
  await bridge.write('+447700900123', 'my walnut sofa');
  const [{ id }] = await members.maya.api.inbox({ q: 'walnut' });
  await members.maya.api.reply(id, 'walnut indeed');
  await bridge.arrivals.waitForCount(1);
  await bridge.post('{"text": walnut}');

  const log = bed.server.log.map((line) => JSON.stringify(JSON.parse(line))).join('\n');
  expect(log).toContain('/api/messages');
  const { password, email } = members.maya;
  for (const secret of ['walnut', '7700900123', password, email, channel.secret, bed.server.adminToken]) {
    expect(log).not.toContain(secret);
  }
});

test('malformed requests get an error that names the cause', async () => {
  const post = async (body) => {
    const headers = { 'content-type': 'application/json', authorization: `Bearer ${bed.server.adminToken}` };
    const reply = await fetch(`${bed.server.url}/api/admin/workspaces`, { method: 'POST', headers, body });
    return { status: reply.status, ...(await reply.json()).error };
  };
  const fields = { timezone: 'Europe/London', country: 'GB' };
  expect(await post('{')).toMatchObject({
    status: 400,
    code: 'invalid_request',
    message: expect.stringContaining('JSON'),
  });
  expect(await post(JSON.stringify(fields))).toMatchObject({ status: 400, fields: { name: 'required' } });
  expect(await post(JSON.stringify({ ...fields, name: 'a\0b' }))).toMatchObject({
    status: 400,
    message: expect.stringContaining('NUL'),
  });
  expect(await post(`"${'x'.repeat(1_048_576)}"`)).toMatchObject({ status: 413, code: 'too_large' });
});

test('a request that needs no body may be labelled as JSON all the same', async () => {
  const { maya } = (await bed.createWorkspace({ members: { maya: 'agent' } })).members;
  const headers = {
    'content-type': 'application/json',
    authorization: `Bearer ${await maya.api.accessToken()}`,
  };
  const statusOf = async (method) => (await fetch(`${bed.server.url}/api/me`, { method, headers })).status;
  expect([await statusOf('PATCH'), await statusOf('DELETE')]).toEqual([400, 204]);
});

test('the OpenAPI page is generated from the routes', async () => {
  const { paths } = await (await fetch(`${bed.server.url}/api/docs/json`)).json();
  expect(JSON.stringify(paths['/api/messages'].post.requestBody)).toContain('clientId');
  expect(await (await fetch(`${bed.server.url}/api/docs`)).text()).toContain('swagger-ui');
});
