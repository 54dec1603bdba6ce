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
        elementRef: true,
      });
      // axe wants all of a row's visible text in its name, in order, badges and initials included. What WCAG asks
      // for is its label, which is its first line, so that somebody who speaks that line opens the row.
      const namedByFirstLine = (row?: HTMLElement): boolean => {
        const line = row?.querySelector('[dir=auto]:not([aria-hidden=true] *)')?.textContent;
        return Boolean(line && row?.ariaLabel?.includes(line));
      };
      return violations.flatMap(({ id, nodes }) =>
        nodes
          .filter(({ element }) => id !== 'label-content-name-mismatch' || !namedByFirstLine(element))
          .map(({ html }) => `${id}: ${html}`),
      );
    });
    expect(faults, `axe in the ${colorScheme}`).toEqual([]);
  }
}
