import type { AuditAction } from '@staff-messaging/contract/admin';
import { audit, type Origin } from '../audit/trail';
import type { Tx } from '../context';
import { announceList } from '../live/announce';

const lists = { channel: 'channels', template: 'templates', number: 'numbers' } as const;
type Thing = keyof typeof lists;

/** Puts a change in the audit trail and tells the phones. An address may hold a key, so `details` has none. */
export async function reportSetUp(
  tx: Tx,
  origin: Origin,
  action: Extract<AuditAction, `${Thing}_${string}`>,
  { id, workspaceId }: { id: string; workspaceId: string },
  details: { name?: string; fields?: string[] } = {},
): Promise<void> {
  const thing = action.split('_')[0] as Thing;
  await audit(tx, origin, action, { workspaceId, details: { [`${thing}Id`]: id, ...details } });
  announceList(tx, workspaceId, lists[thing]);
}
