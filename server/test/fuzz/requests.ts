import { wavTone } from '@staff-messaging/testbed';
import fc from 'fast-check';
import { fitting, spoilt, type Known, type Schema } from './schemas';
import { oddText } from './values';

export interface Operation {
  tags?: string[];
  parameters?: { in: string; name: string; required?: boolean; schema: Schema }[];
  requestBody?: { content: Record<string, { schema: Schema }> };
}

export interface Route extends Operation {
  method: string;
  path: string;
}

export interface FuzzRequest {
  address: string;
  headers: Record<string, string>;
  body?: Buffer;
}

/** The address that a field such as `bridgeUrl` always gets, so that the server calls nothing generated. */
export type Pin = (name: string) => string;
const NAMES_A_HOST = /(url|uri|host|endpoint)s?$/i;

const DEEP = ['['.repeat(100_000) + ']'.repeat(100_000), `${'{"a":'.repeat(50_000)}1${'}'.repeat(50_000)}`];
const JSON_TYPE = 'application/json';
const FORM_TYPE = 'multipart/form-data; boundary=edge';
// prettier-ignore
const TYPES = [
  JSON_TYPE, `${JSON_TYPE}; charset=utf-16`, FORM_TYPE, 'multipart/form-data', 'multipart/mixed; boundary=edge',
  'text/plain', 'application/x-www-form-urlencoded', ';', '',
];
const FILES = ['Name,Phone\nDana,07700900123', 'BEGIN:VCARD\nFN:Dana', 'PK\x03\x04', '\xff\xd8\xff\xe0', ''];

const formPart = fc
  .tuple(
    fc.constantFrom('file', 'file', 'file', 'other', '__proto__'),
    fc.option(fc.oneof(fc.constant('a.csv'), oddText)),
    fc.oneof(fc.constantFrom('text/csv', 'audio/wav', 'image/jpeg', JSON_TYPE), oddText),
    fc.constantFrom(...FILES.map((file) => Buffer.from(file, 'latin1')), wavTone(1)),
  )
  .map(([field, name, type, bytes]) => {
    const disposition = `form-data; name="${field}"${name === null ? '' : `; filename="${name}"`}`;
    const head = `--edge\r\nContent-Disposition: ${disposition}\r\nContent-Type: ${type}\r\n\r\n`;
    return Buffer.concat([Buffer.from(head), bytes, Buffer.from('\r\n')]);
  });
const form = fc
  .array(formPart, { minLength: 1, maxLength: 2 })
  .map((parts) => ({ type: FORM_TYPE, bytes: Buffer.concat([...parts, Buffer.from('--edge--\r\n')]) }));

type Payload = fc.Arbitrary<{ type: string; bytes?: Buffer }>;

/** Mostly whole; otherwise cut short, wrongly labelled, or something else altogether. */
function damaged(whole: Payload): Payload {
  const other = fc.constantFrom('', 'null', '[]', '1e999', '{"__proto__":{"a":1}}', '\ufeff{}', ...DEEP);
  return fc.oneof(
    { weight: 9, arbitrary: whole },
    fc
      .tuple(whole, fc.nat())
      .map(([{ type, bytes }, at]) => ({ type, bytes: bytes?.subarray(0, at % bytes.length) })),
    fc.tuple(whole, fc.constantFrom(...TYPES)).map(([{ bytes }, type]) => ({ type, bytes })),
    other.map((text) => ({ type: JSON_TYPE, bytes: Buffer.from(text) })),
  );
}

const textOf = (value: unknown) => (typeof value === 'string' ? value : (JSON.stringify(value) ?? ''));
/** Half a surrogate pair goes out as an escape that is not UTF-8. */
const escape = (value: unknown) =>
  textOf(value).replace(/[^\w-]/gu, (one) => (/\p{Cs}/u.test(one) ? '%ED%A0%80' : encodeURIComponent(one)));

export function requestsFor(route: Route, known: Known, pin: Pin): fc.Arbitrary<FuzzRequest> {
  const { method, path, parameters = [] } = route;
  const schema = route.requestBody?.content[JSON_TYPE]?.schema;
  const pinned = (key: string, value: unknown) => (value && NAMES_A_HOST.test(key) ? pin(key) : value);
  const given = fitting(
    {
      type: 'object',
      properties: Object.fromEntries(parameters.map((each) => [each.name, each.schema])),
      required: parameters.filter((each) => each.required).map((each) => each.name),
    },
    // A path's `id` is named by the segment before it.
    (name, of) => known(name === 'id' ? (/([\w-]+)\/\{id\}/.exec(path)?.[1] ?? name) : name, of),
  );
  const values = fc.record({ given, ...(schema && { body: fitting(schema, known) }) });

  return spoilt(values).chain(({ given, body }) => {
    const json = Buffer.from(JSON.stringify(body, pinned) ?? '');
    const nothing = fc.constant({ type: '' });
    const whole: Payload = schema
      ? fc.constant({ type: JSON_TYPE, bytes: json })
      : fc.oneof(nothing, form, form);
    const valuesIn = (place: string) =>
      parameters.flatMap(({ in: where, name }) => {
        const value = pinned(name, (given as Record<string, unknown> | undefined)?.[name]);
        return where === place && value !== undefined ? [value].flat().map((one) => [name, escape(one)]) : [];
      });
    const segments = Object.fromEntries(valuesIn('path'));
    const query = valuesIn('query').map((pair) => pair.join('='));
    const address = `${path.replace(/\{(\w+)\}/g, (_, name) => segments[name] ?? '')}?${query.join('&')}`;
    const headers = Object.fromEntries(valuesIn('header'));
    const payload: Payload = method === 'GET' ? nothing : damaged(whole);
    return payload.map(({ type, bytes }) => ({
      address,
      headers: { ...headers, ...(type && { 'content-type': type }) },
      body: bytes,
    }));
  });
}
