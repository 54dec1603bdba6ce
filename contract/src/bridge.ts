import { z } from 'zod';
import { attachmentKind } from './attachments';
import { keypadDigits, sessionDescription } from './calls';
import { limits } from './limits';
import { messageType } from './messages';

export const externalId = z.string().min(1).max(limits.externalIdChars);
const hint = z.string().max(1000).nullish();

export const sender = z.object({
  address: z.string().trim().min(1).max(limits.addressChars),
  name: hint,
  /** A number that the bridge vouches for, which may link the sender to a contact. */
  phone: hint,
  email: hint,
});
export type Sender = z.infer<typeof sender>;

export const inboundMedia = z.object({
  id: externalId,
  kind: attachmentKind,
  mime: z.string().max(255),
  fileName: hint,
});
export type InboundMedia = z.infer<typeof inboundMedia>;

export const inboundMessage = z
  .object({
    type: z.literal('message'),
    id: externalId,
    sentAt: z.iso.datetime({ offset: true }),
    from: sender,
    text: z.string().max(limits.inboundTextChars).nullish(),
    media: inboundMedia.nullish(),
  })
  .refine(({ text, media }) => Boolean(text) || Boolean(media), { path: ['text'], error: 'required' });
export type InboundMessage = z.infer<typeof inboundMessage>;

export const statusReport = z.object({
  type: z.literal('status'),
  id: externalId,
  status: z.enum(['sent', 'delivered', 'read', 'failed']),
  errorCode: z.string().max(200).nullish(),
});
export type StatusReport = z.infer<typeof statusReport>;

/** The body of `POST /hooks/channels/:id`. */
export const channelHook = z.discriminatedUnion('type', [inboundMessage, statusReport]);
export type ChannelHook = z.infer<typeof channelHook>;

/** The body of `POST {bridgeUrl}/messages`. */
export const outboundMessage = z.object({
  id: z.string(),
  to: z.string(),
  kind: messageType,
  text: z.string().optional(),
  media: z.object({ url: z.string(), mime: z.string(), fileName: z.string() }).optional(),
  template: z.object({ name: z.string(), language: z.string(), values: z.array(z.string()) }).optional(),
});
export type OutboundMessage = z.infer<typeof outboundMessage>;

export const bridgeAcceptance = z.object({ externalId });
export const bridgeRefusal = z.object({ errorCode: z.string().min(1).max(200) });

const sdp = sessionDescription.nullish();
const answer = z.object({ type: z.literal('answer'), id: externalId, sdp });
const hangup = z.object({ type: z.literal('hangup'), id: externalId, reason: z.string().max(200).nullish() });

/** The body of `POST /hooks/numbers/:id`. */
export const numberHook = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('ring'),
    id: externalId,
    /** Null when withheld. */
    from: z.string().max(limits.addressChars).nullish(),
    sdp,
  }),
  answer,
  hangup,
]);
export type NumberHook = z.infer<typeof numberHook>;

/** The body of `POST {bridgeUrl}/calls`. */
export const callCommand = z.discriminatedUnion('type', [
  z.object({ type: z.literal('dial'), id: externalId, from: z.string(), to: z.string(), sdp }),
  answer,
  z.object({ type: z.literal('digits'), id: externalId, digits: keypadDigits }),
  hangup,
]);
export type CallCommand = z.infer<typeof callCommand>;
