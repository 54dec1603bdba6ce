import { randomUUID } from 'node:crypto';
import type { Context } from '../../context';
import { packageFile } from '../../package-files';
import { storeOf } from '../workshop';
import { StoreFault } from './s3-store';

/** Tries each thing that the server will ask of the bucket, so that a wrong setting stops the start. */
export async function checkStore(ctx: Pick<Context, 'settings' | 'log' | 'filesDir'>): Promise<void> {
  const store = storeOf({ ...ctx, log: ctx.log.child({}, { level: 'silent' }) });
  const key = `check-${randomUUID()}`;
  try {
    await store.put(key, packageFile('package.json'));
    await store.size(key);
    await store.remove(key);
    // Without the right to list, some stores answer 403 for a missing file.
    await store.size(key);
  } catch (error) {
    if (!(error instanceof StoreFault)) throw error;
    throw new Error(
      `The bucket in S3_URL can't be used (${error.reason}). It must exist, and the key must be allowed to get, put, delete and list.`,
    );
  }
}
