import { formatDate, formatTime } from '@frimas/domain/format/dateTime';
import { getDayDifference } from '@frimas/domain/time/calendar';
import { getLocalDate } from '@frimas/domain/time/zonedTime';
import { useTranslation } from 'react-i18next';
import { useLocale } from './useLocale';

const ADJACENT_DAY_KEYS = ['yesterday', 'today', 'tomorrow'] as const;

/** Returns a function that formats an instant relative to `currentDate`, such as `yesterday at 2:30 p.m.` */
export function useRelativeTimeFormatter(
  currentDate: string,
  timezone: string,
): (timeMs: number) => string {
  const { t } = useTranslation();
  const locale = useLocale();
  return timeMs => {
    const date = getLocalDate(timeMs, timezone);
    const time = formatTime(timeMs, timezone, locale);
    const dayKey = ADJACENT_DAY_KEYS[getDayDifference(currentDate, date) + 1];
    return dayKey
      ? t(`today.time.${dayKey}`, { time })
      : t('today.time.otherDate', {
          time,
          date: formatDate(date, locale, 'short'),
        });
  };
}
