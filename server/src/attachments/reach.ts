import type { AttachmentKind } from '@staff-messaging/contract/attachments';
import { type SQL, sql } from 'drizzle-orm';
import type { Caller, Scope } from '../access/scope';
import { reachesConversation, seesConversation } from '../access/visibility';
import { type Db, rows } from '../db/query';
import { ApiError, notFound } from '../errors';
import type { StoredFile } from './renditions';

/** Over `attachments a`. */
export const neverSent = sql`not exists (select from messages m where m.attachment_id = a.id)`;
const storedFile = sql`a.storage_key as "storageKey", a.mime, a.file_name as "fileName"`;

/** An upload is its uploader's until it is sent, and from then on belongs to its conversations. */
function reachedBy(userId: string, visibleConversation: SQL): SQL {
  return sql`(exists (
      select from messages m join conversations c on c.id = m.conversation_id
      where m.attachment_id = a.id and ${visibleConversation}
    ) or (a.uploaded_by = ${userId} and ${neverSent}))`;
}

export async function visibleFile(db: Db, caller: Caller, id: string): Promise<StoredFile> {
  const [file] = await rows<StoredFile & { workspaceId: string }>(
    db,
    sql`select ${storedFile}, a.workspace_id as "workspaceId" from attachments a
      where a.id = ${id} and ${reachedBy(caller.userId, reachesConversation(caller))}`,
  );
  if (!file || !caller.scopes.some(({ workspaceId }) => workspaceId === file.workspaceId)) {
    throw notFound('attachment');
  }
  return file;
}

/** With no check of access: for the server's own deliveries. */
export async function anyFile(db: Db, id: string): Promise<StoredFile & { kind: AttachmentKind }> {
  const [file] = await rows<StoredFile & { kind: AttachmentKind }>(
    db,
    sql`select ${storedFile}, a.kind from attachments a where a.id = ${id}`,
  );
  if (!file) throw notFound('attachment');
  return file;
}

/** Refuses an attachment that the sender can't see or that is of another kind, and holds off the clean-up. */
export async function sendableAttachment(
  tx: Db,
  scope: Scope,
  attachmentId: string,
  kind: AttachmentKind,
): Promise<void> {
  const found = await rows(
    tx,
    sql`select a.id from attachments a
      where a.id = ${attachmentId} and a.workspace_id = ${scope.workspaceId} and a.kind = ${kind}
        and ${reachedBy(scope.userId, seesConversation(scope))}
      for key share`,
  );
  if (found.length === 0) {
    throw new ApiError('invalid_reference', `There is no such ${kind} attachment.`, {
      fields: { attachmentId: 'invalid' },
    });
  }
}
