import { button, inboxRow } from '../support/inbox';
import { photograph } from '../support/screenshots';
import { signIn } from '../support/sign-in';
import { speechFile } from '../support/sound';
import { expect, test } from '../support/test';

test.use({ microphoneFile: speechFile });

test('a queued recording can be played from the Unsent list, after its workspace is lost', async ({
  page,
  testbed,
  workspace,
}) => {
  const { maya } = workspace.members;
  await workspace.bridge.write({ address: '+447700900123', name: 'Dana Fox' }, 'Hello');
  await signIn(page, maya);
  await inboxRow(page, 'Dana Fox').click();
  await page.route('**/api/attachments*', (route) => route.abort());
  await button(page, 'Record a voice note').hover();
  await page.mouse.down();
  await expect(page.getByRole('timer')).toContainText(/0:0[3-9]/);
  await page.mouse.up();
  await expect(page.getByTestId('message')).toHaveCount(2);
  await testbed.admin.setMembership({
    workspaceId: workspace.id,
    userId: maya.id,
    role: 'agent',
    active: false,
  });

  await page.getByRole('button', { name: /^Unsent/ }).click();
  await button(page, 'Play voice note').click();
  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuenow', /^[1-9]/);
  await photograph(page, 'unsent-recording');
  await expect(button(page, 'Play voice note')).toBeVisible();
});
