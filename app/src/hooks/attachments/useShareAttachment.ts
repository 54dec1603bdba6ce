import { useMutation } from '@tanstack/react-query';
import { useWorkspaceSession } from '../../auth/contexts';
import { forgetShared, shareAttachment } from '../../native/attachments/temporary';
import type { ThreadRow } from '../../state/thread-rows';

export interface AttachmentSharing {
  busy: boolean;
  /** Absent until the server has the file. */
  share: (() => void) | undefined;
}

/** Downloads a message's file if need be, and hands it to the share sheet or the browser's downloads. */
export function useShareAttachment(
  { conversationId, attachment }: ThreadRow,
  onError: (error: unknown) => void,
): AttachmentSharing {
  const { media, signal } = useWorkspaceSession();
  const { mutate, isPending } = useMutation({
    async mutationFn(file: NonNullable<ThreadRow['attachment']>): Promise<void> {
      const uri = await media.uri(conversationId, file);
      signal.addEventListener('abort', forgetShared);
      await shareAttachment(uri, file.fileName, file.mime);
    },
    networkMode: 'always',
    onError,
  });
  return { busy: isPending, share: attachment ? (): void => mutate(attachment) : undefined };
}
