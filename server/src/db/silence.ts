import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';

const PATIENCE_MS = 3000;

/** True of a PostgreSQL that neither answers nor refuses, as when its machine has vanished. */
export function isSilent(connectionString: string): Promise<boolean> {
  // A connection of its own, since the pool's may all be busy with honest work.
  const client = new pg.Client(connectionString).on('error', () => undefined);
  const heard = (): boolean => {
    void client.end();
    return false;
  };
  return Promise.race([client.connect().then(heard, heard), sleep(PATIENCE_MS, true, { ref: false })]);
}
