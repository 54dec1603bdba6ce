import { randomUUID } from 'node:crypto';
import { eq, sql, type SQL } from 'drizzle-orm';
import type { DeviceLabel, SignedIn, TokenPair } from '@staff-messaging/contract/auth';
import { issueAccessToken } from '../access/scope';
import { audit, type Origin } from '../audit/trail';
import type { Context, Tx } from '../context';
import { ApiError } from '../errors';
import { endSockets } from '../live/announce';
import { signInRoom } from '../live/rooms';
import { profile } from '../users/profile';
import { users } from '../users/tables';
import {
  hashOfSecret,
  newSecret,
  readRefreshToken,
  writeRefreshToken,
  type RefreshToken,
} from './refresh-token';
import { signIns } from './tables';

/** A sign-in expires after this long without a refresh. */
export const IDLE_DAYS = 60;
const LOST_REPLY_SEC = 60;

export const isIdle = sql<boolean>`last_used_at < now() - make_interval(days => ${IDLE_DAYS})`;

export interface SignInAttempt {
  method: 'password' | 'code';
  origin: Origin;
  device?: DeviceLabel;
}

function tokensFor(ctx: Context, token: RefreshToken): TokenPair {
  const { signInId, generation } = token;
  return {
    accessToken: issueAccessToken(ctx, { signInId, generation }),
    refreshToken: writeRefreshToken(ctx.signer, token),
  };
}

function signInOf({ signInId, secret }: RefreshToken): SQL {
  return sql`${signIns.id} = ${signInId} and ${signIns.secretHash} = ${hashOfSecret(secret)}`;
}

/** A refusal that comes with writes is returned from the transaction, since throwing would undo them. */
export async function writeOrRefuse<Result>(
  ctx: Context,
  work: (tx: Tx) => Promise<Result | ApiError>,
): Promise<Result> {
  const result = await ctx.write(work);
  if (result instanceof ApiError) throw result;
  return result;
}

export async function refuseSignIn(
  tx: Tx,
  { method, origin }: SignInAttempt,
  userId: string | null | undefined,
  refusal: ApiError,
): Promise<ApiError> {
  await audit(tx, origin, 'sign_in_failed', { userId, details: { method, reason: refusal.code } });
  return refusal;
}

/**
 * Signs in the account that `proven` still selects, or gives null. The row lock makes a password change or
 * a disabling at the same moment either come first or end this sign-in too.
 */
export async function openSignIn(
  ctx: Context,
  tx: Tx,
  attempt: SignInAttempt,
  proven: SQL,
): Promise<SignedIn | ApiError | null> {
  const [found] = await tx
    .select({ user: profile, disabled: users.disabled })
    .from(users)
    .where(proven)
    .for('share');
  if (!found) return null;
  const { user } = found;
  if (found.disabled) {
    const refusal = new ApiError('account_disabled', 'This account is disabled. Contact your administrator.');
    return refuseSignIn(tx, attempt, user.id, refusal);
  }
  const { method, origin, device } = attempt;
  const token = { signInId: randomUUID(), generation: 1, secret: newSecret() };
  await tx.insert(signIns).values({
    id: token.signInId,
    userId: user.id,
    generation: token.generation,
    secretHash: hashOfSecret(token.secret),
    deviceName: device?.name,
    platform: device?.platform,
  });
  const details = { method, signInId: token.signInId, platform: device?.platform };
  await audit(tx, origin, 'signed_in', { userId: user.id, details });
  return { ...tokensFor(ctx, token), user };
}

/** Their push registrations go with them, and their sockets close. */
export async function endSignIns(tx: Tx, which: SQL): Promise<{ id: string; userId: string }[]> {
  const ended = await tx.delete(signIns).where(which).returning({ id: signIns.id, userId: signIns.userId });
  for (const { id } of ended) endSockets(tx, signInRoom(id));
  return ended;
}

export async function signOut(tx: Tx, origin: Origin, which: SQL): Promise<boolean> {
  const [ended] = await endSignIns(tx, which);
  if (ended) await audit(tx, origin, 'signed_out', { userId: ended.userId, details: { signInId: ended.id } });
  return ended !== undefined;
}

export async function signOutByToken(ctx: Context, origin: Origin, refreshToken: string): Promise<void> {
  const token = readRefreshToken(ctx.signer, refreshToken);
  if (token) await ctx.write((tx) => signOut(tx, origin, signInOf(token)));
}

export async function refreshSignIn(ctx: Context, origin: Origin, refreshToken: string): Promise<TokenPair> {
  const expired = new ApiError('session_expired', 'This sign-in has expired.');
  const revoked = new ApiError('access_revoked', 'This sign-in has been ended.');
  const token = readRefreshToken(ctx.signer, refreshToken);
  if (!token) throw expired;
  const { signInId } = token;
  const successor = { ...token, generation: token.generation + 1 };

  return writeOrRefuse(ctx, async (tx) => {
    const [stored] = await tx
      .select({
        userId: signIns.userId,
        generation: signIns.generation,
        idle: isIdle,
        settled: sql<boolean | null>`generation_used_at < now() - make_interval(secs => ${LOST_REPLY_SEC})`,
      })
      .from(signIns)
      .where(signInOf(token))
      .for('update');
    if (!stored) return revoked;
    // A token is ahead of its row only after the database was restored from a backup.
    if (stored.idle || token.generation > stored.generation) return expired;
    if (token.generation === stored.generation) {
      await tx
        .update(signIns)
        .set({ generation: successor.generation, generationUsedAt: null, lastUsedAt: sql`now()` })
        .where(eq(signIns.id, signInId));
    } else if (successor.generation < stored.generation || stored.settled) {
      await endSignIns(tx, eq(signIns.id, signInId));
      await audit(tx, origin, 'refresh_token_reused', { userId: stored.userId, details: { signInId } });
      return revoked;
    }
    return tokensFor(ctx, successor);
  });
}
