import type { Contact } from '@staff-messaging/contract/contacts';
import { useQuery } from '@tanstack/react-query';
import { getContact } from '../../api/contacts/contacts';
import { failureCode } from '../../api/failure';
import { useWorkspaceSession } from '../../auth/contexts';
import type { BookEntry } from '../../lib/contacts/book-entry';
import { contactKey } from '../../state/contacts/contact-queries';
import { useBookEntry } from './useBook';

export type ContactSummary = Omit<BookEntry, 'searchText' | 'sortKey'>;

export interface ContactView {
  /** The freshest that the phone has, which offline may be only the book's row. */
  summary: ContactSummary | undefined;
  /** With its notes, and no older than the book's row. */
  whole: Contact | undefined;
  /** The notes as last fetched, which offline may be older than the rest. */
  notes: string | undefined;
  /** Deleted, merged away, or not this person's to see. */
  gone: boolean;
  error: unknown;
  reload(): void;
}

export function useContact(id: string | undefined): ContactView {
  const { http } = useWorkspaceSession();
  const entry = useBookEntry(id);
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: contactKey(id ?? ''),
    queryFn: ({ signal }) =>
      getContact(http, id ?? '', signal).catch((failure: unknown) => {
        if (failureCode(failure) === 'not_found') return null;
        throw failure;
      }),
    enabled: id !== undefined,
  });
  const outdated = Boolean(data && entry && data.rev < entry.rev);
  const gone = data === null && !(entry && isFetching);
  return {
    summary: gone ? undefined : data && !outdated ? data : entry,
    whole: data && !outdated ? data : undefined,
    notes: data?.notes,
    gone,
    error,
    reload: () => void refetch(),
  };
}
