import {
  dailyHoursSchema,
  type DailyHours,
} from '@frimas/domain/records/fields';
import type { OpeningHours } from '@frimas/domain/records/restaurant';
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

export type DailyHoursFields = z.input<typeof dailyHoursFormSchema>;

function isPartialDay(hours: DailyHours | null): hours is DailyHours {
  return hours !== null && hours.opensAt !== hours.closesAt;
}

/** Returns the times to propose: those of the first day that is neither closed nor open 24 hours. */
function getUsualHours(weeklyHours: OpeningHours): DailyHours {
  return weeklyHours.find(isPartialDay) ?? DEFAULT_HOURS;
}

export function getWeekFields(weeklyHours: OpeningHours): DailyHoursFields {
  return {
    mode: 'open',
    ...getUsualHours(weeklyHours),
    weekdayIndexes: [...weeklyHours.keys()],
  };
}

export function getWeekdayFields(
  weeklyHours: OpeningHours,
  weekdayIndex: number,
): DailyHoursFields {
  const hours = weeklyHours[weekdayIndex] ?? null;
  const weekdayIndexes = [weekdayIndex];
  if (isPartialDay(hours)) {
    return { mode: 'open', ...hours, weekdayIndexes };
  }
  return {
    mode: hours === null ? 'closed' : 'allDay',
    ...getUsualHours(weeklyHours),
    weekdayIndexes,
  };
}

export function convertToDailyHours({
  mode,
  opensAt,
  closesAt,
}: DailyHoursFields): DailyHours | null {
  switch (mode) {
    case 'open':
      return { opensAt, closesAt };
    case 'allDay':
      return ALL_DAY;
    case 'closed':
      return null;
  }
}
