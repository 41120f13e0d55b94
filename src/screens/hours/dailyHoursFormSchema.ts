import {
  dailyHoursSchema,
  type DailyHours,
} from '@frimas/domain/records/fields';
import { ALL_DAY } from '@frimas/domain/schedule/openingHours';
import { z } from 'zod';

export const DAY_MODES = ['open', 'allDay', 'closed'] as const;
const DEFAULT_HOURS: DailyHours = { opensAt: '10:00', closesAt: '22:00' };

export const dailyHoursFormSchema = dailyHoursSchema
  .extend({
    mode: z.enum(DAY_MODES),
    weekdayIndexes: z
      .array(z.number())
      .refine(indexes => indexes.length > 0, 'hours.sheet.noWeekday'),
  })
  .refine(
    ({ mode, opensAt, closesAt }) => mode !== 'open' || opensAt !== closesAt,
    {
      path: ['closesAt'],
      error: 'hours.sheet.equalTimes',
    },
  );

type HoursFields = Omit<z.input<typeof dailyHoursFormSchema>, 'weekdayIndexes'>;

/** A closed or 24-hour day has no times to edit, so its form proposes `DEFAULT_HOURS`. */
export function getInitialFields(hours: DailyHours | null): HoursFields {
  const hasTimes = hours !== null && hours.opensAt !== hours.closesAt;
  return { mode: 'open', ...(hasTimes ? hours : DEFAULT_HOURS) };
}

export function convertToDailyHours({
  mode,
  opensAt,
  closesAt,
}: HoursFields): DailyHours | null {
  switch (mode) {
    case 'open':
      return { opensAt, closesAt };
    case 'allDay':
      return ALL_DAY;
    case 'closed':
      return null;
  }
}
