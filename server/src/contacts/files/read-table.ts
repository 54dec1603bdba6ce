import type { ColumnChoices, ImportColumn } from '@staff-messaging/contract/contact-import';
import { isSupportedCountry } from 'libphonenumber-js';
import phoneMetadata from 'libphonenumber-js/min/metadata';
import { readTags } from './cells';
import { addNameParts, emptyEntry, refusePastRowLimit, type Entry, type FileContent } from './entry';
import { headsCountryCodes, readHeading } from './headings';
import { columnsOf, findHeadings, type TableRow } from './table-layout';

/** What programs write in place of an empty cell; the dates and "Unspecified" are Outlook's. */
const NO_VALUE =
  /^(?:0+[./-]0+[./-]0+|-|n\/a|#n\/a|null|\\N|unspecified|keine angabe|non spécifié|sin especificar|não especificado)$/i;
/** A line drawn across a table, or the fence around one that was pasted from a chat. */
const RULE = /^(?:```\w*|[-=_:]{3,})?$/;
const VALUE_SUFFIX = / - value$/i;
const TOP_ROW_CHARS = 100;

interface Column extends ImportColumn {
  /** Where Google says what kind of value this is: "Phone 1 - Label" for "Phone 1 - Value". */
  kindIndex: number;
}

function withKind(column: ImportColumn, headings: readonly string[]): Column {
  const stem = column.heading.replace(VALUE_SUFFIX, '');
  const kindIndex = headings.findIndex(
    (heading) => heading === `${stem} - Label` || heading === `${stem} - Type`,
  );
  return { ...column, heading: stem, kindIndex };
}

function entryOf({ number, cells, broken }: TableRow, columns: readonly Column[], width: number): Entry {
  const entry = emptyEntry(number);
  const parts = { given_name: '', middle_name: '', family_name: '' };
  for (const { index, use, heading, kindIndex } of columns) {
    const cell = cells[index];
    if (!cell || use === 'leave_out') continue;
    const kind = cells[kindIndex] ?? '';
    if (use === 'given_name' || use === 'middle_name' || use === 'family_name') {
      parts[use] = `${parts[use]} ${cell}`.trim();
    } else if ((use === 'name' || use === 'company') && !entry[use]) entry[use] = cell;
    else if (use === 'tags') entry.tags = entry.tags.concat(readTags(cell));
    else if (use === 'notes') entry.notes.push(cell);
    else if (NO_VALUE.test(cell)) continue;
    else if (use === 'email') entry.emails.push(cell);
    else if (use === 'phone' && !/fax/i.test(kind)) entry.phones.push(cell);
    else entry.others.push([kind || heading, cell]);
  }
  addNameParts(entry, parts.given_name, parts.middle_name, parts.family_name);
  if (broken || cells.slice(width).some(Boolean)) {
    entry.problems.push({ code: 'broken_row', value: cells.filter(Boolean).join(', ') });
  }
  return entry;
}

/** A "Country code" is written as 44, +44 or GB. */
function countryOf(code = ''): string | undefined {
  return isSupportedCountry(code) ? code : phoneMetadata.country_calling_codes[Number(code)]?.[0];
}

/** Any of them may be a person with no phone or e-mail, unless it is a row of known headings. */
function topRowsOf(rows: readonly TableRow[], headingsAt: number): string[] {
  const headings = rows[headingsAt]?.cells.filter(Boolean);
  if (!headings) return [];
  const known = headings.filter(readHeading).length >= Math.min(2, headings.length);
  return rows
    .slice(0, known ? headingsAt : headingsAt + 1)
    .map(({ cells }) =>
      cells
        .filter((cell) => !RULE.test(cell))
        .join(', ')
        .slice(0, TOP_ROW_CHARS),
    )
    .filter(Boolean);
}

/** Reads rows that are not blank, from a text file or a sheet. */
export function readTable(rows: readonly TableRow[], choices: ColumnChoices): FileContent {
  const { at } = findHeadings(rows);
  const headings = rows[at]?.cells ?? [];
  // Files that were joined end to end repeat their headings.
  const repeatsHeadings = ({ cells }: TableRow): boolean =>
    headings.length > 1 && headings.every((heading, index) => heading === cells[index]);
  const body = rows
    .slice(at + 1)
    .filter((row) => !repeatsHeadings(row) && !row.cells.every((cell) => RULE.test(cell)));
  refusePastRowLimit(body.length);
  const columns = columnsOf(headings, body, choices);
  const withKinds = columns.map((column) => withKind(column, headings));
  const codes = columns.find(({ heading, use }) => use === 'labelled_note' && headsCountryCodes(heading));
  const entries = body.map((row) => ({
    ...entryOf(row, withKinds, headings.length || Infinity),
    country: codes && countryOf(row.cells[codes.index]),
  }));
  return { columns, entries, leftOut: { sheets: [], pictures: 0, topRows: topRowsOf(rows, at) } };
}
