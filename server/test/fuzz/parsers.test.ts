import { searchWords } from '@staff-messaging/contract/contact-search';
import { e164 } from '@staff-messaging/contract/common';
import { contactFields, contactFieldsIn } from '@staff-messaging/contract/contacts';
import { readPhone } from '@staff-messaging/contract/phones';
import { fillTemplate, variableCount } from '@staff-messaging/contract/templates';
import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { z } from 'zod';
import { RefusedFile } from '../../src/contacts/files/entry';
import { readEntry } from '../../src/contacts/files/entry-values';
import { readContactFile } from '../../src/contacts/files/read-file';
import { workbookOf } from '../../src/contacts/files/workbook.fixture';
import { readApart } from '../../src/contacts/import/read-apart';
import { readCursor } from '../../src/db/keyset';
import { ApiError } from '../../src/errors';
import { readHeading } from '../../src/mailbox/heading';
import { htmlAsText } from '../../src/mailbox/html-text';
import { withoutQuotedHistory } from '../../src/mailbox/quotes';
import { searchQuery, searchVector } from '../../src/messages/search-words';
import { oddCursor, oddText, runs } from './values';

const SENT = { address: 'help@example.com', displayName: 'Maya', text: 'Hi' };

/** Text made of a format's own tokens, which are given with `¦` between them, and of odd characters. */
function soup(tokens: string) {
  const token = fc.oneof({ weight: 6, arbitrary: fc.constantFrom(...tokens.split('¦')) }, oddText);
  return fc.array(token, { maxLength: 40, size: 'max' }).map((all) => all.join(''));
}
const holds = <Value>(values: fc.Arbitrary<Value>, check: (value: Value) => unknown) =>
  fc.assert(
    fc.asyncProperty(values, async (value) => void (await check(value))),
    runs(200),
  );

/** A file is refused with a cause, or else gives contacts that the form itself would take. */
async function importsCleanly(file: string | Uint8Array) {
  const { entries } = await readContactFile(Buffer.from(file), { columns: {} }).catch((error) => {
    expect(error).toBeInstanceOf(RefusedFile);
    return { entries: [] };
  });
  for (const { contact } of entries.map((entry) => readEntry(entry, 'GB')))
    if (contact.name) expect(contactFieldsIn('GB').parse(contact)).toEqual(contact);
  return entries;
}

const VALUES = 'Dana¦07700 900123¦+44¦ x12¦4.4E+11¦a@example.com¦<¦>¦ ¦,¦;¦"¦\\¦\n¦\r\n';
const workbook = workbookOf({
  People: [
    ['Name', 'Phone'],
    ['Dana', 7_700_900_123],
  ],
});
const XML = '<¦>¦"¦</c>¦<row r="99">¦<c r="ZZ9" t="s"><v>7</v></c>¦<c t="d">¦ s="1"¦&#0;¦&bad;¦<v>1e999</v>';

