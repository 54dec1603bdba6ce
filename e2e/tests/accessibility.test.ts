import { join } from 'node:path';
import { repoRoot } from '@staff-messaging/testbed';
import { expectAccessible } from '../support/axe';
import { layoutFaults, stillness } from '../support/layout';
import { expect } from '../support/test';
import { tour } from '../support/tour';
import { Guide } from '../support/tour/guide';
import { test } from '../support/tour/stage';

const { TOUR_LOCALE: locale = 'en', TOUR_TEXT: text = '100', TOUR_WIDTH: width = '320' } = process.env;
const pictures = join(repoRoot, '.cache/screenshots', `tour-${locale}-${text}-${width}`);

test.use({
  locale,
  viewport: { width: Number(width), height: Number(width) * 2 },
  deviceScaleFactor: 1,
  contextOptions: { reducedMotion: 'reduce' },
});

for (const [name, leg] of Object.entries(tour)) {
  test(`${name}: every screen passes axe, has 44-point targets and fits a small phone`, async ({
    page,
    stage,
  }) => {
    test.slow();
    // The browser's own setting for text size, which the app follows as it does a phone's.
    const browser = await page.context().newCDPSession(page);
    await browser.send('Page.setFontSizes', { fontSizes: { standard: (16 * Number(text)) / 100 } });

    async function visit(place: string) {
      await stillness(page);
      if (process.env.SCREENSHOTS) {
        await page.screenshot({ path: join(pictures, `${place}.png`) });
        expect.soft(await layoutFaults(page), place).toEqual([]);
        return;
      }
      // Tried again, since a toast on its way in or out is half transparent.
      await expect(async () => {
        expect(await layoutFaults(page)).toEqual([]);
        await expectAccessible(page);
      }, place).toPass({ timeout: 60_000 });
    }
    await leg(new Guide(page, locale, (place) => test.step(place, () => visit(place))), stage);
  });
}
