import { bubble, button, composer, inboxRow, inboxRows } from '../support/inbox';
import { photograph } from '../support/screenshots';
import { signIn } from '../support/sign-in';
import { expect, test } from '../support/test';

const dana = { address: '+447700900123', name: 'Dana Fox' };
const mei = { address: '+447700900456', name: 'Mei Tanaka' };

test('acceptance 2: a message from a new number opens a conversation with unread 1 and a contact', async ({
  page,
  workspace,
}) => {
  const { maya } = workspace.members;
  await signIn(page, maya);
  await expect(page.getByText('No conversations yet')).toBeVisible();
  await photograph(page, 'inbox-empty');

  await workspace.bridge.write(dana, 'Is my order on its way?');
  const row = inboxRow(page, 'Is my order on its way?');
  await expect(row).toHaveAccessibleName(/^Dana Fox, 1 unread/);
  await expect(page.getByRole('tab', { name: 'Inbox, 1 unread' })).toBeVisible();
  expect(await maya.api.inbox()).toMatchObject([
    { status: 'open', unreadCount: 1, contact: { name: dana.name, phones: [dana.address] } },
  ]);

  await row.click();
  await expect.poll(async () => (await maya.api.conversationWith(dana.address)).unreadCount).toBe(0);
  await composer(page).fill('Let me check');
  await button(page, 'Back').click();
  await expect(inboxRow(page, dana.name)).toHaveAccessibleName(/^Dana Fox, Draft, Let me check/);
  await expect(page.getByRole('tab', { name: 'Inbox', exact: true })).toBeVisible();

  await page.reload();
  await inboxRow(page, dana.name).click();
  await expect(composer(page)).toHaveValue('Let me check');
});

test('acceptance 9: a partner sees a conversation only while it is theirs', async ({ page, workspace }) => {
  const { omar, priya } = workspace.members;
  await workspace.bridge.write(dana, 'For the staff');
  await signIn(page, priya);
  await expect(page.getByText('No conversations yet')).toBeVisible();

  await workspace.bridge.write(mei, 'For the partner');
  const { id } = await omar.api.conversationWith(mei.address);
  await omar.api.changeConversation(id, { assigneeId: priya.id });
  await expect(inboxRows(page)).toHaveText([/For the partner/]);

  await inboxRow(page, mei.name).click();
  await expect(bubble(page, 'For the partner')).toBeVisible();
  await omar.api.changeConversation(id, { assigneeId: omar.id });
  await expect(page.getByText('This conversation isn’t available')).toBeVisible();
  await expect(page.getByText('For the partner')).toHaveCount(0);
  await button(page, 'Back').click();
  await expect(page.getByText('No conversations yet')).toBeVisible();
});

