import type { Page } from '@playwright/test';
import type { Contact } from '@staff-messaging/contract/contacts';
import type { TestWorkspace } from '@staff-messaging/testbed';
import { button } from '../support/inbox';
import { photograph } from '../support/screenshots';
import { signIn } from '../support/sign-in';
import { expect, test } from '../support/test';

type Workspace = TestWorkspace<'maya' | 'omar'>;

const add = ({ id, members }: Workspace, name: string, fields = {}) =>
  members.omar.api.post<Contact>('/contacts', { workspaceId: id, name, ...fields });
const row = (page: Page, name: string) => page.getByRole('button', { name });
const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
const shown = (page: Page, text: string) => page.getByText(text).filter({ visible: true });
const dialog = (page: Page) => page.getByRole('dialog').last();

async function openContacts(page: Page, { members }: Workspace) {
  await signIn(page, members.maya);
  await page.getByRole('tab', { name: 'Contacts' }).click();
}

async function openMenu(page: Page, item: string) {
  await button(page, 'More options').click();
  await button(page, item).click();
}

/** The page itself taps, since the offer lasts only seconds and a busy machine could miss it. */
function undoOnceShown(page: Page, text: string) {
  return page.waitForFunction((awaited) => {
    const undo = document.querySelector<HTMLElement>('[role=alert] [role=button]');
    const due = undo?.textContent === 'Undo' && document.body.innerText.includes(awaited);
    if (due) undo.click();
    return due;
  }, text);
}

async function addInventedPeople(workspace: Workspace) {
  const people = [
    ['Aisha Karim', null, 'Lead'],
    ['Amara Okafor', null, 'VIP', 'Trade'],
    ['Ben Whitlock', 'Whitlock Joinery', 'Trade'],
    ['Bianca Moretti', null],
    ['Callum Reid', null, 'Lead'],
    ['Chloe Danvers', 'Danvers Textiles', 'Supplier'],
    ['Éric Moreau', null, 'VIP'],
    ...'DFGHJKLMNPRSTWZЖ'.split('').map((letter) => [`${letter}. Example`, null]),
  ];
  for (const [n, [name, company, ...tags]] of people.entries())
    await add(workspace, name!, { company, tags, phones: [`+447700900${122 + n}`] });
}

test('acceptance 7: a number that another contact has blocks saving, with a link to them', async ({
  page,
  workspace,
}) => {
  await add(workspace, 'Amara Okafor', { phones: ['+447700900123'] });
  await openContacts(page, workspace);
  await button(page, 'Add contact').first().click();
  await button(page, 'Save').click();
  await expect(shown(page, 'Fill this in.')).toBeVisible();
  await field(page, 'Name').fill('Ben Whitlock');
  await field(page, 'Phone number 1').pressSequentially('+447700900123');
  await expect(field(page, 'Phone number 1')).toHaveValue('7700 900123');
  await expect(shown(page, 'This number already belongs to another contact.')).toBeVisible();
  await expect(button(page, 'Save')).toBeDisabled();
  await photograph(page, 'contact-duplicate');

  await page.getByRole('link', { name: 'Amara Okafor' }).click();
  await expect(page.getByRole('heading', { name: 'Amara Okafor' })).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();

  await field(page, 'Phone number 1').fill('06 12 34 56 78');
  await button(page, 'Country code +44').click();
  await dialog(page).getByRole('searchbox').fill('franc');
  await row(page, 'France').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Ben Whitlock' })).toBeVisible();
  await expect(shown(page, '+33 6 12 34 56 78').last()).toBeVisible();
});

test('search, tags and the index rail work, also offline', async ({ page, context, workspace }) => {
  await addInventedPeople(workspace);
  await openContacts(page, workspace);
  await expect(row(page, 'Aisha Karim')).toBeVisible();
  await photograph(page, 'contacts');

  const rail = (await page.getByRole('slider', { name: 'Jump to letter' }).boundingBox())!;
  await page.mouse.move(rail.x + 30, rail.y + 5);
  await page.mouse.down();
  await page.mouse.move(rail.x + 30, rail.y + rail.height - 2, { steps: 8 });
  await expect(row(page, 'Ж. Example')).toBeInViewport();
  await photograph(page, 'contacts-rail');
  await page.mouse.up();

  const search = page.getByRole('searchbox', { name: 'Search name, phone or e-mail' });
  await search.fill('whitlcok');
  await expect(shown(page, 'Similar spellings')).toBeVisible();
  await expect(row(page, 'Ben Whitlock')).toBeVisible();
  await photograph(page, 'contacts-near');
  await button(page, 'Add “whitlcok”').click();
  await expect(field(page, 'Name')).toHaveValue('whitlcok');
  await button(page, 'Close').click();

  await context.setOffline(true);
  await expect(button(page, 'Add contact')).toBeDisabled();
  await search.fill('07700 900123');
  await expect(row(page, 'Amara Okafor')).toBeVisible();
  await search.fill('more');
  await expect(row(page, 'Bianca Moretti')).toBeVisible();
  await photograph(page, 'contacts-search');
  await button(page, 'VIP 1').click();
  await expect(row(page, 'Bianca Moretti')).toBeHidden();
  await row(page, 'Éric Moreau').click();
  await expect(shown(page, 'Main number')).toBeVisible();
  await expect(button(page, 'Edit')).toBeDisabled();
});

