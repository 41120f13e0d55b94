import { formatTimeOfDay } from '@frimas/domain/format/dateTime';
import type { Locale } from '@frimas/domain/locale';
import type { DailyHours } from '@frimas/domain/records/fields';
import type { TFunction } from 'i18next';

const MIDNIGHT = '00:00';

/** `null` is a closed day. */
export function describeDailyHours(
  hours: DailyHours | null,
  locale: Locale,
  t: TFunction,
): string {
  if (hours === null) {
    return t('hours.modes.closed');
  }
  const opensAt = formatTimeOfDay(hours.opensAt, locale);
  const closesAt = formatTimeOfDay(hours.closesAt, locale);
  if (hours.closesAt === MIDNIGHT) {
    return hours.opensAt === MIDNIGHT
      ? t('hours.openAllDay')
      : t('hours.rangeToMidnight', { opensAt });
  }
  return hours.closesAt <= hours.opensAt
    ? t('hours.rangeToNextDay', { opensAt, closesAt })
    : t('hours.range', { opensAt, closesAt });
}
