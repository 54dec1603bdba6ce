import type { AddressBookPerson } from '../lib/contacts/import-source';

type Detail = 'name' | 'tel' | 'email';

/** The Contact Picker API, which only phones' browsers have. */
interface ContactPicker {
  select(details: Detail[], options: { multiple: boolean }): Promise<Record<Detail, string[]>[]>;
}

const picker = (navigator as Navigator & { contacts?: ContactPicker }).contacts;

export const hasAddressBook = picker !== undefined;

export async function readAddressBook(): Promise<AddressBookPerson[] | null> {
  const people = (await picker?.select(['name', 'tel', 'email'], { multiple: true })) ?? [];
  return people.map(({ name, tel, email }, index) => ({
    id: String(index),
    name: name[0] ?? '',
    company: null,
    phones: tel,
    emails: email,
  }));
}
