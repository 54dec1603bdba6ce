import { expect, test } from 'vitest';
import root from '../package.json';
import server from '../server/package.json';

test('the root package.json, which is what gets installed, lists the server’s dependencies and no others', () => {
  const { '@staff-messaging/contract': bundled, ...loadedByNode } = server.dependencies;
  expect(bundled).toBeDefined();
  // Fastify's helper needs Node 22 in later releases, and an installed package's overrides are ignored.
  const pinned = { 'light-my-request': root.overrides['light-my-request'] };
  expect(root.dependencies).toEqual({ ...loadedByNode, ...pinned });
});
