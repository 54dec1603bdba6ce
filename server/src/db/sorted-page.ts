import { sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Page, PageQuery } from '@staff-messaging/contract/common';
import { pageFrom, readCursor } from './keyset';
import { rows, type Db } from './query';

const place = z.tuple([z.string().regex(/^[^\0]*$/)]);

/** An optional filter. */
export function matching(column: SQL, value: string | undefined): SQL {
  return value === undefined ? sql`true` : sql`${column} = ${value}`;
}

/** A `sort_key` column that orders by name, and tells namesakes apart. */
export function byName(name: SQL, id: SQL): SQL {
  return sql`concat_ws(' ', lower(${name}), ${id}) collate "C" as sort_key`;
}

/** A page of a small list. `list` selects the item's fields and a unique `sort_key`. */
export async function sortedPage<Item>(db: Db, list: SQL, { cursor, limit }: PageQuery): Promise<Page<Item>> {
  const [after] = cursor ? readCursor(cursor, place) : [''];
  const found = await rows<{ item: Item; key: string }>(
    db,
    sql`select to_jsonb(list) - 'sort_key' as item, sort_key as key from (${list}) list
      where sort_key > ${after} order by sort_key limit ${limit + 1}`,
  );
  return pageFrom(
    found,
    limit,
    (row) => row.item,
    (row) => [row.key],
  );
}
