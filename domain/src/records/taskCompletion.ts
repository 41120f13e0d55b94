import { z } from 'zod';
import {
  correctionFields,
  idSchema,
  instantSchema,
  optionalLongTextSchema,
  type AppendOnlyServerFields,
} from './fields';

export const taskCompletionSchema = z.object({
  id: idSchema,
  taskId: idSchema,
  note: optionalLongTextSchema,
  doneAt: instantSchema,
  doneBy: idSchema,
  createdAt: instantSchema,
  ...correctionFields,
});

export interface TaskCompletion
  extends z.output<typeof taskCompletionSchema>, AppendOnlyServerFields {}
