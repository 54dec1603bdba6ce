import type { Page } from '@playwright/test';
import { button, composer, inboxRow } from '../support/inbox';
import { photograph } from '../support/screenshots';
import { signIn } from '../support/sign-in';
import { expect, test } from '../support/test';

const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
const row = (page: Page, name: RegExp) => page.getByRole('button', { name });
const openTab = (page: Page, name: RegExp) => page.getByRole('tab', { name }).click();

test('acceptance 10: a new quick reply is suggested for "/tha" and inserted, offline too', async ({
  page,
  context,
  workspace,
}) => {
  const { maya, omar } = workspace.members;
  await omar.api.post('/quick-replies', {
    workspaceId: workspace.id,
    shortcut: 'hours',
    text: 'Nine to five.',
    shared: true,
  });
  await workspace.bridge.write({ address: '+447700900123', name: 'Dana Fox' }, 'Hello');
  await signIn(page, maya);
  await openTab(page, /Settings/);
  await row(page, /New quick reply/).click();
  await field(page, 'Shortcut').fill('thanks!');
  await field(page, 'Text').fill('Thanks for getting in touch.');
  await button(page, 'Save').click();
  await expect(page.getByText(/Use 2 to 20 letters/)).toBeVisible();
  await field(page, 'Shortcut').fill('/thanks');
  await button(page, 'Save').click();
  await expect(row(page, /thanks/)).toBeVisible();
  await expect(row(page, /New label/)).toBeHidden();

  await openTab(page, /Inbox/);
  await inboxRow(page, 'Dana Fox').click();
  await context.setOffline(true);
  const suggestions = page.getByRole('group', { name: 'Quick replies' });
  await composer(page).fill('/');
  await expect(suggestions).toContainText('/hours');
  await photograph(page, 'quick-replies');
  await composer(page).pressSequentially('tha');
  await expect(suggestions).not.toContainText('/hours');
  await suggestions.getByText('Thanks for getting').click();
  await expect(composer(page)).toHaveValue('Thanks for getting in touch.');
  await expect(suggestions).toBeHidden();
});

test('support changes their profile, and creates, renames and deletes a label', async ({
  page,
  workspace,
}) => {
  const { omar } = workspace.members;
  await omar.api.createLabel({ name: 'Urgent', color: '#ef4444' });
  await signIn(page, omar);
  await openTab(page, /Settings/);
  await row(page, /^Name/).click();
  await field(page, 'Name').fill('Omar H');
  await button(page, 'Save').click();
  await openTab(page, /Away/);
  await page.getByRole('switch', { name: 'Calls' }).click();
  await expect
    .poll(() => omar.api.get('/me'))
    .toMatchObject({ displayName: 'Omar H', availability: 'away', notifyCalls: false });
  await photograph(page, 'preferences');

  await row(page, /New label/).click();
  await field(page, 'Name').fill('urgent');
  await button(page, 'Save').click();
  await expect(page.getByText('This already exists.')).toBeVisible();
  await field(page, 'Name').fill('Refund');
  await button(page, 'Save').click();
  await button(page, 'Refund').click();
  await field(page, 'Name').fill('Returns');
  await button(page, 'Save').click();
  await button(page, 'Returns').click();
  await button(page, 'Delete').click();
  await button(page.getByLabel('Delete Returns?').first(), 'Delete').click();
  await expect(page.getByText(/Returns/)).toHaveCount(0);
  await expect(button(page, 'Urgent')).toBeVisible();
});
