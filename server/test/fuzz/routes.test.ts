import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { attendanceReport } from '@staff-messaging/contract/attendance';
import { workspaceQuery } from '@staff-messaging/contract/common';
import type { ClientEvents } from '@staff-messaging/contract/events';
import { profileChange } from '@staff-messaging/contract/users';
import { startTestbed, type Testbed } from '@staff-messaging/testbed';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { z } from 'zod';
import { signatureHeaders } from '../../src/bridge/signing';
import { answerTo, listenAt } from '../support/people';
import { requestsFor, type FuzzRequest, type Operation, type Route } from './requests';
import { fitting, spoilt, type Schema } from './schemas';
import { setStage, type Stage } from './stage';
import { oddText, oddValue, runs } from './values';

const HUNG_MS = 60_000;
/** Stands in for every host but a bridge. */
const hangsUp = createServer((caller) => caller.destroy());
let bed: Testbed;
let sent = 0;

beforeAll(async () => {
  await once(hangsUp.listen(0, '127.0.0.1'), 'listening');
  const NODE_OPTIONS = '--max-old-space-size=256';
  bed = await startTestbed({ TLS_PROXY: '127.0.0.1', LOG_LEVEL: 'info', NODE_OPTIONS });
});
afterAll(async () => {
  hangsUp.close();
  await bed.close();
});

const loggedErrors = () => bed.server.log.splice(0).filter((line) => /"level":(50|"error")/.test(line));

function pinFor({ bridgeUrl }: Stage) {
  const host = `127.0.0.1:${(hangsUp.address() as AddressInfo).port}`;
  return (name: string) =>
    name === 'bridgeUrl' ? bridgeUrl : `${/^(imap|smtp)/.exec(name)?.[0] ?? 'http'}://${host}`;
}

function send({ method, tags }: Route, { address, headers, body }: FuzzRequest, stage: Stage) {
  const secret = address.includes('/hooks/') && stage.secrets[address.split(/[/?]/)[4] ?? ''];
  return answerTo(
    fetch(bed.server.url + address, {
      method,
      body: body && new Uint8Array(body),
      signal: AbortSignal.timeout(HUNG_MS),
      headers: {
        ...headers,
        ...(secret && signatureHeaders(secret, body?.toString() ?? '')),
        authorization: `Bearer ${tags?.[0] === 'admin' ? bed.server.adminToken : stage.token}`,
        // From many networks, or the limits on one would refuse all but the first few.
        'x-forwarded-for': `192.0.2.${++sent % 256}`,
      },
    }),
  );
}

test(
  'no route of the OpenAPI document fails or hangs, whatever it is sent',
  { timeout: 3_600_000 },
  async () => {
    const { paths } = await bed.admin.get<{ paths: Record<string, Record<string, Operation>> }>('/docs/json');
    const routes = Object.entries(paths).flatMap(([path, operations]) =>
      Object.entries(operations).map(([verb, operation]) => ({
        ...operation,
        path,
        method: verb.toUpperCase(),
      })),
    );
    const neverAccepted: string[] = [];
    let stage = await setStage(bed);
    for (const [index, route] of routes.entries()) {
      const name = `${route.method} ${route.path}`;
      const { numRuns, seed } = runs(20);
      const requests = requestsFor(route, stage.known, pinFor(stage));
      const failures: string[] = [];
      let accepted = false;
      for (const request of fc.sample(requests, { numRuns, seed: seed * 1000 + index, unbiased: true })) {
        const { status, text } = await send(route, request, stage).catch((error) => ({
          status: 599,
          text: `${error} ${error.cause}`,
        }));
        accepted ||= status < 300;
        if (status >= 500)
          failures.push(
            `${text} to ${request.address.slice(0, 300)} ${JSON.stringify(request.body?.toString().slice(0, 400))}`,
          );
      }
      expect.soft([...failures.slice(0, 2), ...loggedErrors().slice(0, 2)], name).toEqual([]);
      if (!accepted) neverAccepted.push(name);
      // These can take away what the next route needs.
      else if (
        /^DELETE|^(PUT|PATCH) \/api\/admin|^POST .*(\/admin\/.*\{id\}|logout|refresh|bulk|merge|end$)/.test(
          name,
        )
      )
        stage = await setStage(bed);
    }
    if (process.env.FUZZ_RUNS)
      console.info(`${sent} requests to ${routes.length} routes. Never accepted:`, neverAccepted);
    expect(neverAccepted.length, neverAccepted.join('\n')).toBeLessThan(routes.length / 3);
  },
);

test('a form that is cut short at any byte is refused', async () => {
  const stage = await setStage(bed);
  const headers = { 'content-type': 'multipart/form-data; boundary=x' };
  const form = '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nName\nDana\r\n--x';
  for (const path of ['/api/attachments', '/api/contacts/import'])
    for (let length = 0; length < form.length; length++) {
      const address = `${path}?workspaceId=${stage.workspaceId}&kind=file`;
      const body = Buffer.from(form.slice(0, length));
      const { status } = await send({ method: 'POST', path }, { address, headers, body }, stage);
      expect.soft(status, `${path} cut at ${length}`).toBe(400);
    }
});

const events: Record<keyof ClientEvents, z.ZodType> = {
  'workspace:join': workspaceQuery,
  'attendance:report': attendanceReport,
  'presence:set': profileChange.pick({ availability: true }).required(),
};

test('every socket event is answered, and no packet upsets the server', { timeout: 3_600_000 }, async () => {
  const { known, token, workspaceId } = await setStage(bed);
  const asked = Object.entries(events).map(([event, shape]) =>
    fc.tuple(fc.constant(event), fc.oneof(spoilt(fitting(z.toJSONSchema(shape) as Schema, known)), oddValue)),
  );
  const fitsAMessage = (value: unknown) => Buffer.byteLength(JSON.stringify(value)) < 9000;
  const names = [...Object.keys(events), 'error', 'disconnect', 'newListener', '__proto__'];
  const packet = fc.tuple(
    fc.constantFrom(
      '',
      '0',
      '0/other,',
      '1',
      '2',
      '21',
      '2999999999999999999999',
      '3',
      '4',
      '51-',
      '599999-',
      '9',
    ),
    fc.oneof(
      oddText,
      fc.tuple(fc.oneof(fc.constantFrom(...names), oddValue), oddValue).map((each) => JSON.stringify(each)),
      fc.constant(`["workspace:join",${'['.repeat(4000)}${']'.repeat(4000)}]`),
    ),
  );
  const visits = fc.tuple(fc.array(fc.oneof(...asked).filter(fitsAMessage)), fc.array(packet));
  for (const [requests, packets] of fc.sample(visits, runs(30))) {
    const { socket } = await listenAt(bed.server.url, token);
    for (const [event, request] of requests) {
      const { error } = await socket.timeout(HUNG_MS).emitWithAck(event, request);
      expect(error?.code).not.toBe('internal');
    }
    for (const pieces of packets) socket.io.engine.send(pieces.join(''));
    socket.disconnect();
  }
  expect(await (await listenAt(bed.server.url, token)).join(workspaceId)).toMatchObject({ ok: true });
  expect(loggedErrors()).toEqual([]);
});
