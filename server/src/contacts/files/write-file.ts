import type { ExportFormat } from '@staff-messaging/contract/contact-import';
import type { ContactValues } from '@staff-messaging/contract/contacts';
import { writeCard } from '@staff-messaging/contract/vcard';
import { stringify } from 'csv-stringify/sync';
import { guardCell, VALUE_SEPARATOR, writeTags } from './cells';

interface FileWriter {
  opening: string;
  write(contacts: readonly ContactValues[]): string;
}

/** Every cell is quoted, or a spreadsheet that separates by ";" would start a new cell, unguarded, inside one. */
function csvLines(rows: string[][]): string {
  return stringify(rows, { quoted: true, record_delimiter: 'windows' });
}

function cellsOf({ name, phones, email, company, tags, notes }: ContactValues): string[] {
  const allPhones = phones.join(` ${VALUE_SEPARATOR} `);
  return [name, allPhones, email ?? '', company ?? '', writeTags(tags), notes].map(guardCell);
}

export const fileWriters: Record<ExportFormat, FileWriter> = {
  csv: {
    // Excel takes a file for UTF-8 only by its byte order mark.
    opening: `\ufeff${csvLines([['Name', 'Phone', 'E-mail', 'Company', 'Tags', 'Notes']])}`,
    write: (contacts) => csvLines(contacts.map(cellsOf)),
  },
  vcf: {
    opening: '',
    write: (contacts) =>
      contacts
        .map((contact) => writeCard({ ...contact, emails: contact.email ? [contact.email] : [] }))
        .join(''),
  },
};
