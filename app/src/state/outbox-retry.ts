import { ApiFailure } from '../api/failure';
import type { OutboxFailure, OutboxItem } from './outbox-item';
import { KeychainLocked } from './tokens';

const BACKOFF_MS = [2000, 4000, 8000, 16_000, 32_000] as const;
const LONGEST_WAIT_MS = Math.max(...BACKOFF_MS);

/** A wait longer than any that we set means that the phone's clock went back. */
export function waitLeftMs(item: OutboxItem, now: number): number {
  const left = item.retryAt - now;
  return left > 0 && left <= LONGEST_WAIT_MS ? left : 0;
}

/** What a failed try does to its item. An attempt is used only when the server is otherwise answering. */
export async function afterFailure(
  item: OutboxItem,
  error: unknown,
  serverAnswers: () => Promise<boolean>,
): Promise<Partial<OutboxItem>> {
  const { code, status, details } = error instanceof ApiFailure ? error : new ApiFailure('internal');
  if (code === 'cancelled') return {};
  if (status === 401 || error instanceof KeychainLocked) return { retryAt: Date.now() + BACKOFF_MS[0] };
  if (code === 'offline' && !(await serverAnswers())) return {};
  // The server clears out an upload that has waited a month for its message.
  if (item.attachmentId && details.fields?.attachmentId) return { attachmentId: null };
  if (status >= 400 && status < 500 && status !== 429) return { errorCode: code as OutboxFailure };
  const delayMs = BACKOFF_MS[item.attempts];
  return delayMs ? { attempts: item.attempts + 1, retryAt: Date.now() + delayMs } : { errorCode: 'gave_up' };
}
