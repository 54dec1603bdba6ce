import { z } from 'zod';
import { emailAddress, id, instant, languageTag, pageQuery, shortName } from './common';
import { dialledCountries } from './countries';
import { limits } from './limits';
import { messageType } from './messages';
import { role } from './roles';

const TEAMS_PER_MEMBER = 100;

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

const workspaceFields = z.object({
  name: shortName,
  timezone: z.string().max(limits.nameChars).refine(isTimeZone, 'invalid'),
  country: z.string().toUpperCase().pipe(z.enum(dialledCountries)),
  partnersSeeAllContacts: z.boolean(),
});
export const newWorkspace = workspaceFields.partial({ partnersSeeAllContacts: true });
export type NewWorkspace = z.infer<typeof newWorkspace>;
export const workspaceChange = workspaceFields.partial();
export type WorkspaceChange = z.infer<typeof workspaceChange>;

const password = z.string().min(limits.passwordMinChars).max(limits.passwordChars);

/** Without a password, the person signs in by e-mail code only. */
export const newAccount = z.object({
  email: emailAddress,
  displayName: shortName,
  password: password.optional(),
  locale: languageTag.optional(),
});
export type NewAccount = z.infer<typeof newAccount>;

/** A new password or e-mail address, or disabling, signs the person out everywhere. */
export const accountChange = newAccount.extend({ disabled: z.boolean() }).partial();
export type AccountChange = z.infer<typeof accountChange>;

/** A user, as the administrator sees one. */
export const account = z.object({
  id,
  email: z.string(),
  displayName: z.string(),
  locale: z.string(),
  disabled: z.boolean(),
  hasPassword: z.boolean(),
  createdAt: instant,
});
export type Account = z.infer<typeof account>;

/** `q` matches any part of the name or e-mail address. */
export const accountsQuery = pageQuery.extend({ q: z.string().trim().max(limits.queryChars).optional() });

export const newTeam = z.object({ workspaceId: id, name: shortName });
export const teamChange = z.object({ name: shortName });
export const teamsQuery = pageQuery.extend({ workspaceId: id.optional() });
export type TeamsQuery = z.infer<typeof teamsQuery>;

export const membershipGrant = z.object({
  userId: id,
  workspaceId: id,
  role,
  teamIds: z.array(id).max(TEAMS_PER_MEMBER).default([]),
  active: z.boolean().default(true),
});
export type MembershipGrant = z.infer<typeof membershipGrant>;

/** An item of `GET /admin/memberships`. */
export const listedMembership = membershipGrant.extend({
  displayName: z.string(),
  email: z.string(),
  workspaceName: z.string(),
});
export type ListedMembership = z.infer<typeof listedMembership>;

export const membershipsQuery = pageQuery.extend({ workspaceId: id.optional(), userId: id.optional() });
export type MembershipsQuery = z.infer<typeof membershipsQuery>;

export const auditAction = z.enum([
  'signed_in',
  'sign_in_failed',
  'signed_out',
  'signed_out_everywhere',
  'refresh_token_reused',
  'account_created',
  'account_changed',
  'account_deleted',
  'membership_set',
  'workspace_created',
  'workspace_changed',
  'team_created',
  'team_renamed',
  'team_deleted',
  'channel_created',
  'channel_changed',
  'channel_secret_replaced',
  'channel_retired',
  'channel_restored',
  'channel_deleted',
  'template_created',
  'template_changed',
  'template_deleted',
  'number_created',
  'number_changed',
  'number_secret_replaced',
  'number_retired',
  'number_restored',
  'number_deleted',
]);
export type AuditAction = z.infer<typeof auditAction>;

export const auditActor = z.enum(['administrator', 'user']);
export type AuditActor = z.infer<typeof auditActor>;

export const auditEntry = z.object({
  id: z.int(),
  at: instant,
  action: auditAction,
  actor: auditActor,
  /** Whom it concerns. A failed sign-in to an unknown account has none. */
  userId: id.nullable(),
  /** Null once the account is deleted. */
  email: z.string().nullable(),
  workspaceId: id.nullable(),
  networkAddress: z.string().nullable(),
  details: z.record(z.string(), z.unknown()),
});
export type AuditEntry = z.infer<typeof auditEntry>;

export const auditQuery = membershipsQuery.extend({ action: auditAction.optional() });

/** A reply that stands failed. It holds neither the message's text nor its customer. */
export const failedDelivery = z.object({
  id,
  /** The `id` that the bridge was given. */
  deliveryId: id,
  type: messageType,
  errorCode: z.string(),
  /** The channel said no. Otherwise an attempt may have got through unanswered. */
  refused: z.boolean(),
  createdAt: instant,
  channelId: id,
  channelName: z.string(),
  senderName: z.string().nullable(),
});
export type FailedDelivery = z.infer<typeof failedDelivery>;
