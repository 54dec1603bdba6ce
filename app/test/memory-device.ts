import { randomUUID } from 'node:crypto';
import axios from 'axios';
import { createStore } from 'zustand/vanilla';
import type { Device, FileStore, KeyValueStore } from '../src/lib/device';
import { singleTab } from '../src/lib/single-tab';

/** What a phone keeps between launches, and the switches that a test can throw. */
export class Hardware {
  readonly values = new Map<string, string>();
  readonly secrets = new Map<string, string>();
  readonly files = new Map<string, Buffer>();
  readonly network = createStore<boolean>(() => true);
  readonly foreground = createStore<boolean>(() => true);
  keychainLocked = false;
  diskFull = false;
  /** The app dies instead of making the write after this many more. */
  writesUntilKill = Infinity;
  onKill: () => void = () => undefined;
  private launch = 0;

  /** Every stored value, for checking that something is nowhere on the phone. */
  dump(): string {
    return JSON.stringify([[...this.values], [...this.files.keys()]]);
  }

  /** The running app's pending and future calls never return, as if its process had gone. */
  kill(): void {
    this.launch += 1;
    this.writesUntilKill = Infinity;
    this.onKill();
  }

  device(serverUrl: string): Device {
    const launch = (this.launch += 1);
    const read = async <Result>(work: () => Result): Promise<Result> => {
      await Promise.resolve();
      return launch === this.launch ? work() : new Promise(() => undefined);
    };
    const write = (work: () => unknown): Promise<void> =>
      read(async () => {
        if (this.diskFull) throw new Error('The disk is full');
        if (this.writesUntilKill-- === 0) this.kill();
        await (launch === this.launch ? work() : new Promise(() => undefined));
      }).then();
    const unlocked = (): Map<string, string> => {
      if (this.keychainLocked) throw new Error('The keychain is locked');
      return this.secrets;
    };
    const { values, files: bytes, network, foreground } = this;

    const storage: KeyValueStore = {
      get: (key) => read(() => values.get(key) ?? null),
      getMany: (keys) => read(() => keys.map((key) => values.get(key) ?? null)),
      set: (key, value) => write(() => values.set(key, value)),
      setMany: (entries) => write(() => entries.forEach(([key, value]) => values.set(key, value))),
      remove: (keys) => write(() => keys.forEach((key) => values.delete(key))),
      keys: (prefix) => read(() => [...values.keys()].filter((key) => key.startsWith(prefix))),
    };
    // A file's URI is a data URI, so `keep` takes any bytes that a test cares to give.
    const files: FileStore = {
      keep: (uri, path) => write(() => bytes.set(path, Buffer.from(uri.split(',')[1] ?? '', 'base64'))),
      size: (path) => read(() => bytes.get(path)?.length ?? null),
      uri: (path) => read(() => dataUri(bytes.get(path) ?? Buffer.alloc(0))),
      part: ({ path, mime, fileName }) =>
        read(() => new File([new Uint8Array(bytes.get(path) ?? [])], fileName, { type: mime })),
      async download(url, headers, path) {
        const { data } = await axios.get<Buffer>(url, { headers, responseType: 'arraybuffer' });
        await write(() => bytes.set(path, data));
      },
      remove: (path) =>
        write(() => {
          for (const held of bytes.keys())
            if (held === path || held.startsWith(`${path}/`)) bytes.delete(held);
        }),
    };
    return {
      serverUrl,
      storage,
      files,
      label: { name: 'Simulated phone', platform: process.env.EXPO_OS === 'ios' ? 'ios' : 'android' },
      secrets: {
        get: (key) => read(() => unlocked().get(key) ?? null),
        set: (key, value) => write(() => unlocked().set(key, value)),
        remove: (key) => write(() => unlocked().delete(key)),
      },
      tabs: singleTab(),
      network: { get: network.getState, subscribe: network.subscribe },
      foreground: { get: foreground.getState, subscribe: foreground.subscribe },
      newId: randomUUID,
    };
  }
}

export function dataUri(bytes: Buffer): string {
  return `data:;base64,${bytes.toString('base64')}`;
}
