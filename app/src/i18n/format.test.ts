import { i18n } from '.';
import { textDirection } from './direction';
import { errorText, fieldErrorText } from './errors';
import {
  ageText,
  dayText,
  durationText,
  lengthText,
  momentText,
  sizeText,
  timerText,
  timeText,
} from './format';

const noon = new Date(2026, 2, 18, 12).getTime();
const MINUTE = 60_000;
const HOUR = 60 * MINUTE;

afterEach(() => i18n.changeLanguage('en'));

test('ages grow coarser, and a clock running behind still says now', () => {
  const ages = [-MINUTE, 59_000, 2 * MINUTE, 3 * HOUR, 25 * HOUR, 8 * 24 * HOUR, 400 * 24 * HOUR];
  expect(ages.map((age) => ageText(noon - age, noon))).toEqual([
    'now',
    'now',
    '2m',
    '3h',
    '1d',
    expect.stringMatching(/^(Mar 10|10 Mar)$/),
    expect.stringMatching(/Feb.* 2025$/),
  ]);
});

test('days turn at midnight, not after 24 hours', () => {
  expect([11, 13, 48].map((hours) => dayText(noon - hours * HOUR, noon))).toEqual([
    'Today',
    'Yesterday',
    'Monday',
  ]);
});

test('a call’s time names its day unless that is today', () => {
  expect([1, 13].map((hours) => momentText(noon - hours * HOUR, noon))).toEqual([
    timeText(noon - HOUR),
    `Yesterday ${timeText(noon - 13 * HOUR)}`,
  ]);
});

test('timers, durations and sizes', () => {
  expect([24_900, 3_723_000].map(timerText)).toEqual(['0:24', '1:02:03']);
  expect([2400, 2600].map(lengthText)).toEqual(['0:02', '0:03']);
  expect([12_000, 252_000, 5 * MINUTE, 24 * HOUR - 2 * MINUTE].map(durationText)).toEqual([
    '12 s',
    '4 min 12 s',
    '5 min',
    '23 h 58 m',
  ]);
  expect([1, 245_760, 16 * 1_048_576].map(sizeText)).toEqual(['1 KB', '240 KB', '16 MB']);
});

test('wording follows the language, and missing keys fall back to English', async () => {
  await i18n.changeLanguage('de');
  expect(sizeText(1.5 * 1_048_576)).toBe('1,5 MB');
  expect(dayText(noon - 48 * HOUR, noon)).toBe('Montag');
});

test('a text runs the way of its first letter', () => {
  expect(['Hi مرحبا', '12 مرحبا hi', '«שלום»', '👍 123'].map(textDirection)).toEqual([
    'ltr',
    'rtl',
    'rtl',
    'ltr',
  ]);
});

test('an unknown code never shows as a key', () => {
  expect(errorText('constructor')).toBe(errorText('internal'));
  expect(fieldErrorText('something_new')).toBe(fieldErrorText('invalid'));
  expect(fieldErrorText('duplicate_phone')).toBe(errorText('duplicate_phone'));
});
