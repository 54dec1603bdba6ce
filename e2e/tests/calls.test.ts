import type { Page } from '@playwright/test';
import { isRinging, pitchPlayed, toneFile, watchCallSound } from '../support/call-sound';
import { openCarrierPage } from '../support/carrier-page';
import { button, inboxRow } from '../support/inbox';
import { photograph } from '../support/screenshots';
import { signIn } from '../support/sign-in';
import { storedText } from '../support/stored';
import { expect, test } from '../support/test';

const DANA = '+15550100';

const incoming = (page: Page) => page.getByRole('dialog', { name: 'Incoming call' });
const held = (page: Page) => page.getByRole('dialog', { name: 'Company call' });
/** From top to bottom: the list reuses its rows, so their order in the page says nothing. */
const logOf = (page: Page) =>
  page.getByTestId('call').evaluateAll((rows) =>
    rows
      .filter((row) => row.checkVisibility({ opacityProperty: true }))
      .sort((one, other) => one.getBoundingClientRect().top - other.getBoundingClientRect().top)
      .map((row) => row.textContent),
  );
const expectLog = (page: Page, rows: RegExp[]) =>
  expect.poll(() => logOf(page)).toEqual(rows.map((row) => expect.stringMatching(row)));
const tab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true });

test.beforeEach(({ context }) => watchCallSound(context));

test('acceptance 8: an incoming call shows the contact, and declining logs it as declined', async ({
  page,
  testbed,
  workspace,
}) => {
  const { maya, omar } = workspace.members;
  const { carrier } = await testbed.addVirtualNumber(workspace.id, maya.id);
  const colleague = await testbed.addVirtualNumber(workspace.id, omar.id);
  await maya.api.post('/contacts', { workspaceId: workspace.id, name: 'Dana Fox', phones: [DANA] });
  await signIn(page, maya);
  await tab(page, 'Calls').click();
  await expect(page.getByText('No calls yet')).toBeVisible();
  await photograph(page, 'calls-empty');

  const id = await carrier.ring(DANA);
  await expect(incoming(page).getByRole('heading', { name: 'Dana Fox' })).toBeVisible();
  await expect.poll(() => isRinging(page)).toBe(true);
  await photograph(page, 'call-incoming');
  await button(page, 'Decline').click();
  await carrier.heard('hangup', id);
  await expectLog(page, [/Dana Fox.*Incoming.*Declined/]);
  await expect.poll(() => isRinging(page)).toBe(false);
  expect(await maya.api.get('/calls', { workspaceId: workspace.id })).toMatchObject({
    items: [{ fromE164: DANA, state: 'declined' }],
  });

  for (const [from, name] of [
    [colleague.e164, 'Company call'],
    [null, 'Number withheld'],
    ['+442079460123', '+44 20 7946 0123'],
  ] as const) {
    const givenUp = await carrier.ring(from);
    await expect(incoming(page).getByRole('heading', { name })).toBeVisible();
    await carrier.hangUp(givenUp);
    await expect(incoming(page)).toBeHidden();
  }
  await expectLog(page, [/Missed/, /Missed/, /Missed/, /Declined/]);
  await photograph(page, 'calls-log');

  await tab(page, 'Missed').click();
  await expectLog(page, [/7946 0123/, /Number withheld/, /Company call/]);
  await button(page, 'Add to contacts').click();
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Ravi Shah');
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Ravi Shah' })).toBeVisible();
  await button(page, 'Back').click();
  await expectLog(page, [/Ravi Shah/, /Number withheld/, /Company call/]);

  await tab(page, 'All').click();
  await page.getByRole('button', { name: /^Dana Fox/ }).click();
  await expect(page.getByText('Declined call')).toBeVisible();
  await button(page, 'Call').click();
  const dial = await carrier.heard('dial');
  expect(dial.to).toBe(DANA);
  await carrier.hangUp(dial.id, 'busy');
  await expect(held(page)).toBeHidden();
  await expect(page.getByText('Busy').filter({ visible: true }).first()).toBeVisible();
  await photograph(page, 'contact-calls');
});

test('a call rings over a sheet of another workspace, and calling says why it is off', async ({
  page,
  context,
  testbed,
  workspace,
}) => {
  const { maya } = workspace.members;
  const kestrel = await testbed.createWorkspace({ name: 'Kestrel', members: { omar: 'support' } });
  await testbed.addMember(kestrel.id, maya, 'agent');
  const { carrier } = await testbed.addVirtualNumber(workspace.id, maya.id);
  await maya.api.post('/contacts', { workspaceId: workspace.id, name: 'Dana Fox', phones: [DANA] });
  await maya.api.post('/contacts', { workspaceId: kestrel.id, name: 'Somebody else', phones: [DANA] });
  await signIn(page, maya);
  await page.getByRole('button', { name: /^Kestrel/ }).click();
  await tab(page, 'Calls').click();
  await button(page, 'Dial a number').first().click();
  const dialler = page.getByRole('dialog', { name: 'Dial a number' });
  await dialler.getByRole('textbox').fill(DANA);
  await expect(dialler.getByText('You have no number to call from.')).toBeVisible();
  await expect(button(dialler, 'Call')).toBeDisabled();

  await page.evaluate(() => {
    navigator.permissions.query = async () => ({ state: 'denied' }) as PermissionStatus;
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new DOMException('No', 'NotAllowedError'));
  });
  const id = await carrier.ring(DANA);
  await expect(incoming(page).getByRole('heading', { name: 'Dana Fox' })).toBeVisible();
  await button(page, 'Accept').click();
  await button(page.getByRole('dialog', { name: 'Allow the microphone' }), 'Close').click();
  await button(page, 'Decline').click();
  await carrier.heard('hangup', id);
  expect(carrier.commands.all.map(({ type }) => type)).toEqual(['hangup']);

  await expect(dialler.getByRole('textbox')).toHaveValue(DANA);
  await context.setOffline(true);
  await expect(dialler.getByText('Calls need a connection.')).toBeVisible();
});

