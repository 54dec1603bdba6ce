import type { QueryClient, QueryKey } from '@tanstack/react-query';
import { refetchNow } from '../queries';

const CONTACTS = ['kept', 'contact'];

/** The whole contact, with the notes that the book leaves out. Null once it is gone. */
export const contactKey = (id: string): QueryKey => [...CONTACTS, id];
export const contactCallsKey = (id: string): QueryKey => [...contactKey(id), 'calls'];
export const deletedContactsKey: QueryKey = ['deleted-contacts'];

/** Keeps what is cached about single contacts in step with the book, and drops those that left it. */
export async function refreshContactQueries(
  queryClient: QueryClient,
  changedIds: ReadonlySet<string>,
  book: ReadonlyMap<string, unknown>,
): Promise<void> {
  const idOf = ({ queryKey }: { queryKey: QueryKey }): string => String(queryKey[CONTACTS.length]);
  queryClient.removeQueries({
    queryKey: CONTACTS,
    predicate: (query) => !book.has(idOf(query)) && query.getObserversCount() === 0,
  });
  if (changedIds.size === 0) return;
  await Promise.all([
    refetchNow(queryClient, { queryKey: CONTACTS, predicate: (query) => changedIds.has(idOf(query)) }),
    refetchNow(queryClient, { queryKey: deletedContactsKey }),
  ]);
}
