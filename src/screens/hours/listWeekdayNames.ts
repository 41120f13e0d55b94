import { formatDate } from '@frimas/domain/format/dateTime';
import type { Locale } from '@frimas/domain/locale';
import { getWeekRange, listDates } from '@frimas/domain/time/calendar';

const SAMPLE_WEEK = listDates(getWeekRange('2024-01-01'));

/** Returns the capitalized names, Monday first. */
export function listWeekdayNames(locale: Locale): string[] {
  return SAMPLE_WEEK.map(date => {
    const name = formatDate(date, locale, 'weekday');
    return name.charAt(0).toUpperCase() + name.slice(1);
  });
}
