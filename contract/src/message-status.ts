import { z } from 'zod';

export const messageStatus = z.enum(['queued', 'sent', 'delivered', 'read', 'failed']);
export type MessageStatus = z.infer<typeof messageStatus>;

/**
 * `failed` stands between `sent` and `delivered`: it is reached from queued or sent, and a later
 * "delivered" or "read" corrects it. Reports therefore end the same in whatever order they arrive.
 */
const ORDER: readonly MessageStatus[] = ['queued', 'sent', 'failed', 'delivered', 'read'];

/** The statuses from which `next` is a step forward. Retry is the one way back, and is not a report. */
export function statusesBefore(next: MessageStatus): MessageStatus[] {
  return ORDER.slice(0, ORDER.indexOf(next));
}
