import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { delimiter, dirname, join } from 'node:path';

/** Below the range that the system gives to whoever asks for any port. */
const RESERVABLE = { first: 20_000, count: 6000 };

function rootAbove(folder: string): string {
  if (existsSync(join(folder, 'testbed', 'package.json'))) return folder;
  if (dirname(folder) === folder) throw new Error('Run this from inside the repository');
  return rootAbove(dirname(folder));
}

/** Found from the working directory, because Jest has no `import.meta` and ES modules no `__dirname`. */
export const repoRoot = rootAbove(process.cwd());

/** The first of `names` that is on `PATH` or in one of `otherFolders`. */
export function findProgram(names: string[], otherFolders: string[] = []): string | undefined {
  const folders = [...(process.env.PATH ?? '').split(delimiter), ...otherFolders];
  return names.flatMap((name) => folders.map((folder) => join(folder, name))).find(existsSync);
}

/** Resolves with the port if it can be listened on now; 0 asks for any free one. */
export function freePort(wanted = 0): Promise<number> {
  return new Promise((resolve, reject) => {
    const probe = createServer().once('error', reject);
    probe.listen(wanted, '127.0.0.1', () => {
      const { port } = probe.address() as AddressInfo;
      probe.close(() => resolve(port));
    });
  });
}

/**
 * A port that no other test takes while its program starts or is down. The claim to it is a second port, which
 * this process holds until it ends.
 */
export async function reservePort(): Promise<number> {
  for (;;) {
    const port = RESERVABLE.first + randomInt(RESERVABLE.count);
    const claim = createServer().unref();
    try {
      await once(claim.listen(port + RESERVABLE.count, '127.0.0.1'), 'listening');
      return await freePort(port);
    } catch (error) {
      claim.close();
      if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    }
  }
}
