import { mkdir, mkdtemp, readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import type { Context } from '../context';
import { workerFile } from '../package-files';
import { type Converter, createConverter } from './ffmpeg/converter';
import { createDiskStore, nullIfMissing, scratchFolder } from './storage/disk-store';
import type { FileStore } from './storage/file-store';
import { createS3Store } from './storage/s3-store';

const converters = new WeakMap<Context, Converter>();
const scratchRoot = (ctx: Context): string => scratchFolder(ctx.filesDir);

export function storeOf({
  settings,
  log,
  filesDir,
}: Pick<Context, 'settings' | 'log' | 'filesDir'>): FileStore {
  return settings.S3_URL ? createS3Store(settings.S3_URL, settings, log) : createDiskStore(filesDir);
}

/** One for each server, made when first needed so that start-up doesn't look for ffmpeg. */
export function converterOf(ctx: Context): Converter {
  const known = converters.get(ctx);
  if (known) return known;
  const converter = createConverter(workerFile('ffmpeg'));
  converters.set(ctx, converter);
  ctx.onClose(() => converter.close());
  return converter;
}

/** Gives `work` an empty folder, which is gone afterwards however it ends. */
export async function inScratch<T>(ctx: Context, work: (folder: string) => Promise<T>): Promise<T> {
  await mkdir(scratchRoot(ctx), { recursive: true, mode: 0o700 });
  const folder = await mkdtemp(join(scratchRoot(ctx), 'work-'));
  return work(folder).finally(() => rm(folder, { recursive: true, force: true }));
}

/** Removes what a crash left. It goes by age, since another server may share the folder. */
export async function sweepScratch(ctx: Context, olderThanMs: number): Promise<void> {
  for (const name of (await readdir(scratchRoot(ctx)).catch(nullIfMissing)) ?? []) {
    const folder = join(scratchRoot(ctx), name);
    const found = await stat(folder).catch(nullIfMissing);
    if (found && Date.now() - found.mtimeMs > olderThanMs) await rm(folder, { recursive: true, force: true });
  }
}
