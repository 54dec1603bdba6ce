import { sql, type SQL } from 'drizzle-orm';
import { may, rolesThatMay, type Ability } from '@staff-messaging/contract/roles';
import { texts, uuids } from '../db/query';
import type { Caller, Scope } from './scope';

// Each rule is written once, over a member. Given a scope it answers "what may this person see?";
// given `eachMember` it answers "who may see this?".

/** The row `mb` of memberships in the surrounding query. */
export const eachMember = Symbol('each member');
export type Member = Scope | typeof eachMember;

// As subqueries the values are hidden from the planner, so one kept plan serves every partner.
const userOf = (member: Member): SQL =>
  member === eachMember ? sql`mb.user_id` : sql`(select ${member.userId}::uuid)`;
const teamsOf = (member: Member): SQL =>
  member === eachMember ? sql`mb.team_ids` : sql`(select ${uuids(member.teamIds)})::uuid[]`;

/** In the member's workspace: everything if their role has the ability, otherwise only their `own`. */
function within(member: Member, workspaceId: SQL, ability: Ability, own: SQL): SQL {
  if (member === eachMember) {
    return sql`(mb.active and mb.workspace_id = ${workspaceId} and (mb.role = any(${texts(rolesThatMay(ability))}) or ${own}))`;
  }
  const inWorkspace = sql`${workspaceId} = ${member.workspaceId}::uuid`;
  return may(member.role, ability) ? inWorkspace : sql`(${inWorkspace} and ${own})`;
}

/** About the conversation `c`. */
export function seesConversation(member: Member): SQL {
  const own = sql`(c.assignee_id = ${userOf(member)} or c.team_id = any(${teamsOf(member)}))`;
  return within(member, sql`c.workspace_id`, 'seeAllConversations', own);
}

/**
 * The same rule for a partner, in the form that indexes serve: one share for what is assigned to them and one
 * for each team. `select` makes a query for the conversations `c` of a share.
 */
export function assignedConversations(scope: Scope, select: (share: SQL) => SQL): SQL {
  const own = sql`c.assignee_id = ${userOf(scope)}`;
  return sql`${select(own)} union all
    select c.* from (select distinct unnest(${teamsOf(scope)}) as id) team,
      lateral ${select(sql`c.team_id = team.id and (${own}) is not true`)} c`;
}

/** About the row `contacts`. */
export function seesContact(member: Member): SQL {
  const bookIsOpen =
    member === eachMember
      ? sql`(select partners_see_all_contacts from workspaces where workspaces.id = mb.workspace_id)`
      : sql.raw(String(member.partnersSeeAllContacts));
  const own = sql`(${bookIsOpen} or contacts.created_by = ${userOf(member)}
    or exists (select from conversations c where c.contact_id = contacts.id and ${seesConversation(member)}))`;
  return within(member, sql`contacts.workspace_id`, 'seeAllContacts', own);
}

/**
 * Adds nothing to `seesContact`, but names a partner's few contacts by id, so that listing them doesn't take
 * reading the workspace's whole book.
 */
export function withinOwnBook(scope: Scope): SQL | undefined {
  if (seesWholeBook(scope)) return undefined;
  return sql`contacts.id = any(array(
    select c.contact_id from conversations c where ${seesConversation(scope)}
    union all select id from contacts made where made.created_by = ${scope.userId}))`;
}

export function seesWholeBook(scope: Scope): boolean {
  return may(scope.role, 'seeAllContacts') || scope.partnersSeeAllContacts;
}

/** About the row `calls`. */
export function seesCall(member: Member): SQL {
  return within(member, sql`calls.workspace_id`, 'seeAllCalls', sql`calls.user_id = ${userOf(member)}`);
}

/** About the conversation `c`, in whichever of the caller's workspaces it is: for a look-up by id. */
export function reachesConversation(caller: Caller): SQL {
  return sql`exists (select from memberships mb where mb.user_id = ${caller.userId} and ${seesConversation(eachMember)})`;
}

/** The same, about the row `calls`. */
export function reachesCall(caller: Caller): SQL {
  return sql`exists (select from memberships mb where mb.user_id = ${caller.userId} and ${seesCall(eachMember)})`;
}
