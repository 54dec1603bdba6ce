import { emailAddress } from '@staff-messaging/contract/common';
import type { ImportProblem } from '@staff-messaging/contract/contact-import';
import {
  contactLimits,
  distinctPhones,
  distinctTags,
  manyLines,
  oneLine,
  type ContactValues,
} from '@staff-messaging/contract/contacts';
import { readPhone } from '@staff-messaging/contract/phones';
import { cutText } from '../cut-text';
import type { Entry } from './entry';

export interface ReadEntry {
  row: number;
  /** The name is empty where there was nothing to name it by. */
  contact: ContactValues;
  problems: ImportProblem[];
}

/** Collects what fits no field: it goes to the notes, and with a code it is reported as well. */
type SetAside = (value: string, code?: ImportProblem['code']) => void;

const PROBLEMS_PER_ROW = 20;
const BETWEEN_VALUES = /:::|[|\n]|;(?!\s*[a-z-]+=)/;
const SCIENTIFIC = /^\+?(\d)[.,]?(\d*)e\+?(\d{1,2})$/i;
const WHOLE_NUMBER_DIGITS = 9;

/** A slash or a comma may stand between two numbers or inside one, as in "030/1234567". */
function numbersIn(cell: string): string[] {
  return cell.split(BETWEEN_VALUES).flatMap((piece) => {
    const parts = piece.split(/\/|(?<!,),(?!,)| or | & | (?=\+)/);
    const digits = parts.map((part) => part.replace(/\P{Nd}/gu, '').length);
    const several = (digits[0] ?? 0) >= WHOLE_NUMBER_DIGITS || digits.every((count) => count >= 7);
    return several && !/^\s*\d+[.,]0+\s*$/.test(piece) ? parts : [piece];
  });
}

/** Undoes a spreadsheet's way of writing a number. Null where it has rounded digits away. */
function spelledOut(typed: string): string | null {
  const [, first, rest = '', exponent] = SCIENTIFIC.exec(typed) ?? [];
  if (first === undefined) return typed.replace(/^(\d{7,})[.,]0{1,2}$/, '$1');
  return rest.length === Number(exponent) ? first + rest : null;
}

function phonesOf(cells: string[], country: string, setAside: SetAside): string[] {
  const typed = cells.flatMap((cell) => (SCIENTIFIC.test(cell) ? [cell] : numbersIn(cell)));
  const phones = typed.map(oneLine).flatMap((text) => {
    if (text === '') return [];
    const written = spelledOut(text);
    // People add a word to a number, as in "07700 900123 (work)" or "Mobile: 07700 900123".
    const bare = written?.replace(/^\p{L}[\p{L}. ]{0,20}: ?| ?\(\p{L}[\p{L}. ]{0,20}\)$/gu, '');
    const reading = bare === undefined ? null : readPhone(bare, country);
    if (!reading?.ok) {
      setAside(text, reading ? 'unreadable_phone' : 'rounded_phone');
      return [];
    }
    const remarked = bare !== written && !text.startsWith('tel:');
    if (reading.extension !== null || remarked) setAside(text.replace(/^tel:/, ''));
    return [reading.e164];
  });
  return atMost(contactLimits.phones, distinctPhones(phones), setAside);
}

function emailOf(cells: string[], setAside: SetAside): string | null {
  const typed = cells
    .flatMap((cell) => cell.split(/:::|[;\n]|(?<=@\S{1,255})(?:[,|]|\s(?=\S{1,64}@))/))
    .map(oneLine)
    .filter(Boolean);
  const addresses = typed.flatMap((text) => {
    const address = emailAddress.safeParse(
      (/<([^<>]+)>/.exec(text)?.[1] ?? text).replace(/^mailto:/i, ''),
    ).data;
    if (address === undefined) setAside(text, 'unreadable_email');
    return address ?? [];
  });
  const [first = null, ...further] = new Set(addresses);
  further.forEach((address) => setAside(address));
  return first;
}

function atMost(limit: number, values: string[], setAside: SetAside): string[] {
  if (values.length > limit) setAside(values.slice(limit).join(', '), 'too_many');
  return values.slice(0, limit);
}

function within(limit: number, text: string, setAside: SetAside): string {
  const line = oneLine(text);
  const kept = cutText(line, limit);
  if (kept !== line) setAside(line, 'too_long');
  return kept;
}

/** Applies the product's rules to an entry. It never fails: whatever breaks a rule is set aside. */
export function readEntry(entry: Entry, country: string): ReadEntry {
  const problems = [...entry.problems];
  const asides: string[] = [];
  const setAside: SetAside = (value, code) => {
    asides.push(value);
    if (code) problems.push({ code, value });
  };

  const phones = phonesOf(entry.phones, entry.country ?? country, setAside);
  const email = emailOf(entry.emails, setAside);
  const company = within(contactLimits.companyChars, entry.company, setAside) || null;
  const name =
    within(contactLimits.nameChars, entry.name, setAside) ||
    cutText(company ?? email ?? phones[0] ?? '', contactLimits.nameChars);
  const typedTags = entry.tags.map((tag) => within(contactLimits.tagChars, tag, setAside)).filter(Boolean);
  const tags = atMost(contactLimits.tags, distinctTags(typedTags), setAside);

  const others = entry.others
    .filter(([, value]) => value !== '' && value !== name)
    .map(([label, value]) => (label ? `${label}: ${value}` : value));
  const allNotes = manyLines([...entry.notes, ...asides, ...others].filter(Boolean).join('\n'));
  const notes = cutText(allNotes, contactLimits.notesChars);
  if (notes !== allNotes) problems.unshift({ code: 'notes_cut', value: allNotes.slice(notes.length).trim() });
  if (name === '') problems.unshift({ code: 'nothing_to_name', value: notes });

  return {
    row: entry.row,
    contact: { name, phones, email, company, tags, notes },
    problems: problems
      .slice(0, PROBLEMS_PER_ROW)
      .map(({ code, value }) => ({ code, value: cutText(value, contactLimits.notesChars) })),
  };
}
