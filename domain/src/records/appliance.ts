import { z } from 'zod';
import {
  MAX_MAINTENANCE_INTERVAL_DAYS,
  MAX_READING_INTERVAL_HOURS,
} from '../limits';
import { isOrderedRange } from '../readings/safeRange';
import {
  dailyHoursSchema,
  idSchema,
  instantSchema,
  nameSchema,
  temperatureSchema,
  type ServerFields,
} from './fields';
import { createPreviousSchedulesSchema } from './previousSchedules';

export const APPLIANCE_TYPES = [
  'fridge',
  'freezer',
  'hot-holding',
  'cooking',
  'other',
] as const;
export type ApplianceType = (typeof APPLIANCE_TYPES)[number];

const applianceScheduleSchema = z.object({
  archived: z.boolean(),
  usageHours: dailyHoursSchema.nullable(),
});
export type ApplianceSchedule = z.output<typeof applianceScheduleSchema>;

export const applianceSchema = z
  .object({
    id: idSchema,
    name: nameSchema,
    type: z.enum(APPLIANCE_TYPES),
    minC: temperatureSchema.nullable(),
    maxC: temperatureSchema.nullable(),
    readingEveryHours: z.int().min(1).max(MAX_READING_INTERVAL_HOURS),
    maintenanceEveryDays: z
      .int()
      .min(1)
      .max(MAX_MAINTENANCE_INTERVAL_DAYS)
      .nullable()
      .default(null),
    /** The appliance's own daily hours; `null` follows the restaurant's. */
    usageHours: dailyHoursSchema.nullable().default(null),
    archived: z.boolean().default(false),
    previousSchedules: createPreviousSchedulesSchema(applianceScheduleSchema),
    createdAt: instantSchema,
    updatedAt: instantSchema,
  })
  .refine(isOrderedRange, {
    path: ['maxC'],
    error: 'maxC must be at least minC',
  });

export interface Appliance
  extends z.output<typeof applianceSchema>, ServerFields {}
