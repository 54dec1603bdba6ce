import { named, type Company } from '../../../demo/src/company';
import { populate } from '../../../demo/src/populate';
import type { Member, Testbed } from '@staff-messaging/testbed';
import { test as base } from '../test';
import type { Guide } from './guide';

/** The demo's invented company, in which Maya has been made support staff so that every screen is open to her. */
export interface Stage {
  bed: Testbed;
  harbour: Company;
  maya: Member;
}

/** A stretch of the tour. Each starts signed out, and depends on no other. */
export type Leg = (guide: Guide, stage: Stage) => Promise<void>;

/** A worker fixture of its own gives these tests a server of their own. */
export const test = base.extend<object, { stage: Stage }>({
  stage: [
    async ({ testbed: bed }, use) => {
      const companies: Company[] = [];
      await populate(bed, 'a password for the tour', (company) => companies.push(company));
      const harbour = companies[0]!;
      const maya = await bed.addMember(harbour.id, named(harbour.members, 'maya'), 'support');
      await use({ bed, harbour, maya });
    },
    { scope: 'worker', timeout: 240_000 },
  ],
});

export async function enter(guide: Guide, { harbour, maya }: Stage, tab = 'inbox'): Promise<void> {
  await guide.signIn(maya);
  await guide.named(harbour.name).click();
  await guide.pressRow(`common.tabs.${tab}`, 'tab');
}
