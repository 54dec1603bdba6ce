import { bubble, button, composer, inboxRow, sendText, tick } from '../support/inbox';
import { photograph } from '../support/screenshots';
import { signIn } from '../support/sign-in';
import { expect, test } from '../support/test';

const dana = { address: '+447700900123', name: 'Dana Fox' };
const HOUR = 3_600_000;
const ago = (ms: number) => new Date(Date.now() - ms);

test('a reply moves through its ticks, and one that the channel refuses says why and can be retried', async ({
  page,
  context,
  workspace,
}) => {
  const { bridge } = workspace;
  await bridge.write(dana, 'Is it this one? https://shop.example/oak-bench.');
  await bridge.write(dana, 'هل يمكن التوصيل يوم الجمعة؟');
  await signIn(page, workspace.members.maya);
  await inboxRow(page, dana.name).click();
  await expect(page.getByText(/23 h 5\d m left to reply/)).toBeVisible();
  await expect(page.getByRole('link')).toHaveText('https://shop.example/oak-bench');
  await expect(bubble(page, 'الجمعة').getByText('الجمعة')).toHaveCSS('direction', 'rtl');

  await sendText(page, 'Yes. Friday, 9 to 12?');
  await expect(composer(page)).toHaveValue('');
  const reply = bubble(page, 'Friday, 9 to 12?');
  await expect(tick(reply, 'Sent')).toBeVisible();
  const { externalId } = await bridge.arrivals.waitFor(({ text }) => text === 'Yes. Friday, 9 to 12?');
  await bridge.report(externalId, 'delivered');
  await expect(tick(reply, 'Delivered')).toBeVisible();
  await bridge.report(externalId, 'read');
  await expect(tick(reply, 'Read')).toBeVisible();

  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await reply.getByText('Friday').hover();
  await page.mouse.down();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe('Yes. Friday, 9 to 12?');
  await page.mouse.up();

  bridge.failNext({ status: 422, errorCode: 'number_blocked' });
  await sendText(page, 'The driver will ring ahead.');
  const refused = bubble(page, 'The driver will ring ahead.');
  await expect(refused).toContainText(/Not sent.*number_blocked/);
  await expect(button(refused, 'Retry')).toBeInViewport({ ratio: 0.9 });
  await photograph(page, 'thread');
  await button(refused, 'Retry').click();
  await expect(tick(refused, 'Sent')).toBeVisible();
});

test('acceptance 3: after 25 hours a template replaces free text, until the customer writes', async ({
  page,
  workspace,
  testbed,
}) => {
  const { bridge, channel } = workspace;
  const template = { channelId: channel.id, language: 'en' };
  await testbed.admin.createTemplate({
    ...template,
    name: 'Follow-up',
    body: 'Hi {{1}}, we have an update on your question.',
  });
  await testbed.admin.createTemplate({
    ...template,
    name: 'Call-back offer',
    body: 'Would you like us to call you?',
  });
  await bridge.write(dana, { text: 'Is the oak bench back in stock?', sentAt: ago(25 * HOUR) });
  await signIn(page, workspace.members.maya);
  await inboxRow(page, dana.name).click();

  const picker = page.getByRole('dialog', { name: 'Choose a template' });
  await picker.getByRole('radio', { name: /Follow-up/ }).click();
  await expect(composer(page)).toHaveCount(0);
  await button(picker, 'Send template').click();
  await expect(picker.getByRole('alert')).toHaveText('Fill this in.');
  await picker.getByRole('textbox', { name: 'Value 1' }).fill('Dana');
  await expect(picker.getByRole('radio', { checked: true })).toContainText('Hi Dana, we have an update');
  await photograph(page, 'templates');
  await button(picker, 'Send template').click();

  await expect(tick(bubble(page, 'Hi Dana, we have an update'), 'Sent')).toBeVisible();
  expect(bridge.arrivals.all).toMatchObject([{ template: { name: 'Follow-up', values: ['Dana'] } }]);
  await bridge.write(dana, 'Thanks!');
  await expect(composer(page)).toBeEditable();
});

test('acceptance 4: a text sent offline is queued, then sent once, and a colleague’s reply is caught up', async ({
  page,
  context,
  workspace,
}) => {
  const { maya, omar } = workspace.members;
  await workspace.bridge.write(dana, 'Anyone around?');
  const { id } = await maya.api.conversationWith(dana.address);
  await signIn(page, maya);
  await inboxRow(page, dana.name).click();
  await expect(bubble(page, 'Anyone around?')).toBeVisible();

  await context.setOffline(true);
  await expect(page.getByText('Messages are sent when you’re back online.')).toBeVisible();
  await sendText(page, 'hi');
  await expect(tick(bubble(page, 'hi'), 'Queued')).toBeVisible();
  await omar.api.reply(id, 'One moment, please.');
  await photograph(page, 'thread-offline');

  await context.setOffline(false);
  await expect(tick(bubble(page, 'hi'), 'Sent')).toBeVisible();
  await expect(bubble(page, 'One moment, please.')).toContainText('Omar');
  expect((await maya.api.thread(id)).map(({ body }) => body)).toEqual([
    'hi',
    'One moment, please.',
    'Anyone around?',
  ]);
  expect(workspace.bridge.arrivals.all.filter(({ text }) => text === 'hi')).toHaveLength(1);

  await omar.api.delete('/me');
  await page.reload();
  await inboxRow(page, dana.name).click();
  await expect(bubble(page, 'One moment, please.')).toContainText('Former member');
});

test('a text queued before the window closed fails with the reason, is kept, and offers a template', async ({
  page,
  context,
  workspace,
}) => {
  const { bridge } = workspace;
  await bridge.write(dana, { text: 'First question', sentAt: ago(30 * HOUR) });
  await signIn(page, workspace.members.maya);
  await inboxRow(page, dana.name).click();
  await expect(bubble(page, 'First question')).toBeVisible();

  await bridge.write(dana, { text: 'Second question', sentAt: ago(24 * HOUR - 15_000) });
  await expect(page.getByText(/\d+ s left to reply/)).toBeVisible();
  await context.setOffline(true);
  await sendText(page, 'Sorry for the wait');
  const late = bubble(page, 'Sorry for the wait');
  await expect(tick(late, 'Queued')).toBeVisible();
  await expect(composer(page)).toHaveCount(0, { timeout: 40_000 });

  await context.setOffline(false);
  await expect(late).toContainText('The 24-hour reply window has closed.');
  await photograph(page, 'thread-window-closed');
  await button(late, 'Choose a template').click();
  await expect(page.getByText('No approved templates')).toBeVisible();
  await button(page.getByRole('dialog'), 'Close').click();
  expect(bridge.attempts.all).toEqual([]);

  await button(late, 'Delete unsent message').click();
  await button(page, 'Delete').click();
  await expect(late).toHaveCount(0);
});
