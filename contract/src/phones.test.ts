import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { displayPhone, phoneMatchKey, readPhone } from './phones';

describe('readPhone', () => {
  it.each([
    ['07700 900123', 'GB', '+447700900123'],
    ['7700900123', 'GB', '+447700900123'],
    ['447700900123', 'GB', '+447700900123'],
    ['+44 (0)7700 900-123', 'US', '+447700900123'],
    ['+44 07700 900123', 'US', '+447700900123'],
    ['(+44) 7700.900.123', 'US', '+447700900123'],
    ['0044 7700 900123', 'US', '+447700900123'],
    ['011 44 7700 900123', 'US', '+447700900123'],
    ['\u202a+44 7700 900123\u202c', 'GB', '+447700900123'],
    ['٠٧٧٠٠ ٩٠٠١٢٣', 'GB', '+447700900123'],
    ['＋４４ ７７００ ９００１２３', 'JP', '+447700900123'],
    ['tel:+1-555-0100', 'GB', '+15550100'],
    ['+39 06 1234 5678', 'GB', '+390612345678'],
    ['8 (912) 345-67-89', 'RU', '+79123456789'],
    ['+5215512345678', 'GB', '+5215512345678'],
    ['+999 1234567', 'GB', '+9991234567'],
  ])('reads %s in %s as %s', (typed, country, e164) => {
    expect(readPhone(typed, country)).toMatchObject({ ok: true, e164, extension: null });
  });

  it.each([
    ['', 'not_a_phone'],
    ['call Ann 07700 900123', 'not_a_phone'],
    ['4,47701E+11', 'not_a_phone'],
    ['+0 7700 900123', 'not_a_phone'],
    ['+44 123', 'phone_too_short'],
    ['+44 7700 900123 4567', 'phone_too_long'],
    ['1 202 555 0104', 'phone_needs_country'],
  ])('refuses "%s" as %s', (typed, reason) => {
    expect(readPhone(typed, 'GB')).toEqual({ ok: false, reason });
  });

  it('keeps an extension apart from the number', () => {
    for (const typed of ['020 7946 0100 ext. 12', '020 7946 0100 x12', 'tel:+442079460100;ext=12']) {
      expect(readPhone(typed, 'GB')).toEqual({
        ok: true,
        e164: '+442079460100',
        unusual: false,
        extension: '12',
      });
    }
  });

  it('hints at a number that its country is not known to use', () => {
    expect(readPhone('+15550100', 'US')).toMatchObject({ ok: true, unusual: true });
  });

  it('reads a stored number, plain or as displayed, back as itself', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^\+[1-9]\d{6,14}$/), (typed) => {
        const stored = readPhone(typed, 'GB');
        fc.pre(stored.ok);
        expect(readPhone(stored.e164, 'US')).toMatchObject({ e164: stored.e164 });
        expect(readPhone(displayPhone(stored.e164), 'US')).toMatchObject({ e164: stored.e164 });
      }),
      { seed: 5, numRuns: 2000 },
    );
  });
});

describe('phoneMatchKey', () => {
  it.each([
    ['+5511987654321', '+551187654321'],
    ['+5215512345678', '+525512345678'],
    ['+5491123456789', '+541123456789'],
  ])('takes %s and %s for one number', (first, second) => {
    expect(phoneMatchKey(first)).toBe(phoneMatchKey(second));
  });

  it('tells a Brazilian landline from the mobile with a 9 before its digits', () => {
    expect(phoneMatchKey('+551133334444')).not.toBe(phoneMatchKey('+5511933334444'));
  });
});
