import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { repoRoot } from '@staff-messaging/testbed';
import sharp from 'sharp';
import { stillness } from '../support/layout';
import { speechFile } from '../support/sound';
import { tour } from '../support/tour';
import { Guide } from '../support/tour/guide';
import { test } from '../support/tour/stage';

const folder = join(repoRoot, 'docs/screenshots');

const shots = [
  { leg: 'inbox', locale: 'en', scheme: 'light', places: { inbox: 'inbox', thread: 'conversation' } },
  { leg: 'messages', locale: 'en', scheme: 'dark', places: { 'recorder-review': 'voice-note' } },
  { leg: 'contacts', locale: 'en', scheme: 'light', places: { contacts: 'contacts' } },
  { leg: 'calls', locale: 'en', scheme: 'light', places: { call: 'call' } },
  { leg: 'inbox', locale: 'ar', scheme: 'dark', places: { inbox: 'inbox-arabic' } },
] as const;

for (const { leg, locale, scheme, places } of shots) {
  const names: Record<string, string> = places;

  test.describe(() => {
    test.use({ locale, colorScheme: scheme, microphoneFile: speechFile });

    test(Object.values(names).join(', '), async ({ page, stage }) => {
      test.slow();
      mkdirSync(folder, { recursive: true });
      async function visit(place: string) {
        await stillness(page);
        if (!names[place]) return;
        await sharp(await page.screenshot())
          .resize(585)
          .webp({ quality: 85 })
          .toFile(join(folder, `${names[place]}.webp`));
      }
      await tour[leg]?.(new Guide(page, locale, visit), stage);
    });
  });
}
