import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { AdminChannel } from '@staff-messaging/contract/admin-channels';
import { repoRoot } from '@staff-messaging/testbed';
import { photograph } from '../support/screenshots';
import { signIn } from '../support/sign-in';
import { expect, test } from '../support/test';

let site: Server | undefined;
test.afterEach(() => void site?.close());

test('a visitor and an agent talk through the snippet, over a connection that loses answers', async ({
  page: agent,
  workspace,
  testbed,
  openPhone,
}) => {
  test.slow();
  let snippet = '';
  site = createServer((_request, reply) => {
    reply.setHeader('content-type', 'text/html');
    reply.end(
      `<!doctype html><meta name="viewport" content="width=device-width"><h1>Our shop</h1>${snippet}`,
    );
  }).listen(0, '127.0.0.1');
  await once(site, 'listening');
  const origin = `http://127.0.0.1:${(site.address() as AddressInfo).port}`;
  const fields = { workspaceId: workspace.id, displayName: 'Harbour Homeware', origins: [origin] };
  ({ snippet } = (await testbed.admin.post<AdminChannel>('/admin/web-chats', fields)).webChat!);

  const visitor = await openPhone();
  let answersToLose = 1;
  await visitor.route('**/api/web-chats/*/messages', async (route) => {
    const response = await route.fetch();
    await (answersToLose-- > 0 ? route.abort() : route.fulfill({ response }));
  });
  await visitor.goto(origin);
  await visitor.getByRole('button', { name: 'Chat with us' }).click();
  const chat = visitor.frameLocator('iframe');
  await chat.getByLabel('Your name').fill('Mei Tanaka');
  await photograph(visitor, 'web-chat-new');
  for (const text of ['Is <b>this</b> in stock?', 'In oak, I mean.']) {
    await chat.getByRole('textbox', { name: 'Message' }).fill(text);
    await chat.getByRole('button', { name: 'Send' }).click();
  }
  await expect(chat.getByRole('log').getByRole('paragraph')).toHaveText([
    'Is <b>this</b> in stock?',
    'In oak, I mean.',
  ]);
  await chat.getByRole('button', { name: 'Close the chat' }).click();

  const { maya } = workspace.members;
  await signIn(agent, maya);
  await agent.getByRole('button', { name: /^Mei Tanaka, 2 unread/ }).click();
  await agent.getByPlaceholder(/^Message/).fill('Yes, it is.');
  await agent.getByRole('button', { name: 'Send', exact: true }).click();
  const { id } = (await maya.api.inbox())[0]!;
  const lastStatus = async () =>
    (await maya.api.thread(id)).find(({ direction }) => direction === 'out')?.status;
  await expect.poll(lastStatus).toBe('delivered');

  await visitor.reload();
  await visitor.getByRole('button', { name: 'Chat with us. New messages: 1' }).click();
  await expect(chat.getByRole('log')).toContainText('Yes, it is.');
  await expect.poll(lastStatus).toBe('read');

  const speech = readFileSync(`${repoRoot}/e2e/fixtures/speech.wav`);
  await maya.api.replyWithMedia(id, 'voice', { bytes: speech, mime: 'audio/wav', fileName: 'speech.wav' });
  await maya.api.replyWithMedia(id, 'file', {
    bytes: Buffer.from('Oak'),
    mime: 'text/plain',
    fileName: 'Sizes.txt',
  });
  await expect
    .poll(() => chat.getByLabel('Voice note').evaluate((audio) => (audio as HTMLAudioElement).duration))
    .toBeGreaterThan(1);
  const href = await chat.getByRole('link', { name: 'Sizes.txt' }).getAttribute('href');
  expect(await (await fetch(href!)).text()).toBe('Oak');
  await photograph(visitor, 'web-chat');
});
