import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import type { Attachment } from '@staff-messaging/contract/attachments';
import type { Context } from '../context';
import type { Prepared } from './prepare';
import { renditionKey, renditions } from './renditions';
import { attachments } from './tables';
import { storeOf } from './workshop';

/** The row comes before the bytes, so that the clean-up finds whatever a crash or a full disk leaves. */
export async function keepAttachment(
  ctx: Context,
  owner: { workspaceId: string; uploadedBy: string | null },
  { folder, name, extras, kind, facts }: Prepared,
): Promise<Attachment> {
  const [id, storageKey] = [randomUUID(), randomUUID()];
  await ctx.write(async (tx) => {
    await tx.insert(attachments).values({ id, storageKey, kind, ...owner, ...facts });
  });
  const store = storeOf(ctx);
  await Promise.all([
    store.put(storageKey, join(folder, name)),
    ...extras.map((extra) =>
      store.put(renditionKey(storageKey, extra), join(folder, renditions[extra].name)),
    ),
  ]);
  return { id, ...facts };
}
