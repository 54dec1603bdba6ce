import { AS_ISO } from './query';

// Pieces of SQL that write JSON as text. `json_build_object` looks up the type of every value in every row,
// which makes a page take twice as long. Each takes SQL of our own, never anything that a user typed.

/** A uuid or an enum: a string that needs no escaping. */
export const token = (column: string): string => `coalesce('"' || ${column} || '"', 'null')`;
export const time = (column: string): string => token(`to_char(${column} ${AS_ISO})`);
export const number = (column: string): string => `coalesce(${column}::text, 'null')`;
/** Any other value, people's text included. */
export const escaped = (column: string): string => `coalesce(to_json(${column})::text, 'null')`;

export function object<Shape>(fields: Record<keyof Shape, string>): string {
  const members = Object.entries(fields).map(([key, value], n) => `'${n ? ',' : '{'}"${key}":', ${value}`);
  return `concat(${members.join(', ')}, '}')`;
}

/** For the object of a row that a left join may not have found. */
export const ifFound = (id: string, json: string): string =>
  `case when ${id} is null then 'null' else ${json} end`;
