import type { Membership } from '@staff-messaging/contract/workspaces';
import { createStore } from 'zustand/vanilla';
import { listMemberships } from '../api/memberships';
import { takingTurns } from '../lib/in-turn';
import { atEnd, bestEffort } from '../lib/lifetime';
import { readStored } from '../lib/stored-json';
import { openPartition, userCacheFolder, wipeFolder, workspaceCacheFolder } from './partitions';
import { untilAnswered } from './read-again';
import type { UserSession, Workspaces, WorkspaceSession, WorkspacesState } from './sessions';
import { openWorkspace } from './workspace-session';

const MEMBERSHIPS = 'memberships';
const CHOICE = 'workspaceChoice';

/** The choice holds for the sign-in that made it; the next one sees it as "last used". */
interface Choice {
  workspaceId: string;
  signInId: string;
}

/** All that decides what a member may see. */
function accessOf(membership: Membership | undefined): string {
  if (!membership) return 'none';
  const { role, teamIds, workspace } = membership;
  return JSON.stringify([role, [...teamIds].sort(), workspace.partnersSeeAllContacts]);
}

/** `session` is read only from `start` on, since the session is not whole until it has its workspaces. */
export async function loadWorkspaces(
  base: Omit<UserSession, 'workspaces' | 'outbox'>,
  signInId: string,
  session: () => UserSession,
): Promise<Workspaces & { start(resume: boolean): void }> {
  const { device, userId, http, live, push, storage, signal } = base;
  const cache = openPartition(device, userCacheFolder(userId), signal).storage;
  const choice = await readStored<Choice>(storage, CHOICE);
  const store = createStore<WorkspacesState>(() => ({
    memberships: null,
    loadFailure: null,
    current: null,
    lastUsedId: choice?.workspaceId ?? null,
  }));
  store.setState({ memberships: await readStored<Membership[]>(cache, MEMBERSHIPS) });

  const opened = new Map<string, { workspace: WorkspaceSession; close(): void }>();
  /** Ended ones too, so that a late event cannot bring a membership back. */
  const newest = new Map<string, Membership>();
  const wiping = new Set<string>();
  const inTurn = takingTurns();
  let wantedId: string | null = null;

  const find = (workspaceId: string | null): Membership | undefined =>
    store.getState().memberships?.find((membership) => membership.workspaceId === workspaceId);

  function get(workspaceId: string): WorkspaceSession | undefined {
    const first = find(workspaceId);
    if (!first || wiping.has(workspaceId) || signal.aborted) return undefined;
    const existing = opened.get(workspaceId);
    if (existing) return existing.workspace;
    const lifetime = new AbortController();
    const workspace = openWorkspace(session(), () => find(workspaceId) ?? first, lifetime.signal);
    opened.set(workspaceId, { workspace, close: () => lifetime.abort() });
    return workspace;
  }

  /** Makes the wanted workspace current; with only one, there is nothing to choose. */
  function settle(): void {
    const { memberships, current } = store.getState();
    if (!memberships) return;
    if (!find(wantedId)) wantedId = memberships.length === 1 ? (memberships[0]?.workspaceId ?? null) : null;
    const next = (wantedId && get(wantedId)) || null;
    if (next === current) return;
    store.setState({ current: next, lastUsedId: wantedId ?? store.getState().lastUsedId });
    if (!next) return live.join(null);
    const { workspaceId } = next;
    bestEffort(storage.set(CHOICE, JSON.stringify({ workspaceId, signInId } satisfies Choice)));
    bestEffort(push.register(workspaceId));
    void next.restored.then(() => store.getState().current === next && live.join(workspaceId));
  }

  /** Wipes before it saves, so that a kill between the two means wiping again. */
  function apply(): Promise<void> {
    return inTurn(async () => {
      const memberships = [...newest.values()].filter(({ active }) => active);
      memberships.sort((one, other) => one.workspace.name.localeCompare(other.workspace.name));
      for (const before of store.getState().memberships ?? []) {
        const { workspaceId } = before;
        if (accessOf(before) === accessOf(memberships.find((now) => now.workspaceId === workspaceId)))
          continue;
        wiping.add(workspaceId);
        opened.get(workspaceId)?.close();
        opened.delete(workspaceId);
        await wipeFolder(device, workspaceCacheFolder(userId, workspaceId));
      }
      wiping.clear();
      store.setState({ memberships, loadFailure: null });
      settle();
      await cache.set(MEMBERSHIPS, JSON.stringify(memberships));
    });
  }

  function learn(membership: Membership): void {
    if (membership.rev >= (newest.get(membership.workspaceId)?.rev ?? 0)) {
      newest.set(membership.workspaceId, membership);
    }
  }

  async function fetchMemberships(): Promise<void> {
    try {
      const before = new Map(newest);
      const fetched = await listMemberships(http);
      const alive = new Set(fetched.map(({ workspaceId }) => workspaceId));
      // One that is missing has ended, unless an event during the wait knows better.
      for (const [workspaceId, held] of before) {
        if (!alive.has(workspaceId) && newest.get(workspaceId) === held) {
          newest.set(workspaceId, { ...held, active: false, rev: held.rev + 1 });
        }
      }
      fetched.forEach(learn);
      await apply();
    } catch (loadFailure) {
      store.setState({ loadFailure });
      throw loadFailure;
    }
  }
  const refresh = untilAnswered(base, fetchMemberships);

  return {
    store,
    get,
    refresh,
    choose(workspaceId) {
      if (!find(workspaceId)) return;
      wantedId = workspaceId;
      settle();
    },
    start(resume) {
      store.getState().memberships?.forEach(learn);
      if (choice && (resume || choice.signInId === signInId)) wantedId = choice.workspaceId;
      settle();
      live.on('membership:update', (membership) => {
        learn(membership);
        // Before the first list, one event would pass for the only workspace.
        if (store.getState().memberships) bestEffort(apply());
      });
      live.on('conversation:removed', ({ workspaceId, id, rev }) => {
        const workspace = get(workspaceId);
        void workspace?.restored.then(() => workspace.inbox.remove(id, rev));
      });
      live.onSync(() => void refresh());
      atEnd(signal, () => opened.forEach(({ close }) => close()));
      void refresh();
    },
  };
}