test('labels, assignment and status set in a conversation drive the tabs and filters', async ({
  page,
  workspace,
  testbed,
}) => {
  const { maya, omar } = workspace.members;
  const sms = await testbed.addChannel(workspace.id, 'sms', 'Shop texts');
  const team = await testbed.admin.createTeam({ workspaceId: workspace.id, name: 'Couriers' });
  await omar.api.createLabel({ name: 'Refund', color: '#f59e0b' });
  await omar.api.createLabel({ name: 'Urgent', color: '#ef4444' });
  await workspace.bridge.write(dana, 'The lamp is cracked');
  await sms.bridge.write(mei, 'Are you open today?');
  await signIn(page, maya);
  await inboxRow(page, dana.name).click();

  const sheet = page.getByRole('dialog');
  await button(page, 'Labels').click();
  await sheet.getByRole('checkbox', { name: 'Refund' }).click();
  await sheet.getByRole('checkbox', { name: 'Urgent' }).click();
  await button(sheet, 'Done').click();
  await button(page, 'Assign').click();
  await sheet.getByRole('radio', { name: /Maya \(you\)/ }).click();
  await button(page, 'Assign').click();
  await expect(sheet.getByRole('radio', { name: /Maya \(you\)/ })).toBeChecked();
  await photograph(page, 'assign');
  await sheet.getByRole('tab', { name: 'Team' }).click();
  await sheet.getByRole('radio', { name: 'Couriers' }).click();
  await button(page, 'Status: Open').click();
  await sheet.getByRole('radio', { name: 'Pending' }).click();
  await expect(button(page, 'Status: Pending')).toBeVisible();
  await expect
    .poll(() => maya.api.conversationWith(dana.address))
    .toMatchObject({ status: 'pending', assigneeId: maya.id, teamId: team.id, labelIds: { length: 2 } });
  await button(page, 'Back').click();

  for (const [tab, names] of [
    ['Mine', [dana]],
    ['Unassigned', [mei]],
    ['Labelled', [dana]],
  ] as const) {
    await page.getByRole('tab', { name: tab }).click();
    await expect(inboxRows(page)).toContainText(names.map(({ name }) => name));
    await expect(inboxRows(page)).toHaveCount(1);
  }
  await page.getByRole('tab', { name: 'All', exact: true }).click();
  for (const [filter, { name }] of [
    ['Pending', dana],
    ['Shop texts', mei],
    ['Refund', dana],
  ] as const) {
    await expect(inboxRows(page)).toHaveCount(2);
    await button(page, 'Filters').click();
    await button(sheet, filter).click();
    await photograph(page, 'inbox-filters');
    await button(sheet, 'Done').click();
    await expect(inboxRows(page)).toHaveText([new RegExp(name)]);
    await button(page, `Remove the filter ${filter}`).click();
  }

  // An agent may not take what is a colleague's.
  await omar.api.reply((await omar.api.conversationWith(mei.address)).id, 'Until six.');
  await inboxRow(page, 'Until six.').click();
  await button(page, 'Assign').click();
  await expect(sheet.getByRole('radio', { name: /Maya \(you\)/ })).toBeDisabled();
});

test('the inbox pages, a search opens at the message found, and history loads on scrolling', async ({
  page,
  workspace,
}) => {
  const { bridge } = workspace;
  for (let line = 1; line <= 150; line++)
    await bridge.write(mei, line === 70 ? '我家在上海东边' : `Line ${line}.`);
  await Promise.all(Array.from({ length: 45 }, (_, n) => bridge.write(`+4477009008${10 + n}`, 'Hello')));
  await signIn(page, workspace.members.maya);

  async function scrollUntil(wanted: ReturnType<typeof bubble>, step: number) {
    await page.mouse.move(195, 420);
    await expect(async () => {
      await page.mouse.wheel(0, step);
      await expect(wanted).toBeInViewport({ timeout: 200 });
    }).toPass({ intervals: [50] });
  }
  await expect(inboxRows(page).first()).toBeVisible();
  await scrollUntil(inboxRow(page, mei.name), 1500);
  await inboxRow(page, mei.name).click();
  await expect(bubble(page, 'Line 150.')).toBeInViewport();

  // An older page arrives above what is being read, without moving it.
  await scrollUntil(bubble(page, 'Line 105.'), -400);
  await button(page, 'Go to the latest message').click();
  await expect(bubble(page, 'Line 150.')).toBeInViewport();
  await button(page, 'Back').click();

  await page.getByRole('searchbox').fill('上海');
  await expect(inboxRows(page)).toHaveText([/我家在上海东边/]);
  await inboxRows(page).click();
  await expect(bubble(page, '我家在上海东边')).toBeInViewport({ ratio: 0.9 });
  await photograph(page, 'search-found');
  await scrollUntil(bubble(page, 'Line 1.'), -1500);
  await button(page, 'Back').click();

  await page.getByRole('searchbox').fill('nowhere');
  await button(page, 'Show all conversations').click();
  await expect(inboxRow(page, 'Hello').first()).toBeVisible();
});
