import type { ContactValues } from '@staff-messaging/contract/contacts';
import type { Context, Tx } from '../context';
import { announceContacts } from '../live/announce';
import { lockBook, rewriteContacts } from './book-writes';
import { storedValues } from './stored-values';

export interface BookChange {
  tx: Tx;
  rewrite(rows: readonly (ContactValues & { id: string })[], standing?: 'live' | 'deleted'): Promise<void>;
  erase(ids: string[]): Promise<void>;
}

const BLANK = storedValues({ name: '', phones: [], email: null, company: null, tags: [], notes: '' });

/** Runs `work` as the only writer of a workspace's contacts. */
export function changeBook<Result>(
  ctx: Context,
  workspaceId: string,
  work: (book: BookChange) => Promise<Result>,
): Promise<Result> {
  return ctx.write(async (tx) => {
    await lockBook(tx, workspaceId);
    return work({
      tx,
      async rewrite(rows, standing = 'live') {
        if (rows.length === 0) return;
        const writes = rows.map((row) => ({ id: row.id, ...storedValues(row) }));
        await rewriteContacts(tx, workspaceId, writes, standing);
        announceContacts(
          tx,
          workspaceId,
          rows.map(({ id }) => id),
        );
      },
      erase: (ids) =>
        rewriteContacts(
          tx,
          workspaceId,
          ids.map((id) => ({ id, ...BLANK })),
          'erased',
        ),
    });
  });
}
