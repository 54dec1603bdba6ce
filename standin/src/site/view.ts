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

export interface ShownNumber {
  id: string;
  e164: string;
  /** Whose it is. */
  label: string;
}

/** One call, as the customer's phone has it. */
export interface ShownCall {
  id: string;
  numberId: string;
  caller: 'customer' | 'company';
  /** Null when withheld. */
  customerNumber: string | null;
  state: 'ringing' | 'active' | 'over';
  reason?: string | null;
  /** The company's offer or answer. */
  sdp?: string | null;
  digits: string;
}

/** All that the page shows. It is sent whole after each change. */
export interface SiteView {
  channels: ShownChannel[];
  lines: ChatLine[];
  mail: ShownMail[];
  numbers: ShownNumber[];
  /** Newest first. */
  calls: ShownCall[];
  behaviour: Behaviour;
}
