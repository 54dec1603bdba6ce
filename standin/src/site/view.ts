import type { ChannelKind } from '@staff-messaging/contract/channels';
import type { MessageType } from '@staff-messaging/contract/messages';
import type { Behaviour } from '../behaviour';

export interface ShownChannel {
  id: string;
  company: string;
  displayName: string;
  type: ChannelKind;
}

/** One message, as the customer's phone has it. */
export interface ChatLine {
  id: string;
  channelId: string;
  address: string;
  customerName?: string;
  author: 'customer' | 'company';
  kind: MessageType;
  text?: string;
  file?: { id: string; mime: string; name: string };
  at: string;
  unread: boolean;
}

export interface ShownMail {
  to: string[];
  from: string;
  subject: string;
  text: string;
  receivedAt: string;
}

/** All that the page shows. It is sent whole after each change. */
export interface SiteView {
  channels: ShownChannel[];
  lines: ChatLine[];
  mail: ShownMail[];
  behaviour: Behaviour;
}