describe('whatever the input', { timeout: 3_600_000 }, () => {
  test('vCard', () =>
    holds(
      soup(
        `${VALUES}¦\nBEGIN:VCARD\n¦\nEND:VCARD\n¦\nFN:¦\nN:¦\nTEL¦\nTEL:¦\nEMAIL:¦\nCATEGORIES:¦\nORG:¦\nNOTE¦:¦;QUOTED-PRINTABLE¦;CHARSET=¦utf-16¦hex¦=¦=00¦=FF¦\n ¦item1.`,
      ),
      (text) => importsCleanly(`BEGIN:VCARD\n${text}`),
    ));

  test('CSV', () =>
    holds(
      fc.tuple(
        fc.constantFrom('', 'Name,Phone,Email,Tags,Company\n', 'Email;Notes\n'),
        soup(`${VALUES}¦,¦\t¦|¦ ::: ¦=¦Name`),
      ),
      (pieces) => importsCleanly(pieces.join('')),
    ));

  test('a workbook with damaged bytes or damaged XML', () =>
    holds(fc.tuple(fc.nat(), fc.nat(255), soup(XML)), async ([at, byte, xml]) => {
      await importsCleanly(Uint8Array.from(workbook).with(at % workbook.length, byte));
      const parts = unzipSync(workbook);
      const name = Object.keys(parts)[byte % 3]!;
      const text = strFromU8(parts[name]!);
      const cut = at % text.length;
      await importsCleanly(
        zipSync({ ...parts, [name]: strToU8(text.slice(0, cut) + xml + text.slice(cut)) }),
      );
    }));

  test('a workbook with a cell far off any sheet is refused as damaged', async () => {
    const parts = unzipSync(workbook);
    const sheet = strToU8(strFromU8(parts['xl/s0.xml']!).replace('r="B2"', 'r="BBBBBBB2"'));
    const file = Buffer.from(zipSync({ ...parts, 'xl/s0.xml': sheet }));
    await expect(readContactFile(file, { columns: {} })).rejects.toThrow('damaged');
  });

  test('a phone number is refused, or reads back as itself', () =>
    holds(
      fc.array(fc.constantFrom(...'+ 00 0 44 1 55 9 7700 900123 (0) - x # , ٧ tel:'.split(' ')), {
        maxLength: 9,
      }),
      (pieces) => {
        const reading = readPhone(pieces.join(''), 'GB');
        if (reading.ok)
          expect(readPhone(e164.parse(reading.e164), 'US')).toMatchObject({ e164: reading.e164 });
      },
    ));

  test('search words never break out of their quotes', () =>
    holds(soup('a¦田¦ก¦😀¦\u0345¦ ¦ŉ¦＇¦＼¦℀'), (text) => {
      expect(searchVector(text)).toMatch(/^('[^'\\\0\s]+' ?)*$/);
      expect(searchQuery(text) ?? '').toMatch(/^('[^'\\\0\s]+'(:\*)?( & )?)*$/);
      expect(searchWords(text).join('')).not.toMatch(/[\s\0]/);
    }));

  test('a template with no values stays as written', () =>
    holds(soup('{{¦}}¦1¦0¦99999999999999999999¦ '), (body) => {
      expect(fillTemplate(body, [])).toBe(body);
      expect(variableCount(body)).toBeGreaterThanOrEqual(0);
    }));

  test('a cursor that no list gave is refused', () =>
    holds(fc.oneof(oddCursor, oddText), (cursor) =>
      expect(() => readCursor(cursor, z.tuple([z.literal('never')]))).toThrow(ApiError),
    ));

  test('a mail’s headers give what the database can store', () =>
    holds(
      soup(
        `${VALUES}¦\r\nFrom: ¦\r\nFrom: Dana <a@example.com>¦\r\nReply-To: ¦\r\nSubject: ¦\r\nDate: ¦1 Jan 0000¦1 Jan 275760¦\r\nMessage-ID: <a@b>¦\r\nReferences: ¦=?utf-8?q?¦=?x?b?¦=00¦?=¦(¦:`,
      ),
      async (text) => {
        const heading = await readHeading(Buffer.from(text), 'help@example.com');
        if (heading.kind !== 'letter') return;
        expect([heading.subject, heading.from.address, ...heading.messageIds].join()).not.toMatch(
          /\0|\p{Cs}/u,
        );
        expect(Date.parse(heading.sentAt ?? '2026')).not.toBeNaN();
      },
    ));

  test('cutting quoted history keeps the start of a mail', () =>
    holds(soup('Hi¦\n¦\n> ¦On 1 May Maya wrote:¦\nFrom: help@example.com¦__________¦ '), (text) =>
      expect(text).toContain(withoutQuotedHistory(text, SENT)),
    ));
});

// Nothing is timed: at this length a cost that grows with the square takes minutes, and the test gives up.
describe('a long run of one token', () => {
  const RUNS = [' ', '\n', '"', '\\', 'a@', '{{ ', '\u0301\u0316', '\uff9e\u0301', '\u0f71\u200d\u0f72'];
  const readers: Record<string, (text: string) => unknown> = {
    'search words': (text) => [searchVector(text), searchWords(text)],
    'contact fields': (text) =>
      contactFields.safeParse({ name: text, tags: [text], email: text, notes: text }),
    'a template': (text) => fillTemplate(text, []),
    'quoted history': (text) => withoutQuotedHistory(`Hi\n${text}x\n> Hi`, SENT),
    'a vCard': (text) => importsCleanly(`BEGIN:VCARD\nNOTE:${text}\nTEL;${text}`),
  };
  test.each(Object.keys(readers))('does not hold up %s', async (name) => {
    for (const unit of RUNS) expect(await readers[name]!(unit.repeat(600_000 / unit.length))).toBeDefined();
  });

  test('in a line of megabytes is refused as too much', async () => {
    const file = Buffer.from(`BEGIN:VCARD\nTEL;${'a'.repeat(20_000_000)}`);
    const task = { country: 'GB', choices: { columns: {}, encoding: 'utf-8' } } as const;
    await expect(readApart(file, task, async () => {})).rejects.toMatchObject({ code: 'too_large' });
  });

  test('in a mail’s HTML is read to 200 levels, and refused far past that', async () => {
    expect(await htmlAsText(`${'<div>'.repeat(200)}Hello`)).toBe('Hello');
    await expect(htmlAsText('<blockquote>a'.repeat(5000))).rejects.toThrow();
  });
});
