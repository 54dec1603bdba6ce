import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { z } from 'zod';

export const MANIFEST = 'manifest.json';
/** One line for each file in `files/`: its SHA-256, two spaces and its path, as `sha256sum -c` reads them. */
export const FILE_LIST = 'files.sha256';

const tableEntry = z.object({
  name: z.string().regex(/^\w+$/),
  columns: z.array(z.string()),
  rows: z.int(),
  sha256: z.string(),
});
export type TableEntry = z.infer<typeof tableEntry>;

const manifest = z.object({
  format: z.literal(1),
  takenAt: z.iso.datetime(),
  schemaVersion: z.int(),
  tables: z.array(tableEntry),
  sequences: z.array(z.object({ name: z.string(), value: z.string() })),
  fileListSha256: z.string(),
});
export type Manifest = z.infer<typeof manifest>;

/** Gzipped lines, each a JSON list of one row's values in PostgreSQL's text form. */
export const tablePath = (name: string): string => `tables/${name}.jsonl.gz`;

export async function checksumOf(path: string): Promise<string> {
  const hash = createHash('sha256');
  for await (const chunk of createReadStream(path) as AsyncIterable<Buffer>) hash.update(chunk);
  return hash.digest('hex');
}

export async function demandIntact(folder: string, path: string, sha256: string): Promise<void> {
  const found = await checksumOf(join(folder, path)).catch((error: NodeJS.ErrnoException) => {
    throw new Error(`The backup's ${path} can't be read (${error.code}).`);
  });
  if (found !== sha256) throw new Error(`The backup is damaged: ${path} is not what was saved.`);
}

export async function readManifest(folder: string): Promise<Manifest> {
  try {
    return manifest.parse(JSON.parse(await readFile(join(folder, MANIFEST), 'utf8')));
  } catch {
    throw new Error(`${folder} is not a backup: it has no readable ${MANIFEST}.`);
  }
}
