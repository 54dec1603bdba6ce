import { importLimits, type ImportRow } from '@staff-messaging/contract/contact-import';
import { displayPhone } from '@staff-messaging/contract/phones';
import { i18n } from '../../i18n';
import { keepLeftToRight } from '../../i18n/direction';
import english from '../../i18n/en.json';
import { errorText } from '../../i18n/errors';
import { sizeText } from '../../i18n/format';
import type { ImportFailure } from '../../state/contact-import';

type Refusal = keyof typeof english.contactImport.refusal;

export function limitWords(): { size: string; rows: number } {
  return { size: sizeText(importLimits.fileBytes), rows: importLimits.rows };
}

export function failureText({ code, cause = code }: ImportFailure): string {
  if (!Object.hasOwn(english.contactImport.refusal, cause)) return errorText(code);
  return i18n.t(`contactImport.refusal.${cause as Refusal}`, limitWords());
}

/** Values side by side, as on a business card. */
export function valuesText(values: NonNullable<ImportRow['wouldAdd']>): string {
  const { phones = [], email, company, tags = [], notes } = values;
  return [...phones.map((phone) => keepLeftToRight(displayPhone(phone))), email, company, ...tags, notes]
    .filter(Boolean)
    .join(' · ')
    .replace(/\n/g, ' ');
}
