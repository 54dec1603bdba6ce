import { randomUUID } from 'node:crypto';
import { inArray, sql } from 'drizzle-orm';
import ipaddr from 'ipaddr.js';
import type { Context, Tx } from '../context';
import { rows, texts } from '../db/query';
import { ApiError } from '../errors';
import { signInAttempts } from './tables';

interface Limit {
  per: 'account' | 'network';
  most: number;
  seconds: number;
}

const usual: Limit[] = [
  { per: 'account', most: 10, seconds: 15 * 60 },
  { per: 'network', most: 200, seconds: 15 * 60 },
];

/** Each kind is counted apart, so that locking one way of signing in leaves the other open. */
const limitsOf = {
  password: usual,
  codeGuess: [...usual, { per: 'account', most: 20, seconds: 24 * 3600 }],
  codeRequest: usual,
} satisfies Record<string, Limit[]>;
type AttemptKind = keyof typeof limitsOf;

/** Whatever was typed is counted and stored only in this form, account or not. */
export function emailKey(ctx: Context, email: string): string {
  return ctx.signer.digest('e-mail', email);
}

/** One subscriber has a whole IPv6 /64. */
export function networkOf(address: string): string {
  if (!ipaddr.isValid(address)) return 'unknown';
  const parsed = ipaddr.process(address);
  return parsed.toByteArray().slice(0, 8).join('.');
}

function limitKey(kind: string, { seconds }: Limit, subject: string): string {
  return `${kind} ${seconds} ${subject}`;
}

/**
 * Counts an attempt as failed before it is judged, so that parallel guesses cannot slip under a limit.
 * Gives the id with which a success takes it back.
 */
export async function countAttempt(
  tx: Tx,
  kind: AttemptKind,
  by: { emailKey: string; networkAddress: string },
): Promise<string> {
  const subjects = { account: by.emailKey, network: networkOf(by.networkAddress) };
  const limits = limitsOf[kind].map((limit) => ({
    ...limit,
    key: limitKey(kind, limit, subjects[limit.per]),
  }));
  const attemptId = randomUUID();
  await rows(
    tx,
    sql`select pg_advisory_xact_lock(hashtextextended(key, 0)) from unnest(${texts(limits.map(({ key }) => key))}) key`,
  );
  const [verdict] = await rows<{ retryAfterSec: number | null }>(
    tx,
    sql`with limits as (
        select * from jsonb_to_recordset(${JSON.stringify(limits)}::jsonb) as l(key text, most int, seconds int)
      ), reached as (
        select blocking.expires_at from limits, lateral (
          select expires_at from sign_in_attempts where limit_key = key and expires_at > now()
          order by expires_at desc offset most - 1 limit 1
        ) blocking
      ), counted as (
        insert into sign_in_attempts (attempt_id, limit_key, expires_at)
        select ${attemptId}::uuid, key, now() + make_interval(secs => seconds) from limits
        where not exists (select from reached)
      )
      select ceil(extract(epoch from max(expires_at) - statement_timestamp()))::int as "retryAfterSec" from reached`,
  );
  if (verdict?.retryAfterSec == null) return attemptId;
  throw new ApiError('rate_limited', 'Too many attempts. Try again later.', {
    retryAfterSec: Math.max(1, verdict.retryAfterSec),
  });
}

export async function uncountAttempts(tx: Tx, attemptIds: string[]): Promise<void> {
  await tx.delete(signInAttempts).where(inArray(signInAttempts.attemptId, attemptIds));
}

export async function liftAccountLimits(tx: Tx, key: string): Promise<void> {
  const keys = Object.entries(limitsOf).flatMap(([kind, limits]) =>
    limits.map((limit) => limitKey(kind, limit, key)),
  );
  await tx.delete(signInAttempts).where(inArray(signInAttempts.limitKey, keys));
}
