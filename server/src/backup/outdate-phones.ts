import type pg from 'pg';
import { IDLE_DAYS } from '../auth/sign-ins';

const BURST_OF_CHANGES = 10_000;

/**
 * What a restore adds to every `rev`, since a phone keeps whichever copy of a row has the higher one. No row
 * changes once a second for long, and counting in time also outdates an earlier restore of the same backup.
 */
export function revLeap(takenAt: Date): number {
  return BURST_OF_CHANGES + Math.max(0, Math.ceil((Date.now() - takenAt.getTime()) / 1000));
}

/** Phones remember what happened after the backup. This makes them start again from the restored state. */
export async function outdatePhones(client: pg.ClientBase): Promise<void> {
  await client.query('update contact_books set epoch = gen_random_uuid()');
  // A sign-in that was ended after the backup must not come back. An expired one keeps its drafts and outbox.
  await client.query('update sign_ins set last_used_at = now() - make_interval(days => $1)', [IDLE_DAYS + 1]);
}
