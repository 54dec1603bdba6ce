import pg from 'pg';
import { IDLE_DAYS } from '../auth/sign-ins';
import type { Table } from './schema';

const BURST_OF_CHANGES = 10_000;

/** Phones remember what happened after the backup. This makes them take the restored state over their own. */
export async function outdatePhones(client: pg.ClientBase, tables: Table[], takenAt: Date): Promise<void> {
  // A phone keeps whichever copy of a row has the higher `rev`. No row changes once a second for long, and
  // counting in time also outdates an earlier restore of the same backup.
  const leap = BURST_OF_CHANGES + Math.max(0, Math.ceil((Date.now() - takenAt.getTime()) / 1000));
  for (const { name, columns } of tables) {
    if (columns.some((column) => column.name === 'rev'))
      await client.query(`update ${pg.escapeIdentifier(name)} set rev = rev + $1`, [leap]);
  }
  await client.query('update contact_books set epoch = gen_random_uuid()');
  // A sign-in that was ended after the backup must not come back. An expired one keeps its drafts and outbox.
  await client.query('update sign_ins set last_used_at = now() - make_interval(days => $1)', [IDLE_DAYS + 1]);
}
