import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { OutboxItem } from '../../state/outbox-item';
import { useVoice } from './useVoice';

/** Adds to a conversation's outbox items the voice note that has just been released and is still being stored. */
export function useWithNoteOnItsWay(conversationId: string, queued: OutboxItem[]): OutboxItem[] {
  const note = useStore(useVoice().recorder.store, ({ onItsWay }) =>
    onItsWay?.conversationId === conversationId ? onItsWay : null,
  );
  return useMemo(
    () => (!note || queued.some(({ clientId }) => clientId === note.clientId) ? queued : [...queued, note]),
    [note, queued],
  );
}
