import {
  contactRank,
  nameLine,
  type ContactQuery,
  type SearchTest,
} from '@staff-messaging/contract/contact-search';

interface Searchable {
  searchText: string;
}

export interface SearchIndex<Row> {
  /** The best `limit` rows, best first. It stops looking once it has them. */
  best(query: ContactQuery, limit: number): Row[];
  /** Every row that passes, A to Z. */
  all(test: SearchTest): Row[];
}

/** Rows joined into one string, so that the engine's own `indexOf` does the scanning. */
interface Joined {
  text: string;
  /** Where each row begins, and last the text's length. */
  starts: Int32Array;
}

/** Begins every row. Search texts hold no control characters but their line break. */
const ROW_MARK = '\t';
/** Up to this many candidates, ranking each one is quicker than a scan for each rank. */
const FEW_CANDIDATES = 400;
/** After this many hits inside other words, skipping them one by one is the slower way. */
const INNER_HITS = 500;

function join(texts: readonly string[]): Joined {
  const starts = new Int32Array(texts.length + 1);
  let length = 0;
  texts.forEach((text, row) => {
    length += ROW_MARK.length + text.length;
    starts[row + 1] = length;
  });
  return { text: ['', ...texts].join(ROW_MARK), starts };
}

function rowAt(starts: Int32Array, offset: number, firstRow: number): number {
  let low = firstRow;
  let high = starts.length - 1;
  while (high - low > 1) {
    const middle = (low + high) >> 1;
    if ((starts[middle] ?? 0) <= offset) low = middle;
    else high = middle;
  }
  return low;
}

/** `indexOf` stops at each of a needle's first character, so a longer word is found without its leading space. */
function find(text: string, needle: string, from: number): number {
  if (needle.length < 4 || !needle.startsWith(' ')) return text.indexOf(needle, from);
  const word = needle.slice(1);
  let at = text.indexOf(word, from + 1);
  for (let tries = 0; at !== -1 && text[at - 1] !== ' '; tries += 1) {
    if (tries === INNER_HITS) return text.indexOf(needle, at);
    at = text.indexOf(word, at + 1);
  }
  return at === -1 ? -1 : at - 1;
}

/** Each row that has every term, in order. Terms take turns to skip ahead, so the rarest sets the pace. */
function* rowsWith({ text, starts }: Joined, terms: readonly (readonly string[])[]): Generator<number> {
  const cursors = terms.map((term) => term.map((needle) => ({ needle, at: -1 })));
  let row = 0;
  let agreed = 0;
  for (let turn = 0; ; turn = (turn + 1) % cursors.length) {
    const from = starts[row] ?? text.length;
    let nearest = Infinity;
    for (const cursor of cursors[turn] ?? []) {
      if (cursor.at < from) {
        const at = find(text, cursor.needle, from);
        cursor.at = at === -1 ? Infinity : at;
      }
      if (cursor.at < nearest) nearest = cursor.at;
    }
    if (nearest === Infinity) return;
    if (nearest >= (starts[row + 1] ?? 0)) {
      row = rowAt(starts, nearest, row);
      agreed = 0;
    }
    agreed += 1;
    if (agreed === cursors.length) {
      yield row;
      row += 1;
      agreed = 0;
    }
  }
}

/** `rows` are in A to Z order, which breaks ties. */
export function createSearchIndex<Row extends Searchable>(rows: readonly Row[]): SearchIndex<Row> {
  const everything = join(rows.map((row) => row.searchText));
  const names = join(rows.map((row) => nameLine(row.searchText)));

  function scan({ within, terms }: SearchTest): Generator<number> {
    if (within === 'all') return rowsWith(everything, terms);
    return rowsWith(names, within === 'name' ? terms : terms.map((term) => term.map((s) => ROW_MARK + s)));
  }

  function found(test: SearchTest, limit: number, into = new Set<Row>()): Set<Row> {
    if (into.size >= limit) return into;
    for (const position of scan(test)) if (into.add(rows[position] as Row).size >= limit) break;
    return into;
  }

  return {
    all: (test) => [...found(test, Infinity)],
    best(query, limit) {
      const candidates = found(query.match, FEW_CANDIDATES);
      if (candidates.size < FEW_CANDIDATES) {
        const byRank: Row[][] = [...query.ranks, query.match].map(() => []);
        for (const row of candidates) byRank[contactRank(row.searchText, query) ?? 0]?.push(row);
        return byRank.flat().slice(0, limit);
      }
      const best = new Set<Row>();
      for (const test of [...query.ranks, query.match]) found(test, limit, best);
      return [...best];
    },
  };
}
