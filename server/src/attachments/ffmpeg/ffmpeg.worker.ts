// The WebAssembly ffmpeg, as a process that takes one task at a time. It sees only the files copied in.
import { readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import type { FfmpegTask } from './task';

interface Core {
  exec(...args: string[]): number;
  reset(): void;
  FS: {
    writeFile(name: string, bytes: Uint8Array): void;
    readFile(name: string): Uint8Array;
    unlink(name: string): void;
  };
}

// The build expects to be in a browser's worker.
Object.assign(globalThis, { self: { location: { href: '' } } });
const load = createRequire(import.meta.url);
const createCore = load('@ffmpeg/core') as (options: { wasmBinary: Uint8Array }) => Promise<Core>;
const loading = createCore({ wasmBinary: readFileSync(load.resolve('@ffmpeg/core/wasm')) });

function perform(core: Core, { folder, args, inputs, outputs }: FfmpegTask): boolean {
  for (const name of inputs) core.FS.writeFile(name, readFileSync(join(folder, name)));
  core.reset();
  try {
    if (core.exec(...args) !== 0) return false;
  } catch {
    // Input that crashes a decoder is bad input. The parent replaces this process after any refusal.
    return false;
  }
  for (const name of outputs) writeFileSync(join(folder, name), core.FS.readFile(name));
  for (const name of [...inputs, ...outputs]) core.FS.unlink(name);
  return true;
}

process.on('message', (task: FfmpegTask) => {
  void loading.then((core) => process.send?.(perform(core, task)));
});
