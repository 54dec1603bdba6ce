import type { Page } from '@staff-messaging/contract/common';
import type {
  Conversation,
  ConversationChange,
  InboxItem,
  InboxQuery,
  NewConversation,
} from '@staff-messaging/contract/conversations';
import type { Http } from './http';

export function listConversations(http: Http, query: InboxQuery): Promise<Page<InboxItem>> {
  return http.get('/conversations', query);
}

export function getConversation(http: Http, id: string): Promise<Conversation> {
  return http.get(`/conversations/${id}`);
}

export function startConversation(http: Http, fields: NewConversation): Promise<Conversation> {
  return http.post('/conversations', fields);
}

export function patchConversation(http: Http, id: string, change: ConversationChange): Promise<Conversation> {
  return http.patch(`/conversations/${id}`, change);
}

export function postRead(http: Http, id: string): Promise<Conversation> {
  return http.post(`/conversations/${id}/read`);
}
