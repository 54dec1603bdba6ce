import { takingTurns } from '../lib/in-turn';
import { readAllStored } from '../lib/stored-json';
import type { Partition } from './partitions';

/** For each workspace. It holds the largest file that can be sent, twice over. */
const LIMIT_BYTES = 250 * 2 ** 20;

interface Use {
  path: string;
  bytes: number;
  at: number;
}

export interface MediaBudget {
  /** Counts a file as the newest, and deletes those least lately used until the rest fit. */
  use(path: string, bytes: number): Promise<void>;
  forget(folder: string): Promise<void>;
}

/** Each file under `root` has a record under its own path, so that a use writes one small value. */
export function createMediaBudget({ storage, files }: Partition, root: string): MediaBudget {
  const inTurn = takingTurns();
  /** Oldest first. */
  let sizes: Map<string, number> | undefined;

  async function load(): Promise<Map<string, number>> {
    const uses = await readAllStored<Use>(storage, `${root}/`);
    return new Map(uses.sort((a, b) => a.at - b.at).map(({ path, bytes }) => [path, bytes]));
  }

  return {
    use: (path, bytes) =>
      inTurn(async () => {
        sizes ??= await load();
        sizes.delete(path);
        let total = [...sizes.values()].reduce((sum, size) => sum + size, bytes);
        for (const [oldest, size] of sizes) {
          if (total <= LIMIT_BYTES) break;
          await files.remove(oldest);
          await storage.remove([oldest]);
          sizes.delete(oldest);
          total -= size;
        }
        sizes.set(path, bytes);
        await storage.set(path, JSON.stringify({ path, bytes, at: Date.now() } satisfies Use));
      }),
    forget: (folder) =>
      inTurn(async () => {
        const paths = await storage.keys(`${folder}/`);
        paths.forEach((path) => sizes?.delete(path));
        await storage.remove(paths);
      }),
  };
}
