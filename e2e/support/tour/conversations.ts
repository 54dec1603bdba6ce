import { expect } from '@playwright/test';
import { named } from '../../../demo/src/company';
import { doorbell, lampPicture } from '../../../demo/src/props';
import type { Guide } from './guide';
import { enter, type Leg } from './stage';

/** By searching, since with large text few rows are drawn. */
async function openThread(guide: Guide, name: string): Promise<void> {
  await guide.find('searchbox', 'inbox.search').fill(name);
  const message = guide.page.getByTestId('message').first();
  // A tap is lost if the server's results replace the row under it.
  await expect(async () => {
    if (!(await message.isVisible())) await guide.named(name).click({ timeout: 5000 });
    await message.waitFor({ timeout: 5000 });
  }).toPass({ timeout: 60_000 });
}

export const inbox: Leg = async (guide, stage) => {
  await enter(guide, stage);
  await guide.stop('inbox', guide.page.getByTestId('conversation'));
  await guide.peek('workspace-sheet', guide.find('button', 'workspaces.switch'), 'workspaces.switch');
  await guide.press('inbox.filters');
  await guide.find('group', 'inbox.label').getByRole('button', { name: 'Refund' }).click();
  await guide.stopAt('inbox-filters', 'inbox.filters');
  await guide.leave();
  await guide.find('searchbox', 'inbox.search').fill('zeppelin');
  await guide.stop('inbox-no-match', guide.text('inbox.noMatches'));
  await guide.press('inbox.showAll');

  await openThread(guide, 'Dana Fox');
  await guide.stop('thread', guide.find('textbox', 'thread.message'));
  await guide.peek('status', guide.find('button', 'thread.changeStatus'), 'inbox.status');
  await guide.peek('labels', guide.find('button', 'thread.labels'), 'thread.labels');
  await guide.peek('assign', guide.find('button', 'thread.assign.title'), 'thread.assign.title');
  await guide.peek('call-from', guide.find('button', 'calls.call'), 'calls.call');
  await guide.press('quickReplies.title');
  await guide.stop('quick-replies', guide.named('/checking'));
  await guide.find('textbox', 'thread.message').fill('');

  await guide.press('files.attach');
  await guide.stopAt('attach', 'files.attach');
  const [chooser] = await Promise.all([
    guide.page.waitForEvent('filechooser'),
    guide.press('files.source.gallery'),
  ]);
  const { bytes } = await lampPicture();
  await chooser.setFiles({ name: 'lamp.jpg', mimeType: 'image/jpeg', buffer: Buffer.from(bytes) });
  await guide.stop('caption', guide.find('textbox', 'files.caption'));
  await guide.leave();
  await guide.press('common.back');

  await openThread(guide, 'Callum Reid');
  await guide.named('Follow-up', 'radio').click();
  await guide.find('textbox', 'thread.template.value').fill('Callum');
  await guide.stopAt('templates', 'thread.template.choose');
  await guide.leave();
  await guide.stop('window-closed', guide.find('button', 'thread.template.choose'));
};

export const messages: Leg = async (guide, stage) => {
  const { page } = guide;
  const { bridge } = named(stage.harbour.channels, 'external_chat');
  const customer = { address: '+447700900447', name: 'Søren Dahl' };
  await bridge.write(customer, { text: 'هل ما زال هذا المصباح متوفرًا؟', media: await lampPicture() });
  await enter(guide, stage);
  await openThread(guide, customer.name);
  await guide.stop('thread-photo', guide.find('button', 'files.view'));
  await guide.peek('viewer', guide.find('button', 'files.view'), 'inbox.kind.image');

  const { id } = await stage.maya.api.conversationWith(customer.address);
  await named(stage.harbour.members, 'omar').api.reply(id, 'It is: https://harbour.example/lamps/teal');
  await bridge.arrivals.waitFor(({ text }) => Boolean(text?.includes('lamps/teal')));
  await bridge.write(customer, { media: doorbell() });
  await guide.stop('thread-voice', guide.find('img', 'voice.unplayed'));

  await guide.find('button', 'voice.record').hover();
  await page.mouse.down();
  await page.getByTestId('microphone-on').waitFor();
  await guide.stop('recorder-held', guide.text('voice.slideToCancel'));
  await page.mouse.move(200, 100, { steps: 2 });
  await page.mouse.up();
  await page
    .getByRole('timer')
    .filter({ hasNotText: /^.:.[01٠١۰۱০১]$/ })
    .waitFor();
  await guide.stop('recorder-locked', guide.find('group', 'voice.handsFree'));
  await guide.press('voice.pause');
  await guide.stop('recorder-review', guide.find('group', 'voice.review'));

  await page.context().setOffline(true);
  await guide.press('voice.send');
  await guide.stop('thread-offline', guide.find('button', 'voice.cancelSend'));
  await guide.find('textbox', 'thread.message').fill('I can hold one for you until Friday.');
  await guide.press('common.back');
  await guide.pressRow('common.tabs.settings', 'tab');
  await guide.pressRow('settings.unsent.title');
  await guide.stopAt('unsent', 'settings.unsent.title');
  await guide.peek('unsent-delete', guide.find('button', 'common.delete'), 'settings.unsent.deleteTitle');
  await guide.leave();

  await guide.pressRow('common.tabs.inbox', 'tab');
  await page.context().setOffline(false);
  await bridge.arrivals.waitFor(({ kind }) => kind === 'voice');
  await openThread(guide, customer.name);
  bridge.failNext({ status: 422, errorCode: 'blocked' });
  await guide.press('common.send');
  await guide.stop('thread-failed', guide.find('button', 'common.retry'));

  await page.evaluate(() => {
    navigator.permissions.query = async () => ({ state: 'denied' }) as PermissionStatus;
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new DOMException('', 'NotAllowedError'));
  });
  await guide.find('button', 'voice.record').press('Enter');
  await guide.stopAt('microphone-refused', 'voice.permission.title');
};
