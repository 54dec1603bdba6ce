import { randomBytes, randomUUID } from 'node:crypto';
import {
  closeSync,
  existsSync,
  linkSync,
  mkdirSync,
  mkdtempSync,
  openSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { tryLock } from 'fs-native-extensions';
import type { Settings } from './settings';

export interface DataFolder {
  path: string;
  temporary: boolean;
  close: () => void;
}

function openLockFile(folder: string): number {
  try {
    mkdirSync(folder, { recursive: true, mode: 0o700 });
    return openSync(join(folder, 'lock'), 'a+');
  } catch (error) {
    throw new Error(`DATA_DIR must be a folder that this user can write to: ${(error as Error).message}`);
  }
}

export function openDataFolder(settings: Settings): DataFolder {
  if (settings.DATA_DIR === ':memory:') {
    const path = mkdtempSync(join(tmpdir(), 'staff-messaging-'));
    return { path, temporary: true, close: () => rmSync(path, { recursive: true, force: true }) };
  }
  const path = resolve(settings.DATA_DIR);
  // The kernel drops this lock when its holder dies, so a restart after a crash never waits for it.
  // Servers on PostgreSQL keep only files here, and may share them.
  const lock = openLockFile(path);
  if (!tryLock(lock, { shared: settings.DATABASE_URL !== undefined })) {
    throw new Error(`Another server is already using the data folder ${path}.`);
  }
  return { path, temporary: false, close: () => closeSync(lock) };
}

export function filesFolder({ path }: Pick<DataFolder, 'path'>): string {
  return join(path, 'files');
}

/** Where the embedded database lives, or null for in memory. */
export function databaseFolder({ path, temporary }: Omit<DataFolder, 'close'>): string | null {
  return temporary ? null : join(path, 'database');
}

/** Made at the first start. Servers that start together on one folder all get the same one. */
export function storedSecret(folder: DataFolder, name: 'admin-token' | 'signing-key'): string {
  const file = join(folder.path, name);
  if (!existsSync(file)) {
    const draft = `${file}.${randomUUID()}`;
    try {
      writeFileSync(draft, randomBytes(32).toString('base64url'), { mode: 0o600, flush: true });
      linkSync(draft, file);
    } catch (error) {
      if (!existsSync(file)) throw error;
    } finally {
      rmSync(draft, { force: true });
    }
  }
  const secret = readFileSync(file, 'utf8').trim();
  if (!secret) throw new Error(`${file} is empty. Delete it, and a new one is made.`);
  return secret;
}
