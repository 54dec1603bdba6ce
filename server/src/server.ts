import type { AddressInfo } from 'node:net';
import { drizzle } from 'drizzle-orm/node-postgres';
import { Server } from 'socket.io';
import { checkStore } from './attachments/storage/check-store';
import type { Context } from './context';
import { databaseFolder, filesFolder, openDataFolder, storedSecret } from './data-folder';
import { migrateAlone } from './db/migrations';
import { openDatabase } from './db/open';
import { connectionName, demandSameKey } from './db/same-key';
import { isSilent } from './db/silence';
import { keepUp } from './db/upkeep';
import { writeThenAnnounce } from './db/write';
import { buildApp } from './http/app';
import { allJobs } from './jobs/catalogue';
import { JobRunner } from './jobs/runner';
import { shareEvents } from './live/across-processes';
import { acceptSockets } from './live/sockets';
import { createLog } from './log';
import { isLoopback, type Settings } from './settings';
import { signerWith } from './signer';

/** Without its database nothing under way can finish, and each part would wait for it in turn. */
async function leaveIfDatabaseIsSilent({ settings, log }: Context): Promise<void> {
  if (!settings.DATABASE_URL || !(await isSilent(settings.DATABASE_URL))) return;
  log.warn('stopped without waiting: the database does not answer');
  process.exit(0);
}

/** Each part hands `onClose` its way of stopping as soon as it has started, so a failed start cleans up too. */
export async function runServer(settings: Settings, onClose: Context['onClose']): Promise<void> {
  const log = createLog(settings.LOG_LEVEL);
  const folder = openDataFolder(settings);
  onClose(folder.close);
  let serving = false;
  onClose(() => serving && log.info('stopped'));
  const signer = signerWith(settings.SIGNING_KEY ?? storedSecret(folder, 'signing-key'));
  const pool = await openDatabase({ settings, log, onClose }, databaseFolder(folder), connectionName(signer));
  if (settings.DATABASE_URL) await demandSameKey(pool, signer);
  await migrateAlone(pool);
  if (!settings.DATABASE_URL) onClose(keepUp(pool, log, folder.path));
  const db = drizzle(pool);
  let ownUrl = '';

  const ctx: Context = {
    settings,
    log,
    db,
    onClose,
    live: new Server({ serveClient: false, maxHttpBufferSize: 10_000 }),
    signer,
    filesDir: filesFolder(folder),
    publicUrl: () => settings.PUBLIC_URL?.replace(/\/+$/, '') ?? ownUrl,
    write: (work) => writeThenAnnounce(ctx, pool, work),
    wakeJobs: () => jobs.wake(),
  };
  if (settings.S3_URL) await checkStore(ctx);
  const jobs = new JobRunner(ctx, allJobs);
  const app = await buildApp(ctx, settings.ADMIN_TOKEN ?? storedSecret(folder, 'admin-token'));
  if (settings.DATABASE_URL) shareEvents(ctx);
  acceptSockets(ctx);
  ctx.live.attach(app.server);

  await app.listen({ host: settings.HOST, port: settings.PORT }).catch((error: NodeJS.ErrnoException) => {
    if (error.code === 'EADDRINUSE')
      throw new Error(`Port ${settings.PORT} is already in use. Choose another with PORT.`);
    const ofAddress = error.syscall === 'listen' || error.syscall === 'getaddrinfo';
    throw ofAddress ? new Error(`HOST and PORT can't be listened on: ${error.message}`) : error;
  });
  onClose(async () => {
    ctx.live.engine.close();
    // A connection whose request ends after this would otherwise be kept alive to the deadline.
    const closing = setInterval(() => app.server.closeIdleConnections(), 100);
    await app.close().finally(() => clearInterval(closing));
  });
  const host = settings.HOST.includes(':') ? `[${settings.HOST}]` : settings.HOST;
  ownUrl = `${settings.TLS_CERT_FILE ? 'https' : 'http'}://${host}:${(app.server.address() as AddressInfo).port}`;
  await jobs.start();
  onClose(() => jobs.stop());
  serving = true;
  onClose(() => void leaveIfDatabaseIsSilent(ctx));
  onClose(() => log.info('stopping'));
  if (!settings.PUBLIC_URL && (settings.TLS_PROXY || !isLoopback(settings.HOST)))
    log.warn(`PUBLIC_URL is not set, so web chat and links to files point at ${ownUrl}`);
  log.info({ url: ownUrl }, 'ready');
}
