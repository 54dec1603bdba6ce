import { useEffect, useRef } from 'react';
import { useWorkspaceSession } from '../../auth/contexts';
import { bestEffort } from '../../lib/lifetime';
import type { ThreadRow } from '../../state/thread-rows';
import { noteOfRow } from '../../state/voice/playables';
import { usePlayback, type Playback } from './usePlayback';
import { useVoice } from './useVoice';

/** Notes of up to about two minutes are fetched when shown, so that they start at once and play offline. */
const FETCH_AHEAD_BYTES = 512 * 1024;

export function useRowPlayback(row: ThreadRow): Playback {
  const workspace = useWorkspaceSession();
  const { player } = useVoice();
  const { attachment, pending, conversationId } = row;

  useEffect(() => {
    if (attachment && attachment.sizeBytes <= FETCH_AHEAD_BYTES) {
      bestEffort(workspace.media.uri(conversationId, attachment));
    }
  }, [workspace, conversationId, attachment]);

  // The local files go once the note is sent, so a note that is playing moves over to the server's copy.
  const wasPending = useRef(pending !== null);
  useEffect(() => {
    if (row.pending || !wasPending.current) return;
    wasPending.current = false;
    if (player.store.getState().current?.id === row.clientId) player.play(noteOfRow(workspace, player, row));
  }, [workspace, player, row]);

  return usePlayback(noteOfRow(workspace, player, row));
}
