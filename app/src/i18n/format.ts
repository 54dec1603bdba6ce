import dayjs from 'dayjs';
import { i18n } from '.';

/** An ISO time, or milliseconds since 1970. */
type Moment = string | number;

const deviceLocale = new Intl.DateTimeFormat().resolvedOptions().locale;

/** English on a British phone gets British dates and a 24-hour clock. */
function withDeviceRegion(language: string): string {
  return deviceLocale.startsWith(`${language}-`) ? deviceLocale : language;
}

/** Making an Intl formatter is slow on a phone, so each is made once for a language. */
function perLanguage<Formatter>(make: (language: string) => Formatter): () => Formatter {
  const made = new Map<string, Formatter>();
  return (): Formatter => {
    const formatter = made.get(i18n.language) ?? make(withDeviceRegion(i18n.language));
    made.set(i18n.language, formatter);
    return formatter;
  };
}

function dates(options: Intl.DateTimeFormatOptions): (moment: Moment) => string {
  const formatter = perLanguage((language) => new Intl.DateTimeFormat(language, options));
  return (moment: Moment): string => formatter().format(new Date(moment));
}

function numbers(options: Intl.NumberFormatOptions): (value: number) => string {
  const formatter = perLanguage((language) => new Intl.NumberFormat(language, options));
  return (value: number): string => formatter().format(value);
}

export const numberText = numbers({ maximumFractionDigits: 1 });
// So that a count in a sentence has the same digits as a number beside it.
i18n.services.formatter?.add('number', numberText);
/** Takes a fraction: 0.64 gives "64%". */
export const percentText = numbers({ style: 'percent' });
const twoDigits = numbers({ minimumIntegerDigits: 2 });

export const timeText = dates({ hour: 'numeric', minute: '2-digit' });
const weekday = dates({ weekday: 'long' });
const dayAndMonth = dates({ day: 'numeric', month: 'short' });
const fullDate = dates({ day: 'numeric', month: 'short', year: 'numeric' });

/** "18 Dec", with the year unless it is this one. */
export function dateText(moment: Moment, now: number = Date.now()): string {
  return dayjs(moment).isSame(now, 'year') ? dayAndMonth(moment) : fullDate(moment);
}

/** "Today", "Yesterday", a weekday within the last week, and otherwise the date. */
export function dayText(moment: Moment, now: number = Date.now()): string {
  const days = dayjs(now).startOf('day').diff(dayjs(moment).startOf('day'), 'day');
  if (days === 0) return i18n.t('common.time.today');
  if (days === 1) return i18n.t('common.time.yesterday');
  return days > 1 && days < 7 ? weekday(moment) : dateText(moment, now);
}

/** "14:05" today, and otherwise with its day: "Yesterday 14:05". */
export function momentText(moment: Moment, now: number = Date.now()): string {
  return dayjs(moment).isSame(now, 'day') ? timeText(moment) : `${dayText(moment, now)} ${timeText(moment)}`;
}

/** A list row's time: "now", "2m", "3h", "1d", and the date after a week. */
export function ageText(moment: Moment, now: number = Date.now()): string {
  const minutes = dayjs(now).diff(moment, 'minute');
  const hours = Math.floor(minutes / 60);
  const days = Math.floor(hours / 24);
  if (minutes < 1) return i18n.t('common.time.now');
  if (hours < 1) return i18n.t('common.time.minutesAgo', { minutes });
  if (days < 1) return i18n.t('common.time.hoursAgo', { hours });
  return days < 7 ? i18n.t('common.time.daysAgo', { days }) : dateText(moment, now);
}

function split(ms: number): { hours: number; minutes: number; seconds: number } {
  const total = Math.floor(Math.max(0, ms) / 1000);
  return { hours: Math.floor(total / 3600), minutes: Math.floor(total / 60) % 60, seconds: total % 60 };
}

/** A running timer: "0:24" or "1:02:03". */
export function timerText(ms: number): string {
  const { hours, minutes, seconds } = split(ms);
  const lead = hours > 0 ? `${numberText(hours)}:${twoDigits(minutes)}` : numberText(minutes);
  return `${lead}:${twoDigits(seconds)}`;
}

/** How long a recording is, to the nearest second. */
export function lengthText(ms: number): string {
  return timerText(Math.round(ms / 1000) * 1000);
}

/** A length of time in words: "12 s", "4 min 12 s" or "23 h 58 m". */
export function durationText(ms: number): string {
  const parts = split(ms);
  if (parts.hours > 0) return i18n.t('common.time.hoursMinutes', parts);
  if (parts.minutes === 0) return i18n.t('common.time.seconds', parts);
  return i18n.t(parts.seconds === 0 ? 'common.time.minutes' : 'common.time.minutesSeconds', parts);
}

export function sizeText(bytes: number): string {
  const kilobytes = Math.ceil(bytes / 1024);
  return kilobytes < 1024
    ? i18n.t('common.size.kilobytes', { size: numberText(kilobytes) })
    : i18n.t('common.size.megabytes', { size: numberText(kilobytes / 1024) });
}
