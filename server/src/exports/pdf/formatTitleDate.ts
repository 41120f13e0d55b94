import { formatDate, type DateStyle } from '@frimas/domain/format/dateTime';
import type { Locale } from '@frimas/domain/locale';

/** Formats a date with an initial capital, which French month and weekday names lack. */
export function formatTitleDate(
  date: string,
  locale: Locale,
  style: DateStyle,
): string {
  const text = formatDate(date, locale, style);
  return text.charAt(0).toUpperCase() + text.slice(1);
}
