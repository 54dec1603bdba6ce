import type { Contact, ContactValues } from '@staff-messaging/contract/contacts';
import { phoneMatchKey } from '@staff-messaging/contract/phones';
import { useState } from 'react';
import { getContact } from '../../api/contacts/contacts';
import { ApiFailure, failureCode } from '../../api/failure';
import { useWorkspaceSession } from '../../auth/contexts';
import { withColleagueEdit, type ColleagueEdit } from '../../lib/contacts/contact-form';
import { useContactWrites } from './useBook';

/** A number that the server refused, by match key, with its owner's id if this person may see them. */
export type RefusedPhones = Readonly<Record<string, { ownerId: string | undefined }>>;

export type EditConflict = ColleagueEdit & { theirs: Contact };

export type SaveOutcome = { saved: Contact } | { conflict: EditConflict } | { duplicate: true };

export interface ContactSaving {
  refusedPhones: RefusedPhones;
  /** Rejects for any failure that the form has no place to show. */
  save(values: ContactValues): Promise<SaveOutcome>;
}

export function useContactSaving(opened: Contact | undefined): ContactSaving {
  const { http } = useWorkspaceSession();
  const writes = useContactWrites();
  const [base, setBase] = useState(opened);
  const [refusedPhones, setRefusedPhones] = useState<RefusedPhones>({});

  function refuse({ details }: ApiFailure, { phones }: ContactValues): SaveOutcome {
    const taken = phones.filter((_, row) => details.fields?.[`phones.${row}`]);
    // The reply names the owner of the first number only.
    const owners = taken.map((phone, nth) => [
      phoneMatchKey(phone),
      { ownerId: nth ? undefined : details.contactId },
    ]);
    setRefusedPhones(Object.fromEntries(owners));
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

  return { refusedPhones, save: (values) => saveOver(base, values) };
}
