import type { Membership } from '@staff-messaging/contract/workspaces';
import type { Http } from './http';
import { getWholeList } from './pages';

export function listMemberships(http: Http): Promise<Membership[]> {
  return getWholeList(http, '/memberships');
}
