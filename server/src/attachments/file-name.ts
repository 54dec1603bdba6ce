import { extname, win32 } from 'node:path';
import { unescape } from 'node:querystring';

/** Control characters, what Windows forbids, and the direction marks that can disguise an ending. */
const UNSAFE = /[\p{Cc}\p{Cs}\p{Bidi_Control}<>:"|?*]/gu;
const STEM_BYTES = 200;
const ENDING = /^\.[a-z\d]{1,10}$/i;
/** All that `encodeURIComponent` can write. */
const PERCENT_ENCODED = /^(?:[\w.!~*'()-]|%[\dA-F]{2})+$/;

/** React Native percent-encodes the name of a form's file. Browsers send it as it is. */
export function formFileName(sent: string): string {
  return PERCENT_ENCODED.test(sent) ? unescape(sent) : sent;
}

/** A sender's name for a file, fit to be saved anywhere. `ending` replaces its own, as in ".jpg". */
export function safeFileName(given: string | null | undefined, ending?: string): string {
  const name = win32.basename((given ?? '').slice(-1000).replace(UNSAFE, '')).trim();
  const own = ENDING.test(extname(name)) ? extname(name) : '';
  const stem = name.slice(0, name.length - own.length).replace(/^[. ]+/, '');
  const { read } = new TextEncoder().encodeInto(stem, new Uint8Array(STEM_BYTES));
  return `${stem.slice(0, read) || 'file'}${ending ?? own}`;
}
