import { isAutomaticGroup } from './entry';

/** A spreadsheet runs a cell that starts like this. Apostrophes count too, so that guarding can be undone. */
const LIKE_A_FORMULA = /^'*[=+\-@\uff1d\uff0b\uff0d\uff20]/;
/** How people stop a spreadsheet from dropping a number's leading zero. */
const NUMBER_AS_TEXT = /^="([\d\s+().-]*)"$/;

export function guardCell(text: string): string {
  return LIKE_A_FORMULA.test(text) ? `'${text}` : text;
}

export function unguardCell(cell: string): string {
  if (cell.startsWith("'") && LIKE_A_FORMULA.test(cell)) return cell.slice(1);
  return cell.replace(NUMBER_AS_TEXT, '$1');
}

/** Google's separator between several values in one cell. */
export const VALUE_SEPARATOR = ':::';

const TAG = /\s*(?:"((?:[^"]|"")*)"\s*|(.*?))(?::::|[,;|\n]|$)/gy;
const NEEDS_QUOTES = /[,;|":*]/;

export function writeTags(tags: readonly string[]): string {
  return tags.map((tag) => (NEEDS_QUOTES.test(tag) ? `"${tag.replaceAll('"', '""')}"` : tag)).join('; ');
}

export function readTags(cell: string): string[] {
  const separated = cell.includes(` ${VALUE_SEPARATOR} `) && !cell.includes('"');
  const pieces = separated
    ? cell.split(VALUE_SEPARATOR).map((bare) => ({ quoted: undefined, bare }))
    : Array.from(cell.matchAll(TAG), ([, quoted, bare = '']) => ({ quoted, bare }));
  return pieces.flatMap(({ quoted, bare }) => {
    if (quoted !== undefined) return [quoted.replaceAll('""', '"')];
    // Google marks its own groups, such as "* starred", with a star.
    return isAutomaticGroup(bare.trim()) ? [] : [bare.trim().replace(/^\* /, '')];
  });
}
