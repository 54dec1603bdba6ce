import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';
import { destination, pino, type Logger } from 'pino';

const UNWRITTEN_BYTES = 4 * 2 ** 20;

/** Database and parser errors quote the values that they were given, so only their codes and frames are kept. */
function describe(thrown: unknown): object {
  const error = thrown instanceof DrizzleQueryError ? thrown.cause : thrown;
  if (!(error instanceof Error)) return { type: typeof error };
  const quotesValues =
    error instanceof SyntaxError || (error instanceof pg.DatabaseError && !error.code?.startsWith('42'));
  return {
    type: error.constructor.name,
    code: (error as NodeJS.ErrnoException).code,
    constraint: error instanceof pg.DatabaseError ? error.constraint : undefined,
    message: quotesValues ? undefined : error.message,
    frames: error.stack?.replace(error.message, '').split('\n').slice(1),
  };
}

/** Always give a log call its own message: pino would otherwise use the error's. */
export function createLog(level: string): Logger {
  // A log on a full disk loses lines; it must not end the server or fill its memory.
  // Unless it is synchronous, pino also retries those lines for ever at exit.
  const output = destination({ sync: true, maxLength: UNWRITTEN_BYTES }).on('error', () => undefined);
  return pino({ level, base: { pid: process.pid }, serializers: { err: describe } }, output);
}
