import { spawn } from 'node:child_process';
import { stripVTControlCharacters } from 'node:util';

const HEARTBEAT_MS = 15_000;

export interface Outcome {
  ok: boolean;
  output: string;
}

export interface ShellOptions {
  cwd?: string;
  env?: Record<string, string>;
  /** Shows the output as it comes, besides keeping it. */
  live?: boolean;
}

export function shell(command: string, { cwd, env, live }: ShellOptions = {}): Promise<Outcome> {
  const child = spawn(command, {
    shell: true,
    cwd,
    env: { ...process.env, ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text: string) => {
      output += text;
      if (live) process.stdout.write(text);
    });
  }
  return new Promise((resolve, reject) => {
    child.once('error', reject);
    child.once('close', (code) => resolve({ ok: code === 0, output: stripVTControlCharacters(output) }));
  });
}

export function secondsSince(startMs: number): string {
  return `${Math.round((Date.now() - startMs) / 1000)} s`;
}

/** Says now and then what is still going on, so that a long wait never looks like a hang. */
export async function withHeartbeat<Result>(doing: () => string, work: Promise<Result>): Promise<Result> {
  const startMs = Date.now();
  const timer = setInterval(() => console.log(`  … ${doing()} (${secondsSince(startMs)})`), HEARTBEAT_MS);
  return work.finally(() => clearInterval(timer));
}
