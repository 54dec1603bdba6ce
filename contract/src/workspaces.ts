import { z } from 'zod';
import { id } from './common';
import { role } from './roles';
import { availability } from './users';

export const workspace = z.object({
  id,
  name: z.string(),
  timezone: z.string(),
  country: z.string(),
  partnersSeeAllContacts: z.boolean(),
});
export type Workspace = z.infer<typeof workspace>;

export const membership = z.object({
  workspaceId: id,
  workspace,
  role,
  teamIds: z.array(id),
  /** False only in the event that ends a membership. */
  active: z.boolean(),
  /** Conversations with unread messages that this person may see. */
  unreadCount: z.int(),
  /** The database's clock, in microseconds, when the row was read: the higher one is the fresher. */
  rev: z.number(),
});
export type Membership = z.infer<typeof membership>;

/** An item of `GET /teammates`. */
export const teammate = z.object({ id, displayName: z.string(), role, teamIds: z.array(id), availability });
export type Teammate = z.infer<typeof teammate>;

/** An item of `GET /teams`. */
export const team = z.object({ id, workspaceId: id, name: z.string() });
export type Team = z.infer<typeof team>;

export const numberKind = z.enum(['virtual', 'personal']);

/** An item of `GET /numbers`. */
export const phoneNumber = z.object({
  id,
  workspaceId: id,
  e164: z.string(),
  kind: numberKind,
  assignedUserId: id.nullable(),
});
export type PhoneNumber = z.infer<typeof phoneNumber>;
