import { z } from 'zod';
import { externalId } from './bridge';
import { channel, channelType } from './channels';
import { e164, httpUrl, id, languageTag, shortName } from './common';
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

/** A channel, as the administrator sees one. */
export const adminChannel = channel.extend({ bridgeUrl: z.string(), voiceFormat });
export const createdChannel = adminChannel.extend({ secret: z.string() });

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

/** Only a virtual number has a secret. */
export const createdNumber = phoneNumber.extend({
  bridgeUrl: z.string().nullable(),
  secret: z.string().optional(),
});
