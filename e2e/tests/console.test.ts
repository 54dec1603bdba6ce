import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import type { Page } from '@playwright/test';
import { startTestbed, type Testbed } from '@staff-messaging/testbed';
import { expectAccessible } from '../support/axe';
import { button, inboxRow, sendText } from '../support/inbox';
import { photograph } from '../support/screenshots';
import { signIn } from '../support/sign-in';
import { expect, test as base } from '../support/test';

const test = base.extend<{ emptyBed: Testbed }>({
  emptyBed: async ({}, use) => {
    const bed = await startTestbed({ DATA_DIR: ':memory:' });
    await use(bed);
    await bed.close();
  },
});
test.use({ viewport: { width: 1200, height: 800 }, deviceScaleFactor: 1, hasTouch: false });

const dana = { address: '+447700900123', name: 'Dana Fox' };
const dialog = (page: Page) => page.getByRole('dialog').last();
const field = (page: Page, label: string) => page.getByLabel(label, { exact: true });
const row = (page: Page, text: string) => page.getByRole('listitem').filter({ hasText: text });
const go = (page: Page, name: string) => page.getByRole('link', { name, exact: true }).click();

async function fill(page: Page, values: Record<string, string>) {
  for (const [label, value] of Object.entries(values)) await field(page, label).fill(value);
}

