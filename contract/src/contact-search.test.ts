import fc from 'fast-check';
import { expect, test } from 'vitest';
import { contactSection, contactSortKey } from './contact-order';
import { contactQuery, contactRank, contactSearchText, type SearchableContact } from './contact-search';

const textOf = (fields: Partial<SearchableContact>) =>
  contactSearchText({ name: 'Someone', company: null, email: null, phones: [], ...fields });
const rank = (fields: Partial<SearchableContact>, query: string) =>
  contactRank(textOf(fields), contactQuery(query)!);

const dana = {
  name: "Dana O'Fox-Lee",
  company: 'Fox & Sons',
  email: 'dana.fox@interiors.example',
  phones: ['+447700900123', '+79161234567'],
};

test.each([
  ['eric', 'Éric'],
  ['lukasz', 'Łukasz'],
  ['soren', 'Søren'],
  ['dang', 'Đặng'],
  ['小明', '王小明'],
  ['田中芽衣', '田中 芽衣'],
  ['芽衣 佐々木', '佐々木 芽衣'],
  ['김민준', '김 민준'],
])('searching %s finds %s', (query, name) => {
  expect(rank({ name }, query)).not.toBeNull();
});

test.each([
  '07700 900',
  '900123',
  '+44 (0)7700 900-123',
  '+44 07700 900123',
  '0044 7700 900123',
  '0044 (0)7700 900',
  '011 44 7700',
  '٠٧٧٠٠٩٠٠',
  '8 (916) 123-45-67',
  'lee dana',
  'ofox',
  'o’fox lee',
  'sons 900 123',
  'dana.fox',
  '<Dana.Fox@Interiors.example>',
  '&',
])('%s finds the contact', (query) => {
  expect(rank(dana, query)).not.toBeNull();
});

test.each(['%', '_', 'd_na', 'd*', '\\', '(', 'dana smith', '123 900', '+7700', 'fox@dana'])(
  '%s does not find the contact',
  (query) => {
    expect(rank(dana, query)).toBeNull();
  },
);

test.each([
  ['+5511987654321', '+551187654321'],
  ['+5215512345678', '+525512345678'],
])('%s and %s find each other', (one, other) => {
  expect(rank({ phones: [one] }, other)).not.toBeNull();
  expect(rank({ phones: [other] }, one)).not.toBeNull();
});

test('a blank query is no search', () => {
  expect(contactQuery(' \n\u200b')).toBeNull();
});

test('the start of the name ranks first, then its words, whole words elsewhere, and fragments', () => {
  const bestFirst = [
    { name: 'Mark Hill' },
    { name: 'Ann Marks' },
    { company: 'Mark Ltd' },
    { name: 'Otto Bismark' },
    { company: 'Market Stall' },
    { email: 'a@denmark.example' },
  ];
  expect(bestFirst.map((fields) => rank(fields, 'mark'))).toEqual([0, 1, 2, 3, 4, 5]);
});

test('any name finds its own contact', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', maxLength: 12 }), (text) => {
      expect(rank({ name: `a${text}` }, `a${text}`)).toBe(0);
    }),
    { seed: 5, numRuns: 1000 },
  );
});

test('A to Z files each script under its own headings, with digits and symbols last', () => {
  const names = [
    '+44 7700',
    '王',
    '박지성',
    '김민준',
    'ゴトウ',
    'เกศ',
    'أحمد',
    'Ёж',
    'Ωμέγα',
    'Zoe',
    'Øst',
    'émile',
  ];
  const sections = names
    .map((name) => contactSortKey(textOf({ name })))
    .sort()
    .map(contactSection);
  expect(sections).toEqual(['E', 'O', 'Z', 'Ω', 'Е', 'ا', 'ก', 'か', '漢', 'ㄱ', 'ㅂ', '#']);
});
