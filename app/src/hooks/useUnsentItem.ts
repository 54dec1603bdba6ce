import { useEffect, useState } from 'react';
import { useUserSession } from '../auth/contexts';
import { copyText } from '../native/clipboard';
import type { UnsentItem } from '../state/unsent';
import { useMemberships } from './useMemberships';

export interface UnsentItemView {
  /** Undefined once the person has left it. */
  workspaceName: string | undefined;
  /** Known only while the conversation is cached: the item itself keeps nothing about the customer. */
  recipient: string | undefined;
  copy(): Promise<unknown>;
  retry(): Promise<void>;
}

export function useUnsentItem({ id, workspaceId, conversationId, body }: UnsentItem): UnsentItemView {
  const { workspaces, outbox } = useUserSession();
  const membership = useMemberships().find((other) => other.workspaceId === workspaceId);
  const [recipient, setRecipient] = useState<string>();
  useEffect(() => {
    const workspace = membership && workspaces.get(workspaceId);
    void Promise.resolve(workspace?.restored).then(() =>
      setRecipient(workspace?.inbox.find(conversationId)?.contact?.name),
    );
  }, [workspaces, membership, workspaceId, conversationId]);
  return {
    recipient,
    workspaceName: membership?.workspace.name,
    copy: () => copyText(body ?? ''),
    retry: () => outbox.retry(id),
  };
}
