import { createHash } from 'node:crypto';
import {
  findPostgres,
  startPostgres,
  startServer,
  startTestbed,
  type Postgres,
  type ServerProcess,
  type Testbed,
} from '@staff-messaging/testbed';
import pg from 'pg';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import {
  eventually,
  frontDoor,
  holding,
  listenAt,
  mailedCode,
  otherThan,
  signInAt,
  tally,
} from './support/people';

// Time passes here by moving the stored times back, which needs a database that a test can connect to.
describe.skipIf(!findPostgres())('two servers on one PostgreSQL', () => {
  let postgres: Postgres;
  let bed: Testbed;
  let second: ServerProcess;
  let db: pg.Client;
  let door: ReturnType<typeof frontDoor>;

  beforeAll(async () => {
    postgres = await startPostgres();
    const shared = { DATABASE_URL: postgres.url, SIGNING_KEY: 'a key that both servers are given' };
    bed = await startTestbed(shared);
    second = await startServer({
      ...shared,
      SMTP_URL: bed.standin.smtpUrl,
      MAIL_FROM: 'sign-in@example.com',
    });
    db = new pg.Client(postgres.url);
    await db.connect();
    door = frontDoor(second.url);
  });
  afterAll(async () => {
    await Promise.all([db.end(), second.close(), bed.close()]);
    await postgres.stop();
  });

  const pass = (time: string) =>
    db.query(`
      update sign_ins set generation_used_at = generation_used_at - interval '${time}', last_used_at = last_used_at - interval '${time}';
      update sign_in_codes set created_at = created_at - interval '${time}';
      update sign_in_attempts set expires_at = expires_at - interval '${time}';
      update audit_entries set created_at = created_at - interval '${time}';
      update jobs set run_at = run_at - interval '${time}'`);
  async function everythingIn(...tables: string[]) {
    const lists = tables.map((table) => `array(select to_json(t) from ${table} t)`);
    return JSON.stringify((await db.query(`select json_build_array(${lists.join()}) as dump`)).rows[0].dump);
  }

  test('share the limit on guesses, which lifts after 15 minutes', async () => {
    const maya = await bed.createAccount('Maya');
    const guess = (index: number) =>
      frontDoor(index % 2 ? second.url : bed.server.url).login({ ...maya, password: 'a guess' });
    expect(await tally(30, guess)).toEqual({ invalid_credentials: 10, rate_limited: 20 });
    await pass('10 minutes');
    expect((await door.login(maya)).body.error.retryAfterSec).toBeLessThanOrEqual(300);
    await pass('5 minutes');
    expect((await door.login(maya)).status).toBe(200);
  });

  test('one closes the other’s sockets', async () => {
    const maya = await bed.createAccount('Maya');
    const { socket } = await listenAt(second.url, (await signInAt(bed.server.url, maya)).accessToken);
    await bed.admin.changeUser(maya.id, { disabled: true });
    await eventually(() => expect(socket.connected).toBe(false));
  });

  test('a code is replaced after a minute, lasts ten, and takes 20 guesses a day', async () => {
    const { email } = await bed.createAccount('Maya');
    await door.otp(email);
    const first = await mailedCode(bed, email);
    await pass('61 seconds');
    await door.otp(email);
    const latest = await mailedCode(bed, email, 2);
    expect((await door.otp(email, first === latest ? otherThan(latest) : first)).outcome).toBe(
      'invalid_code',
    );
    await pass('10 minutes');
    expect((await door.otp(email, latest)).outcome).toBe('invalid_code');
    for (const allowed of [10, 8]) {
      await pass('15 minutes');
      expect((await tally(12, () => door.otp(email, latest))).invalid_code).toBe(allowed);
    }
    expect((await door.otp(email, latest)).body.error.retryAfterSec).toBeGreaterThan(23 * 3600);
  });

  test('the previous refresh token works until a minute after its successor is first used', async () => {
    const first = await signInAt(second.url, await bed.createAccount('Maya'));
    await first.api.get('/me');
    const successor = (await door.refresh(first.refreshToken)).body;
    await first.api.get('/me');
    await pass('7 days');
    expect((await door.refresh(first.refreshToken)).body.refreshToken).toBe(successor.refreshToken);
    await holding(bed.server.url, successor.accessToken).api.get('/me');
    await pass('20 seconds');
    expect((await door.refresh(first.refreshToken)).status).toBe(200);
    await pass('41 seconds');
    for (const { refreshToken } of [first, successor])
      expect((await door.refresh(refreshToken)).outcome).toBe('access_revoked');
  });

  test('the database holds no password, code or refresh secret, and nothing personal of a deleted account', async () => {
    const { id: workspaceId, members } = await bed.createWorkspace({ members: { wilhelmina: 'agent' } });
    const { id, email, password } = members.wilhelmina;
    const phone = await signInAt(
      second.url,
      { email, password },
      { name: 'Wilhelmina’s phone', platform: 'ios' },
    );
    await phone.api.put('/devices/current/push', {
      workspaceId,
      platform: 'ios',
      pushHandle: 'wilhelmina',
      locale: 'en',
    });
    await db.query(
      `insert into quick_replies (workspace_id, owner_user_id, shortcut, text) values ($1, $2, 'me', 'Wilhelmina'), ($1, null, 'all', 'Shared')`,
      [workspaceId, id],
    );
    await door.otp(email);
    const code = await mailedCode(bed, email);
    const { rows } = await db.query(`select tablename from pg_tables where schemaname = 'public'`);
    const dump = () => everythingIn(...rows.map(({ tablename }) => tablename));

    const before = await dump();
    expect(before).toContain('$argon2id$v=19$m=19456,t=2,p=1$');
    const secret = phone.refreshToken.split('.')[2]!;
    expect(before).toContain(createHash('sha256').update(secret).digest('base64url'));
    expect(before).not.toMatch(new RegExp(`\\b${code}\\b|${password}|${secret}`));
    await phone.api.delete('/me');
    const after = await dump();
    expect(after).not.toMatch(new RegExp(`wilhelmina|${email}`, 'i'));
    expect(after).toContain('Shared');
  });

  test('an idle sign-in expires after 60 days, and expired rows are cleared away', async () => {
    const { refreshToken } = await signInAt(second.url, await bed.createAccount('Maya'));
    await pass('59 days');
    const { body } = await door.refresh(refreshToken);
    await pass('61 days');
    expect((await door.refresh(body.refreshToken)).outcome).toBe('session_expired');
    await door.otp('nobody@example.com');
    await eventually(async () => {
      await pass('1 year');
      expect(await everythingIn('sign_ins', 'sign_in_codes', 'sign_in_attempts', 'audit_entries')).toBe(
        '[[],[],[],[]]',
      );
    });
  });
});
