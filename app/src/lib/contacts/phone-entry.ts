import { foldText } from '@staff-messaging/contract/fold';
import { readPhone } from '@staff-messaging/contract/phones';
import {
  AsYouType,
  getCountryCallingCode,
  isPossiblePhoneNumber,
  isSupportedCountry,
} from 'libphonenumber-js';

/**
 * A phone field's value is one string that `readPhone` can read. "+44 7700…" has a country code that somebody
 * chose, typed or stored. "07700…" has none, so it must be a possible number in the workspace's country.
 */
interface PhoneParts {
  callingCode: string;
  chosen: boolean;
  /** What the text box shows. */
  number: string;
}

const WITH_CODE = /^\+(\d{1,3}) (.*)$/s;
const PLUS_AND_REST = /^[^\d+]*\+\D*(.*)$/s;
const EXIT_CODE = /^\D*(?:00|011)/;
const ONLY_A_NUMBER = /^[\d\s().-]*$/;

const digitsOf = (text: string): string => text.replace(/\D/g, '');

export function phoneParts(value: string, country: string): PhoneParts {
  const [, callingCode, number = ''] = WITH_CODE.exec(value) ?? [];
  if (callingCode) return { callingCode, chosen: true, number };
  const home = isSupportedCountry(country) ? getCountryCallingCode(country) : '';
  return { callingCode: home, chosen: false, number: value };
}

export function isBlankPhone(value: string): boolean {
  return (WITH_CODE.exec(value)?.[2] ?? value).trim() === '';
}

function groupedAfter(callingCode: string, digits: string): string {
  const grouped = new AsYouType().input(`+${callingCode}${digits}`).slice(callingCode.length + 1);
  return digitsOf(grouped) === digits ? grouped.trim() : digits;
}

/** Moves the country code of a stored, pasted or half-typed international number out of the text box. */
export function phoneEntry(text: string): string {
  const rest = PLUS_AND_REST.exec(text)?.[1];
  if (rest === undefined) return text;
  const typing = new AsYouType();
  typing.input(`+${/^\d*/.exec(rest)?.[0]}`);
  const code = typing.getCallingCode();
  if (!code) return `+${rest.replace(/^(\d+)\s+/, '$1')}`;
  const number = rest.slice(code.length).replace(/^[\s).-]*(?:\(0\))?\s*/, '');
  return `+${code} ${ONLY_A_NUMBER.test(number) ? groupedAfter(code, digitsOf(number)) : number}`;
}

export function withCallingCode(value: string, callingCode: string, country: string): string {
  return `+${callingCode} ${phoneParts(value, country).number.replace(/^\+/, '')}`;
}

/** The field's value after its text box changed to `typed`. */
export function withTyped(value: string, typed: string, country: string): string {
  const text = foldText(typed);
  if (PLUS_AND_REST.test(text)) return phoneEntry(text);
  const { callingCode, chosen } = phoneParts(value, country);
  // Beside another country's code, 011 may be one of its area codes.
  const mayExit = text.startsWith('00') || callingCode === phoneParts('', country).callingCode;
  const abroad = mayExit && EXIT_CODE.test(text) ? readPhone(text, country) : null;
  if (abroad?.ok && !abroad.unusual && abroad.extension === null) return phoneEntry(abroad.e164);
  if (!chosen || /^\D*00[1-9]/.test(text)) return text;
  const beside = `+${callingCode} ${text}`;
  const repeatsCode =
    text.startsWith(callingCode) && !isPossiblePhoneNumber(beside) && isPossiblePhoneNumber(`+${text}`);
  return repeatsCode ? phoneEntry(`+${text}`) : beside;
}

/** Regrouping after a change in the middle would throw the caret to the end. */
function isCorrection(before: string, text: string): boolean {
  return Math.abs(before.length - text.length) <= 1 && !text.startsWith(before) && !before.startsWith(text);
}

/** Groups new digits as the country does. Anything else passes through whole, so a paste is never cut short. */
export function phoneMask(
  text: string,
  { callingCode, chosen, number }: PhoneParts,
  country: string,
): (string | RegExp)[] {
  if (text === number || isCorrection(number, text) || !ONLY_A_NUMBER.test(text))
    return text.split('').map(() => /[^]/);
  const digits = digitsOf(text);
  const grouped =
    chosen || !digits.startsWith('0')
      ? groupedAfter(callingCode, digits)
      : new AsYouType(isSupportedCountry(country) ? country : undefined).input(digits);
  const pattern = digitsOf(grouped) === digits ? grouped : digits;
  return pattern.split('').map((character) => (/\d/.test(character) ? /\d/ : character));
}
