import { readMigrationFiles, type MigrationMeta } from 'drizzle-orm/migrator';
import { drizzle } from 'drizzle-orm/node-postgres';
import { PgDialect, type PgSession } from 'drizzle-orm/pg-core';
import type pg from 'pg';
import { packageFile } from '../package-files';

const config = { migrationsFolder: packageFile('migrations') };

/** A schema's version is the time at which its last migration was written. */
export function migrationsUpTo(version = Infinity): MigrationMeta[] {
  return readMigrationFiles(config).filter(({ folderMillis }) => folderMillis <= version);
}

/** 0 for a database that no server has used. */
export async function schemaVersion(client: pg.ClientBase): Promise<number> {
  const table = 'drizzle.__drizzle_migrations';
  const found = await client.query('select where to_regclass($1) is not null', [table]);
  if (found.rowCount === 0) return 0;
  const { rows } = await client.query<{ max: string | null }>(`select max(created_at) from ${table}`);
  return Number(rows[0]?.max);
}

export async function applyMigrations(client: pg.PoolClient, migrations: MigrationMeta[]): Promise<void> {
  await new PgDialect().migrate(migrations, drizzle(client)._.session as unknown as PgSession, config);
}

/** No other process starts, migrates or restores on this database while `work` runs. */
export async function alone<Result>(
  pool: pg.Pool,
  work: (client: pg.PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    // If the work fails the process ends, and the lock with it.
    await client.query("select pg_advisory_lock(hashtext('migrations'))");
    const result = await work(client);
    await client.query("select pg_advisory_unlock(hashtext('migrations'))");
    return result;
  } finally {
    client.release();
  }
}

export function migrateAlone(pool: pg.Pool): Promise<void> {
  return alone(pool, async (client) => {
    const migrations = migrationsUpTo();
    if ((await schemaVersion(client)) > Math.max(...migrations.map(({ folderMillis }) => folderMillis)))
      throw new Error('The database was upgraded by a newer version. Run that one, or restore a backup.');
    await applyMigrations(client, migrations);
  });
}
