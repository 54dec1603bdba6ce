import type { Page } from '@staff-messaging/contract/common';
import type { Message, NewMessage } from '@staff-messaging/contract/messages';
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

export function postMessage(http: Http, message: NewMessage, signal: AbortSignal): Promise<Message> {
  return http.request({ method: 'POST', url: '/messages', data: message, signal });
}

export function requeueMessage(http: Http, id: string): Promise<Message> {
  return http.post(`/messages/${id}/retry`);
}
