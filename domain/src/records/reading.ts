import { z } from 'zod';
import { isOrderedRange } from '../readings/safeRange';
import {
  correctionFields,
  idSchema,
  instantSchema,
  optionalIdSchema,
  optionalLongTextSchema,
  temperatureSchema,
  type AppendOnlyServerFields,
} from './fields';

const CORRECTIVE_ACTIONS = [
  'doorClosed',
  'thermostatAdjusted',
  'foodMoved',
  'foodDiscarded',
  'technicianCalled',
  'reheated',
  'cookedLonger',
  'other',
] as const;
export type CorrectiveAction = (typeof CORRECTIVE_ACTIONS)[number];

export const readingSchema = z
  .object({
    id: idSchema,
    applianceId: idSchema,
    valueC: temperatureSchema,
    /** The appliance's limits when the reading was taken. */
    minC: temperatureSchema.nullable(),
    maxC: temperatureSchema.nullable(),
    source: z.enum(['manual', 'photo']),
    mediaId: optionalIdSchema,
    photoProposedC: temperatureSchema.nullable().default(null),
    correctiveAction: z.enum(CORRECTIVE_ACTIONS).nullable().default(null),
    correctiveActionText: optionalLongTextSchema,
    note: optionalLongTextSchema,
    takenAt: instantSchema,
    takenBy: idSchema,
    createdAt: instantSchema,
    ...correctionFields,
  })
  .refine(isOrderedRange, {
    path: ['maxC'],
    error: 'maxC must be at least minC',
  });

export interface Reading
  extends z.output<typeof readingSchema>, AppendOnlyServerFields {
  inRange: boolean;
}
