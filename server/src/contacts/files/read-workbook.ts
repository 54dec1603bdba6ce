import { importLimits, type ColumnChoices } from '@staff-messaging/contract/contact-import';
import { strFromU8, unzipSync, zipSync } from 'fflate';
import readSheets from 'read-excel-file/node';
import { unguardCell } from './cells';
import { RefusedFile, type FileContent } from './entry';
import { readTable } from './read-table';
import { findHeadings, type TableRow } from './table-layout';

/** Room for the most rows allowed at about thirty filled cells each. */
const UNPACKED_BYTES = 128 * 1_048_576;
/** The reader makes room for every row and column up to a cell's place, however far off any sheet that is. */
const OFF_THE_GRID = /<(?:\w+:)?(?:c|row)\s(?:[^<>]*\s)?r=(?!["'][A-Z]{0,3}\d{1,7}["'])/;
const FILLED_CELL = /<(?:\w+:)?c(?=\s)(?=[^<>]*\sr=["']([A-Z]*)(\d+))[^<>]*[^/<>]>(?!<\/)/g;

/** The reader fills the whole rectangle from A1 to the last row and column that hold anything. */
function cellsSpanned(xml: string): number {
  let [rows, columns] = [0, 0];
  for (const [, letters = '', row] of xml.matchAll(FILLED_CELL)) {
    const column = [...letters].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0);
    [rows, columns] = [Math.max(rows, Number(row)), Math.max(columns, column)];
  }
  return rows * columns;
}

/**
 * The reader unpacks without a limit. So it is given a copy that needs no unpacking, made by a library that
 * never produces more than the sizes which the archive declares, and which are added up here first.
 */
function unpackedCopy(bytes: Buffer): Buffer {
  let declared = 0;
  const parts = unzipSync(bytes, {
    filter: ({ name, originalSize, size }) => {
      if (!/\.(?:xml|rels)$/.test(name)) return false;
      declared += Math.max(originalSize, size);
      if (declared > UNPACKED_BYTES) throw new RefusedFile('too_much_data');
      return true;
    },
  });
  if (!('xl/workbook.xml' in parts)) throw new RefusedFile('unknown_format');
  let cells = 0;
  for (const part of Object.values(parts)) {
    const xml = strFromU8(part);
    if (OFF_THE_GRID.test(xml)) throw new RefusedFile('damaged');
    cells += cellsSpanned(xml);
    if (cells > importLimits.rows * importLimits.columns) throw new RefusedFile('too_much_data');
  }
  return Buffer.from(zipSync(parts, { level: 0 }).buffer);
}

function cellText(cell: unknown): string {
  if (cell instanceof Date) return cell.toJSON()?.replace('T00:00:00.000Z', '') ?? '';
  return unguardCell(String(cell ?? '').trim());
}

function sheetRows(data: unknown[][]): TableRow[] {
  return data.flatMap((row, index) => {
    const cells = row.slice(0, importLimits.columns).map(cellText);
    return cells.some(Boolean) ? [{ number: index + 1, cells }] : [];
  });
}

async function filledSheets(bytes: Buffer): Promise<{ name: string; rows: TableRow[] }[]> {
  try {
    const sheets = await readSheets(unpackedCopy(bytes));
    return sheets
      .map(({ sheet, data }) => ({ name: sheet, rows: sheetRows(data) }))
      .filter(({ rows }) => rows[0]);
  } catch (error) {
    throw error instanceof RefusedFile ? error : new RefusedFile('damaged');
  }
}

/** Reads the sheet that looks most like contacts, and names the others. */
export async function readWorkbook(bytes: Buffer, choices: ColumnChoices): Promise<FileContent> {
  const [best, ...others] = (await filledSheets(bytes))
    .map((sheet) => ({ ...sheet, score: findHeadings(sheet.rows).score }))
    .sort((a, b) => b.score - a.score);
  const sheets = others.map(({ name }) => name);
  const table = readTable(best?.rows ?? [], choices);
  return { ...table, leftOut: { ...table.leftOut, sheets } };
}
