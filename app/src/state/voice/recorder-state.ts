import type { OutboxItem } from '../outbox-item';

/** `held` lasts as long as the finger is down; `locked` is hands-free. */
export type Grip = 'held' | 'locked';

export type RecorderNotice =
  | 'tooShort'
  | 'permissionRefused'
  | 'microphoneFailed'
  | 'nothingRecorded'
  | 'notSaved'
  | 'interrupted'
  | 'full';

export type Recording = {
  conversationId: string;
  grip: Grip;
  /** False until the microphone is really on. */
  live: boolean;
  /** The whole note so far, earlier parts included. */
  durationMs: number;
  /** The latest levels, oldest first. */
  levels: readonly number[];
};

export type RecorderState = {
  recording: Recording | null;
  /** Drafts that are still stored but not up for review: being sent, or deleted and waiting out the undo time. */
  leaving: Readonly<Record<string, 'sending' | 'deleting' | 'undoable' | undefined>>;
  /** A note that has been released but is not yet in the outbox, so that its bubble need not wait for the disk. */
  onItsWay: OutboxItem | null;
  /** The last thing that the person should be told. */
  notice: { conversationId: string; kind: RecorderNotice } | null;
};
