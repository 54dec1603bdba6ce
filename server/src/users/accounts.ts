import { randomUUID } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import type { Account, AccountChange, NewAccount } from '@staff-messaging/contract/admin';
import { audit, type Origin } from '../audit/trail';
import { emailKey, liftAccountLimits } from '../auth/attempts';
import { hashPassword } from '../auth/passwords';
import { endSignIns } from '../auth/sign-ins';
import { signInCodes, signIns } from '../auth/tables';
import type { Context, Tx } from '../context';
import { iso, rows } from '../db/query';
import { refuseTaken } from '../db/refuse-taken';
import { notFound } from '../errors';
import { announceTeammate, livingUser } from './profile';
import { users } from './tables';

export const accountColumns = sql`id, email, display_name as "displayName", locale, disabled,
  password_hash is not null as "hasPassword", ${iso(sql`created_at`)} as "createdAt"`;

/** Every change to a person's access takes this lock first. */
export async function lockAccount(tx: Tx, userId: string): Promise<Account> {
  const [found] = await rows<Account>(
    tx,
    sql`select ${accountColumns} from users where ${livingUser(userId)} for no key update`,
  );
  if (!found) throw notFound('user');
  return found;
}

export async function signOutEverywhere(tx: Tx, userId: string): Promise<void> {
  await endSignIns(tx, eq(signIns.userId, userId));
  await tx.delete(signInCodes).where(eq(signInCodes.userId, userId));
}

const refuseTakenEmail = refuseTaken(
  'users_email_unique',
  'email',
  'Another account has this e-mail address.',
);

export async function createAccount(
  ctx: Context,
  origin: Origin,
  { password, ...fields }: NewAccount,
): Promise<Account> {
  const passwordHash = password && (await hashPassword(password));
  const id = randomUUID();
  return ctx
    .write(async (tx) => {
      await tx.insert(users).values({ ...fields, id, passwordHash });
      // Tries from before the account existed must not keep its owner waiting.
      await tx.delete(signInCodes).where(eq(signInCodes.emailKey, emailKey(ctx, fields.email)));
      await audit(tx, origin, 'account_created', { userId: id });
      return lockAccount(tx, id);
    })
    .catch(refuseTakenEmail);
}

export async function changeAccount(
  ctx: Context,
  origin: Origin,
  userId: string,
  change: AccountChange,
): Promise<Account> {
  const { password, ...fields } = change;
  const passwordHash = password && (await hashPassword(password));
  return ctx
    .write(async (tx) => {
      const before = await lockAccount(tx, userId);
      const changed = Object.keys(change);
      if (changed.length === 0) return before;
      await tx
        .update(users)
        .set({ ...fields, passwordHash })
        .where(eq(users.id, userId));
      const after = await lockAccount(tx, userId);
      if (password || after.disabled || after.email !== before.email) await signOutEverywhere(tx, userId);
      if (password || change.disabled === false) await liftAccountLimits(tx, emailKey(ctx, after.email));
      await announceTeammate(tx, userId);
      await audit(tx, origin, 'account_changed', { userId, details: { changed, disabled: after.disabled } });
      return after;
    })
    .catch(refuseTakenEmail);
}
