import { randomBytes } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { startPostgres, startSeaweed } from '@staff-messaging/testbed';
import pg from 'pg';
import { afterAll, beforeAll, expect, test } from 'vitest';
import {
  backUpUnderLoad,
  download,
  filePart,
  newServer,
  patiently,
  rowsIn,
  scratchFolder,
  startCompany,
} from './company';

let postgres, seaweed;
beforeAll(async () => {
  await Promise.all([
    startPostgres().then((started) => (postgres = started)),
    startSeaweed().then((started) => (seaweed = started)),
  ]);
});
afterAll(() => Promise.all([postgres?.stop(), seaweed?.stop()]));

/** Owned by an ordinary role, as the docs have it. */
async function ownDatabase(name) {
  const client = new pg.Client(postgres.url);
  await client.connect();
  await client.query(`create role ${name} login`);
  await client.query(`create database ${name} owner ${name}`).finally(() => client.end());
  return `postgres://${name}@${new URL(postgres.url).host}/${name}`;
}

test('a wrong key for the bucket stops the start, and is not repeated', async () => {
  const settings = {
    ...seaweed.settings,
    S3_SECRET_ACCESS_KEY: 'mistyped',
    DATABASE_URL: await ownDatabase('wrong'),
  };
  const { code, output } = await newServer(settings).command('serve');
  expect(code).toBe(1);
  expect(output).toContain("The bucket in S3_URL can't be used (PUT was answered with 403)");
  expect(output).not.toContain('mistyped');
});

test('files live in the bucket, and a backup under load brings them back to one machine', async () => {
  const company = await startCompany({ ...seaweed.settings, DATABASE_URL: await ownDatabase('large') });
  const { server, api, bridge, workspaceId } = company;
  const backup = join(scratchFolder(), 'backup');
  const expectWhole = await backUpUnderLoad(company, backup);

  const bytes = randomBytes(9_000_000);
  const { id } = await api.postFiles('/attachments', { workspaceId, kind: 'file' }, [filePart(bytes)]);
  expect((await download(api, id)).equals(bytes)).toBe(true);
  const headers = { authorization: `Bearer ${await api.accessToken()}`, range: 'bytes=5000000-5000009' };
  const part = await fetch(`${server.url}/api/attachments/${id}`, { headers });
  expect(Buffer.from(await part.arrayBuffer())).toEqual(bytes.subarray(5_000_000, 5_000_010));
  await expect
    .poll(() => bridge.arrivals.all.some((each) => each.bytes?.length === 50_000), patiently)
    .toBe(true);
  expect(readdirSync(join(server.dataDir, 'files'))).toEqual(['scratch']);

  const restored = newServer();
  expect(await restored.command('restore', backup)).toMatchObject({ code: 0 });
  await restored.start();
  await expectWhole(restored);
});

test('a team moves up: the embedded database and its files restore into PostgreSQL and S3', async () => {
  const company = await startCompany();
  const [backup, second] = ['first', 'second'].map((name) => join(scratchFolder(), name));
  const expectWhole = await backUpUnderLoad(company, backup);
  await company.server.kill();

  const moved = newServer({ ...seaweed.settings, DATABASE_URL: await ownDatabase('moved') });
  expect(await moved.command('restore', backup)).toMatchObject({ code: 0 });
  expect((await moved.command('restore', backup)).output).toContain('already holds data');
  expect(await moved.command('backup', second)).toMatchObject({ code: 0 });
  expect(rowsIn(second)).toEqual(rowsIn(backup));
  await moved.start();
  await expectWhole(moved);
});
