import { spawnSync } from 'node:child_process';
import { existsSync, openSync } from 'node:fs';
import { expect, test } from 'vitest';

const FULL_DISK = '/dev/full';

test.runIf(existsSync(FULL_DISK))('a process whose log cannot be written goes on, and can exit', () => {
  const program = `
    import { createLog } from ${JSON.stringify(new URL('log.ts', import.meta.url))};
    const log = createLog('info');
    log.info('first');
    setTimeout(() => { log.info('second'); process.exit(7); }, 100);`;
  const { status } = spawnSync(process.execPath, ['--import', 'tsx', '--input-type=module', '-e', program], {
    stdio: ['ignore', openSync(FULL_DISK, 'w'), 'inherit'],
    timeout: 20_000,
    killSignal: 'SIGKILL',
  });
  expect(status).toBe(7);
});
