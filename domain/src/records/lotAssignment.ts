import { z } from 'zod';
import {
  dateSchema,
  idSchema,
  instantSchema,
  nameSchema,
  optionalIdSchema,
  shortTextSchema,
  type AppendOnlyServerFields,
} from './fields';

/** Records that a dish's ingredient uses a lot from `createdAt` on. */
export const lotAssignmentSchema = z.object({
  id: idSchema,
  dishId: idSchema,
  ingredientId: idSchema,
  ingredientName: nameSchema,
  supplier: shortTextSchema,
  lotOrOrigin: shortTextSchema,
  receivedOn: dateSchema.nullable().default(null),
  deliveryId: optionalIdSchema,
  /** The dish stops using the ingredient at `createdAt`. The other fields repeat its last lot. */
  isRemoval: z.boolean().default(false),
  assignedBy: idSchema,
  createdAt: instantSchema,
});

export interface LotAssignment
  extends z.output<typeof lotAssignmentSchema>, AppendOnlyServerFields {}
