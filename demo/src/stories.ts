import type { Sender } from '@staff-messaging/contract/bridge';
import type { ChannelKind } from '@staff-messaging/contract/channels';
import type { ConversationState } from '@staff-messaging/contract/conversations';
import type { CustomerMedia } from '@staff-messaging/standin';
import type { StaffName } from './cast';
import { deliveryGuide, doorbell, lampPicture } from './props';

/** Only a customer's line can be back-dated: the server stamps a reply with its own clock. */
export type Line = ({ by: 'customer'; minutesAgo?: number } | { by: StaffName }) & {
  text?: string;
  media?: () => CustomerMedia | Promise<CustomerMedia>;
};

export interface Story {
  from: Sender;
  /** External chat, unless it says otherwise. */
  channel?: ChannelKind;
  lines: Line[];
  labels?: string[];
  team?: string;
  assignee?: StaffName;
  status?: ConversationState;
  /** Somebody has opened it since the customer last wrote. */
  seen?: boolean;
}

const by = 'customer';

/** Oldest first. Every customer is invented. */
export const harbourStories: Story[] = [
  {
    from: { address: '+447700900412', name: 'Zofia Łukasik' },
    lines: [
      { by, minutesAgo: 600, text: 'Can I swap the linen throw for the grey one?' },
      { by: 'omar', text: 'Of course. The grey one goes out today, with a return label in the box.' },
    ],
    status: 'closed',
  },
  {
    from: { address: '+447700900318', name: 'Callum Reid' },
    lines: [{ by, minutesAgo: 25 * 60, text: 'Is the oak bench back in stock?' }],
    labels: ['Lead'],
    seen: true,
  },
  {
    from: { address: '+447700900245', name: 'ليلى منصور' },
    lines: [{ by, minutesAgo: 300, text: 'مرحبًا، هل يمكن توصيل الطاولة يوم السبت؟' }],
    labels: ['Delivery'],
    team: 'Deliveries',
  },
  {
    from: { address: '+447700900561', name: 'Grace Mbeki' },
    lines: [
      { by, minutesAgo: 240, text: 'Will the wardrobe fit up a 70 cm staircase?' },
      { by: 'priya', text: 'It comes in three flat boxes, so yes. Which floor are you on?' },
    ],
    team: 'Deliveries',
    status: 'pending',
  },
  {
    from: { address: 'visitor-7c41', name: 'Mei Tanaka' },
    channel: 'web',
    lines: [
      { by, minutesAgo: 182, text: 'Do you still make this lamp?' },
      { by, minutesAgo: 181, media: lampPicture },
    ],
    seen: true,
  },
  {
    from: { address: '+447700900274', name: 'Ben Whitlock' },
    channel: 'sms',
    lines: [
      { by, minutesAgo: 75, text: 'Could you quote for 24 café chairs? Trade account BW-118.' },
      { by: 'maya', text: 'Your trade quote is on its way, Ben.' },
    ],
    labels: ['Trade'],
    team: 'Sales',
  },
  {
    from: { address: 'amara.okafor@example.org', name: 'Amara Okafor' },
    channel: 'email',
    lines: [
      { by, minutesAgo: 34, text: 'Hello, I am writing about order 4790.' },
      { by, minutesAgo: 33, text: 'It is a present for Saturday, so a quick answer would help.' },
      { by, minutesAgo: 31, text: 'The lamp arrived with a cracked shade' },
    ],
    labels: ['Refund', 'Urgent'],
    assignee: 'omar',
  },
  {
    from: { address: '+447700900156', name: 'Tomás Rivera' },
    lines: [
      { by, minutesAgo: 10, text: 'Do you sell a doorbell that sounds like this one?' },
      { by, minutesAgo: 9, media: doorbell },
    ],
  },
  {
    from: { address: '+15550100', name: 'Dana Fox' },
    lines: [
      { by, minutesAgo: 24, text: 'Hello! Is there a delivery date for order 4821 yet?' },
      { by: 'maya', text: 'Your sofa is booked for Thursday.' },
      { by: 'maya', media: deliveryGuide },
      { by, text: 'I’m away that day, sorry!' },
      { by, text: 'Could it come on Friday instead?' },
    ],
    labels: ['Delivery', 'VIP'],
  },
];

export const juniperStories: Story[] = [
  {
    from: { address: '+12025550143', name: 'Noah Brandt' },
    channel: 'sms',
    lines: [
      { by, minutesAgo: 130, text: 'Is my blue tourer ready?' },
      { by: 'maya', text: 'New chain and cables are on. Collect it any time before six.' },
    ],
    labels: ['Repair'],
  },
  {
    from: { address: '+12025550178', name: 'Inês Carvalho' },
    lines: [{ by, minutesAgo: 18, text: 'The rear hub clicks after 200 miles. Is that covered?' }],
    labels: ['Warranty'],
    team: 'Workshop',
  },
];
