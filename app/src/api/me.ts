import type { ProfileChange, User } from '@staff-messaging/contract/users';
import type { Http } from './http';

export function getMe(http: Http): Promise<User> {
  return http.get('/me');
}

export function patchMe(http: Http, change: ProfileChange): Promise<User> {
  return http.patch('/me', change);
}

export function deleteMe(http: Http): Promise<void> {
  return http.delete('/me');
}
