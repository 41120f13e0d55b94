import { LANGUAGE_TAGS, type Locale } from '../locale';
import { getLocalDate, getLocalTime } from '../time/zonedTime';

const DATE_STYLES = {
  /** lundi 1er mars 2027 */
  full: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  /** lundi 1er mars */
  weekdayAndDay: { weekday: 'long', day: 'numeric', month: 'long' },
  /** 8 janvier 2027 */
  long: { day: 'numeric', month: 'long', year: 'numeric' },
  /** 8 janv. 2027 */
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  /** 8 janv. */
  short: { day: 'numeric', month: 'short' },
  /** janvier 2027 */
  month: { month: 'long', year: 'numeric' },
  /** lundi */
  weekday: { weekday: 'long' },
  /** L */
  weekdayInitial: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

// Constructing a formatter costs far more than using one.
const formatterCache = new Map<string, Intl.DateTimeFormat>();

function getDateFormatter(
  locale: Locale,
  style: DateStyle,
): Intl.DateTimeFormat {
  const cacheKey = `${locale} ${style}`;
  let formatter = formatterCache.get(cacheKey);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat(LANGUAGE_TAGS[locale], {
      ...DATE_STYLES[style],
      timeZone: 'UTC',
    });
    formatterCache.set(cacheKey, formatter);
  }
  return formatter;
}

/** Formats a `YYYY-MM-DD` date. */
export function formatDate(
  date: string,
  locale: Locale,
  style: DateStyle = 'medium',
): string {
  const text = getDateFormatter(locale, style).format(Date.parse(date));
  // French writes the first day of a month as an ordinal, which Intl does not.
  return locale === 'fr' ? text.replace(/\b1(?=\s)/, '1er') : text;
}

/** Formats a date with an initial capital, which French month and weekday names lack. */
export function formatTitleDate(
  date: string,
  locale: Locale,
  style: DateStyle,
): string {
  const text = formatDate(date, locale, style);
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Formats `HH:mm` as `14 h 30` or `2:30 p.m.` */
export function formatTimeOfDay(timeOfDay: string, locale: Locale): string {
  const hour = Number(timeOfDay.slice(0, 2));
  const minutes = timeOfDay.slice(3);
  if (locale === 'fr') {
    return `${hour}\u00a0h\u00a0${minutes}`;
  }
  return `${hour % 12 || 12}:${minutes}\u00a0${hour < 12 ? 'a.m.' : 'p.m.'}`;
}

export function formatTime(
  timeMs: number,
  timezone: string,
  locale: Locale,
): string {
  return formatTimeOfDay(getLocalTime(timeMs, timezone), locale);
}

export function formatDateTime(
  timeMs: number,
  timezone: string,
  locale: Locale,
  style: DateStyle = 'medium',
): string {
  return `${formatDate(getLocalDate(timeMs, timezone), locale, style)}, ${formatTime(timeMs, timezone, locale)}`;
}
