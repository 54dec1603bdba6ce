import { expect, type Page } from '@playwright/test';

/** Controls under 44 points, and controls or words that run off the side of the screen or out of their box. */
export function layoutFaults(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const roles = ['button', 'tab', 'radio', 'checkbox', 'switch', 'slider', 'link'];
    const controls = [...roles.map((role) => `[role=${role}]`), 'input', 'textarea'].join();
    const front = [...document.querySelectorAll('#root, [aria-modal=true]')].at(-1)!;
    const inStrip = (element: Element | null): boolean =>
      element !== null &&
      element !== front &&
      (getComputedStyle(element).overflowX === 'auto' || inStrip(element.parentElement));

    return [...front.querySelectorAll(`${controls}, [dir=auto]`)].flatMap((element) => {
      if (!element.checkVisibility({ opacityProperty: true })) return [];
      if (element.closest('[inert], [aria-hidden=true]')) return [];
      const { width, height, left, right } = element.getBoundingClientRect();
      const { display, textOverflow } = getComputedStyle(element);
      // A link within a sentence is as large as its words.
      if (display === 'inline') return [];
      const control = element.matches(controls);
      const faults = {
        'too small': control && Math.round(Math.min(width, height)) < 44,
        'off the screen': (left < -1 || right > innerWidth + 1) && !inStrip(element.parentElement),
        'out of its box': !control && textOverflow !== 'ellipsis' && element.scrollWidth > width + 2,
      };
      const name = `${element.ariaLabel ?? element.textContent} (${Math.round(width)}×${Math.round(height)})`;
      return Object.entries(faults).flatMap(([fault, found]) => (found ? [`${fault}: ${name}`] : []));
    });
  });
}

/** Waits until the pictures have loaded and nothing has moved for a few frames. */
export async function stillness(page: Page): Promise<void> {
  const still = (): Promise<boolean> =>
    page.evaluate(async () => {
      const places = (): string =>
        [...document.querySelectorAll('button, h1')].map((part) => part.getBoundingClientRect().top).join();
      const before = places();
      for (let frame = 0; frame < 6; frame++) await new Promise(requestAnimationFrame);
      return before === places() && [...document.images].every(({ complete }) => complete);
    });
  await expect.poll(still, { intervals: [0] }).toBe(true);
}
