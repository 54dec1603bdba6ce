import type { Call, CallFilter, IceServer, LiveCall, NewCall } from '@staff-messaging/contract/calls';
import type { Page } from '@staff-messaging/contract/common';
import type { Http } from './http';

interface CallLogRequest {
  workspaceId: string;
  contactId?: string;
  filter?: CallFilter;
  cursor?: string;
}

export function listCalls(http: Http, request: CallLogRequest, signal: AbortSignal): Promise<Page<Call>> {
  return http.get('/calls', request, signal);
}

/** What rings this person or is held by this sign-in, in all their workspaces. */
export async function listLiveCalls(http: Http): Promise<LiveCall[]> {
  return (await http.get<Page<LiveCall>>('/calls/live')).items;
}

export async function listIceServers(http: Http): Promise<IceServer[]> {
  return (await http.get<Page<IceServer>>('/calls/ice-servers')).items;
}

export function postCall(http: Http, call: NewCall): Promise<LiveCall> {
  return http.post('/calls', call);
}

export function postAccept(http: Http, id: string, sdp: string | null): Promise<LiveCall> {
  return http.post(`/calls/${id}/accept`, { sdp });
}

export function postDigits(http: Http, id: string, digits: string): Promise<LiveCall> {
  return http.post(`/calls/${id}/digits`, { digits });
}

export function postCallStep(http: Http, id: string, step: 'decline' | 'end' | 'renew'): Promise<LiveCall> {
  return http.post(`/calls/${id}/${step}`);
}
