import { freePort } from '@staff-messaging/testbed';
import { startDemo } from '../../demo/src/start-demo';
import { welcome } from '../../demo/src/welcome';
import { buildNames, buildShowingProgress } from '../builds';

const FOLDER = '.demo';

/** Tried before the build, so that nobody waits minutes to hear that a port is taken. */
async function usablePort(setting: string, byDefault: number): Promise<number> {
  const text = process.env[setting] || String(byDefault);
  if (!/^\d+$/.test(text) || Number(text) > 65_535)
    throw new Error(`${setting} must be a port number, not "${text}".`);
  await freePort(Number(text)).catch((error: NodeJS.ErrnoException) => {
    const why = error.code === 'EADDRINUSE' ? 'is already in use' : `cannot be opened (${error.code})`;
    throw new Error(`Port ${text} ${why}. Choose another with ${setting}=NUMBER npm start.`);
  });
  return Number(text);
}

export async function main(): Promise<void> {
  const port = await usablePort('PORT', 4000);
  const standinPort = await usablePort('STANDIN_PORT', port === 0 ? 0 : port + 1);
  await buildShowingProgress(buildNames);

  console.log('Starting the server and the stand-in…');
  const starting = startDemo({ folder: FOLDER, port, standinPort, say: console.log });
  let stopping = false;
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => {
      if (stopping) return;
      stopping = true;
      void starting.then((demo) => demo.stop()).finally(() => process.exit(0));
    });
  }

  const demo = await starting;
  demo.bed.server.onExit(() => {
    if (stopping) return;
    console.error(`${demo.bed.server.log.slice(-10).join('\n')}\nThe server stopped.`);
    process.exit(1);
  });
  console.log(welcome(demo, FOLDER));
}
