import { z } from 'zod';
import { idSchema, instantSchema, type ServerFields } from './fields';

/** Separate from the restaurant record, so that a stale settings edit cannot republish a menu. */
export const menuPublicationSchema = z.object({
  /** The restaurant's id. */
  id: idSchema,
  menuPublished: z.boolean(),
  updatedAt: instantSchema,
});

export interface MenuPublication
  extends z.output<typeof menuPublicationSchema>, ServerFields {}
