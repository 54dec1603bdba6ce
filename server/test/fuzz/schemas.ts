import fc from 'fast-check';
import { denseText, oddCursor, oddText, oddTime, oddValue } from './values';

export interface Schema {
  type?: string | string[];
  format?: string;
  pattern?: string;
  enum?: unknown[];
  anyOf?: Schema[];
  oneOf?: Schema[];
  properties?: Record<string, Schema>;
  required?: string[];
  items?: Schema;
  minItems?: number;
  minLength?: number;
  maxLength?: number;
  minimum?: number;
  maximum?: number;
}

/** Real values for a field, by its name. */
export type Known = (name: string, schema: Schema) => unknown[];

const mostly = <Value>(usual: fc.Arbitrary<Value>, ...rare: fc.Arbitrary<Value>[]) =>
  fc.oneof({ weight: 4 * rare.length, arbitrary: usual }, ...rare);

function textOf({ format, pattern, maxLength = 300 }: Schema, name: string): fc.Arbitrary<string> {
  if (name === 'cursor') return oddCursor;
  if (format === 'date-time') return fc.oneof(fc.constant('2026-01-01T00:00:00Z'), oddTime);
  if (pattern) return fc.stringMatching(new RegExp(pattern, 'u'));
  const longest = fc.constantFrom(denseText(maxLength), '\ufdfa'.repeat(maxLength));
  return mostly(fc.stringMatching(/^[a-z]{8,12}$/), oddText, longest);
}

/** Values that the schema allows, or very nearly. */
export function fitting(schema: Schema, known: Known, name = ''): fc.Arbitrary<unknown> {
  const choices = schema.anyOf ?? schema.oneOf;
  if (choices) return fc.oneof(...choices.map((choice) => fitting(choice, known, name)));
  if (schema.enum) return fc.constantFrom(...schema.enum);
  const [type] = [schema.type].flat();
  if (type === 'object') {
    const fields = Object.entries(schema.properties ?? {}).map(([key, of]) => [key, fitting(of, known, key)]);
    return fc.record(Object.fromEntries(fields), {
      requiredKeys: schema.required ?? [],
      noNullPrototype: true,
    });
  }
  if (type === 'array')
    return fc.array(fitting(schema.items ?? {}, known, name), { minLength: schema.minItems, maxLength: 3 });
  if (type === 'null') return fc.constant(null);
  if (type === 'boolean') return fc.boolean();
  const real = known(name, schema);
  if (real.length > 0) return fc.constantFrom(...real);
  if (type === 'string') return textOf(schema, name);
  const [min, max] = [schema.minimum ?? 0, schema.maximum ?? 2 ** 31];
  return mostly(fc.integer({ min: 1, max: 3 }), fc.constantFrom(min, max));
}

type Holder = Record<string, unknown>;

function placesIn(value: unknown): [Holder, string][] {
  if (typeof value !== 'object' || !value) return [];
  return Object.entries(value).flatMap(([key, inner]) => [[value as Holder, key], ...placesIn(inner)]);
}

/** Every second value has one of its fields, at any depth, swapped for something odd. */
export function spoilt<Value>(values: fc.Arbitrary<Value>): fc.Arbitrary<Value> {
  return fc.tuple(values, fc.boolean(), fc.nat(), oddValue).map(([value, spoil, at, odd]) => {
    const copy = structuredClone(value);
    const places = placesIn(copy);
    const [holder, key] = places[at % places.length] ?? [];
    if (spoil && holder && key) holder[key] = odd;
    return copy;
  });
}
