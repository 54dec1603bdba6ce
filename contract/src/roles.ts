import { z } from 'zod';

export const role = z.enum(['agent', 'partner', 'support']);
export type Role = z.infer<typeof role>;

const staff = ['agent', 'support'] as const;

/** Which roles may do what. The server enforces this table; the app reads it to hide what would be refused. */
const grants = {
  seeAllConversations: staff,
  seeAllContacts: staff,
  seeAllCalls: staff,
  takeFromColleague: ['support'],
  deleteAnyContact: staff,
  importContacts: staff,
  mergeContacts: staff,
  editTagsEverywhere: staff,
  exportContacts: ['support'],
  manageLabels: ['support'],
  manageSharedQuickReplies: ['support'],
} as const satisfies Record<string, readonly Role[]>;
export type Ability = keyof typeof grants;

export function rolesThatMay(ability: Ability): readonly Role[] {
  return grants[ability];
}

export function may(holder: Role, ability: Ability): boolean {
  return rolesThatMay(ability).includes(holder);
}

export function mayAssign(member: { userId: string; role: Role }, currentAssigneeId: string | null): boolean {
  return (
    currentAssigneeId === null || currentAssigneeId === member.userId || may(member.role, 'takeFromColleague')
  );
}
