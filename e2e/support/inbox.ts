import type { Locator, Page } from '@playwright/test';

export const inboxRows = (page: Page) => page.getByTestId('conversation');
export const inboxRow = (page: Page, text: string) => inboxRows(page).filter({ hasText: text });
export const bubble = (page: Page, text: string) => page.getByTestId('message').filter({ hasText: text });
export const tick = (message: Locator, name: 'Queued' | 'Sent' | 'Delivered' | 'Read') =>
  message.getByRole('img', { name });
export const composer = (page: Page) => page.getByRole('textbox', { name: 'Message', exact: true });
export const button = (within: Page | Locator, name: string) =>
  within.getByRole('button', { name, exact: true });

export async function sendText(page: Page, text: string): Promise<void> {
  await composer(page).fill(text);
  await button(page, 'Send').click();
}
