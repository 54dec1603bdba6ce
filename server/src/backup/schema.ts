import type pg from 'pg';

export interface Table {
  name: string;
  columns: { name: string; type: string }[];
}

/** Read from the database itself, so that a new table is backed up with no change here. */
export async function listTables(client: pg.ClientBase): Promise<Table[]> {
  const { rows } = await client.query<Table>(
    `select c.relname as name,
       json_agg(json_build_object('name', a.attname, 'type', format_type(a.atttypid, a.atttypmod)) order by a.attnum) as columns
     from pg_class c join pg_attribute a on a.attrelid = c.oid
     where c.relnamespace = 'public'::regnamespace and c.relkind = 'r'
       and a.attnum > 0 and not a.attisdropped and a.attgenerated = ''
     group by c.relname order by c.relname`,
  );
  return rows;
}

/**
 * Drops the foreign keys and plain indexes, so that tables load fast and in any order. Gives the statements
 * that make them again, which is also what checks every reference.
 */
export async function loosen(client: pg.ClientBase): Promise<string[]> {
  const { rows } = await client.query<{ drop: string; make: string }>(
    `select format('drop index %s', indexrelid::regclass) as drop, pg_get_indexdef(indexrelid) as make
     from pg_index join pg_class c on c.oid = indrelid
     where c.relnamespace = 'public'::regnamespace and not indisunique and not indisexclusion
     union all
     select format('alter table %s drop constraint %I', conrelid::regclass, conname),
       format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid))
     from pg_constraint where connamespace = 'public'::regnamespace and contype = 'f'`,
  );
  for (const { drop } of rows) await client.query(drop);
  return rows.map(({ make }) => make);
}

/** A query's rows, a few at a time. It needs a transaction. */
export async function* inBatches<Row extends object>(
  client: pg.ClientBase,
  query: string,
): AsyncGenerator<Row[]> {
  await client.query(`declare batches no scroll cursor for ${query}`);
  for (;;) {
    const { rows } = await client.query<Row>('fetch 500 from batches');
    if (rows.length === 0) break;
    yield rows;
  }
  await client.query('close batches');
}
