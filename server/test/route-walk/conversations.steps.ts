import { randomUUID } from 'node:crypto';
import { hidden, HIDDEN, membersOnly, type Scene, type Steps } from './scene';

export function steps(scene: Scene): Steps {
  const { conversationId: id, workspaceId, contactId, channelId, address } = scene;
  return {
    'GET /conversations': { query: `${scene.inWorkspace}&q=${HIDDEN}`, ...membersOnly },
    'POST /conversations': {
      body: { workspaceId, contactId, channelId, address },
      partner: 422,
      outsider: 403,
    },
    'GET /conversations/{id}': { id, ...hidden },
    'PATCH /conversations/{id}': { id, body: { assigneeId: scene.partner.id }, ...hidden },
    'POST /conversations/{id}/read': { id, ...hidden },
    'GET /conversations/{id}/messages': { id, ...hidden },
    'POST /messages': {
      body: { conversationId: id, clientId: randomUUID(), type: 'text', body: 'Hi' },
      ...hidden,
    },
    'POST /messages/{id}/retry': { id: scene.messageId, ...hidden },
  };
}
