import { membersOnly, staffOnly, type Scene, type Steps } from './scene';

export const steps = ({ inWorkspace: query, workspaceId, labelId: id }: Scene): Steps => ({
  'POST /hooks/channels/{id}': { guardedBy: 'the channel’s signature' },
  'GET /channels': { query, ...membersOnly },
  'GET /templates': { query, ...membersOnly },
  'GET /numbers': { query, ...membersOnly },
  'GET /calls': { query, ...membersOnly },
  'GET /labels': { query, ...membersOnly },
  'POST /labels': { body: { workspaceId, name: 'New', color: '#112233' }, ...staffOnly },
  'PATCH /labels/{id}': { id, body: { name: 'Renamed', color: '#112233' }, partner: 403, outsider: 404 },
  'DELETE /labels/{id}': { id, partner: 403, outsider: 404 },
});
