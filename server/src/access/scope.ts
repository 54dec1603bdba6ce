import { sql } from 'drizzle-orm';
import { may, type Ability, type Role } from '@staff-messaging/contract/roles';
import type { Context } from '../context';
import { rows, statement } from '../db/query';
import { ApiError } from '../errors';

declare const checked: unique symbol;

/** One person's standing in one workspace, read from the database for this request. Only this file makes one. */
export interface Scope {
  readonly [checked]: true;
  userId: string;
  workspaceId: string;
  role: Role;
  teamIds: string[];
  country: string;
  partnersSeeAllContacts: boolean;
}

export interface AccessClaims {
  signInId: string;
  generation: number;
}

export interface Caller extends AccessClaims {
  userId: string;
  scopes: Scope[];
  /** Refuses with 403 where the caller is no active member. */
  scope: (workspaceId: string) => Scope;
}

export function issueAccessToken(ctx: Context, { signInId, generation }: AccessClaims): string {
  return ctx.signer.sign('access', { signInId, generation }, ctx.settings.ACCESS_TOKEN_SECONDS);
}

export function demand(scope: Scope, ability: Ability): void {
  if (!may(scope.role, ability))
    throw new ApiError('forbidden', 'Your role does not allow this. Ask your administrator.');
}

export async function authenticate(ctx: Context, token: string): Promise<Caller> {
  const claims = ctx.signer.verify<AccessClaims>('access', token);
  if (!claims) throw new ApiError('unauthenticated', 'The access token is missing, wrong or expired.');
  return loadCaller(ctx, claims);
}

const readSignIn = statement<
  Readonly<AccessClaims>,
  { userId: string; firstUse: boolean; scopes: Scope[] | null }
>(
  sql`select s.user_id as "userId", s.generation = ${sql.placeholder('generation')} and s.generation_used_at is null as "firstUse",
          (select json_agg(json_build_object('userId', mb.user_id, 'workspaceId', w.id, 'role', mb.role,
              'teamIds', mb.team_ids, 'country', w.country, 'partnersSeeAllContacts', w.partners_see_all_contacts))
            from memberships mb join workspaces w on w.id = mb.workspace_id
            where mb.user_id = s.user_id and mb.active) as scopes
        from sign_ins s join users u on u.id = s.user_id
        where s.id = ${sql.placeholder('signInId')} and not u.disabled and u.deleted_at is null`,
);

/** The token only names a sign-in. What that may do is read anew each time, so a change counts at once. */
export async function loadCaller(ctx: Context, { signInId, generation }: AccessClaims): Promise<Caller> {
  const [found] = await readSignIn(ctx.db, { signInId, generation });
  if (!found) throw new ApiError('unauthenticated', 'This sign-in has ended.');
  if (found.firstUse) {
    await rows(
      ctx.db,
      sql`update sign_ins set generation_used_at = now()
          where id = ${signInId} and generation = ${generation} and generation_used_at is null`,
    );
  }
  const scopes = found.scopes ?? [];
  function scope(workspaceId: string): Scope {
    const match = scopes.find((each) => each.workspaceId === workspaceId);
    if (!match)
      throw new ApiError('forbidden', 'You are not a member of this workspace. Ask your administrator.');
    return match;
  }
  return { userId: found.userId, signInId, generation, scopes, scope };
}
