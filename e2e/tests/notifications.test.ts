import type { Page } from '@playwright/test';
import { bubble, button, inboxRow } from '../support/inbox';
import { signIn } from '../support/sign-in';
import { expect, test } from '../support/test';

interface Tray {
  tray: { text: string; open: boolean; onclick(): void }[];
}

/** A test can neither see nor tap the system's notifications, so the page gets a tray of its own. */
function installTray() {
  const tray: unknown[] = [];
  class Notification {
    static permission = 'default';
    static requestPermission = async () => (Notification.permission = 'granted');
    text: string;
    open = true;
    constructor(title: string, { body }: { body: string }) {
      this.text = `${title}: ${body}`;
      tray.push(this);
    }
    close() {
      this.open = false;
    }
  }
  Object.assign(globalThis, { tray, Notification });
}

const everShown = (page: Page) =>
  page.evaluate(() => (globalThis as unknown as Tray).tray.map(({ text }) => text));
const showing = (page: Page) =>
  page.evaluate(() =>
    (globalThis as unknown as Tray).tray.filter(({ open }) => open).map(({ text }) => text),
  );

test('acceptance 2: a push arrives, and a tap opens its thread from another workspace', async ({
  page,
  testbed,
}) => {
  const harbour = await testbed.createWorkspace({ name: 'Harbour', members: { maya: 'agent' } });
  const kestrel = await testbed.createWorkspace({ name: 'Kestrel', members: { omar: 'support' } });
  const { maya } = harbour.members;
  await testbed.addMember(kestrel.id, maya, 'agent');
  const write = (text: string) =>
    harbour.bridge.write({ address: '+447700900123', name: 'Dana Fox' }, { text });
  const switchTo = async (name: RegExp) => {
    await button(page, 'Switch workspace').click();
    await page.getByRole('button', { name }).click();
  };

  await page.addInitScript(installTray);
  await signIn(page, maya);
  await page.getByRole('button', { name: /^Kestrel/ }).click();
  const registered = page.waitForResponse((reply) => !!reply.request().postData()?.includes(harbour.id));
  await switchTo(/^Harbour/);
  await registered;
  await write('Where is my order?');
  await expect.poll(() => showing(page)).toEqual(['Dana Fox: Where is my order?']);

  await switchTo(/^Kestrel/);
  await expect(page.getByText('No conversations yet')).toBeVisible();
  await page.evaluate(() => (globalThis as unknown as Tray).tray[0]?.onclick());
  await expect(bubble(page, 'Where is my order?')).toBeVisible();
  await expect.poll(() => showing(page)).toEqual([]);

  await write('While you are looking');
  await expect(bubble(page, 'While you are looking')).toBeVisible();
  await button(page, 'Back').click();
  await expect(inboxRow(page, 'Dana Fox')).toBeVisible();
  await write('Still there?');
  await expect
    .poll(() => everShown(page))
    .toEqual(['Dana Fox: Where is my order?', 'Dana Fox: Still there?']);

  await testbed.admin.changeUser(maya.id, { disabled: true });
  await expect.poll(() => showing(page)).toEqual([]);
});
