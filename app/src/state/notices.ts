import type { PushNotice } from '@staff-messaging/contract/events';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { i18n } from '../i18n';
import { keepLeftToRight } from '../i18n/direction';
import { previewText } from '../i18n/preview';
import { takingTurns } from '../lib/in-turn';
import { atEnd, bestEffort } from '../lib/lifetime';
import type { ShownNotice } from '../lib/notice-tray';
import { noticeTray } from '../native/notice-tray';
import { attached } from './attached';
import { callsOf } from './calls/calls';
import { onUntoldMissedCall } from './calls/missed';
import type { UserSession, WorkspaceSession } from './sessions';

const ASKED = 'askedToNotify';

interface Openers {
  conversation(conversationId: string): void;
  calls(): void;
}

interface Notices {
  /** The conversation on screen, if any. */
  viewing: StoreApi<string | null>;
  /** Opens the screen of each tapped notice of this workspace, and switches to the workspace of any other. */
  followTaps(workspaceId: string, open: Openers): () => void;
}

/** A notice's id says all that a tap or a clearing needs, so both work on those of an earlier launch. */
const idOf = (userId: string, notice: PushNotice): string =>
  notice.kind === 'message'
    ? [userId, notice.workspaceId, notice.conversationId].join('/')
    : [userId, notice.workspaceId, '', notice.callId, notice.kind].join('/');

function partsOf(
  id: string,
): Record<'userId' | 'workspaceId' | 'conversationId' | 'callId' | 'kind', string> {
  const [userId = '', workspaceId = '', conversationId = '', callId = '', kind = ''] = id.split('/');
  return { userId, workspaceId, conversationId, callId, kind };
}

function worded(notice: PushNotice): Omit<ShownNotice, 'id'> {
  const from = notice.from ?? i18n.t('calls.withheld');
  const title = from.startsWith('+') ? keepLeftToRight(from) : from;
  if (notice.kind === 'message') {
    const category = { id: 'messages', name: i18n.t('notifications.messages') };
    return { title, body: previewText(notice.message), category };
  }
  const body = notice.kind === 'call' ? i18n.t('notifications.incoming') : i18n.t('notifications.missed');
  return { title, body, category: { id: 'calls', name: i18n.t('common.tabs.calls') } };
}

async function askOnce({ storage }: UserSession): Promise<void> {
  if (await storage.get(ASKED)) return;
  await noticeTray.askPermission();
  await storage.set(ASKED, 'yes');
}

// Shared by all sessions, so that a clearing always follows the showing that it must undo.
const inTurn = takingTurns();
const dismiss = (matches: (parts: ReturnType<typeof partsOf>) => boolean): void =>
  bestEffort(inTurn(() => noticeTray.dismiss((id) => matches(partsOf(id)))));

const dismissAtClose = attached(({ signal, workspaceId }: WorkspaceSession) =>
  atEnd(signal, () => dismiss((shown) => shown.workspaceId === workspaceId)),
);

/** Shows what the push gateway receives. The server has already applied access and the person's toggles. */
export const noticesOf = attached((session: UserSession): Notices => {
  const { userId, workspaces, device } = session;
  const viewing = createStore<string | null>(() => null);
  const inSight = (conversationId: string): boolean =>
    device.foreground.get() && viewing.getState() === conversationId;
  const isOurs = (shown: ReturnType<typeof partsOf>): boolean =>
    shown.userId === userId &&
    !!workspaces.store.getState().memberships?.some(({ workspaceId }) => workspaceId === shown.workspaceId);
  const calls = callsOf(session).store;
  const ringsUnseen = (callId: string): boolean =>
    !device.foreground.get() && calls.getState().ringing.some(({ id }) => id === callId);
  const tidy = (): void =>
    dismiss(
      (shown) =>
        !isOurs(shown) ||
        inSight(shown.conversationId) ||
        (shown.kind === 'call' && !ringsUnseen(shown.callId)),
    );

  function show(notice: PushNotice): void {
    const workspace = workspaces.get(notice.workspaceId);
    if (!workspace || (notice.kind === 'message' && inSight(notice.conversationId))) return;
    // The incoming screen is already in front.
    if (notice.kind === 'call' && device.foreground.get()) return;
    dismissAtClose(workspace);
    bestEffort(inTurn(() => noticeTray.show({ id: idOf(userId, notice), ...worded(notice) })));
  }

  atEnd(
    session.signal,
    session.push.onReceive(show),
    session.live.on('conversation:removed', ({ id }) => dismiss((shown) => shown.conversationId === id)),
    workspaces.store.subscribe(tidy),
    viewing.subscribe(tidy),
    calls.subscribe((now, before) => now.ringing !== before.ringing && tidy()),
    device.foreground.subscribe(tidy),
    () => dismiss((shown) => shown.userId === userId),
  );
  tidy();
  onUntoldMissedCall(session, show);
  bestEffort(askOnce(session));

  return {
    viewing,
    followTaps(workspaceId, open) {
      function follow(id: string | null): void {
        if (!id) return;
        const tap = partsOf(id);
        // A call that is ringing or held shows over any workspace.
        const hasScreen = isOurs(tap) && (tap.conversationId !== '' || tap.kind === 'missed_call');
        // The tap stays waiting, for the screens of its own workspace to take.
        if (hasScreen && tap.workspaceId !== workspaceId) return workspaces.choose(tap.workspaceId);
        noticeTray.tapped.setState(null);
        if (!hasScreen) return;
        if (tap.conversationId) open.conversation(tap.conversationId);
        else open.calls();
      }
      follow(noticeTray.tapped.getState());
      return noticeTray.tapped.subscribe(follow);
    },
  };
});
