import { z } from 'zod';
import { id, rev, workspaceQuery } from './common';

/** `GET /contacts/sync`. Leave `cursor` out to load the whole book. */
export const syncQuery = workspaceQuery.extend({ cursor: z.string().max(100).optional() });

/** A contact without its notes. A tuple, since names of fields would be a third of a large book's bytes. */
const syncRow = z.tuple([
  id,
  rev,
  z.string(),
  z.string().nullable(),
  z.string().nullable(),
  z.array(z.string()),
  z.array(z.string()),
  z.string(),
]);
export type SyncRow = [
  id: string,
  rev: number,
  name: string,
  company: string | null,
  email: string | null,
  phones: string[],
  tags: string[],
  searchText: string,
];

export const syncPage = z.object({
  /** What the phone holds no longer counts: the book starts again with this page. */
  reset: z.boolean(),
  rows: z.array(syncRow),
  removedIds: z.array(id),
  /** Opaque. Store it after the rows, and send it with the next request. */
  cursor: z.string(),
  /** Changes still to fetch after this page; 0 when the book is up to date. */
  remaining: z.int(),
});
export type SyncPage = Omit<z.infer<typeof syncPage>, 'rows'> & { rows: SyncRow[] };
