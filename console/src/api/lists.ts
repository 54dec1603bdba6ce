import type { Account, AuditEntry, FailedDelivery, ListedMembership } from '@staff-messaging/contract/admin';
import type { AdminChannel, AdminNumber } from '@staff-messaging/contract/admin-channels';
import type { Page } from '@staff-messaging/contract/common';
import { limits } from '@staff-messaging/contract/limits';
import type { Template } from '@staff-messaging/contract/templates';
import type { Team, Workspace } from '@staff-messaging/contract/workspaces';
import {
  keepPreviousData,
  QueryClient,
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { adminRequest } from './request';

/** By path under `/api/admin`. */
interface Listed {
  workspaces: Workspace;
  users: Account;
  memberships: ListedMembership;
  teams: Team;
  channels: AdminChannel;
  templates: Template;
  numbers: AdminNumber;
  audit: AuditEntry;
  'failed-deliveries': FailedDelivery;
}

/** An empty value filters nothing. */
type Filter = Record<string, string | undefined>;

export const queryClient = new QueryClient({
  // The server may be on this machine, whatever the browser thinks of the network.
  defaultOptions: { queries: { retry: false, networkMode: 'always' } },
});

function fetchPage<Path extends keyof Listed>(path: Path, filter: Filter): Promise<Page<Listed[Path]>> {
  const given = Object.entries(filter).filter((entry): entry is [string, string] => Boolean(entry[1]));
  return adminRequest('GET', `${path}?${new URLSearchParams(given)}`);
}

interface Polling {
  refetchInterval?: number;
}

/** A list that may be long, read a page at a time. */
export function usePagedList<Path extends keyof Listed>(
  path: Path,
  filter: Filter = {},
  polling: Polling = {},
): UseInfiniteQueryResult<Listed[Path][]> {
  return useInfiniteQuery({
    queryKey: [path, 'paged', filter],
    queryFn: ({ pageParam }) => fetchPage(path, { ...filter, cursor: pageParam }),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    placeholderData: keepPreviousData,
    ...polling,
  });
}

/** A short list, or one that is chosen from. */
export function useWholeList<Path extends keyof Listed>(
  path: Path,
  filter: Filter = {},
  polling: Polling = {},
): UseQueryResult<Listed[Path][]> {
  return useQuery({
    queryKey: [path, 'whole', filter],
    async queryFn() {
      const items: Listed[Path][] = [];
      let cursor: string | null = '';
      while (cursor !== null) {
        const page: Page<Listed[Path]> = await fetchPage(path, {
          ...filter,
          cursor,
          limit: `${limits.pageItems}`,
        });
        items.push(...page.items);
        cursor = page.nextCursor;
      }
      return items;
    },
    ...polling,
  });
}
