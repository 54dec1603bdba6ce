import type { ContactValues } from '@staff-messaging/contract/contacts';
import { lockBook, rewriteContacts } from './book-writes';
import { storedValues } from './stored-values';
import type { Services, Write } from './surroundings';

export interface BookChange extends Write {
  rewrite(rows: readonly (ContactValues & { id: string })[], standing?: 'live' | 'deleted'): Promise<void>;
  erase(ids: string[]): Promise<void>;
}

const BLANK = storedValues({ name: '', phones: [], email: null, company: null, tags: [], notes: '' });

/** Runs `work` as the only writer of a workspace's contacts. */
export function changeBook<Result>(
  services: Services,
  workspaceId: string,
  work: (book: BookChange) => Promise<Result>,
): Promise<Result> {
  return services.write(workspaceId, async (write) => {
    await lockBook(write.tx, workspaceId);
    return work({
      ...write,
      async rewrite(rows, standing = 'live') {
        if (rows.length === 0) return;
        const writes = rows.map((row) => ({ id: row.id, ...storedValues(row) }));
        await rewriteContacts(write.tx, workspaceId, writes, standing);
        await write.notifyViewersOf(rows.map(({ id }) => id));
      },
      erase: (ids) =>
        rewriteContacts(
          write.tx,
          workspaceId,
          ids.map((id) => ({ id, ...BLANK })),
          'erased',
        ),
    });
  });
}
