import { formatDate, type DateStyle } from '@frimas/domain/format/dateTime';
import type { Locale } from '@frimas/domain/locale';
import { EXPORT_LABELS } from '../exportLabels';

/** Formats a date with an initial capital, which French month and weekday names lack. */
export function formatTitleDate(
  date: string,
  locale: Locale,
  style: DateStyle,
): string {
  const text = formatDate(date, locale, style);
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Bounds the height of a heading whose text contains line breaks. */
export function joinLines(text: string): string {
  return text.replace(/[\n\r\u2028\u2029]+/g, ' ');
}

export function formatContinuedTitle(title: string, locale: Locale): string {
  return `${title} (${EXPORT_LABELS.continued[locale]})`;
}
