import { randomUUID } from 'node:crypto';
import { contactQuery, contactRank } from '@staff-messaging/contract/contact-search';
import fc from 'fast-check';
import { entryFromContact, sectionsOf, withEntries } from './book-entry';
import { detailLine, matchRuns } from './match-runs';
import { nearSpellings, vocabularyOf } from './near-spellings';
import { possibleDuplicates } from './possible-duplicates';
import { railStops } from './rail-stops';
import { createSearchIndex } from './search-index';
import { countTags, suggestTags, withAllTags } from './tags';

const entry = (name, fields = {}) =>
  entryFromContact({
    id: randomUUID(),
    rev: 1,
    name,
    company: null,
    email: null,
    phones: [],
    tags: [],
    ...fields,
  });
const bookOf = (...names) =>
  withEntries(
    [],
    names.map((name) => entry(name)),
  );
const marked = (runs) => runs.map(({ text, matched }) => (matched ? `[${text}]` : text)).join('');

test('the index finds and ranks exactly as the rules do, with few matches or many', () => {
  const word = fc.string({ unit: fc.constantFrom('a', 'b', 'É', '0', '4'), minLength: 1, maxLength: 6 });
  const words = fc.array(word, { minLength: 1, maxLength: 3 }).map((some) => some.join(' '));
  const people = fc.sample(fc.tuple(words, words), { seed: 3, numRuns: 1200 });
  const book = withEntries(
    [],
    people.map(([name, company], n) =>
      entry(name, { company: `${company} xaaaax`, phones: [`+4440${100000 + n}`] }),
    ),
  );
  const index = createSearchIndex(book);
  fc.assert(
    fc.property(
      fc.oneof(words, fc.constantFrom('aaaa', 'xaaa b', '0044', '4440 a')),
      fc.constantFrom(1, 50, 2000),
      (text, limit) => {
        const query = contactQuery(text);
        const found = book
          .map((row) => ({ id: row.id, rank: contactRank(row.searchText, query) }))
          .filter(({ rank }) => rank !== null);
        const ids = (rows) => rows.map(({ id }) => id).join();
        expect(ids(index.all(query.match))).toBe(ids(found));
        expect(ids(index.best(query, limit))).toBe(
          ids(found.sort((a, b) => a.rank - b.rank).slice(0, limit)),
        );
      },
    ),
    { seed: 3, numRuns: 200 },
  );
});

test.each([
  ['Éric Łukasz', 'luk eri', '[Éri]c [Łuk]asz'],
  ['E\u0301ric', 'e', '[E\u0301]ric'],
  ['Hans Straße', 'strass', 'Hans [Straß]e'],
  ['Dana Anders', 'an', 'Dana [An]ders'],
  ['Sean O’Brien', 'obri', 'Sean [O’Bri]en'],
  ['王小明', '小明', '王[小明]'],
  ['田中 芽衣', '田中芽', '[田中 芽]衣'],
  ['+44 7700 900123', '07700 900', '+44 [7700 900]123'],
  ['dana.fox@x.example', 'dana.fox@x', '[dana.fox@x].example'],
])('in %s, the query %s is bold as %s', (text, query, expected) => {
  expect(marked(matchRuns(text, contactQuery(query)))).toBe(expected);
});

test('the line under a name is the field that explains the match', () => {
  const dana = entry('Dana Fox', {
    company: 'Interiors',
    email: 'shop@x.example',
    phones: ['+15550100', '+447700900123'],
  });
  const line = (query) => marked(detailLine(dana, contactQuery(query)).runs);
  expect(['dana', 'dana shop', '900123'].map(line)).toEqual([
    'Interiors',
    '[shop]@x.example',
    '+44 7700 [900123]',
  ]);
});

test.each([
  ['whitlcok', ['Ben Whitlock']],
  ['ben witlok', ['Ben Whitlock']],
  ['okafro', ['Amara Okafor']],
  ['zzzzzz', []],
  ['xy', []],
])('near spellings of %s', (typed, names) => {
  const book = bookOf('Ben Whitlock', 'Amara Okafor', 'Callum Reid');
  expect(nearSpellings(createSearchIndex(book), vocabularyOf(book), typed).map(({ name }) => name)).toEqual(
    names,
  );
});

test('the rail has every Latin letter, then the other sections in use', () => {
  const sections = sectionsOf(bookOf('7 Seas', 'Иван', 'Dana', 'Dev', 'Ben'));
  expect(sections.map(({ heading, start, end }) => [heading, end - start])).toEqual([
    ['B', 1],
    ['D', 2],
    ['И', 1],
    ['#', 1],
  ]);
  const jumps = Object.fromEntries(
    railStops(sections).map(({ heading, section }) => [heading, sections[section].heading]),
  );
  expect(jumps).toMatchObject({ A: 'B', C: 'D', D: 'D', Z: 'И', И: 'И', '#': '#' });
  expect(railStops(sectionsOf(bookOf('Иван', 'Анна'))).map(({ heading }) => heading)).toEqual(['А', 'И']);
});

test('a tag is the same tag in any letter case', () => {
  const rows = [{ tags: ['VIP', 'Trade'] }, { tags: ['vip'] }, { tags: ['Retail'] }];
  expect(countTags(rows)[0]).toEqual({ name: 'VIP', count: 2 });
  expect(withAllTags(rows, ['Vip', 'trade'])).toEqual([rows[0]]);
  expect(suggestTags(countTags(rows), 'T', [])).toEqual(['Trade', 'Retail']);
  expect(suggestTags(countTags(rows), 't', ['trade'])).toEqual(['Retail']);
});

test('possible duplicates share an e-mail or a name, and each pair is listed once', () => {
  const email = 'a@x.example';
  const book = [
    entry('Dana Fox', { email }),
    entry('Fox, Dána', { email }),
    entry('Ben'),
    entry('BEN'),
    entry('Benny'),
  ];
  expect(possibleDuplicates(book).map(({ second, shared }) => [second.name, shared])).toEqual([
    ['Fox, Dána', 'email'],
    ['BEN', 'name'],
  ]);
});
