import { Contact, ContactField, ContactsSortOrder, requestPermissionsAsync } from 'expo-contacts';
import type { AddressBookPerson } from '../lib/contacts/import-source';

export const hasAddressBook = true;

/** Notes are not among them: iOS refuses the whole read to an app without Apple's entitlement for notes. */
const FIELDS = [
  ContactField.FULL_NAME,
  ContactField.COMPANY,
  ContactField.PHONES,
  ContactField.EMAILS,
] as const;

/** Null when the person does not allow it. The address book is only ever read. */
export async function readAddressBook(): Promise<AddressBookPerson[] | null> {
  if (!(await requestPermissionsAsync()).granted) return null;
  const people = await Contact.getAllDetails(FIELDS, { sortOrder: ContactsSortOrder.GivenName });
  return people.map(({ id, fullName, company, phones, emails }) => {
    const numbers = (fax: boolean): string[] =>
      phones.flatMap(({ label, number }) => (number && /fax/i.test(label ?? '') === fax ? number : []));
    return {
      id,
      name: fullName ?? '',
      company: company ?? null,
      phones: numbers(false),
      faxes: numbers(true),
      emails: emails.flatMap(({ address }) => address || []),
    };
  });
}
