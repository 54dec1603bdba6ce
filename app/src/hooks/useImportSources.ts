import { writeCard } from '@staff-messaging/contract/vcard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { AddressBookPerson, ImportFile } from '../lib/contacts/import-source';
import { hasAddressBook, readAddressBook } from '../native/address-book';
import { contactFileOf, pickContactFile } from '../native/contact-files';

export interface ImportSources {
  hasAddressBook: boolean;
  /** The address book, while the person is choosing from it. */
  people: AddressBookPerson[] | null;
  trouble: 'refused' | 'failed' | null;
  busy: boolean;
  pickFile(): void;
  openAddressBook(): void;
  closeAddressBook(): void;
  choosePeople(people: AddressBookPerson[]): void;
}

export function useImportSources(onFile: (file: ImportFile) => Promise<void>): ImportSources {
  const { t } = useTranslation();
  const [people, setPeople] = useState<ImportSources['people']>(null);
  const [trouble, setTrouble] = useState<ImportSources['trouble']>(null);
  const [busy, setBusy] = useState(false);

  function attempt(step: () => Promise<void>): void {
    setTrouble(null);
    step().catch(() => setTrouble('failed'));
  }

  return {
    hasAddressBook,
    people,
    trouble,
    busy,
    pickFile: () =>
      attempt(async () => {
        const file = await pickContactFile();
        if (file) await onFile(file);
      }),
    openAddressBook: () =>
      attempt(async () => {
        setBusy(true);
        const everyone = await readAddressBook().finally(() => setBusy(false));
        setPeople(everyone);
        if (!everyone) setTrouble('refused');
      }),
    closeAddressBook: () => setPeople(null),
    choosePeople: (chosen) =>
      attempt(async () => {
        setPeople(null);
        await onFile(contactFileOf(t('contactImport.addressBook.title'), chosen.map(writeCard).join('')));
      }),
  };
}
