import { DrizzleQueryError, fillPlaceholders, sql, type SQL } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import { PgDialect } from 'drizzle-orm/pg-core';
import pg from 'pg';

export type Db = NodePgDatabase & { $client: pg.Pool | pg.PoolClient };

const MAX_PREPARED = 500;
const dialect = new PgDialect();
const statementNames = new Map<string, string>();

async function run<Row>(db: Db, text: string, values: unknown[], replan: boolean): Promise<Row[]> {
  if (!replan && !statementNames.has(text) && statementNames.size < MAX_PREPARED) {
    statementNames.set(text, `s${statementNames.size}`);
  }
  const result = await db.$client.query({
    text,
    values,
    name: replan ? undefined : statementNames.get(text),
  });
  return result.rows as Row[];
}

/** Runs SQL as a prepared statement. `replan` is for searches, whose best plan depends on the words. */
export function rows<Row>(db: Db, query: SQL, { replan = false } = {}): Promise<Row[]> {
  const { sql: text, params } = dialect.sqlToQuery(query);
  return run(db, text, params, replan);
}

/** As `rows`, for the busiest statements: written out once, with `sql.placeholder` for its values. */
export function statement<Values extends Record<string, unknown>, Row = unknown>(
  query: SQL,
): (db: Db, values: Values, options?: { replan?: boolean }) => Promise<Row[]> {
  const { sql: text, params } = dialect.sqlToQuery(query);
  return (db, values, { replan = false } = {}) => run(db, text, fillPlaceholders(params, values), replan);
}

export const uuids = (list: readonly string[]): SQL => sql`${sql.param(list)}::uuid[]`;
export const texts = (list: readonly string[]): SQL => sql`${sql.param(list)}::text[]`;
/** The rest of `to_char`'s arguments, after a time. */
export const AS_ISO = `at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'`;
export const iso = (time: SQL): SQL => sql`to_char(${time} ${sql.raw(AS_ISO)})`;

export function databaseError(thrown: unknown): pg.DatabaseError | undefined {
  const error = thrown instanceof DrizzleQueryError ? thrown.cause : thrown;
  return error instanceof pg.DatabaseError ? error : undefined;
}

export function violates(thrown: unknown, constraint: string): boolean {
  return databaseError(thrown)?.constraint === constraint;
}
