import { z } from 'zod';
import { id, instant } from './common';
import { limits } from './limits';
import { direction, messageType } from './messages';

/** The visitor's browser makes up this key. Whoever holds it is that visitor. */
export const visitorHeaders = z.looseObject({ 'x-visitor-key': z.string().regex(/^[\w-]{32,128}$/) });

export const visitorMessage = z.object({
  clientId: id,
  text: z.string().trim().min(1).max(limits.textChars),
  /** It names the contact that the first message makes, and proves nothing. */
  name: z.string().max(limits.nameChars).optional(),
});
export type VisitorMessage = z.infer<typeof visitorMessage>;

export const chatQuery = z.object({
  after: z.coerce.number().pipe(z.int32().min(0)).default(0),
  /** Holds the request for up to 25 seconds, until there is something after `after`. */
  wait: z.stringbool().default(false),
});

export const visitorReceipt = z.object({ upTo: z.int32().min(1), status: z.enum(['delivered', 'read']) });
export type VisitorReceipt = z.infer<typeof visitorReceipt>;

/** A message, as its visitor sees it. */
export const chatLine = z.object({
  seq: z.int(),
  direction,
  type: messageType,
  text: z.string().nullable(),
  /** Set on the visitor's own. */
  clientId: id.nullable(),
  createdAt: instant,
  /** `path` is relative to the server's address. */
  media: z.object({ path: z.string(), fileName: z.string() }).nullable(),
});
export type ChatLine = z.infer<typeof chatLine>;
