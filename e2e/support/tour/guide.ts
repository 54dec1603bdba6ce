import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, type Locator, type Page } from '@playwright/test';
import { repoRoot, type Credentials } from '@staff-messaging/testbed';

type Role = Parameters<Page['getByRole']>[0];
type Catalogue = { [key: string]: Catalogue | string };

/** What is done at each place that the tour reaches. */
export type Visit = (place: string) => Promise<void>;

function entriesOf(catalogue: Catalogue, prefix = ''): [string, string][] {
  return Object.entries(catalogue).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : entriesOf(value, `${prefix}${key}.`),
  );
}

/** Finds its way through the app in any language, by the keys of the catalogue. */
export class Guide {
  private readonly strings: [string, string][];

  constructor(
    readonly page: Page,
    locale: string,
    private readonly visit: Visit,
  ) {
    const file = join(repoRoot, 'app/src/i18n', `${locale}.json`);
    this.strings = entriesOf(JSON.parse(readFileSync(file, 'utf8')) as Catalogue);
  }

  /** Matches the string in any plural form and with any values. With `more`, other words may follow it. */
  words(key: string, more = false): RegExp {
    const forms = this.strings
      .filter(([name]) => name === key || name.startsWith(`${key}_`))
      .map(([, text]) => text.replace(/[.*+?^$()|[\]\\]/g, '\\$&').replace(/\{\{.*?\}\}/g, '.+'));
    if (forms.length === 0) throw new Error(`The catalogue has no ${key}`);
    return new RegExp(`^(${forms.join('|').replace(/\s/g, '\\s')})${more ? '' : '$'}`);
  }

  /** The sheet or dialog in front, or else the screen. */
  get front(): Locator {
    return this.page.locator('#root, [aria-modal=true]').last();
  }

  find(role: Role, key: string): Locator {
    return this.front.getByRole(role, { name: this.words(key) });
  }

  text(key: string): Locator {
    return this.front.getByText(this.words(key, true)).filter({ visible: true }).first();
  }

  /** A row, by a person's or a thing's own name. */
  named(name: string, role: Role = 'button'): Locator {
    return this.front.getByRole(role, { name }).first();
  }

  press(key: string): Promise<void> {
    return this.find('button', key).first().click();
  }

  /** For a row whose title is followed by a hint. */
  pressRow(key: string, role: Role = 'button'): Promise<void> {
    return this.front
      .getByRole(role, { name: this.words(key, true) })
      .first()
      .click();
  }

  async stop(place: string, landmark: Locator): Promise<void> {
    await landmark.first().scrollIntoViewIfNeeded();
    await expect(this.find('progressbar', 'common.loading')).toHaveCount(0);
    await this.visit(place);
  }

  /** Stops at the sheet or dialog with this title. */
  stopAt(place: string, titleKey: string): Promise<void> {
    return this.stop(place, this.page.getByRole('dialog', { name: this.words(titleKey) }));
  }

  private get wayOut(): Locator {
    return this.find('button', 'common.close')
      .or(this.find('button', 'common.cancel'))
      .or(this.find('button', 'contacts.edit.keepEditing'));
  }

  /** Does something that takes the sheet or dialog in front away, and waits until it has gone. */
  async leave(how = (): Promise<void> => this.wayOut.click()): Promise<void> {
    const layer = await this.page.locator('[aria-modal=true]').last().elementHandle();
    await how();
    await layer?.waitForElementState('hidden');
  }

  /** Opens a sheet or dialog, stops there and closes it. The focus must go in, and come back to the opener. */
  async peek(place: string, opener: Locator, titleKey?: string): Promise<void> {
    await opener.first().scrollIntoViewIfNeeded();
    const pressed = await opener.first().elementHandle();
    await opener.first().click();
    const layer = this.page.getByRole('dialog', { name: titleKey && this.words(titleKey) });
    await this.stop(place, layer);
    await expect(layer.locator(':focus')).toHaveCount(1);
    await this.leave();
    await this.page.waitForFunction((element) => element === document.activeElement, pressed);
  }

  async signIn({ email, password }: Credentials): Promise<void> {
    await this.page.goto('/');
    await this.find('textbox', 'signIn.email').fill(email);
    await this.page.getByLabel(this.words('signIn.password')).fill(password);
    await this.press('signIn.title');
  }
}
