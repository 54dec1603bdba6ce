import { randomUUID } from 'node:crypto';
import { startTestbed, type Testbed } from '@staff-messaging/testbed';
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

let bed: Testbed;
let door: ReturnType<typeof frontDoor>;
beforeAll(async () => {
  bed = await startTestbed({ TLS_PROXY: '127.0.0.1', CUSTOMER_SERVICE_URL: 'https://example.com/help' });
  door = frontDoor(bed.server.url);
});
afterAll(() => bed.close());

const stranger = () => ({ email: `${randomUUID()}@example.com`, password: 'not the password' });

describe('by password', () => {
  test('ignores case and spaces in the address, and how an accent was typed', async () => {
    const maya = await bed.createAccount('Maya', { password: 'caf\u00e9 au lait' });
    const { body } = await door.login({
      email: ` ${maya.email.toUpperCase()} `,
      password: 'cafe\u0301 au lait',
    });
    expect(body.user).toEqual((await holding(bed.server.url, body.accessToken).ask('GET', '/me')).body);
    expect(body.user).toMatchObject({ id: maya.id, email: maya.email });
    expect(await bed.admin.get('/auth/options')).toEqual({
      emailCode: true,
      customerServiceUrl: 'https://example.com/help',
    });
  });

  test('answers alike for an unknown, a passwordless and a disabled account, until the password is right', async () => {
    const [maya, omar] = [
      await bed.createAccount('Maya'),
      await bed.createAccount('Omar', { password: undefined }),
    ];
    await bed.admin.changeUser(maya.id, { disabled: true });
    const unknown = await door.login(stranger());
    expect([unknown.status, unknown.outcome]).toEqual([401, 'invalid_credentials']);
    for (const { email } of [maya, omar])
      expect((await door.login({ ...stranger(), email })).text).toBe(unknown.text);
    expect((await door.login(maya)).outcome).toBe('account_disabled');
  });

  test('judges ten of many parallel guesses, account or not, and leaves the code open', async () => {
    const maya = await bed.createAccount('Maya');
    for (const { email } of [maya, stranger()])
      expect(await tally(25, () => door.login({ email, password: 'a guess' }))).toEqual({
        invalid_credentials: 10,
        rate_limited: 15,
      });
    const { status, body, headers } = await door.login(maya);
    expect(status).toBe(429);
    expect(body.error.retryAfterSec).toBeGreaterThan(600);
    expect(body.error.retryAfterSec).toBeLessThanOrEqual(900);
    expect(headers.get('retry-after')).toBe(String(body.error.retryAfterSec));
    await door.otp(maya.email);
    expect((await door.otp(maya.email, await mailedCode(bed, maya.email))).status).toBe(200);
    await bed.admin.changeUser(maya.id, { password: 'a new password' });
    expect((await door.login({ ...maya, password: 'a new password' })).status).toBe(200);
  });

  test('does not count successes, however many come together', async () => {
    const maya = await bed.createAccount('Maya');
    expect(await tally(25, () => door.login(maya))).toEqual({ 200: 25 });
  });
});

describe('by e-mail code', () => {
  test('mails one code a minute, only to an account, and it works once', async () => {
    const [maya, nobody] = [await bed.createAccount('Maya'), stranger()];
    const unknown = await door.otp(nobody.email);
    expect(await tally(3, () => door.otp(maya.email))).toEqual({ 202: 3 });
    expect([unknown.status, unknown.text]).toEqual([202, (await door.otp(maya.email)).text]);
    const code = await mailedCode(bed, maya.email);
    expect((await door.otp(nobody.email, code)).outcome).toBe('invalid_code');
    expect(await tally(4, () => door.otp(maya.email, code))).toEqual({ 200: 1, invalid_code: 3 });
    const recipients = bed.standin.mail.all.flatMap(({ to }) => to);
    expect(recipients.filter((to) => to === maya.email || to === nobody.email)).toEqual([maya.email]);
    expect(bed.server.log.join('\n')).not.toMatch(new RegExp(`\\b${code}\\b|${maya.email}`));
  });

  test.each([
    [4, 200],
    [5, 'invalid_code'],
  ])('after %i wrong guesses the right code gives %s', async (guesses, outcome) => {
    const maya = await bed.createAccount('Maya');
    await door.otp(maya.email);
    const code = await mailedCode(bed, maya.email);
    await tally(guesses, () => door.otp(maya.email, otherThan(code)));
    expect((await door.otp(maya.email, code)).outcome).toBe(outcome);
  });

  test('a locked code leaves the password open', async () => {
    const maya = await bed.createAccount('Maya');
    expect(await tally(25, () => door.otp(maya.email, '123456'))).toEqual({
      invalid_code: 10,
      rate_limited: 15,
    });
    expect((await door.login(maya)).status).toBe(200);
  });

  test('a disabled account is told so only after the right code', async () => {
    const maya = await bed.createAccount('Maya');
    await bed.admin.changeUser(maya.id, { disabled: true });
    await door.otp(maya.email);
    const code = await mailedCode(bed, maya.email);
    expect((await door.otp(maya.email, otherThan(code))).outcome).toBe('invalid_code');
    expect((await door.otp(maya.email, code)).outcome).toBe('account_disabled');
  });

  test('a code sent to a former address is worthless', async () => {
    const maya = await bed.createAccount('Maya');
    await door.otp(maya.email);
    const [code, { email }] = [await mailedCode(bed, maya.email), stranger()];
    await bed.admin.patch(`/admin/users/${maya.id}`, { email });
    for (const address of [maya.email, email])
      expect((await door.otp(address, code)).outcome).toBe('invalid_code');
  });
});

