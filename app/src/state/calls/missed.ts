import type { Call } from '@staff-messaging/contract/calls';
import type { PushNotice } from '@staff-messaging/contract/events';
import { listCalls } from '../../api/calls';
import { takingTurns } from '../../lib/in-turn';
import { atEnd, bestEffort } from '../../lib/lifetime';
import { readStored } from '../../lib/stored-json';
import type { UserSession, WorkspaceSession } from '../sessions';

const TOLD = 'missedCallsTold';
/** More than a page of the log. */
const KEPT_IDS = 200;

/** A push reaches only an app that is connected. This finds the missed calls that none told of. */
export function onUntoldMissedCall(session: UserSession, tell: (notice: PushNotice) => void): void {
  const { workspaces, userId } = session;
  const inTurn = takingTurns();

  /** Returns the ids known before, or null on this phone's first look, when the whole log is old news. */
  async function note({ cache }: WorkspaceSession, ids: string[]): Promise<string[] | null> {
    const told = await readStored<string[]>(cache, TOLD);
    await cache.set(TOLD, JSON.stringify([...new Set([...ids, ...(told ?? [])])].slice(0, KEPT_IDS)));
    return told;
  }

  async function look(workspace: WorkspaceSession): Promise<void> {
    const { http, workspaceId, signal } = workspace;
    const { items } = await listCalls(http, { workspaceId, filter: 'missed' }, signal);
    const isMine = (call: Call): boolean =>
      call.userId ? call.userId === userId : workspace.membership().role === 'support';
    const mine = items.filter(isMine);
    const told = await inTurn(() =>
      note(
        workspace,
        mine.map(({ id }) => id),
      ),
    );
    if (!told || !session.user.getState().notifyCalls) return;
    for (const { id, contactName, fromE164 } of mine.reverse()) {
      if (!told.includes(id))
        tell({ kind: 'missed_call', workspaceId, callId: id, from: contactName ?? fromE164 });
    }
  }

  function lookEverywhere(): void {
    for (const { workspaceId } of workspaces.store.getState().memberships ?? []) {
      const workspace = workspaces.get(workspaceId);
      if (workspace) bestEffort(look(workspace));
    }
  }

  async function notePushed(workspace: WorkspaceSession, id: string): Promise<void> {
    // Starting the list with one id would make news of all the calls before it.
    if (await workspace.cache.get(TOLD)) await note(workspace, [id]);
  }

  atEnd(
    session.signal,
    session.live.onSync(lookEverywhere),
    session.push.onReceive((notice) => {
      if (notice.kind !== 'missed_call') return;
      const workspace = workspaces.get(notice.workspaceId);
      if (workspace) bestEffort(inTurn(() => notePushed(workspace, notice.callId)));
    }),
  );
}
