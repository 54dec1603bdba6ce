import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { photograph } from '../support/screenshots';
import { signIn } from '../support/sign-in';
import { expect, test } from '../support/test';

const SHEET = `Spring customers
Name;Mobile;E-mail;Trades as;Tags
Ben Whitlock;07700 900212;ben@example.com;Whitlock Joinery;Trade
Chloe Danvers;4,47701E+11;chloe@example.com;Danvers Textiles;Supplier
D. Fox;+1 555 0100;dana@example.com;;VIP
=1+1;07700 900213;;;
`;

async function openFromMenu(page: Page, name: string) {
  await page.getByRole('button', { name: 'More options' }).click();
  await page.getByRole('button', { name }).click();
}

async function chooseFile(page: Page, name: string, content: string) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a file' }).click();
  await (await chooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}

test('contacts are previewed, mapped, imported and exported', async ({ page, workspace }) => {
  const { omar } = workspace.members;
  await omar.api.post('/contacts', { workspaceId: workspace.id, name: 'Dana Fox', phones: ['+15550100'] });
  await page.addInitScript(() => {
    const people = [
      { name: ['Isla MacLeod'], tel: ['07700 900389'], email: [] },
      { name: ['Mum'], tel: ['07700 900390'], email: [] },
    ];
    Object.defineProperty(navigator, 'contacts', { value: { select: async () => people } });
  });
  await signIn(page, omar);
  await page.getByRole('tab', { name: 'Contacts' }).click();
  await openFromMenu(page, 'Import contacts');

  await chooseFile(page, 'invoice.pdf', '%PDF-1.7');
  await expect(page.getByText('This isn’t a vCard, CSV or Excel (.xlsx) file.')).toBeVisible();
  await photograph(page, 'import-source');

  await chooseFile(page, 'customers.csv', SHEET);
  await page.getByRole('button', { name: '1 column wasn’t recognised' }).click();
  await page.getByRole('button', { name: 'Trades as' }).click();
  await page.getByRole('radio', { name: 'Company' }).click();
  await expect(page.getByRole('radio')).toHaveCount(0);
  await photograph(page, 'import-columns');
  await page.getByRole('button', { name: 'Update preview' }).click();
  await expect(page.getByText('ben@example.com · Whitlock Joinery')).toBeVisible();
  await expect(page.getByText('A spreadsheet rounded the number')).toBeVisible();
  await photograph(page, 'import-preview');
  await page.getByRole('tab', { name: '1 Duplicates' }).click();
  await expect(page.getByText('Already saved as Dana Fox')).toBeVisible();
  await expect(page.getByText('Would have added: dana@example.com · VIP')).toBeVisible();

  await page.getByRole('button', { name: 'Import 3 contacts' }).click();
  await expect(page.getByText('3 contacts imported')).toBeVisible();
  await photograph(page, 'import-result');
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByText('Ben Whitlock')).toBeVisible();

  await openFromMenu(page, 'Import contacts');
  await page.getByRole('button', { name: 'Address book' }).click();
  await page.getByRole('checkbox', { name: 'Isla MacLeod' }).click();
  await photograph(page, 'import-address-book');
  await page.getByRole('button', { name: 'Preview 1 person' }).click();
  await page.getByRole('button', { name: 'Import 1 contact' }).click();
  await page.getByRole('button', { name: 'Done' }).click();

  await openFromMenu(page, 'Export contacts');
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Spreadsheet (CSV)' }).click();
  const exported = await readFile(await (await download).path(), 'utf8');
  expect(exported.split('\r\n').map((line) => line.split(',')[0])).toEqual([
    '\ufeff"Name"',
    '"Ben Whitlock"',
    '"Chloe Danvers"',
    '"Dana Fox"',
    '"Isla MacLeod"',
    `"'=1+1"`,
    '',
  ]);
});
