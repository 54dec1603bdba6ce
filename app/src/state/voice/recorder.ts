import { limits } from '@staff-messaging/contract/limits';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { bestEffort } from '../../lib/lifetime';
import type { AudioDevice } from '../../lib/voice/audio-device';
import { UNDO_MS, WARNING_MS } from '../../lib/voice/timing';
import type { Destination, OutboxItem } from '../outbox-item';
import type { UserSession } from '../user-session';
import { capture } from './capture';
import type { Grip, RecorderNotice, RecorderState } from './recorder-state';
import { createVoiceDrafts } from './voice-drafts';

const METER_LEVELS = 48;

type Ending = 'send' | 'keep' | 'delete';
type Attempt = { recipient: Destination; end(ending: Ending): void };

export type Recorder = {
  store: StoreApi<RecorderState>;
  /** Starts a note, or adds to the conversation's draft. */
  start(recipient: Destination, grip: Grip): void;
  lock(): void;
  /** Stops into review. */
  pause(): void;
  /** These two act on the conversation's recording or, failing that, its draft. */
  send(conversationId: string): void;
  remove(conversationId: string): void;
  undoRemove(conversationId: string): void;
  /** Turns any recording into its conversation's draft. Resolves once the microphone is off and the draft stored. */
  interrupt(): Promise<void>;
  /** Interrupts, and makes a deletion final, since its undo is no longer on screen. */
  leave(conversationId: string): void;
  /** Stops a note from being sent, and puts it back into review. */
  cancelSend(item: OutboxItem): void;
  dismissNotice(): void;
};

