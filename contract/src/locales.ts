/** Each language's own name, then its English one. They are written out because Hermes has no `Intl.DisplayNames`. */
export const languageNames = {
  ar: ['العربية', 'Arabic'],
  bn: ['বাংলা', 'Bengali'],
  bg: ['Български', 'Bulgarian'],
  ca: ['Català', 'Catalan'],
  'zh-Hans': ['简体中文', 'Chinese (Simplified)'],
  'zh-Hant': ['繁體中文', 'Chinese (Traditional)'],
  hr: ['Hrvatski', 'Croatian'],
  cs: ['Čeština', 'Czech'],
  da: ['Dansk', 'Danish'],
  nl: ['Nederlands', 'Dutch'],
  en: ['English', 'English'],
  et: ['Eesti', 'Estonian'],
  fil: ['Filipino', 'Filipino'],
  fi: ['Suomi', 'Finnish'],
  fr: ['Français', 'French'],
  de: ['Deutsch', 'German'],
  el: ['Ελληνικά', 'Greek'],
  he: ['עברית', 'Hebrew'],
  hi: ['हिन्दी', 'Hindi'],
  hu: ['Magyar', 'Hungarian'],
  id: ['Bahasa Indonesia', 'Indonesian'],
  it: ['Italiano', 'Italian'],
  ja: ['日本語', 'Japanese'],
  ko: ['한국어', 'Korean'],
  lv: ['Latviešu', 'Latvian'],
  lt: ['Lietuvių', 'Lithuanian'],
  ms: ['Bahasa Melayu', 'Malay'],
  nb: ['Norsk bokmål', 'Norwegian'],
  fa: ['فارسی', 'Persian'],
  pl: ['Polski', 'Polish'],
  'pt-BR': ['Português (Brasil)', 'Portuguese (Brazil)'],
  'pt-PT': ['Português (Portugal)', 'Portuguese (Portugal)'],
  ro: ['Română', 'Romanian'],
  ru: ['Русский', 'Russian'],
  sr: ['Српски', 'Serbian'],
  sk: ['Slovenčina', 'Slovak'],
  sl: ['Slovenščina', 'Slovenian'],
  es: ['Español', 'Spanish'],
  sw: ['Kiswahili', 'Swahili'],
  sv: ['Svenska', 'Swedish'],
  ta: ['தமிழ்', 'Tamil'],
  th: ['ไทย', 'Thai'],
  tr: ['Türkçe', 'Turkish'],
  uk: ['Українська', 'Ukrainian'],
  ur: ['اردو', 'Urdu'],
  vi: ['Tiếng Việt', 'Vietnamese'],
} as const;

export type Locale = keyof typeof languageNames;

/** In the order of their English names. */
export const locales = Object.keys(languageNames) as Locale[];

/** Retired codes that Android still reports, and close kin. */
const kin: Record<string, Locale> = { in: 'id', iw: 'he', nn: 'nb', no: 'nb', tl: 'fil' };

function matchOf(tag: string): Locale | undefined {
  const [language = '', ...rest] = tag.toLowerCase().split(/[-_]/);
  const has = (...subtags: string[]): boolean => subtags.some((subtag) => rest.includes(subtag));
  if (language === 'zh') return has('hant', 'tw', 'hk', 'mo') && !has('hans') ? 'zh-Hant' : 'zh-Hans';
  // Every Portuguese-speaking country but Brazil writes as Portugal does.
  if (language === 'pt') return rest.length === 0 || has('br', 'us') ? 'pt-BR' : 'pt-PT';
  return Object.hasOwn(kin, language) ? kin[language] : locales.find((locale) => locale === language);
}

/** The locale for the first of these language tags that has one, or else English. */
export function closestLocale(...tags: string[]): Locale {
  return tags.map(matchOf).find((locale) => locale !== undefined) ?? 'en';
}

export function runsRightToLeft(locale: string): boolean {
  return locale === 'ar' || locale === 'fa' || locale === 'he' || locale === 'ur';
}
