import { formatWithMask } from 'react-native-mask-input';
import { contactFormIn, formOf, seededForm, seedFromSearch, withColleagueEdit } from './contact-form';
import { phoneMask, phoneParts, withCallingCode, withTyped } from './phone-entry';

const dana = { name: 'Dana', phones: ['+15550100'], email: null, company: null, tags: ['VIP'], notes: '' };

/** The field as the screen wires it: each change passes through the mask. */
function enter(chunks, country = 'GB', value = '') {
  for (const chunk of chunks) {
    const parts = phoneParts(value, country);
    const mask = (text) => phoneMask(text, parts, country);
    const shown = formatWithMask({ text: parts.number, mask }).masked;
    value = withTyped(value, formatWithMask({ text: shown + chunk, mask }).masked, country);
  }
  return value;
}
const parse = (typed, country = 'GB') =>
  contactFormIn(country).safeParse({ ...formOf(dana), phones: [{ typed: '' }, { typed }] });

test.each([
  ['07700 900123', 'GB', '+447700900123'],
  ['7700900123', 'GB', '+447700900123'],
  ['+44 (0)7700 900-123', 'US', '+447700900123'],
  ['+15550100', 'GB', '+15550100'],
  ['0033 6 12 34 56 78', 'GB', '+33612345678'],
  ['٠٧٧٠٠٩٠٠١٢٣', 'GB', '+447700900123'],
  ['(212) 555-0100', 'US', '+12125550100'],
  ['8 916 123-45-67', 'RU', '+79161234567'],
  ['+39 06 6988 4857', 'GB', '+390669884857'],
])('%s in %s is stored as %s, whether pasted or typed', (text, country, e164) => {
  for (const chunks of [[text], [...text]])
    expect(parse(enter(chunks, country), country).data?.phones).toEqual([e164]);
});

test.each([
  ['447700900123', '+44 ', '+44 7700 900123'],
  ['0033612345678', '+44 ', '+33 6 12 34 56 78'],
  ['9198765432', '+91 ', '+91 91987 65432'],
])('%s beside the code %s becomes %s', (text, code, value) => {
  for (const chunks of [[text], [...text]]) expect(enter(chunks, 'GB', code)).toBe(value);
});

test('a digit taken from the middle leaves the rest where it is', () => {
  const mask = (text) => phoneMask(text, phoneParts('07700 900555', 'GB'), 'GB');
  expect(formatWithMask({ text: '0700 900555', mask }).masked).toBe('0700 900555');
});

test('a pasted link is read, and the picker changes the country of what was typed', () => {
  expect(parse(enter(['tel:+44-7700-900123'])).data.phones).toEqual(['+447700900123']);
  expect(parse(withCallingCode(enter(['06 12 34 56 78']), '33', 'GB')).data.phones).toEqual(['+33612345678']);
});

test.each([
  ['12345', 'phone_too_short'],
  ['07700 900123 ext. 4', 'phone_has_extension'],
  ['call me', 'not_a_phone'],
])('%s is refused under its own row', (text, message) => {
  expect(parse(enter([text])).error.issues).toMatchObject([{ path: ['phones', 1, 'typed'], message }]);
});

test('a stored contact saves again unchanged', () => {
  const stored = {
    ...dana,
    phones: ['+15550100', '+5215512345678', '+551187654321', '+80012345678', '+9991234567'],
  };
  expect(contactFormIn('GB').parse(formOf(stored))).toEqual(stored);
});

test('what was searched for lands in the field that it looks like', () => {
  const form = (query) => seededForm(seedFromSearch(query, 'GB'));
  expect(form(' Dana Fox ').name).toBe('Dana Fox');
  expect(form('dana@x.example').email).toBe('dana@x.example');
  expect(form('07700 900123').phones).toEqual([{ typed: '+44 7700 900123' }]);
  expect(form('900 1').phones).toEqual([{ typed: '900 1' }]);
});

test('a colleague’s edit is taken in, and what was typed wins where both changed', () => {
  const mine = { ...dana, name: 'Dana F', tags: ['VIP', 'Trade'] };
  const theirs = { ...dana, name: 'Dana Fox', company: 'Interiors', tags: ['Lead'] };
  expect(withColleagueEdit(dana, mine, theirs)).toEqual({
    values: { ...dana, name: 'Dana F', company: 'Interiors', tags: ['Trade', 'Lead'] },
    changed: ['name', 'company', 'tags'],
    clashing: ['name'],
  });
});
