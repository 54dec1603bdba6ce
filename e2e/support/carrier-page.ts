import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { BrowserContext, Page } from '@playwright/test';
import { startStandin } from '@staff-messaging/standin';
import { StandinSite } from '@staff-messaging/standin/site';
import type { JoinedNumber } from '@staff-messaging/testbed';

/** The stand-in's own telephone, wired to this number and set to send its 440 Hz tone. It closes with its context. */
export async function openCarrierPage(context: BrowserContext, number: JoinedNumber): Promise<Page> {
  const folder = mkdtempSync(join(tmpdir(), 'carrier-page-'));
  const site = new StandinSite(folder);
  const standin = await startStandin({ extend: site.extend });
  site.showNumber({ ...number, label: 'The company' }, number.carrier);
  const page = await context.newPage();
  page.once('close', () => void standin.close().then(() => rmSync(folder, { recursive: true })));
  // Without it Chromium hides the page's addresses behind mDNS names, which need a network with multicast.
  await context.grantPermissions(['microphone'], { origin: standin.url });
  await page.goto(`${standin.url}/#phone`);
  await page.getByRole('checkbox', { name: 'Send a test tone' }).check();
  return page;
}
