import type { Page } from '@playwright/test';

/** All that the app keeps in the browser's key-value store, as one text. */
export function storedText(page: Page): Promise<string> {
  return page.evaluate(
    () =>
      new Promise<string>((resolve) => {
        const opening = indexedDB.open('staff-messaging');
        opening.onsuccess = (): void => {
          const reading = opening.result.transaction('values').objectStore('values').getAll();
          reading.onsuccess = (): void => resolve(reading.result.join('\n'));
        };
      }),
  );
}
