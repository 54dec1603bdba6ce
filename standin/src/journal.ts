import { EventEmitter } from 'node:events';

const PATIENCE_MS = 30_000;

/** A list that grows, and whose entries can be awaited whether they are already in it or yet to come. */
export class Journal<Entry> {
  readonly all: Entry[] = [];
  private readonly events = new EventEmitter().setMaxListeners(0);

  constructor(private readonly noun: string) {}

  add(entry: Entry): void {
    this.all.push(entry);
    this.events.emit('entry', entry);
  }

  /** Returns the function that stops listening. */
  listen(listener: (entry: Entry) => void): () => void {
    this.events.on('entry', listener);
    return () => this.events.off('entry', listener);
  }

  /** The first entry that matches. */
  async waitFor(matches: (entry: Entry) => boolean = () => true, timeoutMs = PATIENCE_MS): Promise<Entry> {
    return this.waitUntil(() => this.all.find(matches), timeoutMs);
  }

  /** Every entry, once there are at least `count`. */
  async waitForCount(count: number, timeoutMs = PATIENCE_MS): Promise<Entry[]> {
    return this.waitUntil(() => (this.all.length >= count ? [...this.all] : undefined), timeoutMs);
  }

  private waitUntil<Found>(find: () => Found | undefined, timeoutMs: number): Promise<Found> {
    // Made here so that its stack names the caller, not a timer.
    const late = new Error(`The expected ${this.noun} did not come within ${timeoutMs} ms`);
    return new Promise((resolve, reject) => {
      const timer = setTimeout(() => {
        stop();
        reject(late);
      }, timeoutMs);
      const check = (): void => {
        const found = find();
        if (found === undefined) return;
        clearTimeout(timer);
        stop();
        resolve(found);
      };
      const stop = this.listen(check);
      check();
    });
  }
}
