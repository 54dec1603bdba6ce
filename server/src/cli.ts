#!/usr/bin/env node
import { runServer } from './server';
import { readSettings } from './settings';

const SHUTDOWN_MS = 10_000;
const closers: (() => unknown)[] = [];

async function exit(code: number): Promise<never> {
  // Whatever was acknowledged is on disk, so a request that won't end is not worth waiting for.
  setTimeout(() => process.exit(code), SHUTDOWN_MS);
  for (const close of closers.splice(0).reverse()) await close();
  process.exit(code);
}

if (process.argv.slice(2).join(' ') !== 'serve') {
  console.error('Usage: staff-messaging serve\nSettings come from the environment: see docs/server.md.');
  process.exit(2);
}

try {
  await runServer(readSettings(process.env), (step) => closers.push(step));
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void exit(0));
} catch (error) {
  console.error(`Staff Messaging can't start. ${(error as Error).message}`);
  await exit(1);
}