test('the log pages, and is there when the app starts without the server', async ({
  page,
  testbed,
  workspace,
}) => {
  const { maya } = workspace.members;
  const { id: numberId } = await testbed.addPersonalNumber(workspace.id, maya.id);
  for (let last = 100; last <= 155; last++) {
    await maya.api.post('/calls', { workspaceId: workspace.id, numberId, toE164: `+442079460${last}` });
  }
  await signIn(page, maya);
  await tab(page, 'Calls').click();
  await expect(page.getByText('7946 0155')).toBeVisible();
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(page.getByText('7946 0100')).toBeVisible({ timeout: 500 });
  }).toPass();

  await expect.poll(() => storedText(page)).toContain('+442079460155');
  await page.route('**/api/**', (route) => route.abort());
  await page.reload();
  await tab(page, 'Calls').click();
  await expect(page.getByText('7946 0155')).toBeVisible();
});

test.describe('with a tone at the microphone', () => {
  test.use({ microphoneFile: toneFile(880) });

  test('sound goes each way, and none is sent while muted', async ({ page, context, testbed, workspace }) => {
    test.slow();
    const { maya } = workspace.members;
    const number = await testbed.addVirtualNumber(workspace.id, maya.id);
    await testbed.addPersonalNumber(workspace.id, maya.id);
    await workspace.bridge.write({ address: '+442079460123', name: 'Dana Fox' }, 'Can you ring me?');
    // A window of its own, since Chromium draws a covered tab only once a second.
    const farSide = await context.browser()!.newContext();
    await watchCallSound(farSide);
    const phone = await openCarrierPage(farSide, number);
    const heard = async () => /Silence|\d+/.exec(await phone.getByLabel('Heard').innerText())?.[0];
    const often = { intervals: [70], timeout: 40_000 };
    async function expectSoundEachWay() {
      await expect.poll(heard, often).toMatch(/^8[789]0$/);
      await expect.poll(() => pitchPlayed(page), often).toBe(440);
    }
    await signIn(page, maya);
    await inboxRow(page, 'Dana Fox').click();

    await button(phone, 'Ring').click();
    await button(page, 'Accept').click();
    await expectSoundEachWay();
    await button(page, 'Mute').click();
    await photograph(page, 'call-active');
    // The tone has gaps of a quarter of a second, so only a long run of silence shows that it has stopped.
    let soundAt = Date.now();
    await expect
      .poll(async () => {
        if ((await heard()) !== 'Silence') soundAt = Date.now();
        return Date.now() - soundAt;
      }, often)
      .toBeGreaterThan(1500);
    await button(page, 'Mute').click();
    await button(page, 'Keypad').click();
    for (const key of '12#') await button(page, key).click();
    await expect(phone.getByText('Keys pressed: 12#')).toBeVisible();
    await photograph(page, 'call-keypad');

    await button(page, 'Minimise').click();
    await expect(held(page)).toBeHidden();
    await photograph(page, 'call-minimised');
    await expectSoundEachWay();
    await button(page, 'Hang up').click();

    await button(page, 'Call').click();
    await expect(page.getByRole('radio', { name: /Company number/ })).toBeChecked();
    await photograph(page, 'call-from');
    await button(page, 'Close').click();
    await button(page, 'Back').click();
    await tab(page, 'Calls').click();
    await button(page, 'Dial a number').click();
    const dialler = page.getByRole('dialog', { name: 'Dial a number' });
    for (const key of '7946') await button(dialler, key).click();
    await button(dialler, 'Call').click();
    await expect(dialler.getByText('This number is too short.')).toBeVisible();
    await photograph(page, 'dialler');
    await dialler.getByRole('button', { name: /Dana Fox/ }).click();
    await button(dialler, 'Call').click();
    await expect(held(page).getByText('Ringing…')).toBeVisible();
    await button(phone, 'Answer').click();
    await expectSoundEachWay();

    await number.carrier.ring(null, { id: 'second' });
    await expect(held(page).getByText('Number withheld')).toBeVisible();
    await photograph(page, 'call-second');
    await button(page, 'Decline').click();
    await number.carrier.heard('hangup', 'second');
    await expectSoundEachWay();
    await button(phone, 'Hang up').click();
    await expectLog(page, [/withheld.*Declined/, /Dana Fox.*Outgoing.*Answered/, /Incoming.*Answered/]);
    await expect(held(page)).toBeHidden();
    await farSide.close();
  });
});
