import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';
import { pino, type Logger } from 'pino';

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
  return pino({ level, base: { pid: process.pid }, serializers: { err: describe } });
}
