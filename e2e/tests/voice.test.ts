import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { button, inboxRow } from '../support/inbox';
import { photograph } from '../support/screenshots';
import { signIn } from '../support/sign-in';
import { likeness, LOUDNESS_STEP_MS, loudnessOf, speechFile } from '../support/sound';
import { expect, test } from '../support/test';

test.use({ microphoneFile: speechFile });

const dana = { address: '+447700900123', name: 'Dana Fox' };
const speech = readFileSync(speechFile);

const notes = (page: Page) => page.getByTestId('message').filter({ has: page.getByRole('slider') });
const review = (page: Page) => page.getByRole('group', { name: 'Listen before sending' });

async function hold(page: Page) {
  const box = (await button(page, 'Record a voice note').boundingBox())!;
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
  await page.mouse.move(x, y);
  await page.mouse.down();
  return (dx: number, dy: number) => page.mouse.move(x + dx, y + dy, { steps: 4 });
}

const recordedFor = (page: Page, seconds: number) =>
  page.waitForFunction(
    (least) => Number(document.querySelector('[role=timer]')?.textContent?.split(':')[1]) >= least,
    seconds,
  );

test.beforeEach(async ({ page, workspace }) => {
  await workspace.bridge.write(dana, 'Could you talk me through the wall brackets?');
  await signIn(page, workspace.members.maya);
  await inboxRow(page, dana.name).click();
  await button(page, 'Record a voice note').waitFor();
});

test('acceptance 5: holding record for 3 s sends that speech, and it plays back', async ({
  page,
  workspace,
}) => {
  await hold(page);
  await recordedFor(page, 3);
  await page.mouse.up();

  const { bytes, media } = await workspace.bridge.arrivals.waitFor(({ kind }) => kind === 'voice');
  expect(media?.mime).toContain('audio/ogg');
  const [heard, spoken] = [await loudnessOf(page, bytes!), await loudnessOf(page, speech)];
  expect(heard.length * LOUDNESS_STEP_MS).toBeGreaterThan(2600);
  expect(heard.length * LOUDNESS_STEP_MS).toBeLessThan(4500);
  expect(likeness(heard, spoken)).toBeGreaterThan(0.95);

  await expect(notes(page).getByRole('img', { name: 'Sent' })).toBeVisible();
  await button(page, 'Play voice note').click();
  await expect(notes(page)).toContainText(/0:0[12] \/ 0:0[34]/);
  await expect(button(page, 'Play voice note')).toBeVisible();
});

test('a note is cancelled, undone, continued, recovered after a reload, and sent offline once', async ({
  page,
  workspace,
}) => {
  await button(page, 'Record a voice note').click();
  await expect(page.getByText('Hold to record, release to send.')).toBeVisible();

  let slide = await hold(page);
  await recordedFor(page, 2);
  await photograph(page, 'voice-holding');
  await slide(-110, 0);
  await page.mouse.up();
  await button(page, 'Undo').click();
  await button(page, 'Delete voice note').click();

  slide = await hold(page);
  await slide(0, -90);
  await page.mouse.up();
  await recordedFor(page, 2);
  await photograph(page, 'voice-locked');
  await button(page, 'Pause').click();
  await button(page, 'Keep recording').click();
  await recordedFor(page, 6);

  // The recorder is never stopped, so the second part has to come from the chunks saved on the way.
  await page.reload();
  await expect(inboxRow(page, dana.name)).toHaveAccessibleName(/Draft, Voice note · 0:/);
  await inboxRow(page, dana.name).click();
  const track = review(page).getByRole('slider');
  const seconds = Number(await track.getAttribute('aria-valuemax'));
  await track.click();
  await photograph(page, 'voice-review');
  await button(page, 'Play voice note').click();
  await expect
    .poll(async () => Number(await track.getAttribute('aria-valuenow')))
    .toBeGreaterThan(seconds / 2);

  await page.context().setOffline(true);
  await button(page, 'Send voice note').click();
  await button(page, 'Cancel sending').click();
  await button(page, 'Send voice note').click();
  await notes(page).getByRole('button', { name: 'Play voice note' }).click();
  await expect(notes(page)).toContainText(/0:0[1-4] \//);
  await button(page, 'Pause').click();
  await photograph(page, 'voice-queued');
  await page.context().setOffline(false);

  const { bytes } = await workspace.bridge.arrivals.waitFor(({ kind }) => kind === 'voice');
  const receivedSeconds = ((await loudnessOf(page, bytes!)).length * LOUDNESS_STEP_MS) / 1000;
  expect(Math.abs(receivedSeconds - seconds)).toBeLessThan(1.6);
  expect(receivedSeconds).toBeGreaterThan(4.5);
  await expect(notes(page).getByRole('img', { name: 'Sent' })).toBeVisible();
  expect(workspace.bridge.arrivals.all).toHaveLength(1);
});

test('a customer’s notes play one after another, and again offline', async ({ page, workspace }) => {
  const media = { kind: 'voice', mime: 'audio/wav', bytes: speech } as const;
  await workspace.bridge.write(dana, { media });
  await workspace.bridge.write(dana, { media });
  const dots = page.getByRole('img', { name: 'Not played yet' });
  await expect(dots).toHaveCount(2);
  await button(page, 'Play voice note').first().click();
  await button(page, 'Playback speed 1×').click();
  await photograph(page, 'voice-playing');
  await expect(dots).toHaveCount(0);
  await expect(button(page, 'Play voice note')).toHaveCount(2);

  await page.context().setOffline(true);
  await button(page, 'Play voice note').first().click();
  await expect(button(page, 'Playback speed 1.5×')).toBeVisible();
  await expect(notes(page).filter({ hasText: /0:0[1-4] \// })).toHaveCount(1);

  await button(page, 'Record a voice note').press('Enter');
  await expect(page.getByRole('group', { name: 'Recording hands-free' })).toBeFocused();
  await expect(button(page, 'Play voice note')).toHaveCount(2);
});
