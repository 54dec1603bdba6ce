import type { Message } from '@staff-messaging/contract/messages';
import type { FileStore, LocalFile } from '../../lib/device';
import { threadKey } from '../queries';
import type { ThreadRow } from '../thread-rows';
import type { WorkspaceSession } from '../workspace-session';
import type { Playable, PlayablePart, Player } from './player';

/** A draft, or a note that is still in the outbox. */
export function localNote(id: string, files: FileStore, parts: LocalFile[]): Playable {
  const playable = async ({ path, durationMs = 0 }: LocalFile): Promise<PlayablePart> => ({
    uri: await files.uri(path),
    durationMs,
  });
  return { id, parts: () => Promise.all(parts.map(playable)) };
}

function storedNote(workspace: WorkspaceSession, player: Player, message: Message): Playable {
  const { clientId, conversationId, attachment, direction, seq } = message;
  return {
    id: clientId,
    inbound: direction === 'in',
    async parts(): Promise<PlayablePart[]> {
      if (!attachment) throw new Error('The note has not been copied yet');
      const uri = await workspace.media.uri(conversationId, attachment);
      return [{ uri, durationMs: attachment.durationMs ?? 0 }];
    },
    next(): Playable | undefined {
      // Checking one's own note is no reason to start playing the customer's.
      if (direction !== 'in') return undefined;
      const { played } = player.store.getState();
      const unplayed = workspace.queryClient
        .getQueryData<Message[]>(threadKey(conversationId))
        ?.find(
          (later) =>
            later.seq > seq &&
            later.type === 'voice' &&
            later.direction === 'in' &&
            later.attachment &&
            !played?.has(later.clientId),
        );
      return unplayed && storedNote(workspace, player, unplayed);
    },
  };
}

export function noteOfRow(workspace: WorkspaceSession, player: Player, row: ThreadRow): Playable {
  return row.message
    ? storedNote(workspace, player, row.message)
    : localNote(row.clientId, workspace.session.files, row.pending?.media?.files ?? []);
}
