import { searchWords } from '@staff-messaging/contract/contact-search';
import {
  contactFields,
  distinctPhones,
  distinctTags,
  phoneIn,
  type ContactValues,
} from '@staff-messaging/contract/contacts';
import { readPhone } from '@staff-messaging/contract/phones';
import { z } from 'zod';
import { isBlankPhone, phoneEntry } from './phone-entry';

export interface ContactForm {
  name: string;
  phones: { typed: string }[];
  email: string;
  company: string;
  tags: string[];
  notes: string;
}

export type ContactField = keyof ContactForm;
const CONTACT_FIELDS: readonly ContactField[] = ['name', 'phones', 'email', 'company', 'tags', 'notes'];

/** What a new contact starts with. */
export interface ContactSeed {
  name?: string;
  phone?: string;
  email?: string;
}

/** The server's rules, with rows that are left blank passed over and each fault under its own row. */
export function contactFormIn(country: string): z.ZodType<ContactValues, ContactForm> {
  const typed = z
    .string()
    .transform((value) => (isBlankPhone(value) ? null : value))
    .pipe(phoneIn(country).nullable());
  const phones = z
    .array(z.object({ typed }))
    .transform((rows) => distinctPhones(rows.flatMap((row) => row.typed ?? [])));
  return contactFields.extend({ phones }) as z.ZodType<ContactValues, ContactForm>;
}

export function formOf({ name, phones, email, company, tags, notes }: ContactValues): ContactForm {
  const rows = (phones.length > 0 ? phones : ['']).map((phone) => ({ typed: phoneEntry(phone) }));
  return { name, phones: rows, email: email ?? '', company: company ?? '', tags, notes };
}

export function seededForm({ name = '', phone, email = '' }: ContactSeed): ContactForm {
  return formOf({ name, phones: phone ? [phone] : [], email, company: null, tags: [], notes: '' });
}

/** Puts what was searched for in the field that it looks like. */
export function seedFromSearch(query: string, country: string): ContactSeed {
  const text = query.trim();
  if (/^\S+@\S*$/.test(text)) return { email: text };
  const reading = readPhone(text, country);
  if (reading.ok && reading.extension === null) return { phone: reading.e164 };
  return /^\+?\d+$/.test(searchWords(text).join(' ')) ? { phone: text } : { name: text };
}

const same = (one: unknown, other: unknown): boolean => JSON.stringify(one) === JSON.stringify(other);

export interface ColleagueEdit {
  /** What was typed, with the colleague's changes wherever they don't clash. */
  values: ContactValues;
  changed: ContactField[];
  /** Fields that both changed. They keep what was typed. */
  clashing: ContactField[];
}

function joinLists(base: string[], mine: string[], theirs: string[]): string[] {
  const removed = base.filter((item) => !theirs.includes(item));
  return [
    ...mine.filter((item) => !removed.includes(item)),
    ...theirs.filter((item) => !base.includes(item)),
  ];
}

export function withColleagueEdit(
  base: ContactValues,
  mine: ContactValues,
  theirs: ContactValues,
): ColleagueEdit {
  const changed = CONTACT_FIELDS.filter((field) => !same(base[field], theirs[field]));
  const pick = <Field extends ContactField>(field: Field): ContactValues[Field] =>
    same(base[field], mine[field]) ? theirs[field] : mine[field];
  const values = {
    name: pick('name'),
    email: pick('email'),
    company: pick('company'),
    notes: pick('notes'),
    phones: distinctPhones(joinLists(base.phones, mine.phones, theirs.phones)),
    tags: distinctTags(joinLists(base.tags, mine.tags, theirs.tags)),
  };
  const clashing = changed.filter(
    (field) => !Array.isArray(values[field]) && values[field] !== theirs[field],
  );
  return { values, changed, clashing };
}
