import { z } from 'zod';
import { id, workspaceQuery } from './common';
import { contactValues } from './contacts';

export const importLimits = { fileBytes: 20 * 1_048_576, rows: 100_000, columns: 500 } as const;

/** What a column of a table is read as. `labelled_note` goes to the notes after its heading. */
export const columnUse = z.enum([
  'name',
  'given_name',
  'middle_name',
  'family_name',
  'phone',
  'email',
  'company',
  'tags',
  'notes',
  'labelled_note',
  'leave_out',
]);
export type ColumnUse = z.infer<typeof columnUse>;

/** Uses chosen by hand, by the column's index. */
export type ColumnChoices = Record<number, ColumnUse>;

const CHOICE = `\\d{1,3}:(?:${columnUse.options.join('|')})`;

export function writeColumnChoices(choices: ColumnChoices): string {
  return Object.entries(choices)
    .map((choice) => choice.join(':'))
    .join(',');
}

function readColumnChoices(written: string): ColumnChoices {
  const pairs = written.split(',').filter(Boolean);
  return Object.fromEntries(pairs.map((pair) => pair.split(':'))) as ColumnChoices;
}

/** Offered for a text file whose letters come out wrong: a short file does not tell its encoding for sure. */
// prettier-ignore
export const textEncoding = z.enum([
  'utf-8', 'utf-16', 'windows-1252', 'windows-1250', 'windows-1251', 'windows-1253', 'windows-1254', 'windows-1255',
  'windows-1256', 'windows-1257', 'windows-874', 'macintosh', 'shift_jis', 'gb18030', 'big5', 'euc-kr',
]);
export type TextEncoding = z.infer<typeof textEncoding>;

/** What the person decided about a file after seeing its preview. */
export interface ReadingChoices {
  columns: ColumnChoices;
  encoding?: TextEncoding;
}

/** `POST /contacts/import`, with the multipart field `file`. */
export const importQuery = workspaceQuery.extend({
  dryRun: z.stringbool().default(false),
  /** Such as `0:name,3:phone`. */
  columns: z
    .string()
    .regex(new RegExp(`^(?:${CHOICE}(?:,${CHOICE})*)?$`))
    .transform(readColumnChoices)
    .default({}),
  encoding: textEncoding.optional(),
  /** Any id. With it, the caller is sent `contacts:importing` events that carry it. */
  progressId: id.optional(),
});
export type ImportQuery = z.infer<typeof importQuery>;

/** Why a whole file is refused: `error.fields.file` of `unreadable_file` or `too_large`. */
export type FileFault =
  'no_entries' | 'unknown_format' | 'old_or_locked_workbook' | 'damaged' | 'too_many_rows' | 'too_much_data';

/** `value` is the text concerned. It is also kept in the notes, unless the notes themselves were cut. */
export const importProblem = z.object({
  code: z.enum([
    'unreadable_phone',
    'rounded_phone',
    'unreadable_email',
    'too_long',
    'too_many',
    'notes_cut',
    'broken_row',
    'nothing_to_name',
  ]),
  value: z.string(),
});
export type ImportProblem = z.infer<typeof importProblem>;

export const importRow = z.object({
  /** The row as a spreadsheet numbers it, or a card's place in its file. */
  row: z.int(),
  outcome: z.enum(['created', 'duplicate', 'skipped']),
  contact: contactValues,
  problems: z.array(importProblem),
  /** What it repeats: a contact in the book, or an earlier `row` of the same file. */
  duplicateOf: z.object({ name: z.string(), contactId: id.nullable(), row: z.int().nullable() }).optional(),
  /** What a duplicate has that the contact it repeats lacks. None of it is saved. */
  wouldAdd: contactValues.omit({ name: true }).partial().optional(),
});
export type ImportRow = z.infer<typeof importRow>;

export const importColumn = z.object({
  index: z.int(),
  heading: z.string(),
  example: z.string(),
  use: columnUse,
  /** False where the heading told nothing, so that `use` is a guess or the person's choice. */
  recognised: z.boolean(),
});
export type ImportColumn = z.infer<typeof importColumn>;

export const importReport = z.object({
  /** The columns that hold anything. Empty for vCard. */
  columns: z.array(importColumn),
  leftOut: z.object({
    sheets: z.array(z.string()),
    pictures: z.int(),
    /** Rows at the top of a table that were taken for its title, or for headings that are not known. */
    topRows: z.array(z.string()),
  }),
  rows: z.array(importRow),
});
export type ImportReport = z.infer<typeof importReport>;

export interface ImportProgress {
  workspaceId: string;
  progressId: string;
  done: number;
  total: number;
}

export const exportFormat = z.enum(['csv', 'vcf']);
export type ExportFormat = z.infer<typeof exportFormat>;

export const exportMime: Record<ExportFormat, string> = { csv: 'text/csv', vcf: 'text/vcard' };

/** `GET /contacts/export`. */
export const exportQuery = workspaceQuery.extend({ format: exportFormat.default('csv') });
