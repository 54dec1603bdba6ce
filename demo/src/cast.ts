import type { ChannelKind } from '@staff-messaging/contract/channels';
import type { Role } from '@staff-messaging/contract/roles';

// Every company and person here is invented. Numbers and domains are from the ranges kept for fiction.

export const staff = {
  maya: { displayName: 'Maya Lindqvist', email: 'maya@example.com' },
  omar: { displayName: 'Omar Haddad', email: 'omar@example.com' },
  priya: { displayName: 'Priya Nair', email: 'priya@example.com' },
};
export type StaffName = keyof typeof staff;

export interface CompanyPlan {
  name: string;
  timezone: string;
  country: string;
  teams: string[];
  members: { who: StaffName; role: Role; teams: string[] }[];
  channels: Partial<Record<ChannelKind, string>>;
  labels: Record<string, string>;
  templates: Record<string, string>;
  numbers: { e164: string; kind: 'virtual' | 'personal'; who: StaffName }[];
}

const followUp =
  'Hi {{1}}, we have an update on your question. Reply to this message and we’ll pick it up from here.';

export const harbour: CompanyPlan = {
  name: 'Harbour Homeware',
  timezone: 'Europe/London',
  country: 'GB',
  teams: ['Sales', 'Deliveries'],
  members: [
    { who: 'maya', role: 'agent', teams: ['Sales'] },
    { who: 'omar', role: 'support', teams: [] },
    { who: 'priya', role: 'partner', teams: ['Deliveries'] },
  ],
  channels: { external_chat: 'Shop chat', sms: 'Text line', email: 'Help desk mail', web: 'Website chat' },
  labels: {
    Delivery: '#2563eb',
    VIP: '#8b5cf6',
    Refund: '#f59e0b',
    Urgent: '#ef4444',
    Trade: '#10b981',
    Lead: '#ec4899',
  },
  templates: {
    'Follow-up': followUp,
    'Back in stock': 'Good news: the {{1}} you asked about is back in stock. Shall we hold one for you?',
    'Call-back offer': 'Would you like us to call you? Reply with a good time.',
  },
  numbers: [
    { e164: '+442079460100', kind: 'virtual', who: 'maya' },
    { e164: '+442079460101', kind: 'virtual', who: 'omar' },
    { e164: '+442079460102', kind: 'virtual', who: 'priya' },
    { e164: '+447700900001', kind: 'personal', who: 'maya' },
  ],
};

export const juniper: CompanyPlan = {
  name: 'Juniper Cycles',
  timezone: 'America/New_York',
  country: 'US',
  teams: ['Workshop'],
  members: [{ who: 'maya', role: 'support', teams: ['Workshop'] }],
  channels: { external_chat: 'Workshop chat', sms: 'Text line' },
  labels: { Repair: '#0891b2', Warranty: '#f59e0b' },
  templates: {
    'Follow-up': followUp,
    'Ready to collect': 'Hi {{1}}, your bike is ready to collect until {{2}}.',
  },
  numbers: [{ e164: '+12025550110', kind: 'virtual', who: 'maya' }],
};
