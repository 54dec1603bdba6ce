import type { Steps } from './scene';

export function steps(): Steps {
  const visitorsOwn = { guardedBy: 'the visitor’s own key, which reaches one conversation' };
  return {
    'GET /web-chats/{id}/messages': visitorsOwn,
    'POST /web-chats/{id}/messages': visitorsOwn,
    'POST /web-chats/{id}/receipts': visitorsOwn,
  };
}
