import { spawn } from 'node:child_process';
import { buildShowingProgress } from '../builds';

export async function main(args: string[]): Promise<void> {
  await buildShowingProgress(['server', 'console']);
  const server = spawn(process.execPath, ['server/dist/cli.js', 'serve', ...args], { stdio: 'inherit' });
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => server.kill(signal));
  server.once('exit', (code) => process.exit(code ?? 1));
}
