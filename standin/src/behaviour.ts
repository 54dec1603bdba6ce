import { z } from 'zod';

export const fault = z.union([
  /** Answers with this status and accepts nothing. A 4xx other than 429 is the channel's definite refusal. */
  z.object({ status: z.int().min(400).max(599), errorCode: z.string().optional() }),
  /** `hang` never answers. `drop` accepts the message, then cuts the connection instead of replying. */
  z.enum(['hang', 'drop']),
]);
export type Fault = z.infer<typeof fault>;

export const behaviour = z.object({
  /** Added before each answer to the server, media downloads included. */
  delayMs: z.int().min(0).max(600_000),
  /** Met by every outbound message until it is set back to null. */
  fault: fault.nullable(),
  /** How many times each webhook is posted. */
  webhookCopies: z.int().min(1).max(10),
  /** Reports "delivered" before the reply that names the message's `externalId`. */
  deliveredBeforeReply: z.boolean(),
  /** How far a message is ticked by itself once accepted. */
  ticks: z.enum(['none', 'delivered', 'read']),
});
export type Behaviour = z.infer<typeof behaviour>;

export const wellBehaved: Behaviour = {
  delayMs: 0,
  fault: null,
  webhookCopies: 1,
  deliveredBeforeReply: false,
  ticks: 'none',
};
