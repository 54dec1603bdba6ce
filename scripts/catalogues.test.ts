import { readdirSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { locales } from '@staff-messaging/contract/locales';
import { ESLint } from 'eslint';
import { describe, expect, test } from 'vitest';
import { faultsOf, missingKeys, readTexts, unusedKeys } from './catalogues';

const filesIn = (folder: string) =>
  readdirSync(folder, { recursive: true, encoding: 'utf8' }).map((file) => join(folder, file));
const folders = ['app/src', 'server/src']
  .flatMap(filesIn)
  .filter((file) => /[/\\]en\.json$/.test(file))
  .map(dirname);

describe.each(folders)('%s', (folder) => {
  const english = readTexts(folder, 'en');
  const eachLocale = (check: typeof faultsOf) =>
    locales.flatMap((locale) => {
      const faults = check(locale, readTexts(folder, locale), english);
      return faults.length > 0 ? [`${locale} (${faults.length}): ${faults.slice(0, 5).join(', ')}`] : [];
    });

  test('has a catalogue for each locale, and no other', () => {
    const names = readdirSync(folder).filter((file) => file.endsWith('.json'));
    expect(names.sort()).toEqual(locales.map((locale) => `${locale}.json`).sort());
  });
  test('every catalogue has every key and plural form', () => expect(eachLocale(missingKeys)).toEqual([]));
  test('every text is translated, with its placeholders', () => expect(eachLocale(faultsOf)).toEqual([]));
});

test('the app uses every key', () => {
  const source = ['app/src', 'contract/src']
    .flatMap(filesIn)
    .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
    .map((file) => readFileSync(file, 'utf8'));
  const prompts = readFileSync('app/app.config.ts', 'utf8').replace(/permissions\.\w+/g, "'$&'");
  expect(unusedKeys(readTexts('app/src/i18n', 'en'), [...source, prompts].join('\n'))).toEqual([]);
});

test('the checks find what they are for', () => {
  const english = { hi: 'Hello there {{name}}', n_one: '{{count}} file', n_other: '{{count}} files' };
  const russian = { hi: 'Привет {{nom}}', n_one: 'файл', n_other: '{{count}} файла', old: 'Да' };
  expect(missingKeys('ru', russian, english).sort()).toEqual(['n_few', 'n_many']);
  expect(faultsOf('ru', russian, english)).toEqual([
    'hi: changed placeholders',
    'n_one: changed placeholders',
    'old: no such key',
  ]);
  expect(faultsOf('ar', { n_two: 'ملفان' }, english)).toEqual([]);
  expect(faultsOf('de', english, english)).toEqual(['too much is still English']);
  const keys = { 'a.on': '', 'a.off': '', 'b.x_other': '', 'b.y': '' };
  expect(unusedKeys(keys, "t(`a.${state}`); state = 'on'; t('b.x')")).toEqual(['a.off', 'b.y']);
});

test('the linter refuses literal text in a component', async () => {
  const linter = new ESLint();
  const refuses = async (jsx: string) => {
    const [result] = await linter.lintText(`export const shown = ${jsx};`, {
      filePath: 'app/src/ui/Any.tsx',
    });
    return result.errorCount > 0;
  };
  const literal = [
    '<Txt>Hello</Txt>',
    '<Txt>OK</Txt>',
    "<Txt>{'Hello'}</Txt>",
    '<Txt>{`${count} files`}</Txt>',
    "<Txt>{on ? 'Yes' : name}</Txt>",
    '<Row subtitle="Hello" />',
    "<Row confirmLabel={name ?? 'Hello'} />",
    '<Row aria-label={`Open ${name}`} />',
    "toast({ title: 'Saved' })",
  ];
  for (const jsx of literal) expect(await refuses(jsx), jsx).toBe(true);
  expect(await refuses("<Txt tone=\"ink\" title={t('a.b')}>{kind === 'x' && `${a} · ${b}`}</Txt>")).toBe(
    false,
  );
});
