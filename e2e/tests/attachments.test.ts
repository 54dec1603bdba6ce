import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { bubble, button, inboxRow } from '../support/inbox';
import { photograph } from '../support/screenshots';
import { signIn } from '../support/sign-in';
import { expect, test } from '../support/test';

const dana = { address: '+447700900123', name: 'Dana Fox' };

async function attach(page: Page, source: string, name: string, mimeType: string, buffer: Buffer) {
  await button(page, 'Attach').click();
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: source }).click();
  await (await chooser).setFiles({ name, mimeType, buffer });
}

test.beforeEach(async ({ page, workspace }) => {
  await workspace.bridge.write(dana, 'Hello');
  await signIn(page, workspace.members.maya);
  await inboxRow(page, dana.name).click();
});

test('acceptance 6: a 20 MB video is refused with the 16 MB limit, and nothing is uploaded', async ({
  page,
}) => {
  const uploads: string[] = [];
  page.on('request', (request) => request.url().includes('/api/attachments') && uploads.push(request.url()));
  await attach(page, 'Gallery', 'long.mp4', 'video/mp4', Buffer.alloc(20 * 1024 * 1024));
  await expect(page.getByText('A video can be at most 16 MB.').first()).toBeVisible();
  await expect(page.getByTestId('message')).toHaveCount(1);
  expect(uploads).toEqual([]);
});

test('a photo goes each way, and a web page is only ever downloaded', async ({ page, workspace }) => {
  const { bridge } = workspace;
  const bytes = await page.screenshot({ type: 'jpeg', scale: 'css' });
  await attach(page, 'Gallery', 'sofa.jpg', 'image/jpeg', bytes);
  await page.getByRole('textbox', { name: 'Caption' }).fill('Our sofa');
  await photograph(page, 'attachment-caption');
  await button(page.getByRole('dialog'), 'Send').click();
  const arrived = await bridge.arrivals.waitFor(({ text }) => text === 'Our sofa');
  expect(arrived.bytes?.subarray(0, 2)).toEqual(bytes.subarray(0, 2));

  const downloads: string[] = [];
  page.on(
    'request',
    (request) => request.url().includes('/api/attachments/') && downloads.push(new URL(request.url()).search),
  );
  await bridge.write(dana, { text: 'My room', media: { kind: 'image', mime: 'image/jpeg', bytes } });
  await expect(bubble(page, 'My room').locator('img')).toHaveJSProperty('naturalHeight', 640);
  expect(new Set(downloads)).toEqual(new Set(['?rendition=preview']));
  await button(bubble(page, 'My room'), 'View photo').click();
  const viewer = page.getByRole('dialog', { name: 'Photo' });
  await expect(viewer.locator('img')).toHaveJSProperty('naturalWidth', page.viewportSize()?.width);
  await photograph(page, 'attachment-viewer');
  await button(viewer, 'Close').click();

  const html = Buffer.from('<script>document.title = "ran"</script>');
  await bridge.write(dana, {
    media: { kind: 'file', mime: 'text/html', bytes: html, fileName: 'order.html' },
  });
  const downloading = page.waitForEvent('download');
  await button(page, 'Open order.html').click();
  const download = await downloading;
  expect([download.suggestedFilename(), await readFile(await download.path())]).toEqual(['order.html', html]);
  expect(page.context().pages()).toHaveLength(1);
  await photograph(page, 'attachments');
});

test('a video plays, its upload can be cancelled, and it reaches the customer as H.264', async ({
  page,
  workspace,
}) => {
  await page.route('**/api/attachments?*', () => undefined);
  const clip = await page.evaluate(async () => {
    const canvas = document.createElement('canvas');
    const recorder = new MediaRecorder(canvas.captureStream(), { mimeType: 'video/webm;codecs=vp9' });
    const painting = setInterval(() => canvas.getContext('2d')?.fillRect(0, 0, 99, 99), 30);
    const parts: Blob[] = [];
    recorder.ondataavailable = ({ data }) => {
      if (data.size > 1 && parts.length > 3 && recorder.state === 'recording') recorder.stop();
      parts.push(data);
    };
    recorder.start(100);
    await new Promise((stopped) => (recorder.onstop = stopped));
    clearInterval(painting);
    return [...new Uint8Array(await new Blob(parts).arrayBuffer())];
  });
  await attach(page, 'Gallery', 'clip.webm', 'video/webm', Buffer.from(clip));
  await button(page.getByRole('dialog'), 'Send').click();
  await button(page, 'Play video').click();
  const viewer = page.getByRole('dialog', { name: 'Video' });
  const played = () => viewer.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime);
  await expect.poll(played).toBeGreaterThan(0);
  await button(viewer, 'Close').click();

  await page.getByRole('button', { name: /^Cancel/ }).click();
  await expect(page.getByTestId('message')).toHaveCount(1);

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await attach(page, 'Record a video', 'clip.webm', 'video/webm', Buffer.from(clip));
  await button(page.getByRole('dialog'), 'Send').click();
  const { bytes } = await workspace.bridge.arrivals.waitFor(({ kind }) => kind === 'video');
  expect(bytes?.includes('avcC')).toBe(true);
  await expect(button(page, 'Play video').locator('img')).toHaveJSProperty('naturalWidth', 300);
  await photograph(page, 'attachment-video');
});
