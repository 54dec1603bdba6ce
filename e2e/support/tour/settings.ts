import type { Locator } from '@playwright/test';
import { enter, type Leg } from './stage';

export const settings: Leg = async (guide, stage) => {
  const row = (key: string): Locator => guide.front.getByRole('button', { name: guide.words(key, true) });
  // A second sign-in, for the list of devices.
  await stage.maya.api.accessToken();
  await enter(guide, stage, 'settings');
  await guide.stop('settings', guide.text('preferences.name'));
  await guide.peek('name', row('preferences.name'), 'preferences.name');
  await guide.stop('settings-choices', guide.find('switch', 'preferences.notifyMessages'));
  await guide.stop('settings-quick-replies', row('quickReplies.new'));
  await guide.peek('quick-reply-new', row('quickReplies.new'), 'quickReplies.new');
  await guide.named('Urgent').click();
  await guide.stopAt('label-edit', 'preferences.label.edit');
  await guide.peek('label-delete', guide.find('button', 'common.delete'), 'preferences.deleteNamed');
  await guide.leave();
  const device = 'settings.devices.signOutNamed';
  await guide.peek('device-sign-out', guide.find('button', device), device);
  const deleteAccount = guide.find('button', 'settings.deleteAccount.action');
  await guide.stop('settings-end', deleteAccount);
  await guide.peek('delete-account', deleteAccount, 'settings.deleteAccount.title');
};
