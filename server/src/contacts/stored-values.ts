import { createHash } from 'node:crypto';
import { contactSortKey } from '@staff-messaging/contract/contact-order';
import { contactSearchText } from '@staff-messaging/contract/contact-search';
import { tagKey, type ContactValues } from '@staff-messaging/contract/contacts';
import { foldText } from '@staff-messaging/contract/fold';
import { phoneMatchKey } from '@staff-messaging/contract/phones';
import { cutText } from './cut-text';

/** A contact's fields with all that is worked out from them. Every write stores these together. */
export interface StoredValues extends ContactValues {
  searchText: string;
  sortKey: string;
  tagKeys: string[];
  phoneKeys: string[];
  /** Equal for contacts that an import takes for one: the same e-mail and name, or else the same everything. */
  likeness: string;
}

/** Folding can lengthen a name many times over, and an index entry has a limit. */
const SORT_KEY_CHARS = 400;

export function storedValues({ name, phones, email, company, tags, notes }: ContactValues): StoredValues {
  const values = { name, phones, email, company, tags, notes };
  const searchText = contactSearchText(values);
  const tagKeys = tags.map(tagKey);
  const phoneKeys = phones.map(phoneMatchKey);
  const identity = email
    ? [foldText(name), email]
    : [name, company, notes, tagKeys.toSorted(), phoneKeys.toSorted()];
  const likeness = createHash('sha256').update(JSON.stringify(identity)).digest('base64url').slice(0, 22);
  const sortKey = cutText(contactSortKey(searchText), SORT_KEY_CHARS);
  return { ...values, searchText, sortKey, tagKeys, phoneKeys, likeness };
}
