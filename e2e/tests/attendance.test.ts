import { button, composer, inboxRow } from '../support/inbox';
import { photograph } from '../support/screenshots';
import { signIn } from '../support/sign-in';
import { expect, test } from '../support/test';

test('two agents with one conversation open see each other, and who is replying', async ({
  page,
  openPhone,
  workspace,
}) => {
  const { maya, omar } = workspace.members;
  await workspace.bridge.write({ address: '+447700900123', name: 'Dana Fox' }, 'Is my order on its way?');
  const other = await openPhone();
  await Promise.all([signIn(page, maya), signIn(other, omar)]);
  const line = page.getByTestId('attendance');

  await inboxRow(other, 'Dana Fox').click();
  await expect(composer(other)).toBeVisible();
  await inboxRow(page, 'Dana Fox').click();
  await expect(line).toHaveText(`${omar.displayName} has this conversation open`);
  await expect(other.getByTestId('attendance')).toHaveText(`${maya.displayName} has this conversation open`);

  await composer(other).fill('Let me check');
  await expect(line).toHaveText(`${omar.displayName} is replying…`);
  await photograph(page, 'thread-colleague-replying');

  await button(other, 'Send').click();
  await expect(line).toHaveText(`${omar.displayName} has this conversation open`);
  await button(other, 'Back').click();
  await expect(line).toBeHidden();
});
