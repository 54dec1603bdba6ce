import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { connect, createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pipeline } from 'node:stream';
import { startStandin } from '@staff-messaging/standin';
import { startServer, startTestbed } from '@staff-messaging/testbed';
import { Agent, fetch } from 'undici';
import { expect, onTestFinished, test, vi } from 'vitest';
import { sendMail } from '../src/mail/send';
import { wordLetter } from '../src/mail/wording';
import * as settings from '../src/settings';
import { eventually, frontDoor, holding, mailedCode, signInAt } from './support/people';

const { readSettings } = settings;

test('a host beyond loopback needs TLS files or a declared proxy', () => {
  for (const HOST of ['0.0.0.0', '::', '127.example.com'])
    expect(() => readSettings({ HOST })).toThrow(/^HOST.*TLS/);
  expect(() => readSettings({ TLS_CERT_FILE: 'package.json' })).toThrow('TLS_KEY_FILE');
  expect(() => readSettings({ TLS_PROXY: '::1', ADMIN_TOKEN: 'short' })).toThrow('ADMIN_TOKEN');
  expect(() => readSettings({ HOST: '0.0.0.0', TLS_PROXY: 'true' })).toThrow('TLS_PROXY');
  expect(readSettings({ HOST: '0.0.0.0', TLS_PROXY: '192.0.2.0/24, ::1' }).TLS_PROXY).toEqual([
    '192.0.2.0/24',
    '::1',
  ]);
});

test('with TLS files the server speaks only HTTPS, and without SMTP it offers no code', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'staff-messaging-tls-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const request =
    'req -x509 -newkey rsa:2048 -nodes -keyout key.pem -out cert.pem -subj /CN=test -addext subjectAltName=IP:127.0.0.1';
  execFileSync('openssl', request.split(' '), { cwd: folder, stdio: 'ignore' });
  const server = await startServer({
    TLS_CERT_FILE: join(folder, 'cert.pem'),
    TLS_KEY_FILE: join(folder, 'key.pem'),
  });
  onTestFinished(() => server.close());

  const dispatcher = new Agent({ connect: { ca: readFileSync(join(folder, 'cert.pem')) } });
  const options = await fetch(`${server.url}/api/auth/options`, { dispatcher });
  expect(await options.json()).toEqual({ emailCode: false, customerServiceUrl: null });
  const asking = {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: '{"email":"maya@example.com"}',
  };
  expect((await fetch(`${server.url}/api/auth/otp`, { ...asking, dispatcher })).status).toBe(202);
  await expect(fetch(`${server.url.replace('https:', 'http:')}/healthz`)).rejects.toThrow();
});

test('a code outlives a mail outage and a crash, and an expired access token is refreshed', async () => {
  let outage = true;
  const relay = createServer((caller) => {
    if (outage) return void caller.destroy();
    pipeline(caller, connect(Number(new URL(bed.standin.smtpUrl).port), '127.0.0.1'), caller, () => {});
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void relay.close());
  const SMTP_URL = `smtp://127.0.0.1:${(relay.address() as AddressInfo).port}`;
  const bed = await startTestbed({ SMTP_URL, ACCESS_TOKEN_SECONDS: '3' });
  onTestFinished(() => bed.close());
  const maya = await bed.createAccount('Maya');
  const door = frontDoor(bed.server.url);
  const phone = await signInAt(bed.server.url, maya);
  await Promise.all([once(relay, 'connection'), door.otp(maya.email)]);
  await bed.server.kill();
  outage = false;
  await bed.server.start();
  expect((await door.otp(maya.email, await mailedCode(bed, maya.email))).status).toBe(200);

  await eventually(async () => expect((await phone.ask('GET', '/me')).outcome).toBe('unauthenticated'));
  await eventually(async () => {
    const { body } = await door.refresh(phone.refreshToken);
    await holding(bed.server.url, body.accessToken).api.get('/me');
  });
});

test('mail to a host beyond loopback is never sent in the clear, whatever its address says', async () => {
  const standin = await startStandin();
  onTestFinished(() => standin.close());
  const send = (query: string) =>
    sendMail(
      readSettings({ SMTP_URL: standin.smtpUrl + query, MAIL_FROM: 'a@example.com' }),
      'b@example.com',
      { subject: 'Hi', body: 'Hi' },
    );
  await send('');
  // The stand-in, which offers no STARTTLS, now plays a distant host.
  vi.spyOn(settings, 'isLoopback').mockReturnValue(false);
  for (const query of ['', '?requireTLS=false&ignoreTLS=true', '?opportunisticTLS=true'])
    await expect(send(query)).rejects.toThrow(/STARTTLS/);
  expect(standin.mail.all).toHaveLength(1);
});

test('a mail is in the closest language, or else in English', async () => {
  const word = (locale: string) => wordLetter('signInCode', locale, { code: '012345' });
  expect((await word('ar_EG')).body).toMatch(/^\p{Script=Arabic}.*012345/u);
  expect((await word('xx-1-2')).body).toMatch(/^Your sign-in code is 012345/);
});
