import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { ImapFlow } from 'imapflow';
import { expect, onTestFinished, test } from 'vitest';
import type { Context } from '../context';
import { keepOriginal } from './content';

test('a file is not given up as lost because the connection has ended', async () => {
  const filesDir = await mkdtemp(join(tmpdir(), 'mail-'));
  onTestFinished(() => rm(filesDir, { recursive: true }));
  const client = new ImapFlow({ host: '127.0.0.1', port: 0, logger: false });
  client.close();
  const keeping = keepOriginal({ filesDir } as Context, { client, uid: '1', workspaceId: '' });
  await expect(keeping).rejects.toThrow('The connection ended');
});
