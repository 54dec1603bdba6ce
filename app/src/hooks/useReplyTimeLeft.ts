import type { Conversation } from '@staff-messaging/contract/conversations';
import { replyWindowLeftMs } from '@staff-messaging/contract/reply-window';
import { useUserSession } from '../auth/contexts';
import { useServerNow } from './useServerNow';

/** Milliseconds left for free text, by the server's clock. It ticks faster at the end, to close on the second. */
export function useReplyTimeLeft({ channelType, lastInboundAt }: Conversation): number {
  const left = replyWindowLeftMs(channelType, lastInboundAt, useUserSession().live.now());
  useServerNow(left > 0 && left < 90_000 ? 1000 : 30_000);
  return left;
}
