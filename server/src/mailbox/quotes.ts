const QUOTED = /^\s*(>|$)/;
const RULE = /^\s*(_{10,}|-{2,}[^-]{1,60}-{2,})\s*$/;

/** The mail of ours that a reply answers. */
export interface SentMail {
  address: string;
  displayName: string;
  text: string;
}

const squashed = (text: string): string => text.replace(/[\s>]+/g, '');

/** Where "On 6 May, Help <help@…> wrote:" begins, if it ends at line `end`. It may be wrapped over two. */
function introductionStart(lines: string[], end: number, sent: SentMail): number | undefined {
  const datesAndNamesUs = (line = ''): boolean =>
    /\d/.test(line) && (line.includes(sent.displayName) || line.toLowerCase().includes(sent.address));
  if (!/[:：]$/.test(lines[end]?.trimEnd() ?? '')) return undefined;
  return [end, end - 1].find((index) => datesAndNamesUs(lines[index]));
}

/** The lines from `first` on are marked with ">". Apple Mail marks its introduction too. */
function markedQuoteStart(lines: string[], first: number, sent: SentMail): number {
  const opening = lines.findIndex((line, index) => index >= first && squashed(line) !== '');
  const copy = lines.slice(introductionStart(lines, opening, sent) === opening ? opening + 1 : first);
  if (!squashed(sent.text).includes(squashed(copy.join('')))) return -1;
  return introductionStart(lines, first - 1, sent) ?? first;
}

/** Outlook marks nothing, and heads its copy with "From: Help <help@…>". */
function unmarkedQuoteStart(lines: string[], sent: SentMail): number {
  const original = squashed(sent.text);
  let [copy, first] = ['', lines.length];
  while (first > 0 && copy.length < original.length) copy = squashed(lines[--first] ?? '') + copy;
  if (!original || copy !== original) return -1;
  const from = lines.findLastIndex(
    (line, index) => index < first && /^[^:]{1,20}:/.test(line) && line.toLowerCase().includes(sent.address),
  );
  const before = lines.findLastIndex((line, index) => index < from && line.trim() !== '');
  return RULE.test(lines[before] ?? '') ? before : from;
}

/**
 * A reply without the copy of our mail that ends it. People answer inside that copy, so it goes only if it is
 * still as we sent it. A mail that is nothing but a quote stays too.
 */
export function withoutQuotedHistory(text: string, sent: SentMail): string {
  const lines = text.trimEnd().split('\n');
  const marked = lines.findLastIndex((line) => !QUOTED.test(line)) + 1;
  const start =
    marked < lines.length ? markedQuoteStart(lines, marked, sent) : unmarkedQuoteStart(lines, sent);
  return (start > 0 && lines.slice(0, start).join('\n').trim()) || text;
}
