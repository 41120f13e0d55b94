import { formatTitleDate } from '@frimas/domain/format/dateTime';
import type { Locale } from '@frimas/domain/locale';
import { getWeekRange, listDates } from '@frimas/domain/time/calendar';

const SAMPLE_WEEK = listDates(getWeekRange('2024-01-01'));

/** Returns the capitalized names, Monday first. */
export function listWeekdayNames(locale: Locale): string[] {
  return SAMPLE_WEEK.map(date => formatTitleDate(date, locale, 'weekday'));
}
