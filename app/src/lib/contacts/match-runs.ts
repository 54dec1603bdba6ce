import { nameLine, searchWords, type ContactQuery } from '@staff-messaging/contract/contact-search';
import { foldText } from '@staff-messaging/contract/fold';
import { displayPhone } from '@staff-messaging/contract/phones';
import type { BookEntry } from './book-entry';

export interface TextRun {
  text: string;
  matched: boolean;
}

/** A character with the marks and Hangul letters that join it, which fold together and are bolded together. */
const CLUSTER = /[^][\p{M}\u1160-\u11ff\uff9e\uff9f]*/gu;
const NUMBER = /^\+?\d+$/;
/** Numbers, and Chinese, Japanese and Korean names, are found across their spaces. */
const UNSPACED = /^\+?\d+$|[\u3040-\u9fff\uac00-\ud7a3]/;
/** A number typed in national form starts with up to this many digits that its international form lacks. */
const TRUNK_DIGITS = 2;

/** The clusters that a spelling covers, as [first, last], preferring the start of a word. */
function locate(folded: readonly string[], spelling: string): [number, number] | null {
  const isNumber = NUMBER.test(spelling);
  const owners: number[] = [];
  let text = '';
  folded.forEach((piece, cluster) => {
    const isGap = !spelling.includes(piece) && piece !== '' && searchWords(piece).length === 0;
    const kept = isGap ? (UNSPACED.test(spelling) || piece === "'" ? '' : ' ') : piece;
    text += kept;
    while (owners.length < text.length) owners.push(cluster);
  });
  for (let skipped = 0; skipped <= (isNumber ? TRUNK_DIGITS : 0) && skipped < spelling.length; skipped += 1) {
    const needle = spelling.slice(skipped);
    const wordStart = ` ${text}`.indexOf(` ${needle}`);
    const at = wordStart === -1 ? text.indexOf(needle) : wordStart;
    if (at !== -1) return [owners[at] ?? 0, owners[at + needle.length - 1] ?? 0];
  }
  return null;
}

/** The text as it was written, cut into the parts that the query found and the parts between. */
export function matchRuns(text: string, query: ContactQuery | null): TextRun[] {
  if (!query) return [{ text, matched: false }];
  const clusters = text.match(CLUSTER) ?? [];
  const folded = clusters.map(foldText);
  const ranges = query.match.terms.flat().map((spelling) => locate(folded, spelling));
  const runs: TextRun[] = [];
  clusters.forEach((cluster, at) => {
    const matched = ranges.some((range) => range !== null && range[0] <= at && at <= range[1]);
    const last = runs[runs.length - 1];
    if (last?.matched === matched) last.text += cluster;
    else runs.push({ text: cluster, matched });
  });
  return runs;
}

export interface DetailLine {
  runs: TextRun[];
  /** Numbers and addresses read left to right in every language. */
  leftToRight: boolean;
}

const matchedLength = (runs: readonly TextRun[]): number =>
  runs.reduce((length, run) => length + (run.matched ? run.text.length : 0), 0);

/** The line under a name: the field that explains the match, or else the company, a number or the e-mail. */
export function detailLine(entry: BookEntry, query: ContactQuery | null): DetailLine | null {
  const unexplained = query?.match.terms.filter(
    (term) => !term.some((spelling) => nameLine(entry.searchText).includes(spelling)),
  );
  const rest =
    query && unexplained?.length ? { ...query, match: { ...query.match, terms: unexplained } } : null;
  const phones = rest ? entry.phones : entry.phones.slice(0, entry.company ? 0 : 1);
  let best: DetailLine | null = null;
  for (const text of [entry.company, ...phones.map(displayPhone), entry.email]) {
    if (!text) continue;
    const runs = matchRuns(text, rest);
    if (!best || matchedLength(runs) > matchedLength(best.runs))
      best = { runs, leftToRight: text !== entry.company };
  }
  return best;
}
