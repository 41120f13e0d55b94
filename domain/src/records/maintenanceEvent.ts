import { z } from 'zod';
import {
  correctionFields,
  dateSchema,
  idSchema,
  instantSchema,
  longTextSchema,
  type AppendOnlyServerFields,
} from './fields';

export const MAINTENANCE_KINDS = [
  'scheduled',
  'done',
  'outOfService',
  'inService',
] as const;
export type MaintenanceKind = (typeof MAINTENANCE_KINDS)[number];

export const maintenanceEventSchema = z.object({
  id: idSchema,
  applianceId: idSchema,
  kind: z.enum(MAINTENANCE_KINDS),
  date: dateSchema,
  description: longTextSchema,
  doneBy: idSchema.nullable(),
  createdAt: instantSchema,
  ...correctionFields,
});

export interface MaintenanceEvent
  extends z.output<typeof maintenanceEventSchema>, AppendOnlyServerFields {}
