import {
  importLimits,
  type FileFault,
  type ImportProblem,
  type ImportReport,
} from '@staff-messaging/contract/contact-import';
import { foldText } from '@staff-messaging/contract/fold';

/** One person as a file gives them, before any of the product's rules are applied. */
export interface Entry {
  row: number;
  name: string;
  phones: string[];
  /** Where the row says which country its numbers belong to. */
  country?: string;
  emails: string[];
  company: string;
  tags: string[];
  notes: string[];
  /** What a contact has no field for, each under the file's own word for it. */
  others: [label: string, value: string][];
  problems: ImportProblem[];
}

export interface FileContent extends Omit<ImportReport, 'rows'> {
  entries: Entry[];
}

export function emptyEntry(row: number): Entry {
  return {
    row,
    name: '',
    phones: [],
    emails: [],
    company: '',
    tags: [],
    notes: [],
    others: [],
    problems: [],
  };
}

export class RefusedFile extends Error {
  constructor(readonly fault: FileFault) {
    super(fault);
  }
}

/** Rows of title and headings that a table may have above its entries. */
export const LEADING_ROWS = 30;

export function refusePastRowLimit(count: number, allowance = 0): void {
  if (count > importLimits.rows + allowance) throw new RefusedFile('too_many_rows');
}

const FAMILY_NAME_FIRST = /^[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}ー\s]+$/u;

function joinName(given: string, middle: string, family: string): string {
  // Some sheets repeat the whole name in the column for one part of it.
  if (given && family.startsWith(`${given} `)) return family;
  if (family && given.endsWith(` ${family}`)) return given;
  const parts = FAMILY_NAME_FIRST.test(given + family) ? [family, given, middle] : [given, middle, family];
  return parts.filter(Boolean).join(' ');
}

/** The parts name an entry that has no name. Where its name is another, such as "Mum", they go to the notes. */
export function addNameParts(entry: Entry, given: string, middle: string, family: string): void {
  const joined = joinName(given, middle, family);
  if (!entry.name) entry.name = joined;
  else if ([given, middle, family].some((part) => part && !foldText(entry.name).includes(foldText(part))))
    entry.others.unshift(['', joined]);
}

/** The groups that Google puts everybody in, which say nothing about a contact. */
export function isAutomaticGroup(tag: string): boolean {
  return /^(?:\* ?my ?contacts|myContacts)$/i.test(tag);
}
