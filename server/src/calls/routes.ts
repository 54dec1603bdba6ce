import {
  call,
  callFilter,
  iceServer,
  keypadDigits,
  liveCall,
  newCall,
  sessionDescription,
} from '@staff-messaging/contract/calls';
import { id, idParams, pageOf, pageQuery } from '@staff-messaging/contract/common';
import { z } from 'zod';
import type { Caller } from '../access/scope';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { acceptCall, actOnCall, sendDigits } from './controls';
import { callLog } from './log';
import { liveCalls, showCall } from './parts';
import { placeCall } from './place';

const callLogQuery = pageQuery.extend({
  workspaceId: id,
  contactId: id.optional(),
  filter: callFilter.optional(),
});

export function callRoutes(api: Api, ctx: Context): void {
  api.get(
    '/calls',
    {
      schema: {
        summary: 'List calls, newest first',
        querystring: callLogQuery,
        response: { 200: pageOf(call) },
      },
    },
    ({ caller, query }) => callLog(ctx.db, caller.scope(query.workspaceId), query),
  );

  api.get(
    '/calls/live',
    {
      schema: {
        summary: 'List the calls that ring the caller or are held by this sign-in, in every workspace',
        response: { 200: pageOf(liveCall) },
      },
    },
    async ({ caller }) => ({ items: await liveCalls(ctx.db, caller), nextCursor: null }),
  );

  api.get(
    '/calls/ice-servers',
    {
      schema: {
        summary: 'List the STUN and TURN servers for call audio',
        response: { 200: pageOf(iceServer) },
      },
    },
    // They can hold a TURN password, which is of no use to somebody with no workspace.
    ({ caller }) => ({ items: caller.scopes.length > 0 ? ctx.settings.ICE_SERVERS : [], nextCursor: null }),
  );

  api.post(
    '/calls',
    {
      schema: {
        summary: 'Dial from a virtual number, or log a call from a personal one',
        body: newCall,
        response: { 201: liveCall },
      },
    },
    async ({ caller, body }, reply) =>
      reply.code(201).send(await showCall(ctx.db, caller, await placeCall(ctx, caller, body))),
  );
}

export function callControlRoutes(api: Api, ctx: Context): void {
  function control<Body>(
    action: string,
    summary: string,
    body: z.ZodType<Body>,
    act: (caller: Caller, id: string, body: Body) => Promise<unknown>,
  ): void {
    const schema = { summary, params: idParams, body: body as z.ZodType, response: { 200: liveCall } };
    api.post(`/calls/:id/${action}`, { schema }, async ({ caller, params, body: given }) => {
      await act(caller, params.id, given as Body);
      return showCall(ctx.db, caller, params.id);
    });
  }
  const nothing = z.object({}).nullish();

  control(
    'accept',
    'Answer a ringing call',
    z.object({ sdp: sessionDescription.nullish() }).nullish(),
    (caller, id, body) => acceptCall(ctx, caller, id, body?.sdp ?? undefined),
  );
  control('decline', 'Stop a call ringing the caller', nothing, (caller, id) =>
    actOnCall(ctx, caller, id, { type: 'decline', userId: caller.userId }),
  );
  control('end', 'Hang up', nothing, (caller, id) =>
    actOnCall(ctx, caller, id, { type: 'end', userId: caller.userId }),
  );
  control('renew', 'Say that this phone still holds the call', nothing, (caller, id) =>
    actOnCall(ctx, caller, id, { type: 'renew', signInId: caller.signInId }),
  );
  control('digits', 'Send keypad tones', z.object({ digits: keypadDigits }), (caller, id, { digits }) =>
    sendDigits(ctx, caller, id, digits),
  );
}
