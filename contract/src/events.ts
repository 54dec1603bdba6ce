import type { Attendance, AttendanceReport } from './attendance';
import type { LiveCall } from './calls';
import type { ImportProgress } from './contact-import';
import type { Conversation, MessagePreview } from './conversations';
import type { ErrorReply } from './errors';
import type { Message } from './messages';
import type { Availability } from './users';
import type { Membership } from './workspaces';

/** The small lists of a workspace, which a client fetches again whole when told that one changed. */
export type WorkspaceList =
  'labels' | 'quickReplies' | 'templates' | 'teammates' | 'teams' | 'channels' | 'numbers';

/** Facts rather than sentences: the phone words the notification in its own language. */
export type PushNotice = { workspaceId: string } & (
  | { kind: 'message'; conversationId: string; from: string; message: MessagePreview }
  | { kind: 'call' | 'missed_call'; callId: string; from: string | null }
);

/** Events can be dropped or reordered, so a row comes whole and the client keeps the higher `rev`. */
export interface ServerEvents {
  'message:new': (message: Message) => void;
  /** Any later change to a message: its status, or its attachment arriving. */
  'message:status': (message: Message) => void;
  'conversation:update': (conversation: Conversation) => void;
  /** In place of `conversation:update`, when one change touches very many. The client fetches its own again. */
  'conversations:changed': (change: { workspaceId: string }) => void;
  /** The person may no longer see it, as of this `rev`. */
  'conversation:removed': (removed: Pick<Conversation, 'id' | 'workspaceId' | 'rev'>) => void;
  /** A colleague's report, which only those who can see its conversation hear. */
  'attendance:update': (attendance: Attendance) => void;
  /** To every phone of those whom it rings, whichever workspace they have open. */
  'call:incoming': (call: LiveCall) => void;
  /** To the same people, and to those who see it in the log of their open workspace. */
  'call:update': (call: LiveCall) => void;
  /** Asks the phone that holds a call to renew its lease: in the background its own timers may stand still. */
  'call:check': (call: Pick<LiveCall, 'id'>) => void;
  'contacts:changed': (change: { workspaceId: string }) => void;
  /** Only to the person who is importing. */
  'contacts:importing': (progress: ImportProgress) => void;
  'workspace:changed': (change: { workspaceId: string; list: WorkspaceList }) => void;
  /** Sent for every workspace of the person's, joined or not: a new unread count, role or teams, or its end. */
  'membership:update': (membership: Membership) => void;
  push: (notice: PushNotice) => void;
}

/** `serverTime` lets the app judge the reply window by the server's clock. */
export type Acknowledgement = { ok: true; serverTime: string } | ({ ok: false } & ErrorReply);
type Acknowledge = (result: Acknowledgement) => void;

/** A refused connection's error has an `ErrorCode` as its message. */
export interface ClientEvents {
  /** Leaves the workspace that this socket had joined before. */
  'workspace:join': (request: { workspaceId: string }, acknowledge: Acknowledge) => void;
  'attendance:report': (report: AttendanceReport, acknowledge?: Acknowledge) => void;
  'presence:set': (request: { availability: Availability }, acknowledge?: Acknowledge) => void;
}
