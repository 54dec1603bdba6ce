import type { TagCount } from '@staff-messaging/contract/contacts';
import { useQuery } from '@tanstack/react-query';
import { listTags } from '../../api/contacts/tags';
import { useWorkspaceSession } from '../../auth/contexts';
import { bookViews } from '../../state/contacts/book-views';
import { useBookState } from './useBook';

/** Every tag in use, most used first: from the book, or from the server until the book has come. */
export function useKnownTags(): TagCount[] {
  const { http, workspaceId } = useWorkspaceSession();
  const { phase, entries } = useBookState();
  const { data } = useQuery({
    queryKey: ['contact-tags'],
    queryFn: ({ signal }) => listTags(http, workspaceId, signal),
    enabled: phase === 'fetching',
  });
  return phase === 'fetching' && data ? data.items : bookViews.tags(entries);
}
