import { expect, type Page } from '@playwright/test';
import type { Credentials } from '@staff-messaging/testbed';

/** Opens the app and signs in by password. Returns once the form has given way to the next screen. */
export async function signIn(page: Page, { email, password }: Credentials): Promise<void> {
  await page.goto('/');
  const passwordField = page.getByLabel('Password', { exact: true });
  await page.getByRole('textbox', { name: /e-mail/i }).fill(email);
  await passwordField.fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await expect(passwordField).toBeHidden();
}
