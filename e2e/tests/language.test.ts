import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Locator } from '@playwright/test';
import { repoRoot } from '@staff-messaging/testbed';
import { bubble, button, composer, inboxRow } from '../support/inbox';
import { photograph } from '../support/screenshots';
import { signIn } from '../support/sign-in';
import { expect, test } from '../support/test';

const catalogue = (path: string) => JSON.parse(readFileSync(join(repoRoot, path), 'utf8'));
const ar = catalogue('app/src/i18n/ar.json');
const leftOf = async (part: Locator) => (await part.boundingBox())!.x;

test('acceptance 11: Arabic turns the app right-to-left, translates it, and is kept after a restart', async ({
  page,
  workspace,
}) => {
  const { omar } = workspace.members;
  const fetched = new Set<string>();
  page.on('request', (request) => {
    const [, name] = /\/js\/web\/([a-z]{2,3}(?:-[A-Z]\w+)?)-\w{32}\.js/.exec(request.url()) ?? [];
    if (name) fetched.add(name);
  });
  const tab = (name: string) => page.getByRole('tab', { name });
  await workspace.bridge.write({ address: '+447700900123', name: 'Dana Fox' }, 'Is it ready?');
  await signIn(page, omar);
  await inboxRow(page, 'Dana Fox').click();
  await composer(page).fill('Half a thought');
  await button(page, 'Back').click();

  await tab('Settings').click();
  await page.getByRole('button', { name: /Language/ }).click();
  const languages = page.getByRole('radiogroup', { name: 'Language' }).getByRole('radio');
  await page.getByPlaceholder('Search languages').fill('cestina');
  await expect(languages).toHaveText([/Czech/]);
  await page.getByPlaceholder('Search languages').fill('arab');
  await expect(languages).toHaveText([/العربية/]);
  await languages.click();
  await expect(page.getByRole('heading', { name: ar.common.tabs.settings })).toBeVisible();
  await expect.poll(() => omar.api.get('/me')).toMatchObject({ locale: 'ar' });

  await page.reload();
  await expect(page.locator('html')).toHaveAttribute('lang', 'ar');
  expect(await leftOf(tab(ar.common.tabs.inbox))).toBeGreaterThan(await leftOf(tab(ar.common.tabs.settings)));
  await inboxRow(page, 'Dana Fox').click();
  await expect(page.getByRole('textbox', { name: ar.thread.message })).toHaveValue('Half a thought');
  await expect(bubble(page, 'Is it ready?').getByText('Is it ready?')).toHaveCSS('direction', 'ltr');
  expect(await leftOf(button(page, ar.common.back))).toBeGreaterThan(
    await leftOf(button(page, ar.common.send)),
  );
  await photograph(page, 'thread-arabic');
  expect([...fetched]).toEqual(['ar']);
});

test.describe('on an Egyptian phone', () => {
  test.use({ locale: 'ar-EG' });

  test('signing in and its e-mail are in Arabic, until another language is chosen', async ({
    page,
    workspace,
    testbed,
  }) => {
    const { email } = workspace.members.maya;
    await page.goto('/');
    await page.getByRole('textbox', { name: ar.signIn.email }).fill(email);
    await button(page, ar.signIn.useCode).click();
    const { subject } = await testbed.standin.mail.waitFor(({ to }) => to.includes(email));
    expect(subject).toBe(catalogue('server/src/mail/catalogues/ar.json').signInCode.subject);

    await button(page, ar.common.back).click();
    await page.getByRole('button', { name: /العربية/ }).click();
    await page.getByPlaceholder(ar.language.search).fill('engl');
    await page.getByRole('radio', { name: 'English' }).click();
    await expect(page.getByRole('textbox', { name: 'Work e-mail' })).toHaveValue(email);
    await page.reload();
    await expect(button(page, 'Language: English')).toBeVisible();
  });
});