export function createRecorder(session: UserSession, audio: AudioDevice): Recorder {
  const drafts = createVoiceDrafts(session, audio.microphone);
  const store = createStore<RecorderState>(() => ({
    recording: null,
    leaving: {},
    onItsWay: null,
    notice: null,
  }));
  const undoTimers = new Map<string, ReturnType<typeof setTimeout>>();
  /** Conversations whose stored draft has been deleted, though its files are still there. */
  const deleted = new Set<string>();
  let attempt: Attempt | null = null;
  let queue: Promise<void> = Promise.resolve();

  const tell = (conversationId: string, kind: RecorderNotice): void =>
    store.setState({ notice: { conversationId, kind } });
  const mark = (conversationId: string, how: RecorderState['leaving'][string]): void =>
    store.setState(({ leaving }) => ({ leaving: { ...leaving, [conversationId]: how } }));
  const lengthOf = (conversationId: string): number => drafts.get(conversationId)?.durationMs ?? 0;

  /** Gestures change the state at once; the microphone and the files follow here, strictly one step at a time. */
  function enqueue(conversationId: string, step: () => Promise<void>): void {
    queue = queue.then(step).catch(() => {
      mark(conversationId, undefined);
      tell(conversationId, 'notSaved');
    });
  }

  function endUndo(conversationId: string): boolean {
    clearTimeout(undoTimers.get(conversationId));
    return undoTimers.delete(conversationId);
  }

  async function discard(conversationId: string): Promise<void> {
    await drafts.discard(conversationId);
    mark(conversationId, undefined);
  }

  async function discardIfDeleted(conversationId: string): Promise<void> {
    endUndo(conversationId);
    if (deleted.delete(conversationId)) await discard(conversationId);
  }

  function confirmRemoval(conversationId: string): void {
    if (!endUndo(conversationId)) return;
    mark(conversationId, 'deleting');
    enqueue(conversationId, () => discardIfDeleted(conversationId));
  }

  async function conclude(conversationId: string, ending: Ending, clientId?: string): Promise<void> {
    // A press too brief to start the microphone must not send the note that was deleted before it.
    if (deleted.has(conversationId)) return discardIfDeleted(conversationId);
    const heard = await drafts.closeTake(conversationId);
    const draft = drafts.get(conversationId);
    if (!heard) tell(conversationId, 'nothingRecorded');
    if (!draft || lengthOf(conversationId) < limits.voiceMinMs) {
      if (heard && ending !== 'delete') tell(conversationId, 'tooShort');
      return discard(conversationId);
    }
    if (ending === 'delete') {
      deleted.add(conversationId);
      undoTimers.set(
        conversationId,
        setTimeout(() => confirmRemoval(conversationId), UNDO_MS),
      );
      return mark(conversationId, 'undoable');
    }
    if (ending === 'send' && heard) await drafts.send(draft, clientId);
    mark(conversationId, undefined);
  }

  function finish(conversationId: string, ending: Ending): void {
    const recording = attempt?.recipient.conversationId === conversationId;
    if (!recording && (!drafts.get(conversationId) || store.getState().leaving[conversationId])) return;
    if (ending !== 'keep') {
      mark(conversationId, ending === 'send' ? 'sending' : 'deleting');
      audio.vibrate(ending);
    }
    let onItsWay: OutboxItem | null = null;
    if (attempt && recording) {
      const durationMs = store.getState().recording?.durationMs ?? 0;
      if (ending === 'send' && durationMs >= limits.voiceMinMs)
        onItsWay = drafts.preview(attempt.recipient, durationMs);
      attempt.end(ending);
      attempt = null;
      store.setState({ recording: null, onItsWay });
    }
    enqueue(conversationId, () =>
      conclude(conversationId, ending, onItsWay?.clientId).finally(() => {
        if (store.getState().onItsWay === onItsWay) store.setState({ onItsWay: null });
      }),
    );
  }

  function showReading(durationMs: number, levels: readonly number[]): void {
    const { recording } = store.getState();
    if (!recording) return;
    const warnAtMs = limits.voiceMaxMs - WARNING_MS;
    if (recording.durationMs < warnAtMs && durationMs >= warnAtMs) audio.vibrate('warning');
    store.setState({
      recording: { ...recording, live: true, durationMs, levels: levels.slice(-METER_LEVELS) },
    });
  }

  async function run(mine: Attempt, until: Promise<Ending>): Promise<void> {
    const { conversationId } = mine.recipient;
    const giveUp = (notice: RecorderNotice): void => {
      if (attempt === mine) pause();
      queue = queue.then(() => tell(conversationId, notice));
    };
    // The prompt can stay up for ever, so it waits outside the queue.
    const granted = await audio.microphone.askPermission().catch(() => null);
    if (!granted) return giveUp(granted === null ? 'microphoneFailed' : 'permissionRefused');
    // iOS mutes haptics once it is recording.
    if (attempt === mine) audio.vibrate('start');
    enqueue(conversationId, async () => {
      // A note deleted a moment ago must not become the start of this one.
      if (attempt === mine) await discardIfDeleted(conversationId);
      if (attempt !== mine) return;
      try {
        await drafts.closeTake(conversationId);
      } catch {
        return giveUp('notSaved');
      }
      if (lengthOf(conversationId) > limits.voiceMaxMs - limits.voiceMinMs) return giveUp('full');
      let opened = false;
      await capture(audio, drafts, {
        recipient: mine.recipient,
        until,
        onReading(durationMs: number, levels: readonly number[]): void {
          opened = true;
          if (attempt === mine) showReading(durationMs, levels);
        },
        onCutOff(cause: 'interrupted' | 'full'): void {
          if (attempt === mine) giveUp(cause);
        },
      }).catch(() => giveUp(opened ? 'notSaved' : 'microphoneFailed'));
    });
  }

  function pause(): void {
    if (attempt) finish(attempt.recipient.conversationId, 'keep');
  }

  for (const { conversationId, kind, details } of Object.values(session.drafts.store.getState())) {
    if (kind === 'voice' && details) enqueue(conversationId, () => conclude(conversationId, 'keep'));
  }

  return {
    store,
    start(recipient: Destination, grip: Grip): void {
      if (attempt || session.signal.aborted) return;
      const { conversationId } = recipient;
      const durationMs = store.getState().leaving[conversationId] ? 0 : lengthOf(conversationId);
      store.setState({
        recording: { conversationId, grip, live: false, durationMs, levels: [] },
        notice: null,
      });
      const mine: Attempt = { recipient: { ...recipient }, end: (): void => undefined };
      const until = new Promise<Ending>((resolve) => (mine.end = resolve));
      attempt = mine;
      void run(mine, until);
    },
    lock(): void {
      const { recording } = store.getState();
      if (recording?.grip !== 'held') return;
      store.setState({ recording: { ...recording, grip: 'locked' } });
      audio.vibrate('lock');
    },
    pause,
    send: (conversationId: string): void => finish(conversationId, 'send'),
    remove: (conversationId: string): void => finish(conversationId, 'delete'),
    undoRemove(conversationId: string): void {
      if (endUndo(conversationId) && deleted.delete(conversationId)) mark(conversationId, undefined);
    },
    interrupt(): Promise<void> {
      pause();
      return queue;
    },
    leave(conversationId: string): void {
      if (attempt?.recipient.conversationId === conversationId) pause();
      confirmRemoval(conversationId);
    },
    cancelSend({ conversationId, clientId }: OutboxItem): void {
      // A recording is the newer draft, and holds up the queue for longer than the note takes to go.
      if (attempt?.recipient.conversationId === conversationId)
        return bestEffort(session.outbox.discard(clientId));
      confirmRemoval(conversationId);
      enqueue(conversationId, () => drafts.takeBack(clientId));
    },
    dismissNotice: (): void => store.setState({ notice: null }),
  };
}