test('a network gets 200 failures, with a whole IPv6 /64 as one, whatever it claims in front of the proxy', async () => {
  const from = (address: string) => frontDoor(bed.server.url, address).otp(stranger().email, '123456');
  expect(await tally(210, (index) => from(`192.0.2.${index}, 2001:db8::${index}`))).toEqual({
    invalid_code: 200,
    rate_limited: 10,
  });
  expect((await from('2001:db8:0:1::1')).outcome).toBe('invalid_code');
});

describe('refresh tokens', () => {
  test('ten refreshes together, or one whose reply was lost, get the same successor', async () => {
    const { refreshToken } = await signInAt(bed.server.url, await bed.createAccount('Maya'));
    const replies = await Promise.all(Array.from({ length: 10 }, () => door.refresh(refreshToken)));
    for (const { body } of replies)
      expect((await holding(bed.server.url, body.accessToken).ask('GET', '/me')).status).toBe(200);
    replies.push(await door.refresh(refreshToken));
    const successors = new Set(replies.map(({ body }) => body.refreshToken));
    expect(successors.size).toBe(1);
    expect(successors).not.toContain(refreshToken);
    expect((await door.refresh(replies[0]!.body.refreshToken)).status).toBe(200);
  });

  test('an older one revokes the sign-in and closes its socket', async () => {
    const first = await signInAt(bed.server.url, await bed.createAccount('Maya'));
    const third = (await door.refresh((await door.refresh(first.refreshToken)).body.refreshToken)).body;
    const { socket } = await listenAt(bed.server.url, third.accessToken);
    expect((await door.refresh(first.refreshToken)).outcome).toBe('access_revoked');
    expect((await door.refresh(third.refreshToken)).outcome).toBe('access_revoked');
    expect((await holding(bed.server.url, third.accessToken).ask('GET', '/me')).status).toBe(401);
    await eventually(() => expect(socket.connected).toBe(false));
  });

  test('a made-up one ends nothing', async () => {
    const first = await signInAt(bed.server.url, await bed.createAccount('Maya'));
    const third = (await door.refresh((await door.refresh(first.refreshToken)).body.refreshToken)).body;
    const [id, , secret, seal] = third.refreshToken.split('.');
    for (const madeUp of [`${id}.1.${secret}.${seal}`, `${id}.1`, id, 'é…', third.accessToken]) {
      expect((await door.refresh(madeUp)).outcome).toBe('session_expired');
      expect((await door.logout(madeUp)).status).toBe(204);
    }
    expect((await holding(bed.server.url, third.refreshToken).ask('GET', '/me')).status).toBe(401);
    expect((await door.refresh(third.refreshToken)).status).toBe(200);
  });

  test('signing out ends that sign-in alone, and can be repeated', async () => {
    const maya = await bed.createAccount('Maya');
    const [phone, tablet] = [await signInAt(bed.server.url, maya), await signInAt(bed.server.url, maya)];
    expect(await tally(2, () => door.logout(phone.refreshToken))).toEqual({ 204: 2 });
    expect([(await phone.ask('GET', '/me')).status, (await tablet.ask('GET', '/me')).status]).toEqual([
      401, 200,
    ]);
  });
});
