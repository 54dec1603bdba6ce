import { z } from 'zod';
import { externalId } from './bridge';
import { channel, channelType } from './channels';
import { e164, emailAddress, httpUrl, id, instant, languageTag, pageQuery, shortName } from './common';
import { limits } from './limits';
import { variableCount } from './templates';
import { numberKind, phoneNumber } from './workspaces';

/** Requests are signed, so the address carries no user name or password. */
const bridgeUrl = httpUrl.refine((url) => !/^https?:\/\/[^/?#]*@/i.test(url), 'invalid');
const voiceFormat = z.enum(['ogg_opus', 'aac', 'mp3']);

export const newChannel = z.object({
  workspaceId: id,
  type: channelType,
  displayName: shortName,
  externalId,
  bridgeUrl,
  voiceFormat: voiceFormat.optional(),
});
export const channelChange = z.object({ bridgeUrl, displayName: shortName, voiceFormat }).partial();

/** A scheme, a host and perhaps a port. Anything more could hold a password, which would then be shown. */
const serverUrl = (protocol: RegExp): z.ZodType<string, string> =>
  z
    .string()
    .trim()
    .min(1)
    .max(300)
    .pipe(z.url({ protocol }).regex(/^\w+:\/\/[^/?#@\s]+\/?$/));
const loginText = z
  .string()
  .min(1)
  .max(limits.passwordChars)
  .regex(/^\P{Cc}*$/u);

const mailLogin = z.object({
  imapUrl: serverUrl(/^imaps?$/),
  smtpUrl: serverUrl(/^smtps?$/),
  username: loginText,
  password: loginText,
});
export type MailLogin = z.infer<typeof mailLogin>;

const mailboxFields = mailLogin.extend({ displayName: shortName, address: emailAddress });
export const newMailbox = mailboxFields.extend({ workspaceId: id });
/** A new server or user needs the password typed again, so that the stored one is never sent elsewhere. */
export const mailboxChange = mailboxFields.partial();

export const mailFault = z.enum(['unreachable', 'tls_failed', 'login_refused', 'not_stored']);
export type MailFault = z.infer<typeof mailFault>;

const adminMailbox = mailLogin.omit({ password: true }).extend({
  /** When the inbox was last read to its end. */
  readAt: instant.nullable(),
  imapFault: mailFault.nullable(),
  smtpFault: mailFault.nullable(),
});

/** It goes into a header, so the host is letters, digits, dots and dashes. */
const siteOrigin = z
  .string()
  .trim()
  .toLowerCase()
  .max(300)
  .regex(/^https?:\/\/(\*\.)?[a-z\d][a-z\d.-]*(:\d{1,5})?\/?$/);
const webChatFields = z.object({
  displayName: shortName,
  /** The sites that may embed the chat. With none, it works only as a page of its own. */
  origins: z.array(siteOrigin).max(20),
  /** Shown above the conversation. Empty gives the standard one, in the visitor's language. */
  greeting: z.string().trim().max(500),
});
export const newWebChat = webChatFields
  .partial({ origins: true, greeting: true })
  .extend({ workspaceId: id });
export const webChatChange = webChatFields.partial();

const adminWebChat = webChatFields
  .omit({ displayName: true })
  .extend({ pageUrl: z.string(), snippet: z.string() });

/** What carries a channel's messages. */
export const channelVia = z.enum(['bridge', 'mailbox', 'web_chat']);
export type ChannelVia = z.infer<typeof channelVia>;

/** A channel, as the administrator sees one. A mailbox's address is its `externalId`. */
export const adminChannel = channel.extend({
  via: channelVia,
  retired: z.boolean(),
  voiceFormat,
  bridgeUrl: z.string().nullable(),
  mailbox: adminMailbox.nullable(),
  webChat: adminWebChat.nullable(),
});
export type AdminChannel = z.infer<typeof adminChannel>;
export const createdChannel = adminChannel.extend({ secret: z.string() });

/** A retired channel keeps its conversations, but takes nothing in and sends nothing. */
export const retirement = z.object({ retired: z.boolean() });
export const replacedSecret = z.object({ secret: z.string() });

export const setUpQuery = pageQuery.extend({ workspaceId: id.optional() });
export type SetUpQuery = z.infer<typeof setUpQuery>;

export const newTemplate = z.object({
  channelId: id,
  name: shortName,
  language: languageTag,
  body: z
    .string()
    .trim()
    .min(1)
    .max(limits.textChars)
    .refine((body) => variableCount(body) <= limits.templateValues, 'too_many'),
});
export const templateChange = newTemplate.omit({ channelId: true }).partial();
export type TemplateChange = z.infer<typeof templateChange>;

export const newNumber = z
  .object({
    workspaceId: id,
    e164,
    kind: numberKind,
    assignedUserId: id.nullish(),
    bridgeUrl: bridgeUrl.nullish(),
  })
  .refine((number) => number.kind === 'virtual' || !number.bridgeUrl, {
    path: ['bridgeUrl'],
    error: 'invalid',
  });
export type NewNumber = z.infer<typeof newNumber>;

export const numberChange = retirement
  .extend({ assignedUserId: id.nullable(), bridgeUrl: bridgeUrl.nullable() })
  .partial();
export type NumberChange = z.infer<typeof numberChange>;

/** A number, as the administrator sees one. */
export const adminNumber = phoneNumber.extend({ bridgeUrl: z.string().nullable(), retired: z.boolean() });
export type AdminNumber = z.infer<typeof adminNumber>;

/** Only a virtual number has a secret. */
export const createdNumber = adminNumber.extend({ secret: z.string().optional() });
