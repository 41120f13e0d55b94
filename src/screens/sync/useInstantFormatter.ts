import { formatDateTime } from '@frimas/domain/format/dateTime';
import { DEFAULT_TIMEZONE } from '@frimas/domain/records/restaurant';
import { useLocale } from '../../i18n/useLocale';
import { useGetRestaurantQuery } from '../../store/recordsApi';

/** Returns a function that formats an ISO 8601 instant in the restaurant's time zone. */
export function useInstantFormatter(): (instant: string) => string {
  const locale = useLocale();
  const timezone = useGetRestaurantQuery().data?.timezone ?? DEFAULT_TIMEZONE;
  return instant =>
    formatDateTime(Date.parse(instant), timezone, locale, 'short');
}
