import { type ChildProcess, fork, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import type { FfmpegEngine, FfmpegTask } from './task';

/** ffmpeg's `main` was not written to run twice, and leaks a little each time. */
const RUNS_PER_PROCESS = 25;

/** Whether PATH has an ffmpeg with every encoder that we use. It blocks, so ask once at start. */
export function hasSystemFfmpeg(): boolean {
  const { status, stdout } = spawnSync('ffmpeg', ['-encoders'], { encoding: 'utf8', timeout: 10_000 });
  return (
    status === 0 && ['aac', 'libopus', 'libmp3lame', 'libx264'].every((name) => stdout.includes(` ${name} `))
  );
}

/**
 * ffmpeg caps only single allocations, so the shell caps the whole: 1.5 GB of data. Threads' stacks count
 * towards it and each part of a voice note has two, so they get 2 MB each. Windows has no such means.
 */
const CAPPED = 'ulimit -s 2048; ulimit -d 1572864; exec ffmpeg "$@"';
const [PROGRAM, ...LEADING_ARGS] =
  process.platform === 'win32' ? (['ffmpeg'] as const) : (['/bin/sh', '-c', CAPPED, 'sh'] as const);

/** Short of memory, ffmpeg may skip frames or stop reading and still exit with 0. Only its log tells. */
const STARVED = /Cannot allocate memory|Out of memory|Not enough space|get_buffer\(\) failed/;

export const systemEngine: FfmpegEngine = {
  async run({ folder, args }: FfmpegTask, signal: AbortSignal): Promise<boolean> {
    const child = spawn(PROGRAM, [...LEADING_ARGS, ...args], {
      cwd: folder,
      env: { PATH: process.env.PATH },
      stdio: ['ignore', 'ignore', 'pipe'],
      signal,
      killSignal: 'SIGKILL',
    });
    let starved = false;
    createInterface(child.stderr).on('line', (line) => (starved ||= STARVED.test(line)));
    const [status] = (await once(child, 'close')) as [number | null];
    return status === 0 && !starved;
  },
  warm: (): void => undefined,
  close: (): void => undefined,
};

/** Keeps its process for `idleMs` after a run, since starting one costs more than a short note does. */
export class WasmEngine implements FfmpegEngine {
  private child: ChildProcess | undefined;
  private runs = 0;
  private busy = false;
  private idle: NodeJS.Timeout | undefined;

  constructor(
    private readonly workerPath: string,
    private readonly idleMs: number,
  ) {}

  async run(task: FfmpegTask, signal: AbortSignal): Promise<boolean> {
    clearTimeout(this.idle);
    this.busy = true;
    const child = this.start();
    const settled = new AbortController();
    const waiting = { signal: AbortSignal.any([signal, settled.signal]) };
    let accepted = false;
    try {
      child.send(task);
      const exit = once(child, 'exit', waiting).then((): never => {
        throw new Error('The ffmpeg process ended early.');
      });
      [accepted] = (await Promise.race([once(child, 'message', waiting), exit])) as [boolean];
      return accepted;
    } finally {
      settled.abort();
      this.busy = false;
      if (accepted && ++this.runs < RUNS_PER_PROCESS) this.warm();
      else this.close();
    }
  }

  warm(): void {
    if (this.busy) return;
    this.start();
    clearTimeout(this.idle);
    this.idle = setTimeout(() => this.close(), this.idleMs).unref();
  }

  close(): void {
    clearTimeout(this.idle);
    this.child?.kill('SIGKILL');
    this.child = undefined;
  }

  private start(): ChildProcess {
    if (this.child?.connected) return this.child;
    this.runs = 0;
    // It parses strangers' files, so it gets none of the server's secrets.
    const child = fork(this.workerPath, {
      env: {},
      execArgv: [],
      stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
    });
    this.child = child.on('error', () => child.kill('SIGKILL'));
    return child;
  }
}
