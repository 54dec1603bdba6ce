import { useStore } from 'zustand';
import { useUserSession } from '../auth/contexts';
import { draftKey, type Draft, type DraftKind } from '../state/drafts';

export function useDraft(conversationId: string, kind: DraftKind): Draft | undefined {
  return useStore(useUserSession().drafts.store, (drafts) => drafts[draftKey(conversationId, kind)]);
}