test('a tag that is too rare for a chip is found by typing', async ({ page, workspace }) => {
  for (const name of ['Ann', 'Bo'])
    await add(workspace, `${name} Lee`, { tags: Array.from({ length: 25 }, (_, n) => `${name} ${n}`) });
  await add(workspace, 'Cy Lee', { tags: ['Wholesale'] });
  await openContacts(page, workspace);
  await button(page, 'Tags').click();
  await field(page, 'Tag name').fill('whole');
  await button(dialog(page), 'Wholesale').click();
  await expect(row(page, 'Ann Lee')).toBeHidden();
  await expect(row(page, 'Cy Lee')).toBeVisible();
});

test('many contacts are tagged, deleted and brought back, and a tag is renamed everywhere', async ({
  page,
  workspace,
}) => {
  await addInventedPeople(workspace);
  await openContacts(page, workspace);
  await row(page, 'Aisha Karim').hover();
  await page.mouse.down();
  await expect(shown(page, '1 selected')).toBeVisible();
  await page.mouse.up();
  for (const name of ['Amara Okafor', 'Ben Whitlock']) await page.getByRole('checkbox', { name }).click();
  await expect(page.getByPlaceholder('Search name, phone').or(page.getByRole('slider'))).toHaveCount(0);
  await button(page, 'Trade 2 of 3').click();
  await photograph(page, 'contacts-select');
  await button(page, 'Add Trade to 1 contact').click();
  await expect(button(page, 'Remove Trade from 3 contacts')).toBeVisible();

  await button(page, 'Delete').click();
  await Promise.all([undoOnceShown(page, '20 in'), button(dialog(page), 'Delete').click()]);
  await expect(button(page, 'Trade 3')).toBeVisible();

  await row(page, 'Bianca Moretti').click();
  await button(page, 'Edit').click();
  await button(page, 'Delete contact').click();
  await button(dialog(page), 'Delete').click();
  await openMenu(page, 'Recently deleted');
  await button(page, 'Restore Bianca Moretti').click();
  await expect(shown(page, 'Nothing deleted recently')).toBeVisible();
  await button(page, 'Back').click();

  await openMenu(page, 'Manage tags');
  await button(page, 'Trade 3 contacts').click();
  await field(page, 'Tag name').fill('vip');
  await button(page, 'Save').click();
  await expect(page.getByRole('button', { name: /^vip 4 contacts/i })).toBeVisible();
});

test('duplicates are merged without loss, and a colleague’s edit keeps what was typed', async ({
  page,
  workspace,
}) => {
  const { api } = workspace.members.omar;
  const email = 'dana@foxinteriors.example';
  const { id } = await add(workspace, 'Dana Fox', {
    email,
    phones: ['+15550100'],
    tags: ['VIP'],
    notes: 'Mornings.',
  });
  await add(workspace, 'Mrs Fox', { email, phones: ['+447700900123'], tags: ['Trade'], notes: 'Side door.' });
  await openContacts(page, workspace);
  await openMenu(page, 'Possible duplicates');
  await photograph(page, 'contacts-duplicates');
  await button(page, 'Review').click();
  await expect(field(page, 'Notes')).toHaveValue('Mornings.\n\nSide door.\nMrs Fox');
  await photograph(page, 'contact-merge');
  await button(page, 'Merge contacts').click();
  await expect(shown(page, 'No duplicates found')).toBeVisible();
  // Held while the toast slides in over it.
  await button(page, 'Back').click({ delay: 600 });

  await row(page, 'Dana Fox').click();
  await button(page, 'Edit').click();
  await field(page, 'Name').fill('Dana J. Fox');
  const read = () => api.get<Contact>(`/contacts/${id}`);
  await api.put(`/contacts/${id}`, { ...(await read()), name: 'D. Fox', company: 'Fox Interiors' });
  await button(page, 'Save').click();
  await expect(button(page, 'Use theirs')).toBeVisible();
  await expect(field(page, 'Name')).toHaveValue('Dana J. Fox');
  await photograph(page, 'contact-conflict');
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Dana J. Fox' })).toBeVisible();
  expect(await read()).toMatchObject({
    company: 'Fox Interiors',
    phones: ['+15550100', '+447700900123'],
    tags: ['VIP', 'Trade'],
  });
});

test('Message starts a conversation with a template, which then shows in the history', async ({
  page,
  testbed,
  workspace,
}) => {
  const body = 'Hello from the shop.';
  await testbed.admin.createTemplate({
    channelId: workspace.channel.id,
    name: 'greeting',
    language: 'en',
    body,
  });
  const details = { company: 'Fox Interiors', email: 'dana@foxinteriors.example', tags: ['VIP', 'Trade'] };
  await add(workspace, 'Dana Fox', {
    ...details,
    phones: ['+15550100'],
    notes: 'Prefers morning deliveries.',
  });
  await openContacts(page, workspace);
  await row(page, 'Dana Fox').click();
  await button(page, 'Message').click();
  await row(page, workspace.channel.displayName).click();
  await dialog(page).getByText(body).click();
  await button(page, 'Send template').click();
  expect((await workspace.bridge.arrivals.waitFor(({ kind }) => kind === 'template')).to).toBe('+15550100');
  await button(page, 'Back').click();
  await expect(row(page, 'Chat · Open')).toContainText(body);
  await photograph(page, 'contact');
});
