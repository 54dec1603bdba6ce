import type { InboxFilter } from '@staff-messaging/contract/conversations';
import type { WorkspaceList } from '@staff-messaging/contract/events';
import { may } from '@staff-messaging/contract/roles';
import type { Membership } from '@staff-messaging/contract/workspaces';
import { QueryClient, type QueryKey } from '@tanstack/react-query';
import { getWorkspaceList } from '../api/workspace-lists';
import { atEnd, bestEffort } from '../lib/lifetime';
import { createInbox } from './inbox';
import type { Subscribe } from './live';
import { createMediaCache } from './media-cache';
import { openPartition, workspaceCacheFolder } from './partitions';
import { isPlainTab, refetchNow, threadKey, workspaceListKey } from './queries';
import { refetchFailed, untilAnswered } from './read-again';
import type { UserSession, WorkspaceSession } from './sessions';
import { mirrorQueries } from './stored-queries';
import { createThreads } from './threads';

export type { WorkspaceSession };

function newQueryClient(): QueryClient {
  // Events keep data fresh and each sync refetches it, so react-query's own guesses are turned off.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: 5 * 60_000, refetchOnWindowFocus: false },
      mutations: { networkMode: 'always' },
    },
  });
}

function teachQueries({ queryClient, inbox, threads, http, workspaceId, restored }: WorkspaceSession): void {
  function teach<Subject>(kind: string, fetch: (subject: Subject) => Promise<unknown>): void {
    queryClient.setQueryDefaults([kind], {
      queryFn: ({ queryKey }) => restored.then(() => fetch(queryKey[1] as Subject)),
      // `mirrorQueries` bounds them, and the engines keep unchanged rows' identity by id rather than by place.
      gcTime: Infinity,
      structuralSharing: kind === 'list',
    });
  }
  teach<InboxFilter>('inbox', inbox.fetchList);
  teach('conversation', inbox.fetchOne);
  teach('thread', threads.fetch);
  teach('list', (list: WorkspaceList) => getWorkspaceList(http, workspaceId, list));
  queryClient.setQueryDefaults(['kept'], { gcTime: Infinity });
}

async function catchUp({ queryClient }: WorkspaceSession): Promise<void> {
  queryClient.removeQueries({
    queryKey: ['inbox'],
    predicate: (query) => !isPlainTab(query.queryKey) && query.getObserversCount() === 0,
  });
  await queryClient.cancelQueries();
  // The tabs are refetched even when out of sight: they are what is read offline.
  await queryClient.invalidateQueries({ refetchType: 'none' });
  await queryClient.refetchQueries({ predicate: (query) => query.isActive() || isPlainTab(query.queryKey) });
}

/** A conversation may have been taken from a partner while they were away. */
async function dropTakenAway({ queryClient, inbox, membership }: WorkspaceSession): Promise<void> {
  if (may(membership().role, 'seeAllConversations')) return;
  const opened = ['thread', 'conversation'].flatMap((kind) =>
    queryClient.getQueriesData({ queryKey: [kind] }),
  );
  const ids = new Set(opened.filter(([, data]) => data).map(([key]: [QueryKey, unknown]) => String(key[1])));
  for (const id of ids) await inbox.fetchOne(id);
}

function followEvents(workspace: WorkspaceSession): void {
  const { queryClient, inbox, threads, media, on, session, signal } = workspace;
  const reader = { connection: session.connection, signal };
  const checkAccess = untilAnswered(reader, () => dropTakenAway(workspace));
  on('conversation:update', inbox.accept);
  on('conversations:changed', () => bestEffort(catchUp(workspace)));
  on('message:new', threads.accept);
  on('message:status', threads.accept);
  on('workspace:changed', ({ list }) =>
    bestEffort(refetchNow(queryClient, { queryKey: workspaceListKey(list), type: 'all' })),
  );
  workspace.onSync(() => bestEffort(catchUp(workspace).then(checkAccess)));
  refetchFailed(reader, queryClient);
  queryClient.getQueryCache().subscribe(({ type, query }) => {
    const [kind, conversationId] = query.queryKey as QueryKey;
    if (type === 'removed' && kind === 'thread') bestEffort(media.drop(String(conversationId)));
  });
}

export function openWorkspace(
  session: UserSession,
  membership: () => Membership,
  signal: AbortSignal,
): WorkspaceSession {
  const { device, userId, http, live, tokens } = session;
  const { workspaceId } = membership();
  const queryClient = newQueryClient();
  const { storage, files } = openPartition(device, workspaceCacheFolder(userId, workspaceId), signal);
  const media = createMediaCache({ storage, files }, http, tokens, device.serverUrl);

  const on: Subscribe = (event, handler) => {
    const ifOurs = (payload: object): void => {
      if ('workspaceId' in payload && payload.workspaceId === workspaceId) handler(payload as never);
    };
    return atEnd(signal, live.on(event, ifOurs));
  };

  const inbox = createInbox({
    http,
    queryClient,
    workspaceId,
    userId,
    onRemoved(id) {
      queryClient.removeQueries({ queryKey: threadKey(id) });
      bestEffort(media.drop(id));
    },
  });

  const workspace: WorkspaceSession = {
    workspaceId,
    key: device.newId(),
    session,
    http,
    queryClient,
    membership,
    inbox,
    media,
    signal,
    on,
    threads: createThreads({ http, queryClient, onHidden: (id) => bestEffort(inbox.fetchOne(id)) }),
    cache: storage,
    cacheFiles: files,
    restored: mirrorQueries(queryClient, storage, device.foreground, signal),
    onSync: (listener) =>
      atEnd(
        signal,
        live.onSync((joined) => {
          if (joined === workspaceId) listener();
        }),
      ),
  };
  teachQueries(workspace);
  followEvents(workspace);
  atEnd(signal, () => queryClient.clear());
  return workspace;
}
