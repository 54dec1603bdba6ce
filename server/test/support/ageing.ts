import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import { pg_trgm } from '@electric-sql/pglite/contrib/pg_trgm';
import { startTestbed } from '@staff-messaging/testbed';
import { onTestFinished } from 'vitest';

/** A testbed for one test, whose rows can be made older while its server is stopped. */
export async function startAgeingTestbed() {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'ageing-'));
  const bed = await startTestbed({ DATA_DIR, DATABASE_URL: '' });
  onTestFinished(() => bed.close().then(() => rmSync(DATA_DIR, { recursive: true })));
  async function whileStopped(statements: string) {
    await bed.server.stop();
    const db = await PGlite.create(join(DATA_DIR, 'database'), { extensions: { pg_trgm } });
    return JSON.stringify(await db.exec(statements).finally(() => db.close()));
  }
  return { bed, whileStopped };
}
