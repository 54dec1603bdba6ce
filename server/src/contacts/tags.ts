import { contactLimits, distinctTags, tagKey, type TagCount } from '@staff-messaging/contract/contacts';
import { and, arrayContains, eq, gt, isNull, sql } from 'drizzle-orm';
import type { Scope } from '../access/scope';
import type { Context } from '../context';
import type { Db } from '../db/query';
import { changeBook } from './change-book';
import { contactColumns, listedContacts } from './contact-rows';
import { contacts } from './book-tables';
import { spelledAsInUse } from './tag-spelling';

/** Most used first. */
export async function countTags(db: Db, scope: Scope): Promise<TagCount[]> {
  const { rows } = await db.execute<TagCount>(sql`
    select min(spelling) as name, sum(holders)::int as count
    from (
      select tags, tag_keys, count(*) as holders from ${contacts}
      where ${listedContacts(scope)} and tags <> '{}' group by tags, tag_keys
    ) alike, unnest(tags, tag_keys) as tag(spelling, key)
    group by key order by 2 desc, key`);
  return rows;
}

/**
 * Puts `replacement` in a tag's place on every contact, and counts those. Deleted contacts change too, or
 * restoring one would bring the tag back. It goes in batches, so that other writers are not held up.
 */
async function replaceTag(
  ctx: Context,
  workspaceId: string,
  key: string,
  replacement: string[],
): Promise<number> {
  let changed = 0;
  let lastId: string | undefined;
  do {
    lastId = await changeBook(ctx, workspaceId, async (book) => {
      const rows = await book.tx
        .select({ ...contactColumns, live: isNull(contacts.deletedAt) })
        .from(contacts)
        .where(
          and(
            eq(contacts.workspaceId, workspaceId),
            arrayContains(contacts.tagKeys, [key]),
            lastId ? gt(contacts.id, lastId) : undefined,
          ),
        )
        .orderBy(contacts.id)
        .limit(contactLimits.bulkIds);
      const retagged = rows.map((row) => ({
        ...row,
        tags: distinctTags(row.tags.flatMap((tag) => (tagKey(tag) === key ? replacement : tag))),
      }));
      const live = retagged.filter((row) => row.live);
      await book.rewrite(live);
      await book.rewrite(
        retagged.filter((row) => !row.live),
        'deleted',
      );
      changed += live.length;
      return rows[contactLimits.bulkIds - 1]?.id;
    });
  } while (lastId);
  return changed;
}

export async function renameTag(ctx: Context, scope: Scope, from: string, to: string): Promise<number> {
  const replacement = tagKey(from) === tagKey(to) ? [to] : await spelledAsInUse(ctx.db, scope, [to]);
  return replaceTag(ctx, scope.workspaceId, tagKey(from), replacement);
}

export function removeTag(ctx: Context, scope: Scope, name: string): Promise<number> {
  return replaceTag(ctx, scope.workspaceId, tagKey(name), []);
}
