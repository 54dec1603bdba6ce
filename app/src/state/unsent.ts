import type { LocalFile } from '../lib/device';
import type { Draft } from './drafts';
import type { OutboxItem } from './outbox-item';
import type { UserSession } from './sessions';

/** Something that a person wrote or recorded, of which this phone has the only copy. */
export interface UnsentItem {
  id: string;
  state: 'draft' | 'waiting' | 'failed';
  errorCode: string | null;
  workspaceId: string;
  conversationId: string;
  at: string;
  body: string | null;
  files: LocalFile[];
  /** Set for a voice note. */
  voiceMs: number | null;
  waveform: number[] | undefined;
  discard(): Promise<void>;
}

/** Newest first. */
export function unsentItems(session: UserSession, drafts: Draft[], queued: OutboxItem[]): UnsentItem[] {
  const drafted = drafts
    .filter(({ kind, body }) => kind === 'voice' || body?.trim())
    .map(
      ({
        id,
        workspaceId,
        conversationId,
        kind,
        savedAt,
        body,
        files,
        durationMs,
        waveform,
      }): UnsentItem => ({
        id,
        workspaceId,
        conversationId,
        state: 'draft',
        errorCode: null,
        at: savedAt,
        body: body ?? null,
        files: files ?? [],
        voiceMs: kind === 'voice' ? (durationMs ?? 0) : null,
        waveform,
        discard: () => session.drafts.discard(conversationId, kind),
      }),
    );
  const waiting = queued.map(
    ({ clientId, workspaceId, conversationId, createdAt, body, media, errorCode }): UnsentItem => ({
      id: clientId,
      workspaceId,
      conversationId,
      errorCode,
      body,
      state: errorCode ? 'failed' : 'waiting',
      at: createdAt,
      files: media?.files ?? [],
      voiceMs: media?.kind === 'voice' ? (media.durationMs ?? 0) : null,
      waveform: media?.waveform,
      discard: () => session.outbox.discard(clientId),
    }),
  );
  return [...drafted, ...waiting].sort((one, other) => Date.parse(other.at) - Date.parse(one.at));
}
