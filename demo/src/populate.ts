import type { Account, Testbed } from '@staff-messaging/testbed';
import { harbourContacts } from './address-book';
import { harbour, juniper, staff, type StaffName } from './cast';
import { foundCompany, type Company } from './company';
import { playStory } from './play-story';
import { harbourStories, juniperStories } from './stories';

const companies = [
  { plan: harbour, contacts: harbourContacts, stories: harbourStories },
  { plan: juniper, contacts: [], stories: juniperStories },
];

/** Fills an empty server, through its public API alone. `onFounded` comes before a company's first message. */
export async function populate(
  bed: Testbed,
  password: string,
  onFounded: (company: Company) => void,
): Promise<void> {
  const accounts = new Map<StaffName, Account>();
  for (const [who, { displayName, email }] of Object.entries(staff)) {
    accounts.set(who as StaffName, await bed.createAccount(displayName, { email, password }));
  }
  for (const { plan, contacts, stories } of companies) {
    const company = await foundCompany(bed, plan, accounts);
    onFounded(company);
    for (const contact of contacts)
      await company.support.post('/contacts', { workspaceId: company.id, ...contact });
    for (const story of stories) await playStory(company, story);
  }
}
