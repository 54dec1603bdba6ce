import type { Testbed } from '@staff-messaging/testbed';
import { Dice } from '../../../bench/src/data/dice';
import { SimulatedPhone } from '../simulated-phone';
import { foundCompany, type Company } from './company';
import { Ledger } from './ledger';
import type { Options } from './options';
import { Customers, Supervisors } from './outside';
import { Errands } from './patience';
import { StaffPhone } from './staff-phone';

/** More than a page of the inbox. */
const MOST_CUSTOMERS_EACH = 50;

export interface Stage extends Company {
  bed: Testbed;
  options: Options;
  ledger: Ledger;
  errands: Errands;
  phones: StaffPhone[];
  outside: Customers;
  supervisors: Supervisors;
  /** For choices that are made in an order which timing decides, so that they leave the plan's own dice alone. */
  luck: Dice;
}

/** Everyone signs in, Maya on two phones, and every customer has written once. */
export async function setStage(bed: Testbed, options: Options): Promise<Stage> {
  const company = await foundCompany(bed, Math.min(MOST_CUSTOMERS_EACH, Math.ceil(options.messages / 40)));
  const ledger = new Ledger(company.customers);
  const errands = new Errands(options.patience, ledger.findings);
  const luck = new Dice(~options.seed);
  const outside = new Customers(company.offices, ledger, errands, luck);
  const supervisors = new Supervisors(company, bed.admin, ledger, errands);
  const phones: StaffPhone[] = [];
  for (const person of [...company.people, company.people[1]!]) {
    const phone = await SimulatedPhone.open(bed.server.url);
    phones.push(new StaffPhone(`${person.displayName}'s phone ${phones.length + 1}`, person, phone, ledger));
    await errands.insist(async () => {
      await phone.signIn(person);
      phone.session.workspaces.choose(luck.pick([...person.roles.keys()]));
      await phone.workspace.restored;
    });
  }
  for (const customer of company.customers) await outside.write(customer, null, false);
  return { ...company, bed, options, ledger, errands, phones, outside, supervisors, luck };
}
