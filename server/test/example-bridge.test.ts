import { spawn } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { repoRoot, startTestbed, type Testbed } from '@staff-messaging/testbed';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { eventually } from './support/people';
import { phoneOf } from './support/phones';

const source = /```js\n(\/\/ bridge\.mjs\n[^]*?)```/.exec(
  readFileSync(join(repoRoot, 'docs/bridges.md'), 'utf8'),
)![1]!;
let bed: Testbed;
beforeAll(async () => void (bed = await startTestbed({ DATA_DIR: ':memory:' })));
afterAll(() => bed.close());

async function runExample(kind: 'channels' | 'numbers', { id, secret }: { id: string; secret: string }) {
  const child = spawn(process.execPath, ['--input-type=module', '--eval', source], {
    cwd: join(repoRoot, 'server'),
    env: { PORT: '0', SECRET: secret, HOOK_URL: `${bed.server.url}/api/hooks/${kind}/${id}` },
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  onTestFinished(() => void child.kill());
  const printed: string[] = [];
  createInterface(child.stdout).on('line', (line) => printed.push(line));
  await eventually(() => expect(printed).toHaveLength(1));
  await bed.admin.patch(`/admin/${kind}/${id}`, { bridgeUrl: printed[0] });
  return {
    type: (line: string) => child.stdin.write(`${line}\n`),
    prints: (line: string) => eventually(() => expect(printed).toContain(line)),
  };
}

test('the manual’s example bridge carries messages both ways', async () => {
  const { channel, members } = await bed.createWorkspace({ members: { maya: 'agent' } });
  const { api } = members.maya;
  const example = await runExample('channels', channel);
  example.type('write +15550100 Hello there');
  const { id } = await eventually(() => api.conversationWith('+15550100'));
  await api.reply(id, 'Welcome');
  await example.prints('to +15550100: Welcome');
  await eventually(async () =>
    expect(await api.thread(id)).toContainEqual(expect.objectContaining({ body: 'Welcome', status: 'sent' })),
  );
});

test('the manual’s example bridge carries calls both ways', async () => {
  const { id: workspaceId, members } = await bed.createWorkspace({ members: { maya: 'agent' } });
  const line = await bed.addVirtualNumber(workspaceId, members.maya.id);
  const maya = await phoneOf(bed.server.url, members.maya);
  const example = await runExample('numbers', line);
  const { id } = (await maya.dial(line.id, '+15550100')).body;
  await maya.hears('call:update', { id, state: 'active' });
  await maya.act(id, 'end');
  await example.prints('hangup ended');
  example.type('ring +15550100');
  await maya.hears('call:incoming', { fromE164: '+15550100' });
});
