import type { ChannelRow } from '@staff-messaging/contract/channels';
import type { Contact } from '@staff-messaging/contract/contacts';
import type { Conversation } from '@staff-messaging/contract/conversations';
import { phoneMatchKey } from '@staff-messaging/contract/phones';

export interface MessageRoute {
  channel: ChannelRow;
  address: string;
}

/** Each channel and address on which a conversation could be started. On the web, only the customer can. */
export function unusedRoutes(
  { phones, email }: Pick<Contact, 'phones' | 'email'>,
  channels: readonly ChannelRow[],
  conversations: readonly Conversation[],
): MessageRoute[] {
  const addresses = { external_chat: phones, sms: phones, email: email ? [email] : [], web: [] };
  const keyOf = (channelId: string, address: string): string =>
    channelId + phoneMatchKey(address.toLowerCase());
  const used = new Set(conversations.map(({ channelId, address }) => keyOf(channelId, address)));
  return channels
    .flatMap((channel) => addresses[channel.type].map((address) => ({ channel, address })))
    .filter(({ channel, address }) => !used.has(keyOf(channel.id, address)));
}
