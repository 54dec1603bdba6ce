import { sql } from 'drizzle-orm';
import type { Context } from '../context';
import { rows } from '../db/query';
import { freeBytes, RESERVED_BYTES } from '../disk-space';
import { ApiError } from '../errors';

const AT_ONCE = 10;
const PER_MINUTE = 120;

/** The declared sizes of the uploads that each person has under way in this process. */
const underWay = new Map<string, Set<{ bytes: number }>>();

const slowDown = (message: string, retryAfterSec: number): ApiError =>
  new ApiError('rate_limited', message, { retryAfterSec });

async function demandRoom(ctx: Context, userId: string, comingBytes: number): Promise<void> {
  const [used] = await rows<{ lastMinute: number; dayBytes: number }>(
    ctx.db,
    sql`select count(*) filter (where created_at > now() - interval '1 minute')::int as "lastMinute",
          coalesce(sum(size_bytes), 0)::float8 as "dayBytes"
        from attachments where uploaded_by = ${userId} and created_at > now() - interval '1 day'`,
  );
  const { lastMinute = 0, dayBytes = 0 } = used ?? {};
  const dayMb = ctx.settings.UPLOAD_MB_PER_DAY;
  if (lastMinute >= PER_MINUTE) throw slowDown(`You can upload ${PER_MINUTE} files a minute.`, 60);
  if (dayBytes + comingBytes > dayMb * 2 ** 20)
    throw slowDown(`You can upload ${dayMb} MB in 24 hours. Try later, or ask your administrator.`, 3600);
  // A file is on the disk twice while it is being kept.
  if ((await freeBytes(ctx.settings)) < RESERVED_BYTES + 2 * comingBytes) {
    ctx.log.error('refused an upload: the disk is nearly full');
    throw new ApiError('storage_full', "The server's disk is too full to take this file.");
  }
}

/** Refuses an upload before its body is read if the person has had their share, or the disk is nearly full. */
export async function withinAllowance<Result>(
  ctx: Context,
  userId: string,
  bytes: number,
  upload: () => Promise<Result>,
): Promise<Result> {
  const theirs = underWay.get(userId) ?? new Set();
  if (theirs.size >= AT_ONCE) throw slowDown(`You can upload ${AT_ONCE} files at once.`, 5);
  const entry = { bytes };
  underWay.set(userId, theirs.add(entry));
  try {
    await demandRoom(
      ctx,
      userId,
      [...theirs].reduce((sum, each) => sum + each.bytes, 0),
    );
    return await upload();
  } finally {
    theirs.delete(entry);
    if (theirs.size === 0) underWay.delete(userId);
  }
}
