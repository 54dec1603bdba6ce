import type { ChannelKind } from '@staff-messaging/contract/channels';
import { e164 } from '@staff-messaging/contract/common';
import { phoneMatchKey } from '@staff-messaging/contract/phones';

/** Addresses with the same key are one customer. An opaque id is compared exactly. */
export function addressKey(channelType: ChannelKind, address: string): string {
  if (channelType === 'email') return address.toLowerCase();
  return e164.safeParse(address).success ? phoneMatchKey(address) : address;
}
