import type { ColumnChoices, ColumnUse, ImportColumn } from '@staff-messaging/contract/contact-import';
import { LEADING_ROWS } from './entry';
import { mayHeadNumbers, readHeading } from './headings';

export interface TableRow {
  /** As a spreadsheet numbers it. */
  number: number;
  cells: string[];
  /** Its quotes did not pair up, so its cells may be split wrongly. */
  broken?: boolean;
}

export interface Headings {
  /** The index of the row of headings; -1 for a table that has none. */
  at: number;
  /** How strongly that row looks like headings, for choosing among sheets and separators. */
  score: number;
}

const SAMPLE_CELLS = 50;
/** The most that one cell adds to a row's score. */
const ONE_HEADING = 2;
const EXAMPLE_CHARS = 60;
const LIKE_EMAIL = /^[^\s@]{1,64}@[^\s@]+$/;
const LIKE_PHONE = /^[+(]?(?:[\s().-]{0,3}\d){8,15}$/;
const LIKE_DATE_OR_IP = /^(?:\d{1,4}[./-]\d{1,2}[./-]\d{1,4}|[1-9]\d{0,2}(?:\.\d{1,3}){3})$/;
const LIKE_ID = /^[1-9]\d*$/;
/** A program writes several columns of bookkeeping. A lone "Priority" is a person's own. */
const FEWEST_BOOKKEEPING = 3;

function isLikePhone(cell: string): boolean {
  return LIKE_PHONE.test(cell) && !LIKE_DATE_OR_IP.test(cell);
}

function holdsAddress({ cells }: TableRow): boolean {
  return cells.some((cell) => LIKE_EMAIL.test(cell) || isLikePhone(cell));
}

function headingScore({ cells }: TableRow): number {
  return cells.map(readHeading).reduce((sum, reading) => sum + (reading ? 1 + Number(reading.exact) : 0), 0);
}

export function filledCells({ cells }: TableRow): number {
  return cells.filter(Boolean).length;
}

/** Such as "Customer" in a column of kinds. Headings come again only as a whole row, in files that were joined. */
function sharesValue({ cells }: TableRow, rows: readonly TableRow[]): boolean {
  return rows.some(
    (row) => holdsAddress(row) && row.cells.some((cell, index) => cell && cell === cells[index]),
  );
}

/** Finds the headings under any title, or in a language that is not known, or finds that there are none. */
export function findHeadings(rows: readonly TableRow[]): Headings {
  const top = rows.slice(0, LEADING_ROWS);
  const widest = Math.max(0, ...top.map(filledCells));
  const isWide = (row: TableRow): boolean => filledCells(row) >= Math.min(2, widest);
  const isEntry = (row: TableRow): boolean =>
    holdsAddress(row) || (headingScore(row) <= ONE_HEADING && sharesValue(row, top));
  const firstEntry = top.findIndex((row) => isEntry(row) && filledCells(row) * 2 > widest);
  const above = firstEntry === -1 ? top : top.slice(0, firstEntry);
  const scores = above.map((row) => (isWide(row) && !holdsAddress(row) ? headingScore(row) : 0));
  const score = Math.max(0, ...scores);
  if (score > 0) return { at: scores.indexOf(score), score };
  return { at: firstEntry > 0 ? above.findIndex((row) => filledCells(row) === widest) : -1, score };
}

function mostly(sample: string[], test: (cell: string) => boolean): boolean {
  return sample.filter(test).length * 2 > sample.length;
}

/** Among known headings, plain digits under an unknown one are sooner an account number than a phone. */
function guessUse(sample: string[], taken: ReadonlySet<ColumnUse>, amongKnown: boolean): ColumnUse {
  if (!taken.has('email') && mostly(sample, (cell) => LIKE_EMAIL.test(cell))) return 'email';
  if (
    !taken.has('phone') &&
    mostly(sample, (cell) => isLikePhone(cell) && !(amongKnown && LIKE_ID.test(cell)))
  )
    return 'phone';
  const named = taken.has('name') || taken.has('given_name') || taken.has('family_name');
  return !named && mostly(sample, (cell) => /^\p{L}[^\d@]*$/u.test(cell)) ? 'name' : 'labelled_note';
}

function usesByHeading(headings: readonly string[], samples: string[][]): (ColumnUse | undefined)[] {
  const readings = headings.map(readHeading);
  const count = (use: ColumnUse): number => readings.filter((reading) => reading?.use === use).length;
  const [hasGiven, hasFamily] = [count('given_name') > 0, count('family_name') > 0];
  const byProgram = count('leave_out') >= FEWEST_BOOKKEEPING;
  return headings.map((heading, index) => {
    const reading = readings[index];
    if (mayHeadNumbers(heading) && mostly(samples[index] ?? [], isLikePhone)) return 'phone';
    if (reading?.mayBePart && hasGiven !== hasFamily) return hasGiven ? 'family_name' : 'given_name';
    if (reading?.use === 'leave_out' && reading.exact && !byProgram) return 'labelled_note';
    return reading?.use;
  });
}

function samplesOf(body: readonly TableRow[]): string[][] {
  const samples: string[][] = [];
  for (const { cells } of body) {
    cells.forEach((cell, index) => {
      const sample = (samples[index] ??= []);
      if (cell && sample.length < SAMPLE_CELLS) sample.push(cell);
    });
  }
  return samples;
}

/** What each column that holds anything is read as: by choice, else by its heading, else by its look. */
export function columnsOf(
  headings: readonly string[],
  body: readonly TableRow[],
  choices: ColumnChoices,
): ImportColumn[] {
  const samples = samplesOf(body);
  const headed = usesByHeading(headings, samples);
  const taken = new Set(headed.filter((use) => use !== undefined));
  const amongKnown = taken.size > 0;
  Object.values(choices).forEach((use) => taken.add(use));
  return samples.flatMap((sample, index) => {
    if (sample[0] === undefined) return [];
    const known = headed[index];
    const use = choices[index] ?? known ?? guessUse(sample, taken, amongKnown);
    taken.add(use);
    const example = sample[0].slice(0, EXAMPLE_CHARS);
    const heading = (headings[index] ?? '').slice(0, EXAMPLE_CHARS);
    return [{ index, heading, example, use, recognised: known !== undefined }];
  });
}
