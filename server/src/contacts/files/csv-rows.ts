import { importLimits } from '@staff-messaging/contract/contact-import';
import { CsvError, parse, type Options } from 'csv-parse/sync';
import { unguardCell } from './cells';
import { LEADING_ROWS, RefusedFile, refusePastRowLimit } from './entry';
import { filledCells, findHeadings, type TableRow } from './table-layout';

const SEPARATORS = [',', ';', '\t', '|'];
const SAMPLE_BYTES = 16_384;
const LINE_FEED = 10;

/** One line that the strict reading refused. Most are harmless, such as a nickname in quotes. */
function readAlone(line: Buffer, options: Options): Omit<TableRow, 'number'> {
  try {
    return { cells: parse(line, { ...options, trim: false, relax_quotes: true })[0] ?? [] };
  } catch {
    const cells = parse(line, { ...options, quote: false })[0] ?? [];
    return { cells: cells.map((cell) => cell.replace(/^"/, '')), broken: true };
  }
}

/** Reads strictly, so that a stray quote cannot swallow the rows after it, and resumes past each bad line. */
function rowsSeparatedBy(delimiter: string, bytes: Buffer): TableRow[] {
  const options: Options = {
    delimiter,
    record_delimiter: '\n',
    relax_column_count: true,
    trim: true,
    ignore_last_delimiters: importLimits.columns,
  };
  const rows: TableRow[] = [];
  let number = 0;
  const add = ({ cells, broken }: Omit<TableRow, 'number'>): void => {
    number += 1;
    const tidy = cells.map((cell) => unguardCell(cell.trim()));
    if (tidy.some(Boolean)) refusePastRowLimit(rows.push({ number, cells: tidy, broken }), LEADING_ROWS);
    // A spreadsheet has about a million rows, and may write all the blank ones.
    if (number > 11 * importLimits.rows) throw new RefusedFile('too_many_rows');
  };

  for (let rest = bytes; rest.length > 0;) {
    let read = 0;
    try {
      parse(rest, {
        ...options,
        on_record: (cells, context) => {
          add({ cells });
          read = context.bytes;
          return null;
        },
      });
      break;
    } catch (error) {
      if (!(error instanceof CsvError)) throw error;
      const end = rest.indexOf(LINE_FEED, read) + 1 || rest.length;
      add(readAlone(rest.subarray(read, end), options));
      rest = rest.subarray(end);
    }
  }
  return rows;
}

/** Known headings tell the separator best; failing them, the one that splits most rows. */
function fitOf(rows: TableRow[]): number {
  const split = rows.slice(0, LEADING_ROWS).filter((row) => filledCells(row) > 1).length;
  const { at, score } = findHeadings(rows);
  return split > 0 || at === 0 ? score * LEADING_ROWS + split : 0;
}

export function csvRows(text: string): TableRow[] {
  const bytes = Buffer.from(text.replace(/\r{0,2}\n|\r/g, '\n'));
  const fits = SEPARATORS.map((separator) =>
    fitOf(rowsSeparatedBy(separator, bytes.subarray(0, SAMPLE_BYTES))),
  );
  return rowsSeparatedBy(SEPARATORS[fits.indexOf(Math.max(...fits))] ?? ',', bytes);
}
