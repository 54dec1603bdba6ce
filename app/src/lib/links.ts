export interface TextPiece {
  text: string;
  /** Always http or https: a customer's text never opens another kind of address. */
  url?: string;
}

/** Full-width punctuation ends an address, since those scripts put no space after one. */
const WEB_ADDRESS =
  /\b(?:https?:\/\/|www\.)[^\s<>"\u200e\u200f\u202a-\u202e\u2066-\u2069\u3000-\u303f\uff00-\uffef]+/gi;
const SENTENCE_MARKS = `.,;:!?'’”»،؟]*`;

function withoutSentenceEnd(address: string): string {
  let unopened = address.split(')').length - address.split('(').length;
  let end = address.length;
  for (; end > 0; end--) {
    const last = address.charAt(end - 1);
    if (last === ')' ? unopened-- <= 0 : !SENTENCE_MARKS.includes(last)) break;
  }
  return address.slice(0, end);
}

/** Cuts a text into plain pieces and web addresses. Joined again, they give the same text. */
export function splitLinks(text: string): TextPiece[] {
  const pieces: TextPiece[] = [];
  let done = 0;
  for (const match of text.matchAll(WEB_ADDRESS)) {
    const address = withoutSentenceEnd(match[0]);
    if (!/^(https?:\/\/|www\.)./i.test(address)) continue;
    pieces.push({ text: text.slice(done, match.index) });
    pieces.push({
      text: address,
      url: /^www/i.test(address)
        ? `https://${address}`
        : address.replace(/^https?/i, (scheme) => scheme.toLowerCase()),
    });
    done = match.index + address.length;
  }
  return [...pieces, { text: text.slice(done) }].filter((piece) => piece.text !== '');
}
