import type { AdminNumber, NewNumber, NumberChange } from '@staff-messaging/contract/admin-channels';
import { and, eq, getTableColumns } from 'drizzle-orm';
import type { Origin } from '../audit/trail';
import { newBridgeSecret } from '../bridge/signing';
import { calls } from '../calls/tables';
import type { Tx } from '../context';
import { refuseTaken } from '../db/refuse-taken';
import { ApiError, notFound } from '../errors';
import { memberships } from '../workspaces/tables';
import { badReference, checkWorkspaceId } from '../workspaces/workspaces';
import { reportSetUp } from './report';
import { phoneNumbers } from './tables';

const { secret: _secret, ...shownColumns } = getTableColumns(phoneNumbers);

async function checkHolder(tx: Tx, workspaceId: string, userId: string | null | undefined): Promise<void> {
  if (!userId) return;
  const isMember = and(
    eq(memberships.workspaceId, workspaceId),
    eq(memberships.userId, userId),
    eq(memberships.active, true),
  );
  if (!(await tx.$count(memberships, isMember))) throw badReference('assignedUserId');
}

/** The lock also keeps a first call from being logged while the number is being deleted. */
async function lockNumber(tx: Tx, id: string): Promise<AdminNumber> {
  const [found] = await tx
    .select(shownColumns)
    .from(phoneNumbers)
    .where(eq(phoneNumbers.id, id))
    .for('update');
  if (!found) throw notFound('number');
  return found;
}

export async function addNumber(
  tx: Tx,
  origin: Origin,
  fields: NewNumber,
): Promise<AdminNumber & { secret?: string }> {
  await checkWorkspaceId(tx, fields.workspaceId);
  await checkHolder(tx, fields.workspaceId, fields.assignedUserId);
  const secret = fields.kind === 'virtual' ? newBridgeSecret() : undefined;
  const [added] = await tx
    .insert(phoneNumbers)
    .values({ ...fields, secret })
    .returning(shownColumns)
    .catch(refuseTaken('phone_numbers_e164_unique', 'e164', 'The workspace has this number already.'));
  await reportSetUp(tx, origin, 'number_created', added!);
  return { ...added!, secret };
}

export async function changeNumber(
  tx: Tx,
  origin: Origin,
  id: string,
  change: NumberChange,
): Promise<AdminNumber> {
  const before = await lockNumber(tx, id);
  if (before.kind === 'personal' && change.bridgeUrl) {
    throw new ApiError('invalid_request', 'A personal number has no bridge.', {
      fields: { bridgeUrl: 'invalid' },
    });
  }
  await checkHolder(tx, before.workspaceId, change.assignedUserId);
  const after = { ...before, ...change };
  await tx.update(phoneNumbers).set(after).where(eq(phoneNumbers.id, id));
  const retirement = after.retired ? 'number_retired' : 'number_restored';
  const action = after.retired === before.retired ? 'number_changed' : retirement;
  await reportSetUp(tx, origin, action, after, { fields: Object.keys(change) });
  return after;
}

export async function replaceNumberSecret(tx: Tx, origin: Origin, id: string): Promise<string> {
  const number = await lockNumber(tx, id);
  if (number.kind !== 'virtual') throw new ApiError('wrong_state', 'Only a virtual number has a secret.');
  const secret = newBridgeSecret();
  await tx.update(phoneNumbers).set({ secret }).where(eq(phoneNumbers.id, id));
  await reportSetUp(tx, origin, 'number_secret_replaced', number);
  return secret;
}

export async function removeUnusedNumber(tx: Tx, origin: Origin, id: string): Promise<void> {
  const number = await lockNumber(tx, id);
  const [used] = await tx
    .select({ id: calls.id })
    .from(calls)
    .where(and(eq(calls.workspaceId, number.workspaceId), eq(calls.numberId, id)))
    .limit(1);
  if (used) throw new ApiError('wrong_state', 'The number has calls in the log. Retire it instead.');
  await tx.delete(phoneNumbers).where(eq(phoneNumbers.id, id));
  await reportSetUp(tx, origin, 'number_deleted', number);
}
