import type { ExportFormat } from '@staff-messaging/contract/contact-import';
import type { Scope } from '../access/scope';
import type { Db } from '../db/query';
import { fileWriters } from './files/write-file';
import { searchContacts } from './search';

const PAGE_ROWS = 500;

/** The whole book from A to Z, a page at a time, so that a slow download holds neither memory nor a connection. */
export async function* exportContacts(db: Db, scope: Scope, format: ExportFormat): AsyncGenerator<string> {
  const { opening, write } = fileWriters[format];
  yield opening;
  let cursor: string | undefined;
  do {
    const page = await searchContacts(db, scope, {
      workspaceId: scope.workspaceId,
      tag: [],
      limit: PAGE_ROWS,
      cursor,
    });
    yield write(page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}
