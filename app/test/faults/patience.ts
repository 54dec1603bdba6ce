import { setTimeout as pause } from 'node:timers/promises';

const LOOK_AGAIN_MS = 400;

/** Looks until nothing is wrong, and gives what still is when time runs out. A look that throws is a wrong too. */
export async function untilRight(seconds: number, look: () => Promise<string[]>): Promise<string[]> {
  const deadline = Date.now() + seconds * 1000;
  for (;;) {
    const wrongs = await look().catch((error: unknown) => [String(error)]);
    if (wrongs.length === 0 || Date.now() > deadline) return wrongs;
    await pause(LOOK_AGAIN_MS);
  }
}

/** Work that goes on behind the run, each piece tried until the server takes it, as a bridge would. */
export class Errands {
  private readonly open = new Set<Promise<void>>();

  constructor(
    private readonly seconds: number,
    private readonly findings: Set<string>,
  ) {}

  async insist(attempt: () => Promise<unknown>): Promise<void> {
    const [wrong] = await untilRight(this.seconds, () => attempt().then(() => []));
    if (wrong) throw new Error(wrong);
  }

  start(work: Promise<unknown>): void {
    const errand = work
      .catch((error: unknown) => this.findings.add(`never taken: ${String(error)}`))
      .then(() => void this.open.delete(errand));
    this.open.add(errand);
  }

  async untilAtMost(count: number): Promise<void> {
    while (this.open.size > count) await Promise.race(this.open);
  }
}
