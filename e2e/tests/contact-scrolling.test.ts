import type { Page } from '@playwright/test';
import type { TestWorkspace } from '@staff-messaging/testbed';
import { button } from '../support/inbox';
import { signIn } from '../support/sign-in';
import { expect, test } from '../support/test';

const NAMES = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'].flatMap((letter) =>
  Array.from({ length: 20 }, (_, n) => `${letter}. Example ${n + 10}`),
);

async function openBook(page: Page, { id, members }: TestWorkspace<'omar'>) {
  const bytes = Buffer.from(['Name', ...NAMES].join('\n'));
  await members.omar.api.postFiles('/contacts/import', { workspaceId: id }, [
    { bytes, mime: 'text/csv', fileName: 'invented.csv' },
  ]);
  await signIn(page, members.omar);
  await page.getByRole('tab', { name: 'Contacts' }).click();
  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuemax', '25');
  const list = await page.getByText(NAMES[0]!).evaluateHandle((name) => {
    let around = name as HTMLElement;
    while (getComputedStyle(around).overflowY !== 'auto') around = around.parentElement!;
    return around;
  });

  const scroll = (pointsAFrame: number, frames: number) =>
    list.evaluate(
      async (scroller, [step, count]) => {
        for (let frame = 0; frame < count!; frame++) {
          scroller.scrollTop += step!;
          await new Promise(requestAnimationFrame);
        }
      },
      [pointsAFrame, frames],
    );

  /** The contacts from the top of the list's box to its bottom. A stretch with no row or letter is a 'gap'. */
  const inSight = () =>
    list.evaluate((scroller) => {
      const { top, bottom } = scroller.getBoundingClientRect();
      const parts = [...scroller.querySelectorAll('[role=button], [role=heading]')];
      const seen = new Set<string>();
      for (let y = top + 2; y < bottom; y += 10) {
        const here = parts.filter((part) => {
          const box = part.getBoundingClientRect();
          return box.top <= y && y < box.bottom;
        });
        seen.add(here.map((part) => part.textContent).join(' under ') || 'gap');
      }
      return [...seen].filter((text) => text.length > 1);
    });

  async function expectUnbroken(letter: string, names = NAMES) {
    await expect(async () => {
      const seen = await inSight();
      const from = names.indexOf(seen[0]!);
      expect(seen).toEqual(names.slice(from, from + seen.length));
      expect(seen[0]![0]).toBe(letter);
    }).toPass({ timeout: 15_000 });
    await expect(page.getByRole('slider')).toHaveAttribute('aria-valuetext', letter);
  }
  return { scroll, inSight, expectUnbroken };
}

test('wherever a scroll ends, the right contacts fill the screen under the right letter', async ({
  page,
  workspace,
}) => {
  const { scroll, expectUnbroken } = await openBook(page, workspace);
  // A letter and its 20 contacts are 1,390 points tall.
  const moves = [
    [20, 100, 'B'],
    [5, 79, 'B'],
    [2500, 1, 'D'],
    [-20, 59, 'C'],
    [150, 40, 'G'],
    [25, 40, 'H'],
    [-3000, 3, 'B'],
  ] as const;
  for (const [pointsAFrame, frames, letter] of moves) {
    await scroll(pointsAFrame, frames);
    await expectUnbroken(letter);
  }
});

test('a scrolled list takes a colleague’s contact, keeps its place behind other screens, and jumps', async ({
  page,
  workspace,
}) => {
  const { scroll, inSight, expectUnbroken } = await openBook(page, workspace);
  const names = [...NAMES];
  async function add(name: string) {
    await workspace.members.maya.api.post('/contacts', { workspaceId: workspace.id, name });
    names.push(name);
    names.sort();
  }
  await Promise.all([scroll(20, 100), add('A. Example 99')]);
  await add('B. Example 20 Junior');
  await expect.poll(inSight).toContain('B. Example 20 Junior');
  await expectUnbroken('B', names);

  await button(page, 'B. Example 21').click();
  await add('B. Example 21 Junior');
  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Inbox' }).click();
  await expect(page.getByText('B. Example 20 Junior')).toBeHidden();
  await page.getByRole('tab', { name: 'Contacts' }).click();
  await expect.poll(inSight).toContain('B. Example 21 Junior');
  await expectUnbroken('B', names);

  await scroll(20, 45);
  await page.getByRole('slider').press('ArrowDown');
  await expectUnbroken('C', names);
});
