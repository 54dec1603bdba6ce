import type { Contact, ContactValues } from '@staff-messaging/contract/contacts';
import { phoneMatchKey, readPhone } from '@staff-messaging/contract/phones';
import { useState } from 'react';
import { getContact } from '../../api/contacts/contacts';
import { ApiFailure, failureCode } from '../../api/failure';
import { useWorkspaceSession } from '../../auth/contexts';
import { withColleagueEdit, type ColleagueEdit, type ContactForm } from '../../lib/contacts/contact-form';
import { useMembership } from '../useMembership';
import { useBook, useBookState, useContactWrites } from './useBook';

/** A number that is another contact's, with that contact's id if this person may see them. */
export interface PhoneClash {
  ownerId: string | undefined;
}

export type EditConflict = ColleagueEdit & { theirs: Contact };

export type SaveOutcome = { saved: Contact } | { conflict: EditConflict } | { duplicate: true };

export interface ContactSaving {
  /** One for each phone row: known from the book as it is typed, or from the server's refusal. */
  clashes: (PhoneClash | undefined)[];
  /** Rejects for any failure that the form has no place to show. */
  save(values: ContactValues): Promise<SaveOutcome>;
}

export function useContactSaving(opened: Contact | undefined, phones: ContactForm['phones']): ContactSaving {
  const { http } = useWorkspaceSession();
  const writes = useContactWrites();
  const [base, setBase] = useState(opened);
  const book = useBook();
  // A number can gain or lose its owner while the form is open.
  const { entries } = useBookState();
  const { country } = useMembership().workspace;
  const [refusal, setRefusal] = useState({ entries, phones: {} as Record<string, PhoneClash> });
  const refusedPhones = refusal.entries === entries ? refusal.phones : {};
  /** Once saved, the book holds the typed numbers too, and they are no clash. */
  const [sending, setSending] = useState(false);

  function clashOf({ typed }: ContactForm['phones'][number]): PhoneClash | undefined {
    const reading = readPhone(typed, country);
    if (!reading.ok || sending) return undefined;
    const owner = book.ownerOf(reading.e164);
    return owner && owner.id !== opened?.id
      ? { ownerId: owner.id }
      : refusedPhones[phoneMatchKey(reading.e164)];
  }

  function refuse({ details }: ApiFailure, values: ContactValues): SaveOutcome {
    const taken = values.phones.filter((_, row) => details.fields?.[`phones.${row}`]);
    // The reply names the owner of the first number only.
    const owners = taken.map((phone, nth) => [
      phoneMatchKey(phone),
      { ownerId: nth ? undefined : details.contactId },
    ]);
    setRefusal({ entries: book.store.getState().entries, phones: Object.fromEntries(owners) });
    void book.catchUp();
    return { duplicate: true };
  }

  async function saveOver(known: Contact | undefined, values: ContactValues): Promise<SaveOutcome> {
    try {
      return { saved: await (known ? writes.edit(known, values) : writes.create(values)) };
    } catch (failure) {
      if (failure instanceof ApiFailure && failure.code === 'duplicate_phone') return refuse(failure, values);
      if (!known || failureCode(failure) !== 'edit_conflict') throw failure;
      const theirs = await getContact(http, known.id);
      setBase(theirs);
      const edit = withColleagueEdit(known, values, theirs);
      if (edit.changed.length === 0 && theirs.rev !== known.rev) return saveOver(theirs, values);
      return { conflict: { ...edit, theirs } };
    }
  }

  async function save(values: ContactValues): Promise<SaveOutcome> {
    let outcome: SaveOutcome | undefined;
    setSending(true);
    try {
      return (outcome = await saveOver(base, values));
    } finally {
      setSending(outcome !== undefined && 'saved' in outcome);
    }
  }

  return { clashes: phones.map(clashOf), save };
}
