import type { Page } from '@playwright/test';
import { photograph } from '../support/screenshots';
import { signIn } from '../support/sign-in';
import { storedText } from '../support/stored';
import { expect, test } from '../support/test';

const DANA = { address: '+447700900123', name: 'Dana Fox' };
const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const dialogButton = (page: Page, name: string) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true });
const emailField = (page: Page) => page.getByRole('textbox', { name: 'Work e-mail' });
const passwordField = (page: Page) => page.getByLabel('Password', { exact: true });
const composer = (page: Page) => page.getByRole('textbox', { name: 'Message' });
const openSettings = (page: Page) => page.getByRole('tab', { name: 'Settings' }).click();

test('acceptance 1: the picker lists both workspaces, and the choice is remembered, offline too', async ({
  page,
  testbed,
  workspace,
}) => {
  const { maya } = workspace.members;
  const kestrel = await testbed.createWorkspace({ name: 'Kestrel Travel' });
  await testbed.addMember(kestrel.id, maya, 'support');
  await signIn(page, maya);
  await expect(button(page, /^Kestrel Travel, Support/)).toBeVisible();
  await workspace.bridge.write(DANA, 'Where is my order?');
  await expect(button(page, /^Harbour Homeware, Agent.*1 unread/)).toBeVisible();
  await photograph(page, 'workspace-picker');
  await button(page, /^Kestrel Travel/).click();
  await expect(page.getByText('No conversations yet')).toBeVisible();

  await button(page, 'Switch workspace').click();
  await expect(button(page, /^Harbour Homeware/)).toBeInViewport({ ratio: 1 });
  await photograph(page, 'workspace-sheet');
  await button(page, /^Harbour Homeware/).click();
  await expect.poll(() => storedText(page)).toContain('Where is my order?');

  // The page itself must still load, as an installed app would; only the server is out of reach.
  await page.route('**/api/**', (route) => route.abort());
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await page.reload();
  await expect(page.getByTestId('conversation')).toContainText('Dana Fox');
  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  await button(page, 'Switch workspace').click();
  await button(page, /^Kestrel Travel/).click();
  await expect(page.getByText('No conversations yet')).toBeVisible();
});

test('a switch carries over no row, search, scroll position or screen, even for one frame', async ({
  page,
  testbed,
  workspace,
}) => {
  const { maya } = workspace.members;
  const kestrel = await testbed.createWorkspace({ name: 'Kestrel Travel' });
  await testbed.addMember(kestrel.id, maya, 'agent');
  for (let count = 10; count < 26; count += 1) {
    await workspace.bridge.write({ address: `+4477009001${count}`, name: `Buyer ${count}` }, 'A lamp');
    await kestrel.bridge.write({ address: `+4477009002${count}`, name: `Flyer ${count}` }, 'A seat');
  }
  const rows = page.getByTestId('conversation');
  const search = page.getByRole('searchbox');
  async function switchTo(name: RegExp) {
    await button(page, 'Switch workspace').click();
    await button(page, name).click();
    await expect(page.getByRole('dialog')).toBeHidden();
  }
  await signIn(page, maya);
  await button(page, /^Harbour/).click();
  await page.getByRole('tab', { name: 'Contacts' }).click();
  await expect(button(page, /Buyer 10/)).toBeVisible();
  await page.getByRole('tab', { name: /^Inbox/ }).click();
  await search.fill('lamp');
  const watch = await page.evaluateHandle(() => {
    const seen = { mixed: false };
    new MutationObserver(() => {
      const shown = document.getElementById('root')!.textContent;
      seen.mixed ||= shown.includes('Kestrel') && /Buyer|lamp/.test(shown);
    }).observe(document.body, { subtree: true, childList: true, characterData: true });
    return seen;
  });
  await switchTo(/^Kestrel/);
  await expect(rows.filter({ hasText: 'Flyer 25' })).toBeInViewport();
  await expect(search).toHaveValue('');
  expect(await watch.jsonValue()).toEqual({ mixed: false });

  await rows.filter({ hasText: 'Flyer 25' }).hover();
  await page.mouse.wheel(0, 2000);
  await expect(rows.filter({ hasText: 'Flyer 10' })).toBeInViewport();
  await switchTo(/^Harbour/);
  await expect(rows.filter({ hasText: 'Buyer 25' })).toBeInViewport();
  await expect(page.locator('#root')).not.toContainText('Flyer');

  await rows.filter({ hasText: 'Buyer 25' }).click();
  await expect(composer(page)).toBeVisible();
  await testbed.admin.setMembership({
    workspaceId: workspace.id,
    userId: maya.id,
    role: 'agent',
    active: false,
  });
  await expect(rows.filter({ hasText: 'Flyer 25' })).toBeInViewport();
  await expect(page.locator('#root')).not.toContainText('Buyer');
});

test('acceptance 12: a deleted account cannot sign in again', async ({ page, workspace }) => {
  const { maya } = workspace.members;
  await signIn(page, maya);
  await openSettings(page);
  await button(page, 'Delete My Account').click();
  await expect(dialogButton(page, 'Delete')).toBeDisabled();
  await page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill('delete');
  await photograph(page, 'delete-account');
  await dialogButton(page, 'Delete').click();
  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  expect(await storedText(page)).not.toContain(maya.email);
  await emailField(page).fill(maya.email);
  await passwordField(page).fill(maya.password);
  await button(page, 'Sign in').click();
  await expect(page.getByText('Wrong e-mail or password.')).toBeVisible();
});

