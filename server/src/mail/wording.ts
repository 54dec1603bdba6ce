import { closestLocale } from '@staff-messaging/contract/locales';
import en from './catalogues/en.json';

type Letters = typeof en;
type Letter = Letters[keyof Letters];

/** Whatever the person's language lacks is in English. */
export async function wordLetter(
  name: keyof Letters,
  languageTag: string,
  values: Record<string, string>,
): Promise<Letter> {
  // The build takes in every file that this pattern can name.
  const catalogue: { default: Partial<Letters> } = await import(
    `./catalogues/${closestLocale(languageTag)}.json`
  );
  const { subject, body } = { ...en[name], ...catalogue.default[name] };
  const fill = (text: string): string =>
    text.replace(/\{\{(\w+)\}\}/g, (placeholder, key: string) => values[key] ?? placeholder);
  return { subject: fill(subject), body: fill(body) };
}
