import { sql } from 'drizzle-orm';

/** The inbox's order, over the alias `c`. Its indexes and its cursor follow it. */
export const NEWEST_FIRST = sql`order by c.last_message_at desc, c.id desc`;
