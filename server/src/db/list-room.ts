import { sql, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Tx } from '../context';
import { ApiError } from '../errors';
import { rows } from './query';

interface CappedList {
  table: PgTable;
  where: SQL;
  most: number;
  /** The items' name, and the field of their form that shows the refusal. */
  called: string;
  field: string;
}

/** Caps a list that every phone of the workspace loads whole. Call it before adding to the list. */
export async function demandListRoom(tx: Tx, workspaceId: string, list: CappedList): Promise<void> {
  const { table, where, most, called, field } = list;
  await rows(tx, sql`select pg_advisory_xact_lock(hashtextextended(${`${called} ${workspaceId}`}, 0))`);
  if ((await tx.$count(table, where)) < most) return;
  throw new ApiError('invalid_request', `There can be at most ${most} ${called}.`, {
    fields: { [field]: 'too_many' },
  });
}
