import type { ContactFields } from '@staff-messaging/contract/contacts';

// Invented people, with numbers and domains from the ranges kept for fiction.

type Line = [name: string, phone: string, company?: string, tags?: string[], more?: Partial<ContactFields>];

// prettier-ignore
const lines: Line[] = [
  ['Aisha Karim', '+447700900214', '', ['Lead']],
  ['Amara Okafor', '+447700900203', 'Okafor, Bell & Co', ['VIP', 'Trade'], { email: 'amara.okafor@example.org' }],
  ['Ben Whitlock', '+447700900274', 'Whitlock Joinery', ['Trade'], { notes: 'Collects from the yard on Fridays.' }],
  ['Bianca Moretti', '+12025550142'],
  ['Callum Reid', '+447700900318', '', ['Lead']],
  ['Chloe Danvers', '+447700900331', 'Danvers Textiles', ['Supplier'], { email: 'chloe@danvers.example' }],
  ['Chloé Danvers', '+442079460331', '', [], { email: 'chloe@danvers.example' }],
  ['Dana Fox', '+15550100', 'Fox Interiors', ['VIP', 'Trade'], {
    email: 'dana@foxinteriors.example',
    notes: 'Prefers morning deliveries. Use the side entrance and ring the studio bell.',
  }],
  ['Đặng Minh Anh', '+447700900352', 'Lotus Café', ['Trade']],
  ['Éric Fontaine', '+442079460365', 'Atelier Fontaine', ['Supplier']],
  ['Grace Mbeki', '+447700900561', '', ['VIP']],
  ['Hana Novák', '+447700900377', '', ['Lead']],
  ['Isla MacLeod', '+447700900389', 'Skye Guest House', ['Trade']],
  ['Kwame Boateng', '+447700900401'],
  ['Niamh O’Connell', '+447700900426', '', ['Lead']],
  ['Ravi Shah', '+442079460438', 'Shah Freight', ['Supplier']],
  ['Søren Dahl', '+447700900447', 'Dahl Ceramics', ['Supplier', 'VIP']],
  ['Tomás Rivera', '+447700900156', 'Rivera Tiles', ['Trade']],
  ['Yusuf Demir', '+447700900459'],
  ['Екатерина Смирнова', '+447700900463', '', ['VIP']],
  ['王伟', '+447700900478', '', ['Lead']],
];

export const harbourContacts: ContactFields[] = lines.map(([name, phone, company, tags, more]) => ({
  name,
  phones: [phone],
  company,
  tags,
  ...more,
}));
