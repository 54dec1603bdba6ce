import { useCallback } from 'react';
import { useWorkspaceSession } from '../auth/contexts';
import { bestEffort } from '../lib/lifetime';
import { useDraft } from './useDraft';

export function useTextDraft(conversationId: string): [text: string, setText: (text: string) => void] {
  const { workspaceId, session } = useWorkspaceSession();
  const { drafts } = session;
  const setText = useCallback(
    (body: string): void =>
      bestEffort(
        body
          ? drafts.save({ workspaceId, conversationId, kind: 'text', body })
          : drafts.discard(conversationId, 'text'),
      ),
    [drafts, workspaceId, conversationId],
  );
  return [useDraft(conversationId, 'text')?.body ?? '', setText];
}
