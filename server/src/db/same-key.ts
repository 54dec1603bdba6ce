import type pg from 'pg';
import type { Signer } from '../signer';

const PREFIX = 'staff-messaging-server-';

/** Shows other servers whether this one has their signing key, and nobody what the key is. */
export function connectionName(signer: Signer): string {
  return PREFIX + signer.digest('fingerprint', '').slice(0, 12);
}

/** Servers with different keys would refuse each other's tokens, and so sign people out at random. */
export async function demandSameKey(pool: pg.Pool, signer: Signer): Promise<void> {
  const { rowCount } = await pool.query(
    `select from pg_stat_activity
     where datname = current_database() and starts_with(application_name, $1) and application_name <> $2`,
    [PREFIX, connectionName(signer)],
  );
  if (rowCount === 0) return;
  throw new Error(
    'Another server on this database has a different signing key. Give them all the same SIGNING_KEY; to change it, stop them all first.',
  );
}
