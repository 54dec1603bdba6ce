import { eq, sql } from 'drizzle-orm';
import type { PasswordSignIn, SignedIn } from '@staff-messaging/contract/auth';
import type { Origin } from '../audit/trail';
import type { Context } from '../context';
import { ApiError } from '../errors';
import { users } from '../users/tables';
import { countAttempt, emailKey, uncountAttempts } from './attempts';
import { inHashingTurn, passwordMatches } from './passwords';
import { openSignIn, refuseSignIn, writeOrRefuse, type SignInAttempt } from './sign-ins';

export function signInByPassword(
  ctx: Context,
  origin: Origin,
  { email, password, device }: PasswordSignIn,
): Promise<SignedIn> {
  const attempt: SignInAttempt = { method: 'password', origin, device };
  // Counted only once its turn has come, so that a queue of right passwords never adds up to a limit.
  return inHashingTurn(async () => {
    const attemptId = await ctx.write((tx) =>
      countAttempt(tx, 'password', { ...origin, emailKey: emailKey(ctx, email) }),
    );
    const [account] = await ctx.db
      .select({ id: users.id, hash: users.passwordHash })
      .from(users)
      .where(eq(users.email, email));
    const hash = account?.hash ?? null;
    const right = await passwordMatches(hash, password);

    return writeOrRefuse(ctx, async (tx) => {
      const outcome =
        right && (await openSignIn(ctx, tx, attempt, sql`email = ${email} and password_hash = ${hash}`));
      if (!outcome)
        return refuseSignIn(
          tx,
          attempt,
          account?.id,
          new ApiError('invalid_credentials', 'Wrong e-mail or password.'),
        );
      if (!(outcome instanceof ApiError)) await uncountAttempts(tx, [attemptId]);
      return outcome;
    });
  });
}
