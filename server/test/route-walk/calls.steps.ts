import { anyone, hidden, staffOnly, type Scene, type Steps } from './scene';

export const steps = ({ workspaceId, numberId, callId: id }: Scene): Steps => ({
  'POST /hooks/numbers/{id}': { guardedBy: 'the number’s signature' },
  'GET /calls/live': anyone,
  'GET /calls/ice-servers': anyone,
  'POST /calls': { body: { workspaceId, numberId, toE164: '+15550100' }, ...staffOnly },
  'POST /calls/{id}/accept': { id, ...hidden },
  'POST /calls/{id}/decline': { id, ...hidden },
  'POST /calls/{id}/end': { id, ...hidden },
  'POST /calls/{id}/renew': { id, ...hidden },
  'POST /calls/{id}/digits': { id, body: { digits: '1' }, ...hidden },
});
