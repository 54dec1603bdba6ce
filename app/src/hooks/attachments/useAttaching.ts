import { limits } from '@staff-messaging/contract/limits';
import { useEffect, useState } from 'react';
import { useUserSession } from '../../auth/contexts';
import type { PickedFile, PickSource } from '../../lib/picked-file';
import { pickAttachment } from '../../native/attachments/pick';
import { releasePicked } from '../../native/attachments/temporary';
import { useSend } from '../useSend';

export type Refusal =
  { reason: 'camera_refused' | 'unreadable' | 'heic' } | { reason: 'too_large'; file: PickedFile };

export interface Attaching {
  /** What waits for its caption. */
  picked: PickedFile | null;
  sending: boolean;
  pick(source: PickSource): Promise<Refusal | null>;
  /** Resolves once the outbox holds the file. If it rejects, the file stays picked. */
  send(file: PickedFile, caption: string): Promise<void>;
  drop(): void;
}

function refusalOf(file: PickedFile): Refusal | null {
  // Android's gallery re-encodes a HEIC photo as JPEG and keeps its type and name, so the copy's ending decides.
  const heic = /^image\/hei[cf]/.test(file.mime) && !/\.jpe?g$/.test(file.uri);
  if (heic) return { reason: 'heic' };
  return file.sizeBytes > limits.attachmentBytes[file.kind] ? { reason: 'too_large', file } : null;
}

export function useAttaching(conversationId: string): Attaching {
  const { files, device } = useUserSession();
  const { sendMedia } = useSend(conversationId);
  const [picked, setPicked] = useState<PickedFile | null>(null);
  const [sending, setSending] = useState(false);
  useEffect(() => (picked ? (): void => releasePicked(picked.uri) : undefined), [picked]);

  async function pick(source: PickSource): Promise<Refusal | null> {
    const file = await pickAttachment(source).catch(() => 'unreadable' as const);
    if (typeof file === 'string') return { reason: file };
    const refusal = file && refusalOf(file);
    if (refusal) releasePicked(file.uri);
    else setPicked(file);
    return refusal;
  }

  async function send(
    { kind, uri, fileName, mime, width, height }: PickedFile,
    caption: string,
  ): Promise<void> {
    // Players on iOS tell a file's format by its ending.
    const path = `attachments/${device.newId()}${/\.[a-z\d]{1,8}$/i.exec(uri)?.[0] ?? ''}`;
    setSending(true);
    try {
      await files.keep(uri, path);
      await sendMedia({ kind, files: [{ path, mime, fileName }], caption, width, height, fromDraft: 'text' });
      setPicked(null);
    } catch (error) {
      await files.remove(path);
      throw error;
    } finally {
      setSending(false);
    }
  }

  return { picked, sending, pick, send, drop: () => setPicked(null) };
}
