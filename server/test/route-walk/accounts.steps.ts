import { anyone, hidden, membersOnly, type Scene, type Steps } from './scene';

export const steps = ({ inWorkspace: query, workspaceId, deviceId }: Scene): Steps => ({
  'GET /auth/options': { guardedBy: 'nothing: the sign-in screen reads it' },
  'POST /auth/login': { guardedBy: 'the password' },
  'POST /auth/otp': { guardedBy: 'the mailed code' },
  'POST /auth/refresh': { guardedBy: 'the refresh token' },
  'POST /auth/logout': { guardedBy: 'the refresh token' },
  'GET /me': anyone,
  'PATCH /me': { body: { locale: 'fr' }, ...anyone },
  'DELETE /me': { partner: 204, outsider: 204, last: true },
  'GET /memberships': anyone,
  'GET /teammates': { query, ...membersOnly },
  'GET /teams': { query, ...membersOnly },
  'GET /devices': anyone,
  'DELETE /devices/{id}': { id: deviceId, ...hidden },
  'PUT /devices/current/push': {
    body: { workspaceId, platform: 'ios', pushHandle: 'handle', locale: 'en' },
    partner: 204,
    outsider: 403,
  },
  'DELETE /devices/current/push': { partner: 204, outsider: 204 },
});
