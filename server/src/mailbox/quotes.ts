const QUOTED = /^\s*(>|$)/;
const RULE = /^\s*(_{10,}|-{2,}[^-]{1,60}-{2,})\s*$/;

const squashed = (text: string): string => text.replace(/[\s>]+/g, '');

/** "On Monday, Maya <help@…> wrote:", which may be wrapped over two lines, and then lines marked with ">". */
function markedQuoteStart(lines: string[]): number {
  const last = lines.findLastIndex((line) => !QUOTED.test(line));
  if (!lines.slice(last + 1).some((line) => line.trim())) return -1;
  const paragraph = lines.findLastIndex((line, index) => index < last && QUOTED.test(line)) + 1;
  const introduces = (from: number): boolean =>
    /\d.*[:：]\s*$/s.test(
      lines
        .slice(from, last + 1)
        .join()
        .slice(-400),
    );
  if (last - paragraph <= 1 && introduces(paragraph)) return paragraph;
  return introduces(last) ? last : last + 1;
}

/** Outlook marks nothing, and people answer inside its copy, so that goes only if it is still as we sent it. */
function unmarkedQuoteStart(lines: string[], ownAddress: string, answered: string): number {
  const from = lines.findIndex(
    (line) => /^[^:]{1,20}:/.test(line) && line.toLowerCase().includes(ownAddress),
  );
  if (from < 0 || !squashed(lines.slice(from).join('')).endsWith(squashed(answered))) return -1;
  const before = lines.findLastIndex((line, index) => index < from && line.trim() !== '');
  return RULE.test(lines[before] ?? '') ? before : from;
}

/**
 * A reply without the copy of our mail that ends it. Quotes with answers between them stay, and so does a
 * mail that is nothing but a quote. `answered` is the text that we sent.
 */
export function withoutQuotedHistory(text: string, ownAddress: string, answered: string): string {
  const lines = text.trimEnd().split('\n');
  const marked = markedQuoteStart(lines);
  const start = marked < 0 ? unmarkedQuoteStart(lines, ownAddress, answered) : marked;
  return (start > 0 && lines.slice(0, start).join('\n').trim()) || text;
}
