import fc from 'fast-check';
import { expect, test } from 'vitest';
import { foldText } from './fold';

test.each([
  ['Éric Łukasz Søren Đặng', 'eric lukasz soren dang'],
  ['Straße STRAẞE', 'strasse strasse'],
  ['İSTANBUL Işık', 'istanbul isik'],
  ['ΟΔΥΣΣΕΥΣ', 'Οδυσσεύς'],
  ['Ёлкин', 'елкин'],
  ['مُحَمَّـــد', 'محمد'],
  ['أحمد علی', 'احمد علي'],
  ['שָׁלוֹם', 'שלום'],
  ['O’Brien O´Neil Oʻahu', "o'brien o'neil o'ahu"],
  ['٠١٢ ۳۴۵ ६७ ๘ ９', '012 345 67 8 9'],
  ['ﾔﾏﾀﾞ ヤマダ', 'やまだ やまだ'],
  ['\u202aDana\u00ad\u202c', 'dana'],
])('%s is the same as %s', (written, typed) => {
  expect(foldText(written)).toBe(foldText(typed));
});

test.each([
  ['कमल', 'कमाल'],
  ['किरण', 'करण'],
  ['ป่า', 'ปา'],
  ['น้ำ', 'นา'],
  ['かき', 'がき'],
  ['ハン', 'パン'],
  ['김', '기'],
  ['мой', 'мои'],
])('%s and %s stay different words', (first, second) => {
  expect(foldText(first)).not.toContain(foldText(second));
});

test('composed and decomposed text fold alike, and folding twice changes nothing', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', maxLength: 12 }), (text) => {
      expect(foldText(text.normalize('NFD'))).toBe(foldText(text.normalize('NFC')));
      expect(foldText(foldText(text))).toBe(foldText(text));
    }),
    { seed: 5, numRuns: 3000 },
  );
});
