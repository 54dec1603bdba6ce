import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { repoRoot } from '@staff-messaging/testbed';

/** With `SCREENSHOTS=1`, saves the page as `.cache/screenshots/NAME-dark.png` and `NAME-light.png`. */
export async function photograph(page: Page, name: string): Promise<void> {
  if (!process.env.SCREENSHOTS) return;
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    // One frame for the media query to fire, and one for the app to draw.
    await page.evaluate(
      () => new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn))),
    );
    const path = join(repoRoot, '.cache/screenshots', `${name}-${colorScheme}.png`);
    await page.screenshot({ path, animations: 'disabled' });
  }
}
