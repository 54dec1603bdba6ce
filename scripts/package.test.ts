import { expect, test } from 'vitest';
import root from '../package.json';
import server from '../server/package.json';

test('the root package.json, which is what gets installed, lists the server’s dependencies and no others', () => {
  const { '@staff-messaging/contract': bundled, ...loadedByNode } = server.dependencies;
  expect(bundled).toBeDefined();
  expect(root.dependencies).toEqual(loadedByNode);
});
