import { formatDateTime } from '@frimas/domain/format/dateTime';
import { useLocale } from '../../i18n/useLocale';
import { useTimezone } from '../../store/useTimezone';

/** Returns a function that formats an ISO 8601 instant in the restaurant's time zone. */
export function useInstantFormatter(): (instant: string) => string {
  const locale = useLocale();
  const timezone = useTimezone();
  return instant =>
    formatDateTime(Date.parse(instant), timezone, locale, 'short');
}
