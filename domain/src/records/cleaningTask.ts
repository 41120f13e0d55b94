import { z } from 'zod';
import {
  idSchema,
  instantSchema,
  nameSchema,
  shortTextSchema,
  type ServerFields,
} from './fields';
import { createPreviousSchedulesSchema } from './previousSchedules';

export const TASK_FREQUENCIES = ['daily', 'weekly', 'monthly'] as const;
export type TaskFrequency = (typeof TASK_FREQUENCIES)[number];

const taskScheduleSchema = z.object({
  frequency: z.enum(TASK_FREQUENCIES),
  active: z.boolean(),
});
export type TaskSchedule = z.output<typeof taskScheduleSchema>;

export const cleaningTaskSchema = z.object({
  id: idSchema,
  name: nameSchema,
  area: shortTextSchema,
  ...taskScheduleSchema.shape,
  previousSchedules: createPreviousSchedulesSchema(taskScheduleSchema),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});

export interface CleaningTask
  extends z.output<typeof cleaningTaskSchema>, ServerFields {}
