import { isSupportedCountry, parsePhoneNumberFromString, type PhoneNumber } from 'libphonenumber-js';
import { e164 as e164Shape } from './common';
import { foldText } from './fold';

/** Why typed text is not a number. These are also the codes shown under a phone field. */
export type PhoneFault = 'not_a_phone' | 'phone_too_short' | 'phone_too_long' | 'phone_needs_country';

export type PhoneReading =
  | {
      ok: true;
      e164: string;
      /** It has the shape of a number, but not one that its country is known to use. */
      unusual: boolean;
      /** Digits to dial once connected, which E.164 has no place for. */
      extension: string | null;
    }
  | { ok: false; reason: PhoneFault };

const TYPED_CHARS = 100;
const FEWEST_DIGITS = 7;
const MOST_DIGITS = 15;
const PLAIN_E164 = /^\+\d+$/;
const SCHEME = /^\s*(?:tel|sms|callto)\s*:/;
const EXTENSION = /(?:ext(?:ension|n)?|x|#|доб|poste|ramal|内線|;)[\s.:=]*(\d{1,8})#?\s*$|,,+(\d{1,8})#?\s*$/;
const DIALLED = /^[^\p{L}\d+*#@]*\+?[^\p{L}+*#@]*$/u;
/** The "(0)" of "+44 (0)20", which is not dialled from abroad. */
const OPTIONAL_TRUNK = /^(\D*(?:\+|00)\D*\d{1,3}\D*)\(\s*0\s*\)/;

let lastParsed: { e164: string; number: PhoneNumber | undefined } | undefined;

/** Parsing is most of the cost of saving a contact, whose number is read and then at once indexed. */
function parsedE164(e164: string): PhoneNumber | undefined {
  if (lastParsed?.e164 !== e164) lastParsed = { e164, number: parsePhoneNumberFromString(e164) };
  return lastParsed.number;
}

function accepted(e164: string, parsed: PhoneNumber | undefined, extension: string | null): PhoneReading {
  if (e164Shape.safeParse(e164).success) {
    return {
      ok: true,
      e164,
      extension,
      // Worked out only when asked, since it costs as much as the reading and only a form wants it.
      get unusual(): boolean {
        return !parsed?.isValid();
      },
    };
  }
  if (e164.startsWith('+0')) return { ok: false, reason: 'not_a_phone' };
  return { ok: false, reason: e164.length > MOST_DIGITS ? 'phone_too_long' : 'phone_too_short' };
}

/** It fits its country and reads back as itself, without which saving a contact again would change it. */
function isSettled(parsed: PhoneNumber): boolean {
  return parsed.isPossible() && parsedE164(parsed.number)?.number === parsed.number;
}

function readInternational(digits: string, extension: string | null): PhoneReading {
  const parsed = parsedE164(`+${digits}`);
  if (parsed === undefined || parsed.number === `+${digits}`)
    return accepted(`+${digits}`, parsed, extension);
  // The library drops a trunk prefix typed after the country code, which is not always right.
  return accepted(isSettled(parsed) ? parsed.number : `+${digits}`, parsed, extension);
}

function readNational(digits: string, country: string, extension: string | null): PhoneReading {
  const parsed = isSupportedCountry(country) ? parsePhoneNumberFromString(digits, country) : undefined;
  if (parsed && isSettled(parsed)) return accepted(parsed.number, parsed, extension);
  if (/^00[1-9]/.test(digits)) return readInternational(digits.slice(2), extension);
  if (digits.length > MOST_DIGITS) return { ok: false, reason: 'phone_too_long' };
  return { ok: false, reason: digits.length < FEWEST_DIGITS ? 'phone_too_short' : 'phone_needs_country' };
}

/**
 * Reads a number however it is punctuated, in any script's digits. With a country code it needs only the
 * shape of E.164. Without one it must have a length that `country` uses, so that no number is invented.
 */
export function readPhone(typed: string, country: string): PhoneReading {
  if (typed.length > TYPED_CHARS) return { ok: false, reason: 'phone_too_long' };
  if (PLAIN_E164.test(typed)) return readInternational(typed.slice(1), null);
  const text = foldText(typed).replace(SCHEME, '').replace(OPTIONAL_TRUNK, '$1');
  const suffix = EXTENSION.exec(text);
  const number = text.slice(0, suffix?.index);
  const digits = number.replace(/\D/g, '');
  if (digits === '' || !DIALLED.test(number)) return { ok: false, reason: 'not_a_phone' };
  const extension = suffix?.[1] ?? suffix?.[2] ?? null;
  return number.includes('+')
    ? readInternational(digits, extension)
    : readNational(digits, country, extension);
}

/** Only mobiles that began with 6 to 9 gained Brazil's ninth digit; 9 before a landline's digits is another number. */
const BRAZILIAN_NINTH_DIGIT = /^(\+55\d\d)9([6-9]\d{7})$/;
const MEXICAN_OR_ARGENTINE_MOBILE = /^(?:(\+52)1|(\+54)9)(\d{10})$/;

/** Equal for the forms in which carriers and channels write one number. Compare by it; never dial it. */
export function phoneMatchKey(e164: string): string {
  return e164.replace(BRAZILIAN_NINTH_DIGIT, '$1$2').replace(MEXICAN_OR_ARGENTINE_MOBILE, '$1$2$3');
}

/** A stored number's digits as they are dialled inside its own country. */
export function nationalDigits(e164: string): string {
  return parsedE164(e164)?.formatNational().replace(/\D/g, '') ?? '';
}

/** Grouped as its country writes it. Anything that is not a known number is shown as it is. */
export function displayPhone(e164: string): string {
  const parsed = PLAIN_E164.test(e164) ? parsedE164(e164) : undefined;
  return parsed?.number === e164 ? parsed.formatInternational() : e164;
}
