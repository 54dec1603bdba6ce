import type { ImapFlow } from 'imapflow';
import { expect, test, vi } from 'vitest';
import type { Context } from '../context';
import type { Mailbox } from './find';
import { readMail } from './reader';

const ctx = { write: async () => true, log: { error: vi.fn() } } as unknown as Context;
const longRefused = { tries: 100, channel: {} } as Mailbox;
const refusal = Object.assign(new Error('Command failed'), { responseStatus: 'NO' });

function readSeventh(newest: object | null) {
  const fetchOne = async (range: string) => (range === '*' && newest) || Promise.reject(refusal);
  return readMail(ctx, longRefused, { usable: true, fetchOne } as unknown as ImapFlow, 7);
}

test('a refused mail is passed over only while its server hands out others', async () => {
  await expect(readSeventh(null)).rejects.toBe(refusal);
  await expect(readSeventh({ uid: 8, source: Buffer.from('F') })).resolves.toBe(true);
});
