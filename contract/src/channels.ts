import { z } from 'zod';
import { id } from './common';

export const channelType = z.enum(['external_chat', 'sms', 'email', 'web']);
export type ChannelKind = z.infer<typeof channelType>;

/** An item of `GET /channels`. */
export const channel = z.object({
  id,
  workspaceId: id,
  type: channelType,
  externalId: z.string(),
  displayName: z.string(),
});
export type ChannelRow = z.infer<typeof channel>;
