import { randomBytes } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import Fastify from 'fastify';
import { Webhook } from 'standardwebhooks';
import { request } from 'undici';
import { afterAll, expect, test } from 'vitest';
import { startStandin } from './index';
import { StandinSite } from './site';

const secret = `whsec_${randomBytes(24).toString('base64')}`;
const folder = mkdtempSync(join(tmpdir(), 'standin-'));
const site = new StandinSite(folder);
const standin = await startStandin({ extend: site.extend });
const hooks = [];
const server = Fastify().post('/api/hooks/channels/one', async ({ body, headers }) => {
  hooks.push(new Webhook(secret).verify(JSON.stringify(body), headers));
});
const serverUrl = await server.listen({ host: '127.0.0.1', port: 0 });

afterAll(async () => {
  await standin.close();
  await server.close();
  rmSync(folder, { recursive: true });
});

function joinedBridge() {
  const bridge = standin.addBridge();
  bridge.join({ serverUrl, channelId: 'one', secret });
  return bridge;
}

function deliver(bridge, key = secret) {
  const body = JSON.stringify({ id: 'm1', to: '+447700900123', kind: 'text', text: 'Hello' });
  const now = new Date();
  const headers = {
    'content-type': 'application/json',
    'webhook-id': 'w1',
    'webhook-timestamp': String(Math.floor(now.getTime() / 1000)),
    'webhook-signature': new Webhook(key).sign('w1', now, body),
  };
  return fetch(`${bridge.url}/messages`, { method: 'POST', body, headers });
}

test('refuses a message signed with another secret', async () => {
  const bridge = joinedBridge();
  expect((await deliver(bridge, `whsec_${randomBytes(24).toString('base64')}`)).status).toBe(401);
  expect(bridge.attempts.all).toEqual([]);
});

test('hands an id over once, through a refusal, a lost reply and two attempts at once', async () => {
  const bridge = joinedBridge();
  bridge.failNext({ status: 422, errorCode: 'blocked' }, 'drop');
  expect(await (await deliver(bridge)).json()).toEqual({ errorCode: 'blocked' });
  expect(bridge.arrivals.all).toEqual([]);
  await expect(deliver(bridge)).rejects.toThrow();

  const replies = await Promise.all([deliver(bridge), deliver(bridge)]);
  const { externalId } = await bridge.arrivals.waitFor();
  expect(await Promise.all(replies.map((reply) => reply.json()))).toEqual([{ externalId }, { externalId }]);
  expect([bridge.arrivals.all.length, bridge.attempts.all.length]).toEqual([1, 4]);
});

test('can repeat its webhooks, and report delivery before it replies', async () => {
  const bridge = joinedBridge();
  bridge.behave({ webhookCopies: 2, deliveredBeforeReply: true });
  const { externalId } = await (await deliver(bridge)).json();
  const report = { type: 'status', id: externalId, status: 'delivered' };
  expect(hooks.filter(({ id }) => id === externalId)).toEqual([report, report]);
});

test('its page answers no other site, and never shows a channel’s secret', async () => {
  site.show({ id: 'one', company: 'Harbour', displayName: 'Chat', type: 'web', secret }, joinedBridge());
  for (const headers of [{ host: 'example.com' }, { origin: 'https://example.com' }]) {
    expect((await request(`${standin.url}/site/view`, { headers })).statusCode).toBe(403);
  }
  const { body } = await request(`${standin.url}/site/view`);
  const view = String((await body[Symbol.asyncIterator]().next()).value);
  body.destroy();
  expect(view).toContain('Harbour');
  expect(view).not.toContain(secret);
});
