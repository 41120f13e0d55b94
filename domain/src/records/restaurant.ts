import { z } from 'zod';
import {
  MAX_CLOSED_DATE_COUNT,
  MAX_PERMIT_NUMBER_LENGTH,
  MAX_PREVIOUS_OPENING_HOURS_COUNT,
} from '../limits';
import { isTimezoneName } from '../time/timezones';
import {
  createTextSchema,
  dailyHoursSchema,
  dateSchema,
  idSchema,
  instantSchema,
  nameSchema,
  timeOfDaySchema,
  type ServerFields,
} from './fields';

export const DEFAULT_TIMEZONE = 'America/Toronto';

export const permitNumberSchema = createTextSchema(
  MAX_PERMIT_NUMBER_LENGTH,
).min(1);

export const timezoneSchema = nameSchema.refine(
  isTimezoneName,
  'timezone must be an IANA time zone name',
);

/** Seven entries, Monday first; `null` is a closed weekday. */
const openingHoursSchema = z.array(dailyHoursSchema.nullable()).length(7);
export type OpeningHours = z.output<typeof openingHoursSchema>;

export const restaurantSchema = z.object({
  id: idSchema,
  name: nameSchema,
  permitNumber: permitNumberSchema,
  timezone: timezoneSchema,
  /** `null` is always open. */
  openingHours: openingHoursSchema.nullable().default(null),
  /** Earlier hours by ascending `endDate` (inclusive), so that new hours never rewrite which past days were closed. */
  previousOpeningHours: z
    .array(
      z.object({
        endDate: dateSchema,
        openingHours: openingHoursSchema.nullable(),
      }),
    )
    .max(MAX_PREVIOUS_OPENING_HOURS_COUNT)
    .default([]),
  closedDates: z.array(dateSchema).max(MAX_CLOSED_DATE_COUNT).default([]),
  /** `null` is an hour before closing, or 20:00 without opening hours. */
  taskReminderTime: timeOfDaySchema.nullable().default(null),
  maintenanceReminderTime: timeOfDaySchema.default('09:00'),
  isAlertEmailEnabled: z.boolean().default(true),
  isOverdueEmailEnabled: z.boolean().default(true),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});

export interface Restaurant
  extends z.output<typeof restaurantSchema>, ServerFields {
  menuSlug: string;
  menuUrl: string;
  /** Sent to owners only. A staff device stores `null`. */
  inviteCode?: string | null;
}
