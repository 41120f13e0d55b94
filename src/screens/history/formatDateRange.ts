import { formatDate } from '@frimas/domain/format/dateTime';
import type { Locale } from '@frimas/domain/locale';
import type { DateRange } from '@frimas/domain/time/calendar';

export function formatDateRange(
  { startDate, endDate }: DateRange,
  locale: Locale,
): string {
  const endText = formatDate(endDate, locale);
  if (startDate === endDate) {
    return endText;
  }
  const isSameYear = startDate.slice(0, 4) === endDate.slice(0, 4);
  return `${formatDate(startDate, locale, isSameYear ? 'short' : 'medium')} – ${endText}`;
}
