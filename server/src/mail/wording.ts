import en from './catalogues/en.json';

type Letters = typeof en;
type Letter = Letters[keyof Letters];
type Catalogues = Record<string, Partial<Record<keyof Letters, Partial<Letter>>>>;

/** By language tag. A translation is a file in `catalogues/` and a line here. */
const shipped: Catalogues = { en };

/** `zh_TW` gives zh-TW, zh-Hant and zh: the closest first. */
function closestTags(locale: string): string[] {
  try {
    const asked = new Intl.Locale(locale.replaceAll('_', '-'));
    const { language, script, region } = asked.maximize();
    return [asked.baseName, `${language}-${script}`, `${language}-${region}`, language];
  } catch {
    return [];
  }
}

/** Whatever the person's language lacks is in English. */
export function wordLetter(
  name: keyof Letters,
  locale: string,
  values: Record<string, string>,
  catalogues: Catalogues = shipped,
): Letter {
  const translations = closestTags(locale).map((tag) => catalogues[tag]?.[name]);
  const word = (part: keyof Letter): string =>
    (translations.find((letter) => letter?.[part])?.[part] ?? en[name][part]).replace(
      /\{\{(\w+)\}\}/g,
      (placeholder, key: string) => values[key] ?? placeholder,
    );
  return { subject: word('subject'), body: word('body') };
}
