import type { Call, LiveCall } from '@staff-messaging/contract/calls';
import type { Page } from '@staff-messaging/contract/common';
import type { Member } from '@staff-messaging/testbed';
import { expect } from 'vitest';
import { eventually, listenAt, signInAt } from './people';

/** One more phone of this person's, with a sign-in and a socket of its own. */
export async function phoneOf(serverUrl: string, member: Member, openWorkspaceId = member.api.workspaceId) {
  const { api, ask, accessToken } = await signInAt(serverUrl, member);
  const { heard, events, join } = await listenAt(serverUrl, accessToken, openWorkspaceId);
  const { workspaceId } = member.api;
  return {
    api,
    heard,
    events,
    live: async () => (await api.get<Page<LiveCall>>('/calls/live')).items,
    log: async (query = {}) => (await api.get<Page<Call>>('/calls', { workspaceId, ...query })).items,
    dial: (numberId: string, toE164: string, more = {}) =>
      ask('POST', '/calls', { workspaceId, numberId, toE164, ...more }),
    act: (id: string, action: string, body?: object) => ask('POST', `/calls/${id}/${action}`, body),
    hears: (name: string, payload: object) =>
      eventually(() => expect(heard(name)).toContainEqual(expect.objectContaining(payload))),
    /** A socket keeps its order, so after this nothing that was sent before is still on its way. */
    caughtUp: () => join(openWorkspaceId),
  };
}
