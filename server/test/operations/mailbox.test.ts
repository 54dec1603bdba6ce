import { randomBytes, randomUUID } from 'node:crypto';
import { mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { AdminChannel } from '@staff-messaging/contract/admin-channels';
import { openMailbox, type Mailbox } from '@staff-messaging/standin';
import { Dovecot, repoRoot, startTestbed, type StaffClient, type Testbed } from '@staff-messaging/testbed';
import { createTransport, type SendMailOptions } from 'nodemailer';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';

const ADDRESS = 'help@harbour.example';
const composer = createTransport({ streamTransport: true, buffer: true });
let bed: Testbed;
let imap: Dovecot;
let smtp: Mailbox;
let maya: StaffClient;
let channel: AdminChannel;

const until = <Result>(check: () => Promise<Result>) => vi.waitFor(check, { timeout: 60_000, interval: 150 });
const settings = () => ({
  workspaceId: maya.workspaceId,
  displayName: 'Harbour "Help", <desk>',
  address: ADDRESS,
  imapUrl: imap.url,
  smtpUrl: smtp.smtpUrl,
  username: 'help',
  password: imap.password,
});

async function arrive(mail: SendMailOptions, arrivedAt?: Date) {
  const { message } = await composer.sendMail({ to: ADDRESS, subject: '', ...mail });
  imap.deliver('help', message as Buffer, arrivedAt);
}

/** Oldest first, once it has this many. */
function threadOf(address: string, length: number) {
  return until(async () => {
    const thread = await maya.thread((await maya.conversationWith(address)).id);
    expect(thread).toHaveLength(length);
    return thread.reverse();
  });
}

/** Mail is read in order, so when this has come, all before it has been dealt with. */
async function readToTheEnd() {
  const from = `${randomUUID()}@example.com`;
  await arrive({ from, text: 'Last' });
  await threadOf(from, 1);
}

const senders = async () => (await maya.inbox()).map(({ address }) => address);
const mailboxNow = async () =>
  (await bed.admin.patch<AdminChannel>(`/admin/mailboxes/${channel.id}`, {})).mailbox;

beforeAll(async () => {
  imap = new Dovecot();
  smtp = await openMailbox('127.0.0.1', {
    disabledCommands: ['STARTTLS'],
    size: 2_000_000,
    onAuth: ({ username, password }, _session, done) =>
      password === imap.password ? done(null, { user: username }) : done(new Error('Wrong password')),
    onRcptTo: ({ address }, _session, done) =>
      done(address.startsWith('gone') ? new Error('No such user') : null),
  });
  [bed] = await Promise.all([startTestbed(), imap.start()]);
  maya = (await bed.createWorkspace({ members: { maya: 'agent' } })).members.maya.api;
  await arrive({ from: 'old@example.com', text: 'From before the channel' }, new Date(Date.now() - 60_000));
  channel = await bed.admin.post('/admin/mailboxes', settings());
});
afterAll(() => Promise.all([bed.close(), imap.close(), smtp.close()]));

test('a mistake in the set-up is named under its field, and the password is never shown', async () => {
  const faults = async (method: string, path: string, body: object) =>
    ((await (await bed.admin.send(method, path, body)).json()) as { error: { fields: object } }).error.fields;
  const add = (change: object) => faults('POST', '/admin/mailboxes', { ...settings(), ...change });
  expect(await add({ password: 'wrong' })).toEqual({ password: 'login_refused' });
  expect(await add({ imapUrl: imap.url.replace('imap:', 'imaps:') })).toEqual({ imapUrl: 'tls_failed' });
  expect(await add({ smtpUrl: 'smtp://me:secret@127.0.0.1' })).toEqual({ smtpUrl: 'invalid' });
  // The same two servers, under a name that doesn't count as loopback: neither offers STARTTLS.
  const afar = (url: string) => url.replace('127.0.0.1', '127.1');
  const inTheClear = { imapUrl: afar(imap.url), smtpUrl: afar(smtp.smtpUrl) };
  expect(await add(inTheClear)).toEqual({ imapUrl: 'tls_failed', smtpUrl: 'tls_failed' });
  expect(await add({})).toEqual({ address: 'taken' });
  const moved = { smtpUrl: bed.standin.smtpUrl };
  expect(await faults('PATCH', `/admin/mailboxes/${channel.id}`, moved)).toEqual({ password: 'required' });

  await until(async () =>
    expect(await mailboxNow()).toMatchObject({ readAt: expect.any(String), imapFault: null }),
  );
  const shown = [channel, await mailboxNow(), await bed.admin.get('/admin/audit'), bed.server.log];
  expect(JSON.stringify(shown)).not.toContain(imap.password);
});

test('a mail and its answers stay one thread, with files both ways', async () => {
  const from = 'dana@example.com';
  await arrive({
    from: 'Dana Föx <Dana@example.com>',
    subject: '=?utf-8?Q?Caf=C3=A9_chairs=0D=0ABcc:_spy@example.com?=',
    messageId: '<first@example.com>',
    html: '<style>p{color:red}</style><p>Are <b>these</b> in stock?</p>',
    attachments: [
      {
        filename: 'liste é.csv',
        content: Buffer.from('caf\xe9', 'latin1'),
        contentType: 'text/csv; charset=latin1',
      },
    ],
  });
  const [question, file] = await threadOf(from, 2);
  expect(question!.body).toBe('Café chairs Bcc: spy@example.com\n\nAre these in stock?');
  expect(file!.attachment).toMatchObject({ fileName: 'liste é.csv', sizeBytes: 4 });
  expect((await maya.conversationWith(from)).contact?.name).toBe('Dana Föx');

  await maya.reply(question!.conversationId, 'Yes, in oak.');
  const answer = await smtp.mail.waitFor(({ text }) => text.includes('in oak'));
  expect(answer).toMatchObject({ to: [from], subject: 'Re: Café chairs Bcc: spy@example.com' });
  expect(answer.parsed).toMatchObject({
    from: { address: ADDRESS, name: settings().displayName },
    inReplyTo: '<first@example.com>',
    references: '<first@example.com>',
  });

  const speech = readFileSync(`${repoRoot}/e2e/fixtures/speech.wav`);
  await maya.replyWithMedia(question!.conversationId, 'voice', {
    bytes: speech,
    mime: 'audio/wav',
    fileName: 'a.wav',
  });
  const voice = await smtp.mail.waitFor(({ parsed }) => parsed.attachments.length > 0);
  expect(voice.parsed.attachments).toMatchObject([{ filename: 'voice.mp3', mimeType: 'audio/mpeg' }]);

  const reply = { from, subject: answer.subject, inReplyTo: answer.parsed.messageId };
  const outlook = `________________________________\nFrom: Help <${ADDRESS}>\nSent: Monday\n\nYes, in oak.`;
  const between = '> Yes,\nGood.\n> in oak.\nEven better.';
  await arrive({ ...reply, text: `Two, please.\n\nOn 6 Jan, Help <${ADDRESS}>\nwrote:\n\n> Yes, in oak.\n` });
  await arrive({ ...reply, text: `Three.\n\n${outlook}\n` });
  await arrive({ ...reply, text: `See below.\n\n${outlook} And ash?` });
  await arrive({ ...reply, text: between });
  const bodies = (await threadOf(from, 8)).slice(4).map(({ body }) => body);
  expect(bodies).toEqual(['Two, please.', 'Three.', `See below.\n\n${outlook} And ash?`, between]);
});

test('a bounce or a refusal fails its message, and machines’ mail starts nothing', async () => {
  await arrive({ from: ADDRESS, replyTo: 'ben@example.com', text: 'From the contact form' });
  await arrive({ from: 'gone@example.com', text: 'Hello' });
  const { conversationId } = (await threadOf('ben@example.com', 1))[0]!;
  const sent = async (text: string) => {
    await maya.reply(conversationId, text);
    return (await smtp.mail.waitFor((mail) => mail.text.includes(text))).parsed.messageId;
  };
  const [delayed, bounced] = [await sent('Is delayed'), await sent('Will bounce')];
  const report = (action: string, messageId?: string) =>
    `From: MAILER-DAEMON@example.com\nMessage-ID: <${randomUUID()}@example.com>\n` +
    'Content-Type: multipart/report; report-type=delivery-status; boundary=b\n\n' +
    `--b\nContent-Type: message/delivery-status\n\nAction: ${action}\n\n` +
    `--b\nContent-Type: text/rfc822-headers\n\nReferences: ${delayed}\nMessage-ID:\n ${messageId}\n\n--b--\n`;
  imap.deliver('help', report('delayed', delayed));
  imap.deliver('help', report('failed', bounced));
  await arrive({ from: 'ben@example.com', text: 'Away', headers: { 'Auto-Submitted': 'auto-replied' } });
  await arrive({ from: ADDRESS, text: 'A copy of our own' });
  await maya.replyWithMedia(conversationId, 'file', {
    bytes: Buffer.alloc(26 * 1_048_576),
    mime: '',
    fileName: 'big.bin',
  });
  await maya.reply((await threadOf('gone@example.com', 1))[0]!.conversationId, 'Anyone?');
  await readToTheEnd();

  await until(async () => {
    const outcomes = (await threadOf('ben@example.com', 4))
      .slice(1)
      .map((each) => each.errorCode ?? each.status);
    expect(outcomes).toEqual(['sent', 'mail_bounced', 'mail_too_large']);
    expect((await threadOf('gone@example.com', 2))[1]).toMatchObject({ errorCode: 'channel_refused' });
  });
  expect((await senders()).filter((address) => /daemon|harbour/.test(address))).toEqual([]);
});

test('a sign-in code that lands in the mailbox is not shown to the team', async () => {
  await bed.addMember(maya.workspaceId, await bed.createAccount('Owner', { email: ADDRESS }), 'support');
  await bed.admin.post('/auth/otp', { email: ADDRESS });
  const { parsed, text } = await bed.standin.mail.waitFor(({ to }) => to.includes(ADDRESS));
  const before = await senders();
  imap.deliver('help', `${parsed.headerLines.map(({ line }) => line).join('\n')}\n\n${text}`);
  await readToTheEnd();
  expect(await senders()).toHaveLength(before.length + 1);
});

test('long, broken and huge mail is kept, and holds up no other', async () => {
  await arrive({ from: 'long@example.com', text: 'word '.repeat(20_000) });
  await arrive({ from: 'deep@example.com', html: `${'<div>'.repeat(20_000)}Deep` });
  await arrive({
    from: 'huge@example.com',
    attachments: [{ filename: 'a.bin', content: randomBytes(8_000_000) }],
  });
  imap.deliver('help', Buffer.from('\0\xff not a header\n\nNul\0 inside', 'latin1'));
  await readToTheEnd();

  const [start, original] = await threadOf('long@example.com', 2);
  expect(start!.body).toMatch(/^word .*…$/s);
  expect(original!.attachment!.fileName).toBe('original.eml');
  expect(original!.attachment!.sizeBytes).toBeGreaterThan(100_000);
  expect((await threadOf('deep@example.com', 2))[1]!.attachment!.fileName).toBe('original.eml');
  expect((await threadOf('huge@example.com', 1))[0]!.attachment!.sizeBytes).toBe(8_000_000);
  expect((await threadOf('unknown@sender.invalid', 2))[0]!.body).toMatch(/^Nul. inside…$/);
});

test('words are not lost to a blank plain version, a missing boundary or an unnamed character set', async () => {
  await arrive({ from: 'blank@example.com', text: ' \n \n \n', html: '<p>Only here</p>' });
  imap.deliver('help', 'From: unbounded@example.com\nContent-Type: multipart/mixed; boundary=b\n\nHidden\n');
  imap.deliver('help', Buffer.from('From: latin@example.com\n\nCafé', 'latin1'));
  const named = 'From: named@example.com\nContent-Type: text/plain; charset=iso-8859-1\n\nCafé';
  imap.deliver('help', Buffer.from(named, 'latin1'));

  expect((await threadOf('blank@example.com', 1))[0]!.body).toBe('Only here');
  expect((await threadOf('unbounded@example.com', 2))[1]!.attachment!.fileName).toBe('original.eml');
  expect((await threadOf('named@example.com', 1))[0]!.body).toBe('Café');
  expect(await threadOf('latin@example.com', 2)).toMatchObject([
    { body: 'Caf\ufffd…' },
    { attachment: { fileName: 'original.eml' } },
  ]);
});

test('while files can’t be stored the fault is named as ours, and the mail waits', async () => {
  const from = 'patient@example.com';
  const scratch = join(bed.server.dataDir!, 'files', 'scratch');
  mkdirSync(scratch, { recursive: true });
  rmSync(scratch, { recursive: true });
  writeFileSync(scratch, 'A file where the folder belongs');
  await arrive({ from, text: 'The plan', attachments: [{ filename: 'plan.txt', content: 'Oak' }] });
  await until(async () => expect((await mailboxNow())?.imapFault).toBe('not_stored'));
  rmSync(scratch);
  expect(await threadOf(from, 2)).toMatchObject([
    { body: 'The plan' },
    { attachment: { fileName: 'plan.txt' } },
  ]);
});

test('a crash, an outage and a renumbered inbox lose nothing and double nothing', async () => {
  const from = 'many@example.com';
  const texts = Array.from({ length: 30 }, (_, index) => `Number ${index}`);
  for (const text of texts.slice(0, 25)) await arrive({ from, text });
  await vi.waitFor(() => maya.conversationWith(from), { timeout: 60_000, interval: 10 });
  await bed.server.kill();
  await imap.stop();
  await bed.server.start();
  await until(async () => expect((await mailboxNow())?.imapFault).toBe('unreachable'));

  for (const text of texts.slice(25)) await arrive({ from, text });
  imap.renumber('help');
  await imap.start();
  await threadOf(from, texts.length);
  await readToTheEnd();
  expect((await threadOf(from, texts.length)).map(({ body }) => body).sort()).toEqual([...texts].sort());
  await threadOf('long@example.com', 2);
  expect(await senders()).not.toContain('old@example.com');
  await until(async () => expect((await mailboxNow())?.imapFault).toBeNull());
});
