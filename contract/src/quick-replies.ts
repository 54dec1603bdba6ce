import { z } from 'zod';
import { id } from './common';

export const quickReplyFields = z.object({
  shortcut: z
    .string()
    .trim()
    .toLowerCase()
    .overwrite((typed) => typed.replace(/^\//, ''))
    .min(2)
    .max(20)
    .regex(/^[a-z0-9-]+$/),
  text: z.string().trim().min(1).max(1000),
});
export type QuickReplyFields = z.infer<typeof quickReplyFields>;

/** A shared reply has no owner and is offered to the whole workspace. */
export const newQuickReply = quickReplyFields.extend({ workspaceId: id, shared: z.boolean().default(false) });

export const quickReply = z.object({
  id,
  workspaceId: id,
  ownerUserId: id.nullable(),
  shortcut: z.string(),
  text: z.string(),
});
export type QuickReply = z.infer<typeof quickReply>;
