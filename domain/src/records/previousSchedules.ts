import { z } from 'zod';
import { MAX_PREVIOUS_SCHEDULE_COUNT } from '../limits';
import { instantSchema } from './fields';

export interface PreviousSchedule<Schedule> {
  endedAt: string;
  schedule: Schedule;
}

type PreviousSchedulesSchema<Schedule> = z.ZodDefault<
  z.ZodType<PreviousSchedule<Schedule>[], PreviousSchedule<Schedule>[]>
>;

/** A record's earlier schedules, oldest first, so that an edit never changes what was expected on a past day. */
export function createPreviousSchedulesSchema<Schedule>(
  scheduleSchema: z.ZodType<Schedule, Schedule>,
): PreviousSchedulesSchema<Schedule> {
  return z
    .array(z.object({ endedAt: instantSchema, schedule: scheduleSchema }))
    .max(MAX_PREVIOUS_SCHEDULE_COUNT)
    .refine(
      entries =>
        entries.every(
          ({ endedAt }, index) =>
            endedAt >= (entries[index - 1]?.endedAt ?? ''),
        ),
      'entries must be in ascending endedAt order',
    )
    .default([]);
}
