import { membersOnly, staffOnly, type Scene, type Steps } from './scene';

export const steps = ({ inWorkspace: query, workspaceId, quickReplyId: id }: Scene): Steps => ({
  'GET /quick-replies': { query, ...membersOnly },
  'POST /quick-replies': { body: { workspaceId, shortcut: 'new', text: 'New', shared: true }, ...staffOnly },
  'PATCH /quick-replies/{id}': { id, body: { text: 'Changed' }, partner: 403, outsider: 404 },
  'DELETE /quick-replies/{id}': { id, partner: 403, outsider: 404 },
});
