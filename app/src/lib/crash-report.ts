const KINDS = [TypeError, RangeError, ReferenceError, SyntaxError, URIError];
/** A function's name and a place in the bundle, as Hermes writes them. */
const FRAME = /^ +at [\w$.<>? ]+ \(.+:\d+:\d+\)$/;

/**
 * Keeps an error's kind and where it was thrown. Its message, cause and fields all go: any of them can
 * quote a customer or a token, and no pattern can tell a name from other words.
 */
export function withoutContent(thrown: unknown): Error {
  const kind = KINDS.find((known) => thrown instanceof known)?.name ?? 'Error';
  // A stack begins with the message, whose lines could pass for frames.
  const trace = thrown instanceof Error ? (thrown.stack ?? '').replace(thrown.message, '') : '';
  const frames = trace.split('\n').filter((line) => FRAME.test(line));
  return Object.assign(new Error(kind), { stack: [kind, ...frames].join('\n') });
}
