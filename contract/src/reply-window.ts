import type { ChannelKind } from './channels';

export const REPLY_WINDOW_MS = 24 * 3_600_000;

/** Time left for free-form replies: 0 once only templates may go, and Infinity on a channel with no window. */
export function replyWindowLeftMs(channel: ChannelKind, lastInboundAt: string | null, nowMs: number): number {
  if (channel !== 'external_chat') return Infinity;
  if (lastInboundAt === null) return 0;
  return Math.max(0, Date.parse(lastInboundAt) + REPLY_WINDOW_MS - nowMs);
}
