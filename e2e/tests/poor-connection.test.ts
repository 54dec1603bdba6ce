import type { Page } from '@playwright/test';
import { bubble, button, inboxRow, sendText, tick } from '../support/inbox';
import { signIn } from '../support/sign-in';
import { storedText } from '../support/stored';
import { expect, test } from '../support/test';

const dana = { address: '+447700900123', name: 'Dana Fox' };

type Fate = 'continue' | 'abort';

/** Holds back the writes to an address, until the function returned lets them through or drops them. */
async function holdWrites(page: Page, url: string): Promise<(fate: Fate) => void> {
  let decide!: (fate: Fate) => void;
  const decided = new Promise<Fate>((resolve) => (decide = resolve));
  await page.route(url, async (route) =>
    route[route.request().method() === 'GET' ? 'continue' : await decided](),
  );
  return decide;
}

test('a choice shows before the server answers, and goes back if it is lost', async ({ page, workspace }) => {
  await workspace.bridge.write(dana, 'All sorted, thanks');
  await signIn(page, workspace.members.maya);
  await inboxRow(page, dana.name).click();
  const decideStatus = await holdWrites(page, '**/api/conversations/*');
  await button(page, 'Status: Open').click();
  await page.getByRole('radio', { name: 'Closed' }).click();
  await expect(button(page, 'Status: Closed')).toBeVisible();
  decideStatus('abort');
  await expect(button(page, 'Status: Open')).toBeVisible();

  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Settings' }).click();
  const decideProfile = await holdWrites(page, '**/api/me');
  const calls = page.getByRole('switch', { name: 'Calls' });
  await calls.click();
  await expect(calls).not.toBeChecked();
  decideProfile('abort');
  await expect(calls).toBeChecked();
});

test('an open conversation is marked read although the first request is lost', async ({
  page,
  workspace,
}) => {
  const { maya } = workspace.members;
  await workspace.bridge.write(dana, 'Anyone around?');
  await signIn(page, maya);
  await page.route('**/api/conversations/*/read', (route) => route.abort(), { times: 1 });
  await inboxRow(page, dana.name).click();
  await expect.poll(() => maya.api.conversationWith(dana.address)).toMatchObject({ unreadCount: 0 });
});

test('Retry cannot be pressed again while it is on its way', async ({ page, workspace }) => {
  await workspace.bridge.write(dana, 'When will it come?');
  await signIn(page, workspace.members.maya);
  await inboxRow(page, dana.name).click();
  workspace.bridge.failNext({ status: 422 });
  await sendText(page, 'On Friday.');
  const reply = bubble(page, 'On Friday.');
  const decide = await holdWrites(page, '**/api/messages/*/retry');
  await button(reply, 'Retry').click();
  await expect(button(reply, 'Retry')).toBeDisabled();
  decide('continue');
  await expect(tick(reply, 'Sent')).toBeVisible();
});

test('signing in by code is offered although the first request for the options is lost', async ({ page }) => {
  await page.route('**/api/auth/options', (route) => route.abort(), { times: 1 });
  await page.goto('/');
  await expect(button(page, 'E-mail me a code instead')).toBeVisible();
});

test('quick replies work offline before they have ever been opened', async ({ page, context, workspace }) => {
  const { maya } = workspace.members;
  await maya.api.post('/quick-replies', {
    workspaceId: workspace.id,
    shortcut: 'hours',
    text: 'Nine to five.',
  });
  await workspace.bridge.write(dana, 'When are you open?');
  await signIn(page, maya);
  await expect(inboxRow(page, dana.name)).toBeVisible();
  await expect.poll(() => storedText(page)).toContain('Nine to five.');
  await context.setOffline(true);
  await inboxRow(page, dana.name).click();
  await button(page, 'Quick replies').click();
  await expect(page.getByRole('group', { name: 'Quick replies' })).toContainText('Nine to five.');
});
