import { PGlite } from '@electric-sql/pglite';
import { pg_trgm } from '@electric-sql/pglite/contrib/pg_trgm';
import { drizzle } from 'drizzle-orm/pglite';
import { migrate } from 'drizzle-orm/pglite/migrator';
import { expect, onTestFinished, test, vi } from 'vitest';
import { packageFile } from '../package-files';
import { signerWith } from '../signer';
import { workspaces } from '../workspaces/tables';
import { linkedFile, mediaLink, outboundFile } from './outbound';
import { attachments } from './tables';

test('a media link stops working when its time is up, and a new one works', async () => {
  const postgres = await PGlite.create({ extensions: { pg_trgm } });
  onTestFinished(() => postgres.close());
  const db = drizzle(postgres);
  await migrate(db, { migrationsFolder: packageFile('migrations') });
  const [{ id: workspaceId }] = await db
    .insert(workspaces)
    .values({ name: 'Harbour', timezone: 'UTC', country: 'GB' })
    .returning();
  const file = { storageKey: 'key', mime: 'text/plain', fileName: 'quote.txt' };
  const [{ id }] = await db
    .insert(attachments)
    .values({ ...file, workspaceId, kind: 'file', sizeBytes: 1 })
    .returning();
  const $client = { query: ({ text, values }) => postgres.query(text, values) };
  const ctx = {
    db: { $client },
    signer: signerWith('a key for this test'),
    publicUrl: () => 'http://127.0.0.1',
  };
  const newToken = async () =>
    new URL(mediaLink(ctx, await outboundFile(ctx, id, 'aac'), 3600).url).searchParams.get('token');

  const start = Date.now();
  const clock = vi.spyOn(Date, 'now').mockReturnValue(start);
  onTestFinished(() => clock.mockRestore());
  const token = await newToken();
  clock.mockReturnValue(start + 59 * 60_000);
  expect(await linkedFile(ctx, token)).toMatchObject(file);
  clock.mockReturnValue(start + 61 * 60_000);
  await expect(linkedFile(ctx, token)).rejects.toMatchObject({ code: 'not_found' });
  expect(await linkedFile(ctx, await newToken())).toMatchObject(file);
});
