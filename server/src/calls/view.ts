import { sql, type SQL } from 'drizzle-orm';
import { eachMember, seesContact, type Member } from '../access/visibility';
import { iso } from '../db/query';

/** Joins a row of `calls` to its contact, if that still exists and the member may see it. */
export const visibleContact = (member: Member = eachMember): SQL =>
  sql`left join contacts on contacts.id = calls.contact_id and contacts.deleted_at is null and ${seesContact(member)}`;

/** Needs `visibleContact`. */
export const callJson = sql`json_build_object(
  'id', calls.id, 'workspaceId', calls.workspace_id, 'rev', calls.rev, 'direction', calls.direction,
  'fromE164', calls.from_e164, 'toE164', calls.to_e164, 'numberId', calls.number_id,
  'contactId', contacts.id, 'contactName', contacts.name, 'userId', calls.user_id,
  'state', calls.state, 'problem', calls.problem, 'startedAt', ${iso(sql`calls.started_at`)},
  'answeredAt', ${iso(sql`calls.answered_at`)}, 'durationSec', calls.duration_sec)`;
