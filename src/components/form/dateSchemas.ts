import { formatDate } from '@frimas/domain/format/dateTime';
import type { Locale } from '@frimas/domain/locale';
import { dateSchema } from '@frimas/domain/records/fields';
import type { DateFieldProps } from '../DateField';

/** Enforces a picker's limits, which can move while the form is open. */
export function createLimitedDateSchema(
  {
    minimumDate,
    maximumDate,
  }: Pick<DateFieldProps, 'minimumDate' | 'maximumDate'>,
  locale: Locale,
): typeof dateSchema {
  return dateSchema.superRefine((date, context) => {
    if (minimumDate && date < minimumDate) {
      context.addIssue({
        code: 'custom',
        message: 'validation.minDate',
        params: { date: formatDate(minimumDate, locale, 'long') },
      });
    }
    if (maximumDate && date > maximumDate) {
      context.addIssue({
        code: 'custom',
        message: 'validation.maxDate',
        params: { date: formatDate(maximumDate, locale, 'long') },
      });
    }
  });
}
