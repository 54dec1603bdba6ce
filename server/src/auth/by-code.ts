import { randomInt } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import { CODE_DIGITS, CODE_RESEND_SEC, type CodeSignIn, type SignedIn } from '@staff-messaging/contract/auth';
import type { Origin } from '../audit/trail';
import type { Context } from '../context';
import { rows } from '../db/query';
import { ApiError } from '../errors';
import { defineJob, enqueue } from '../jobs/job';
import { canMail, sendMail } from '../mail/send';
import { wordLetter } from '../mail/wording';
import { countAttempt, emailKey, uncountAttempts } from './attempts';
import { openSignIn, refuseSignIn, writeOrRefuse, type SignInAttempt } from './sign-ins';
import { signInCodes } from './tables';

const GUESSES_PER_CODE = 5;

export const codeIsFresh = sql`sign_in_codes.created_at > now() - interval '10 minutes'`;

function hashOfCode(ctx: Context, codeId: string, code: string): string {
  return ctx.signer.digest('sign-in code', `${codeId} ${code}`);
}

/** The code is drawn here, so it exists only in memory and in the mail. Retries end when it expires. */
export const mailSignInCode = defineJob<{ codeId: string; locale?: string }>({
  kind: 'mail-sign-in-code',
  concurrency: 4,
  async run(ctx, { codeId, locale }): Promise<void> {
    const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
    const [person] = await rows<{ email: string; locale: string }>(
      ctx.db,
      sql`update sign_in_codes set code_hash = ${hashOfCode(ctx, codeId, code)} from users u
        where sign_in_codes.id = ${codeId} and u.id = user_id and u.deleted_at is null and ${codeIsFresh}
        returning u.email, u.locale`,
    );
    if (!person) return;
    const letter = await wordLetter('signInCode', locale ?? person.locale, { code });
    await sendMail(ctx.settings, person.email, letter);
  },
});

/** Does the same work whether or not the account exists. Asking again too soon leaves the first code standing. */
export async function askForCode(
  ctx: Context,
  origin: Origin,
  email: string,
  locale?: string,
): Promise<void> {
  if (!canMail(ctx.settings)) return ctx.log.warn('a sign-in code was asked for, but SMTP_URL is not set');
  const key = emailKey(ctx, email);
  await ctx.write(async (tx) => {
    const codeId = await countAttempt(tx, 'codeRequest', { ...origin, emailKey: key });
    const replaced = await rows(
      tx,
      sql`insert into sign_in_codes (email_key, id, user_id)
        values (${key}, ${codeId}, (select id from users where email = ${email}))
        on conflict (email_key) do update
          set id = excluded.id, user_id = excluded.user_id, code_hash = null, guesses = 0, created_at = now()
          where sign_in_codes.created_at <= now() - make_interval(secs => ${CODE_RESEND_SEC})
        returning 1`,
    );
    if (replaced.length > 0) await enqueue(tx, mailSignInCode, { codeId, locale });
    else await uncountAttempts(tx, [codeId]);
  });
}

export function signInByCode(
  ctx: Context,
  origin: Origin,
  { email, code, device }: CodeSignIn & { code: string },
): Promise<SignedIn> {
  const attempt: SignInAttempt = { method: 'code', origin, device };
  const key = emailKey(ctx, email);
  return writeOrRefuse(ctx, async (tx) => {
    const attemptId = await countAttempt(tx, 'codeGuess', { ...origin, emailKey: key });
    // The account is locked before its code, in the order that changing the account takes them.
    const [account] = await rows<{ id: string }>(
      tx,
      sql`select id from users where email = ${email} for share`,
    );
    const [issued] = await tx
      .update(signInCodes)
      .set({ guesses: sql`guesses + 1` })
      .where(sql`email_key = ${key} and guesses < ${GUESSES_PER_CODE} and ${codeIsFresh}`)
      .returning();
    const right = issued !== undefined && issued.codeHash === hashOfCode(ctx, issued.id, code);
    const outcome =
      right && (await openSignIn(ctx, tx, attempt, sql`id = ${issued.userId} and email = ${email}`));
    if (!outcome)
      return refuseSignIn(
        tx,
        attempt,
        account?.id,
        new ApiError('invalid_code', 'That code is wrong or has expired.'),
      );
    await tx.delete(signInCodes).where(eq(signInCodes.emailKey, key));
    if (!(outcome instanceof ApiError)) await uncountAttempts(tx, [attemptId, issued.id]);
    return outcome;
  });
}
