import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { ApiClient, startTestbed, type Testbed } from '@staff-messaging/testbed';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { answerTo } from '../support/people';
import { HIDDEN, setScene, type Scene, type Steps } from './scene';

let bed: Testbed;
let scene: Scene;
let routes: { name: string; method: string; path: string; group: string }[];
const steps: Steps = {};

beforeAll(async () => {
  bed = await startTestbed();
  scene = await setScene(bed);
  const { paths } = await bed.admin.get<{ paths: Record<string, Record<string, { tags?: string[] }>> }>(
    '/docs/json',
  );
  routes = Object.entries(paths).flatMap(([address, operations]) =>
    Object.entries(operations).map(([verb, { tags }]) => {
      const [method, path] = [verb.toUpperCase(), address.replace(/^\/api/, '')];
      return { name: `${method} ${path}`, method, path, group: tags?.[0] ?? 'public' };
    }),
  );
  for (const file of readdirSync(new URL('.', import.meta.url)).filter((name) => name.endsWith('.steps.ts')))
    Object.assign(steps, (await import(/* @vite-ignore */ `./${file}`)).steps(scene));
});
afterAll(() => bed.close());

const inGroup = (wanted: string) => routes.filter(({ group }) => group === wanted);
const namesOf = (some: typeof routes) => some.map(({ name }) => name).sort();

test('every route is known: add a new one to a .steps.ts file in this folder', () => {
  const listed = (open: boolean) =>
    Object.keys(steps)
      .filter((name) => 'guardedBy' in steps[name]! === open)
      .sort();
  expect(listed(false)).toEqual(namesOf(inGroup('staff')));
  expect(listed(true)).toEqual(namesOf(inGroup('public')));
  expect(namesOf(inGroup('admin'))).toEqual(namesOf(routes.filter(({ path }) => path.startsWith('/admin/'))));
});

test('a guarded route refuses no token, and a token of the other kind', async () => {
  const nobody = new ApiClient(bed.server.url);
  const wrongBearers = { staff: [nobody, bed.admin], admin: [nobody, scene.support.api] };
  for (const [group, bearers] of Object.entries(wrongBearers))
    for (const { name, method, path } of inGroup(group))
      for (const bearer of bearers) {
        const { outcome } = await answerTo(bearer.send(method, path.replace(/\{\w+\}/g, randomUUID())));
        expect.soft(outcome, name).toBe('unauthenticated');
      }
});

test('neither a partner nor an outsider reads or changes what is not theirs', async () => {
  const owned = () =>
    Promise.all(
      ['/tags', '/labels', `/contacts/${scene.contactId}`, `/conversations/${scene.conversationId}`].map(
        async (path) => {
          // The delivery of the scene's own message moves these.
          const { rev, lastMessage, ...rest } = await scene.support.api.get<Record<string, unknown>>(
            path + scene.inWorkspace,
          );
          return rest;
        },
      ),
    );
  const before = await owned();
  const walk = inGroup('staff')
    .flatMap((route) => {
      const step = steps[route.name];
      return step && 'partner' in step ? [{ ...route, ...step }] : [];
    })
    .sort((a, b) => Number(a.last ?? false) - Number(b.last ?? false));

  for (const { name, method, path, id = '', query = '', body, ...expected } of walk)
    for (const who of ['partner', 'outsider'] as const) {
      const address = path.replace('{id}', id) + query;
      const { status, text } = await answerTo(scene[who].api.send(method, address, body));
      expect.soft(status, `${name} as ${who}: ${text.slice(0, 200)}`).toBe(expected[who]);
      const asked = address + JSON.stringify(body);
      const secrets = [HIDDEN, scene.address, ...scene.hiddenIds.filter((each) => !asked.includes(each))];
      expect
        .soft(
          secrets.filter((secret) => text.includes(secret)),
          `${name} as ${who}`,
        )
        .toEqual([]);
    }
  expect(await owned()).toEqual(before);
});
