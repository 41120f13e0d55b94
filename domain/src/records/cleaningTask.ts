import { z } from 'zod';
import {
  idSchema,
  instantSchema,
  nameSchema,
  shortTextSchema,
  type ServerFields,
} from './fields';

export const TASK_FREQUENCIES = ['daily', 'weekly', 'monthly'] as const;
export type TaskFrequency = (typeof TASK_FREQUENCIES)[number];

export const cleaningTaskSchema = z.object({
  id: idSchema,
  name: nameSchema,
  area: shortTextSchema,
  frequency: z.enum(TASK_FREQUENCIES),
  active: z.boolean(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});

export interface CleaningTask
  extends z.output<typeof cleaningTaskSchema>, ServerFields {}
