import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';

/** Runs axe on the page as it stands, in the dark and then in the light. */
export async function expectAccessible(page: Page): Promise<void> {
  // Evaluated, since the page's security policy refuses an added script.
  if (await page.evaluate(() => !('axe' in window))) await page.evaluate(axe.source);
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    const faults = await page.evaluate(async () => {
      const { violations } = await (window as unknown as { axe: typeof axe }).axe.run({
        resultTypes: ['violations'],
      });
      return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
    });
    expect(faults, `axe in the ${colorScheme}`).toEqual([]);
  }
}
