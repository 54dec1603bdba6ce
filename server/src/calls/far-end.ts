import { phoneMatchKey } from '@staff-messaging/contract/phones';
import { phoneOwners } from '../contacts/phone-owners';
import type { Db } from '../db/query';

/** The columns that tie a call to the contact who has this number, now or later. */
export async function farEnd(
  db: Db,
  workspaceId: string,
  e164: string,
): Promise<{ matchKey: string; contactId: string | undefined }> {
  const matchKey = phoneMatchKey(e164);
  return { matchKey, contactId: (await phoneOwners(db, workspaceId, [matchKey])).get(matchKey) };
}