/** Presses the dialog's main button, and waits for the last dialog to go. */
async function finish(page: Page, action = 'Save') {
  await button(dialog(page), action).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

async function enter(page: Page, token: string) {
  await field(page, 'Admin token').fill(token);
  await button(page, 'Sign in').click();
}

async function inspect(page: Page, name: string) {
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await page.mouse.move(0, 0);
  await expectAccessible(page);
  await photograph(page, `console-${name}`);
  const wide = page.viewportSize()!;
  await page.setViewportSize({ width: 360, height: 740 });
  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBeLessThanOrEqual(360);
  await photograph(page, `console-${name}-narrow`);
  await page.setViewportSize(wide);
}

test('a first visit leads from an empty server to an agent answering a customer', async ({
  page,
  emptyBed: { server, standin },
  browser,
}) => {
  await page.goto(`${server.url}/console`);
  await enter(page, 'a guess');
  await expect(field(page, 'Admin token')).toHaveAccessibleDescription(/isn’t the server’s admin token/);
  await inspect(page, 'sign-in');
  await enter(page, server.adminToken);

  await button(page, 'Add a workspace').click();
  await button(page, 'Save').click();
  await expect(field(page, 'Name')).toHaveAccessibleDescription('Fill this in.');
  await expect(field(page, 'Name')).toBeFocused();
  await fill(page, { Name: 'Harbour Supplies' });
  await inspect(page, 'workspace-form');
  await finish(page);

  const maya = { email: 'maya@example.com', password: 'a long enough one' };
  await button(page, 'Add a person').click();
  await fill(page, { Name: 'Maya Lind', 'E-mail address': maya.email, Password: 'short' });
  await button(page, 'Save').click();
  await expect(field(page, 'Password')).toHaveAccessibleDescription(/^Use at least 8 characters/);
  await page.keyboard.press('Escape');
  await button(page, 'Keep editing').click();
  await inspect(page, 'person-form');
  await fill(page, { Password: maya.password });
  await page.route('**/api/admin/memberships', (route) => route.abort(), { times: 1 });
  await button(page, 'Save').click();
  await expect(dialog(page).getByRole('alert')).toHaveText(/The server didn’t answer/);
  await finish(page);

  const bridge = standin.addBridge();
  await button(page, 'Add a channel').click();
  await inspect(page, 'channel-chooser');
  await page.getByRole('button', { name: /^Bridge/ }).click();
  await fill(page, {
    Name: 'Shop chat',
    'Address at the provider': '+442079460000',
    'Bridge address': bridge.url,
  });
  await button(page, 'Save').click();
  const secret = await field(page, 'Secret').inputValue();
  const webhook = await field(page, 'Webhook address').inputValue();
  const [serverUrl = '', channelId = ''] = webhook.split('/api/hooks/channels/');
  await inspect(page, 'secret');
  await finish(page, 'I have copied it');
  await expect(row(page, 'Shop chat is added.')).toBeVisible();
  await inspect(page, 'first-steps');

  bridge.join({ serverUrl, channelId, secret });
  await bridge.write(dana, 'Are you open today?');
  const baseURL = await field(page, 'Server address').inputValue();
  const phone = await browser.newPage({ baseURL, viewport: { width: 390, height: 844 } });
  await signIn(phone, maya);
  await inboxRow(phone, 'Are you open today?').click();
  await sendText(phone, 'Until six');
  await bridge.arrivals.waitFor(({ text }) => text === 'Until six');

  await page.reload();
  await expect(row(page, 'maya@example.com has signed in.')).toBeVisible();
  await go(page, 'Accounts');
  await button(page, 'Disable: Maya Lind').click();
  await finish(page, 'Disable');
  await expect(field(phone, 'Password')).toBeVisible();
  await phone.close();

  await button(page, 'Sign out').click();
  await page.reload();
  await expect(field(page, 'Admin token')).toBeVisible();
});

test('an administrator looks after people, channels, templates and numbers', async ({
  page,
  emptyBed: bed,
}) => {
  const { bridge, channel, members } = await bed.createWorkspace({
    name: 'Juniper Travel',
    members: { maya: 'agent', omar: 'support' },
  });
  const { maya } = members;
  await bridge.write(dana, 'Hello');
  bridge.failNext({ status: 422, errorCode: 'no_credit' });
  await maya.api.reply((await maya.api.conversationWith(dana.address)).id, 'A private reply');
  await page.goto(`${bed.server.url}/console/`);
  await enter(page, bed.server.adminToken);
  await expect(row(page, 'Juniper Travel')).toBeVisible();
  await inspect(page, 'workspaces');

  await test.step('accounts', async () => {
    await go(page, 'Accounts');
    await button(page, 'Add an account').click();
    await fill(page, { Name: 'Priya <b>Nair</b>', 'E-mail address': maya.email });
    await button(page, 'Save').click();
    await expect(field(page, 'E-mail address')).toHaveAccessibleDescription(
      'Another account has this address.',
    );
    await fill(page, { 'E-mail address': 'priya@example.com' });

    // Neither the Back button nor a token that has stopped working loses what was typed.
    await page.goBack();
    const refusal = { status: 401, json: { error: { code: 'unauthenticated', message: '' } } };
    await page.route('**/api/admin/users', (route) => route.fulfill(refusal), { times: 1 });
    await button(page, 'Save').click();
    await enter(page, bed.server.adminToken);
    await expect(field(page, 'Admin token')).toBeHidden();
    await finish(page);
    await go(page, 'Accounts');
    await expect(row(page, 'Priya <b>Nair</b>')).toContainText('No password');
    await inspect(page, 'accounts');

    await field(page, 'Search by name or e-mail address').fill('PRIYA@');
    await expect(page.getByRole('listitem')).toHaveCount(1);
    await page.getByRole('button', { name: /^Set password/ }).click();
    await fill(page, { Password: 'another long one' });
    await finish(page);
    await expect(row(page, 'Priya')).not.toContainText('No password');
    await page.getByRole('button', { name: /^Sign out everywhere/ }).click();
    await finish(page, 'Sign out everywhere');
  });

  await test.step('teams and members', async () => {
    await go(page, 'Workspaces');
    await go(page, 'Juniper Travel');
    await go(page, 'Teams');
    await button(page, 'Add a team').click();
    await fill(page, { Name: 'Billing' });
    await finish(page);
    await go(page, 'Members');
    await button(page, 'Add an existing account').click();
    await field(page, 'Account').selectOption('Priya <b>Nair</b> (priya@example.com)');
    await field(page, 'Role').selectOption('Partner');
    await field(page, 'Billing').check();
    await inspect(page, 'member-form');
    await finish(page);
    await expect(row(page, 'Priya')).toContainText(/Partner.*Billing/);
    await button(page, `Remove: ${members.omar.displayName}`).click();
    await finish(page, 'Remove');
    await expect(row(page, members.omar.email)).toContainText('Removed');
    await inspect(page, 'members');
    await go(page, 'Teams');
    await expect(row(page, 'Billing')).toContainText('1 member');
    await inspect(page, 'teams');
  });

  await test.step('templates and numbers', async () => {
    await go(page, 'Templates');
    await button(page, 'Add a template').click();
    await expect(field(page, 'Text')).toHaveAccessibleDescription(/^Write \{\{1\}\}, \{\{2\}\}/);
    await fill(page, { Name: 'booking_ready', Text: 'Hello {{1}}, your booking is ready.' });
    await finish(page);
    await expect(row(page, 'booking_ready')).toContainText(channel.displayName);
    await inspect(page, 'templates');

    await go(page, 'Numbers');
    await button(page, 'Add a number').click();
    await fill(page, { 'Phone number': '020 7946 0321' });
    await inspect(page, 'number-form');
    await button(page, 'Save').click();
    await expect(field(page, 'Secret')).toHaveValue(/^whsec_/);
    await finish(page, 'I have copied it');
    await button(page, 'Edit: +44 20 7946 0321').click();
    await field(page, 'Assigned to').selectOption(maya.id);
    await finish(page);
    await expect(row(page, '+44 20 7946 0321')).toContainText(maya.displayName);
    await inspect(page, 'numbers');
  });

  await test.step('failed deliveries', async () => {
    await go(page, 'Failed deliveries');
    await expect(row(page, 'no_credit')).toContainText(channel.displayName);
    await inspect(page, 'failures');
  });

  await test.step('channels', async () => {
    await go(page, 'Channels');
    await button(page, `Replace secret: ${channel.displayName}`).click();
    await button(dialog(page), 'Replace secret').click();
    bridge.join({
      serverUrl: bed.server.url,
      channelId: channel.id,
      secret: await field(page, 'Secret').inputValue(),
    });
    await finish(page, 'I have copied it');
    await bridge.write(dana, 'With the new secret');

    await button(page, `Delete: ${channel.displayName}`).click();
    await button(dialog(page), 'Delete').click();
    await expect(dialog(page).getByRole('alert')).toHaveText(/has conversations. Retire it instead/);
    await finish(page, 'Cancel');
    await button(page, `Retire: ${channel.displayName}`).click();
    await finish(page, 'Retire');
    await expect(row(page, channel.displayName)).toContainText('Retired');
  });

  await test.step('web chat and a mailbox', async () => {
    await button(page, 'Add a channel').click();
    await page.getByRole('button', { name: /^Web chat/ }).click();
    const sites = field(page, 'Sites that may embed it');
    await fill(page, { Name: 'Site chat' });
    await sites.fill('https://example.com\nexample.org/shop');
    await button(page, 'Save').click();
    await expect(sites).toHaveAccessibleDescription(/^Each site starts with https/);
    await sites.fill('https://example.com\nhttps://example.org');
    await button(page, 'Save').click();
    await expect(field(page, 'Snippet')).toHaveValue(/^<script src="http.*\/chat\//);
    await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
    await button(page, 'Copy: Snippet').click();
    await expect(dialog(page)).toContainText('Copied');
    expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
      await field(page, 'Snippet').inputValue(),
    );
    await inspect(page, 'snippet');
    await finish(page, 'Done');
    await expect(row(page, 'Site chat')).toContainText('https://example.org');

    const hangingUp = createServer((socket) => socket.destroy())
      .listen(0, '127.0.0.1')
      .unref();
    await once(hangingUp, 'listening');
    const host = `127.0.0.1:${(hangingUp.address() as AddressInfo).port}`;
    await button(page, 'Add a channel').click();
    await page.getByRole('button', { name: /^E-mail/ }).click();
    await fill(page, {
      Name: 'Help desk',
      'E-mail address': 'help@example.com',
      'Incoming server (IMAP)': `imap://${host}`,
      'Outgoing server (SMTP)': `smtp://${host}`,
      'User name': 'help',
      Password: 'its own password',
    });
    await button(page, 'Save').click();
    await expect(field(page, 'Incoming server (IMAP)')).toHaveAccessibleDescription(/can’t be reached/);
    await expect(field(page, 'Password')).toHaveValue('its own password');
    hangingUp.close();
    await inspect(page, 'mailbox-form');
    await button(page, 'Cancel').click();
    await finish(page, 'Discard');
    await inspect(page, 'channels');
  });

  await go(page, 'Audit trail');
  await expect(row(page, 'Channel retired')).toContainText('Juniper Travel');
  await inspect(page, 'audit');
  await field(page, 'Event').selectOption('Signed out everywhere');
  await expect(page.getByRole('listitem')).toHaveText([/priya@example.com/]);
});
