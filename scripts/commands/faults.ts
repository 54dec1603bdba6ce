import { spawnSync } from 'node:child_process';
import { buildShowingProgress } from '../builds';

export async function main(args: string[]): Promise<void> {
  await buildShowingProgress(['server']);
  // The app's files are CommonJS to Node, and this process loads TypeScript only as ES modules.
  const words = ['--import', 'tsx', 'app/test/faults/main.ts', ...args];
  process.exitCode = spawnSync(process.execPath, words, { stdio: 'inherit' }).status ?? 1;
}
