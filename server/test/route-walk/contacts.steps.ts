import { anyone, hidden, HIDDEN, membersOnly, staffOnly, type Scene, type Steps } from './scene';

export const steps = ({ inWorkspace: query, workspaceId, contactId: id, taggedContactId }: Scene): Steps => ({
  'GET /contacts': { query, ...membersOnly },
  'POST /contacts': { body: { workspaceId, name: 'Their own' }, partner: 201, outsider: 403 },
  'GET /contacts/sync': { query, ...membersOnly },
  'GET /contacts/deleted': { query, ...membersOnly },
  'POST /contacts/bulk': { body: { workspaceId, action: 'delete', ids: [id] }, ...membersOnly },
  'GET /contacts/{id}': { id, ...hidden },
  'PUT /contacts/{id}': { id, body: { name: 'Renamed', rev: 1 }, ...hidden },
  'DELETE /contacts/{id}': { id, ...hidden },
  'POST /contacts/{id}/merge': { id, body: { sourceId: taggedContactId }, ...hidden },
  'POST /contacts/import': { query, ...staffOnly },
  'GET /contacts/export': { query: `${query}&format=csv`, ...staffOnly },
  'GET /tags': { query, ...membersOnly },
  'POST /tags/rename': { body: { workspaceId, from: HIDDEN, to: 'Renamed' }, ...staffOnly },
  'POST /tags/remove': { body: { workspaceId, name: HIDDEN }, ...staffOnly },
  'GET /countries': { query: '?locale=en', ...anyone },
});
