import { foldText } from '@staff-messaging/contract/fold';

const LEAD_CHARS = 12;
const SHOWN_CHARS = 200;

/** One line of a message that a search found, starting just before the first word searched for. */
export function excerpt(body: string, query: string): string {
  const line = body.replace(/\s+/g, ' ');
  const sought = foldText(query.trim()).split(/\s/)[0] ?? '';
  // Folding changes lengths, so the place is found word by word.
  let at = 0;
  for (const word of line.split(' ')) {
    const within = foldText(word).indexOf(sought);
    if (within >= 0) {
      const from = Math.max(0, at + within - LEAD_CHARS);
      const wordStart = line.indexOf(' ', from - 1) + 1;
      const start = from > 0 && wordStart > 0 && wordStart <= at ? wordStart : from;
      const shown = line.slice(start, start + SHOWN_CHARS).replace(/^[\udc00-\udfff]/, '');
      return start > 0 ? `…${shown}` : shown;
    }
    at += word.length + 1;
  }
  return line.slice(0, SHOWN_CHARS);
}
