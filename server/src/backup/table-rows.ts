import { createReadStream, createWriteStream } from 'node:fs';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import pg from 'pg';
import { checksumOf, tablePath, type TableEntry } from './manifest';
import { inBatches, type Table } from './schema';

const BATCH_BYTES = 2 ** 19;
const quoted = pg.escapeIdentifier;

export async function saveTable(client: pg.ClientBase, table: Table, folder: string): Promise<TableEntry> {
  const { name } = table;
  const columns = table.columns.map((column) => column.name);
  // Text is the one form that every type comes back from exactly, and that tells NULL from JSON's null.
  const values = columns.map((column) => `${quoted(column)}::text`).join();
  const query = `select to_json(array[${values}])::text as line from ${quoted(name)}`;
  let rows = 0;
  async function* lines(): AsyncGenerator<string> {
    for await (const batch of inBatches<{ line: string }>(client, query)) {
      rows += batch.length;
      yield batch.map(({ line }) => `${line}\n`).join('');
    }
  }
  const path = join(folder, tablePath(name));
  await pipeline(lines, createGzip({ level: 3 }), createWriteStream(path, { flush: true }));
  return { name, columns, rows, sha256: await checksumOf(path) };
}

export async function loadTable(
  client: pg.ClientBase,
  table: Table,
  saved: TableEntry,
  { folder, addToRev }: { folder: string; addToRev: number },
): Promise<void> {
  const values = table.columns.map(({ name, type }) => {
    if (!saved.columns.includes(name)) throw new Error(`The backup lacks ${table.name}.${name}.`);
    return `(line->>${saved.columns.indexOf(name)})::${type}${name === 'rev' ? ` + ${addToRev}` : ''}`;
  });
  const insert = `insert into ${quoted(table.name)} (${table.columns.map(({ name }) => quoted(name)).join()})
    overriding system value select ${values.join()} from jsonb_array_elements($1::jsonb) line`;
  const file = createReadStream(join(folder, tablePath(table.name)));
  const text = file.pipe(createGunzip({ chunkSize: BATCH_BYTES })).setEncoding('utf8');
  // Not `readline`, which also ends a line at U+2028, a character that JSON leaves as it is.
  let unfinished = '';
  for await (const chunk of text as AsyncIterable<string>) {
    const lines = (unfinished + chunk).split('\n');
    unfinished = lines.pop() ?? '';
    await client.query(insert, [`[${lines.join()}]`]);
  }
}
