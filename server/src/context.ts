import type { Logger } from 'pino';
import type { Server } from 'socket.io';
import type { ClientEvents, ServerEvents } from '@staff-messaging/contract/events';
import type { Db } from './db/query';
import type { Settings } from './settings';
import type { Signer } from './signer';

export interface Context {
  settings: Settings;
  log: Logger;
  db: Db;
  live: Server<ClientEvents, ServerEvents>;
  signer: Signer;
  filesDir: string;
  publicUrl: () => string;
  /** The one write path. Inside it use only `tx`: the embedded database has a single connection. */
  write: <Result>(work: (tx: Tx) => Promise<Result>) => Promise<Result>;
  wakeJobs: () => void;
  /** Runs at shutdown, last added first. */
  onClose: (step: () => unknown) => void;
}

export type Tx = Db & { afterCommit: (effect: (ctx: Context) => unknown) => void };
