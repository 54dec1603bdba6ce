import {
  importLimits,
  textEncoding,
  type ColumnChoices,
  type ReadingChoices,
} from '@staff-messaging/contract/contact-import';
import { stripVTControlCharacters } from 'node:util';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import { csvRows } from './csv-rows';
import { RefusedFile, type FileContent } from './entry';
import { CARD_START, readCards } from './read-cards';
import { readTable } from './read-table';
import { readWorkbook } from './read-workbook';

const ZIP = '504b0304';
/** The container of .xls files, and of .xlsx files that have a password. */
const COMPOUND_DOCUMENT = 'd0cf11e0';
const DETECTION = { includeEncodings: textEncoding.options, maxBytes: importLimits.fileBytes };
const OPENING_CHARS = 4096;
const OTHER_DOCUMENT = /^\s*(?:%PDF|<[?!a-z]|\{\s*["\\]|\[\s*\{)|\0[^]{0,40}\0/i;

function readText(text: string, choices: ColumnChoices): FileContent {
  const opening = text.slice(0, OPENING_CHARS);
  if (opening.split(/[\r\n]+/, 5).some((line) => CARD_START.test(line))) return readCards(text);
  if (OTHER_DOCUMENT.test(opening)) throw new RefusedFile('unknown_format');
  return readTable(csvRows(stripVTControlCharacters(text)), choices);
}

/** Goes by what is in the file, since phones often hand one over without its name or type. */
export async function readContactFile(
  bytes: Buffer,
  { columns, encoding }: ReadingChoices,
): Promise<FileContent> {
  const signature = bytes.toString('hex', 0, 4);
  if (signature === COMPOUND_DOCUMENT) throw new RefusedFile('old_or_locked_workbook');
  const content =
    signature === ZIP
      ? await readWorkbook(bytes, columns)
      : readText(
          iconv.decode(bytes, encoding ?? chardet.detect(bytes, DETECTION).encoding ?? 'utf8'),
          columns,
        );
  if (content.entries.length === 0) throw new RefusedFile('no_entries');
  return content;
}