test('the form explains each refusal, and a locked password leaves the e-mail code open', async ({
  page,
  context,
  testbed,
  workspace,
}) => {
  const { maya, omar } = workspace.members;
  await page.goto('/');
  await expect(button(page, 'E-mail me a code instead')).toBeVisible();
  await photograph(page, 'sign-in');
  await emailField(page).fill('omar');
  await button(page, 'Sign in').click();
  await expect(page.getByText('Enter an address like')).toBeVisible();

  await testbed.admin.changeUser(omar.id, { disabled: true });
  await emailField(page).fill(omar.email);
  await passwordField(page).fill(omar.password);
  await context.setOffline(true);
  await expect(page.getByText('Signing in needs a connection.')).toBeVisible();
  await expect(button(page, 'Sign in')).toBeDisabled();
  await photograph(page, 'sign-in-offline');
  await context.setOffline(false);
  await button(page, 'Sign in').click();
  await expect(page.getByText('Account disabled – contact your administrator.')).toBeVisible();

  const wrong = { email: maya.email, password: 'not the password' };
  for (let tries = 0; tries < 10; tries += 1) await page.request.post('/api/auth/login', { data: wrong });
  await emailField(page).fill(maya.email);
  await passwordField(page).press('Enter');
  await expect(page.getByText(/Try again in \d+ min/)).toBeVisible();
  await expect(button(page, 'Sign in')).toBeDisabled();
  await photograph(page, 'sign-in-wait');

  await button(page, 'E-mail me a code instead').click();
  const mail = await testbed.standin.mail.waitFor(({ to }) => to.includes(maya.email));
  const code = /\d{6}/.exec(mail.text)![0];
  const boxes = page.getByRole('textbox', { name: '6-digit code' });
  await boxes.fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByText('That code is wrong or has expired.')).toBeVisible();
  await expect(page.getByText(/Resend code in/)).toBeVisible();
  await boxes.pressSequentially('4827');
  await photograph(page, 'sign-in-code');
  await boxes.fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await expect(page.getByText('No conversations yet')).toBeVisible();
});

test('an expired sign-in comes back to the same conversation, with its draft and queue, even after a restart', async ({
  page,
  context,
  workspace,
}) => {
  const { maya } = workspace.members;
  await workspace.bridge.write(DANA, 'Where is my order?');
  await signIn(page, maya);
  await page.getByTestId('conversation').click();
  await expect(page.getByTestId('message')).toHaveCount(1);
  await context.setOffline(true);
  await composer(page).fill('It left today');
  await button(page, 'Send').click();
  await composer(page).fill('One more thing');

  const refusal = (code: string) => ({ status: 401, json: { error: { code, message: code } } });
  await page.route('**/api/messages', (route) => route.fulfill(refusal('unauthenticated')));
  await page.route('**/api/auth/refresh', (route) => route.fulfill(refusal('session_expired')));
  await context.setOffline(false);
  await expect(page.getByText('Your sign-in has expired.')).toBeVisible();
  await page.unrouteAll();
  await expect.poll(() => storedText(page)).toContain('screens');
  await page.reload();
  await passwordField(page).fill(maya.password);
  await button(page, 'Sign in').click();
  await expect(composer(page)).toHaveValue('One more thing');
  await workspace.bridge.arrivals.waitFor(({ text }) => text === 'It left today');
});

test('a device signed out from another drops what it had cached, in every tab', async ({
  page,
  context,
  openPhone,
  workspace,
}) => {
  const { maya } = workspace.members;
  await workspace.bridge.write(DANA, 'Where is my order?');
  await signIn(page, maya);
  await expect.poll(() => storedText(page)).toContain('Dana Fox');
  const tab = await context.newPage();
  await tab.goto('/');
  await expect(tab.getByTestId('conversation')).toBeVisible();

  const other = await openPhone();
  await signIn(other, maya);
  await openSettings(other);
  await expect(other.getByText('This device')).toBeVisible();
  await photograph(other, 'settings');
  await button(other, /^Sign out Browser/).click();
  await dialogButton(other, 'Sign out').click();
  for (const ended of [page, tab])
    await expect(ended.getByText('You were signed out on this device.')).toBeVisible();
  expect(await storedText(page)).not.toContain('Dana Fox');
});

test('a partner loses a reassigned conversation, then the workspace, but never their own words', async ({
  page,
  testbed,
  workspace,
}) => {
  const { omar, priya } = workspace.members;
  await workspace.bridge.write(DANA, 'Where is my order?');
  const { id } = await omar.api.conversationWith(DANA.address);
  await omar.api.changeConversation(id, { assigneeId: priya.id });
  await signIn(page, priya);
  await page.getByTestId('conversation').click();
  await composer(page).fill('Let me check with the depot');
  await expect.poll(() => storedText(page)).toContain('Where is my order?');
  await omar.api.changeConversation(id, { assigneeId: omar.id });
  await expect(page.getByText('This conversation isn’t available')).toBeVisible();
  await expect.poll(() => storedText(page)).not.toContain('Where is my order?');

  await testbed.admin.setMembership({
    workspaceId: workspace.id,
    userId: priya.id,
    role: 'partner',
    active: false,
  });
  await expect(page.getByRole('heading', { name: 'Ask your administrator' })).toBeVisible();
  await photograph(page, 'no-workspace');
  await button(page, /^Unsent/).click();
  await expect(page.getByText('Let me check with the depot')).toBeInViewport({ ratio: 1 });
  await photograph(page, 'unsent');
  await button(page, 'Close').click();
  await button(page, 'Sign out').click();
  await expect(page.getByText('1 unsent message or draft on this device will be deleted')).toBeVisible();
  await dialogButton(page, 'Sign out').click();
  await expect(passwordField(page)).toBeVisible();
  expect(await storedText(page)).not.toContain('depot');
});
