import type { Attendance, AttendanceReport } from '@staff-messaging/contract/attendance';
import { atEnd, createAlarm } from '../lib/lifetime';
import { voiceOf } from './voice/voice';
import type { WorkspaceSession } from './workspace-session';

const HEARTBEAT_MS = 15_000;
/** Outlasts one lost heartbeat. */
const SILENCE_MS = 40_000;
/** A draft that has lain untouched for longer is no reason for a colleague to hold back. */
const DRAFT_IDLE_MS = 60_000;
/** Newcomers who arrive together, as after a restart of the server, get one answer. */
const ANSWER_AFTER_MS = 100;

type Activity = AttendanceReport['activity'];

function ownActivity({ session }: WorkspaceSession, conversationId: string): Activity {
  if (!session.device.foreground.get()) return 'left';
  const recording = voiceOf(session).recorder.store.getState().recording?.conversationId === conversationId;
  const drafting = (['text', 'voice'] as const).some((kind) => {
    const draft = session.drafts.get(conversationId, kind);
    return draft && Date.now() - Date.parse(draft.savedAt) < DRAFT_IDLE_MS;
  });
  return recording || drafting ? 'replying' : 'viewing';
}

/** Tells colleagues that this person is in the conversation, and `show`s who else is, until the function returned is called. */
export function attend(
  workspace: WorkspaceSession,
  conversationId: string,
  show: (colleagues: Attendance[]) => void,
): () => void {
  const { session } = workspace;
  const visit = new AbortController();
  const heard = new Map<string, Attendance & { expiry: ReturnType<typeof setTimeout> }>();
  const heartbeat = createAlarm(visit.signal, () => report());
  let reported: Activity = 'left';

  function report(arriving = false, activity = ownActivity(workspace, conversationId)): void {
    if (activity === 'left' && reported === 'left') return;
    reported = activity;
    session.live.emit('attendance:report', { conversationId, activity, arriving });
    heartbeat.set(HEARTBEAT_MS);
  }

  function reportChange(): void {
    if (ownActivity(workspace, conversationId) !== reported) report();
  }

  function forget(deviceKey: string): void {
    clearTimeout(heard.get(deviceKey)?.expiry);
    heard.delete(deviceKey);
    show([...heard.values()]);
  }

  function hear(colleague: Attendance): void {
    const { deviceKey } = colleague;
    if (colleague.conversationId !== conversationId) return;
    if (colleague.activity === 'left') return forget(deviceKey);
    clearTimeout(heard.get(deviceKey)?.expiry);
    heard.set(deviceKey, { ...colleague, expiry: setTimeout(() => forget(deviceKey), SILENCE_MS) });
    show([...heard.values()]);
    if (colleague.arriving) heartbeat.set(ANSWER_AFTER_MS);
  }

  report(true);
  return atEnd(
    workspace.signal,
    workspace.on('attendance:update', hear),
    workspace.onSync(() => report(true)),
    session.device.foreground.subscribe(reportChange),
    session.drafts.store.subscribe(reportChange),
    voiceOf(session).recorder.store.subscribe(reportChange),
    () => {
      visit.abort();
      report(false, 'left');
      [...heard.keys()].forEach(forget);
    },
  );
}
