import type { Page } from '@staff-messaging/contract/common';
import type { Message, NewMessage } from '@staff-messaging/contract/messages';
import { failureCode } from './failure';
import type { Http } from './http';

/** Newest first. */
export function listMessages(
  http: Http,
  conversationId: string,
  limit: number,
  beforeSeq?: number,
): Promise<Page<Message>> {
  return http.get(`/conversations/${conversationId}/messages`, { limit, cursor: beforeSeq });
}

/** Null when an earlier try was taken, in a conversation that the sender may no longer see. */
export function postMessage(http: Http, message: NewMessage, signal: AbortSignal): Promise<Message | null> {
  return http.request<Message>({ method: 'POST', url: '/messages', data: message, signal }).catch((error) => {
    if (failureCode(error) === 'already_exists') return null;
    throw error;
  });
}

export function requeueMessage(http: Http, id: string): Promise<Message> {
  return http.post(`/messages/${id}/retry`);
}
