import type { Account, Testbed } from '@staff-messaging/testbed';
import { harbourContacts } from './address-book';
import { harbourCalls, juniperCalls, playCall } from './calls';
import { harbour, juniper, staff, type StaffName } from './cast';
import { foundCompany, type Company } from './company';
import { playStory } from './play-story';
import { harbourStories, juniperStories } from './stories';

const companies = [
  { plan: harbour, contacts: harbourContacts, stories: harbourStories, calls: harbourCalls },
  { plan: juniper, contacts: [], stories: juniperStories, calls: juniperCalls },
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
  for (const { plan, contacts, stories, calls } of companies) {
    const company = await foundCompany(bed, plan, accounts);
    onFounded(company);
    for (const contact of contacts)
      await company.support.post('/contacts', { workspaceId: company.id, ...contact });
    // The answered calls last for as long as the messages take.
    const hangUps = [];
    for (const call of calls) hangUps.push(await playCall(company, call));
    for (const story of stories) await playStory(company, story);
    for (const hangUp of hangUps) await hangUp?.();
  }
}
