import { z } from 'zod';
import { idSchema, temperatureSchema } from '../records/fields';

/** The `id` field and the response of `POST /media`, and the parameters of `GET /media/{id}`. */
export const mediaKeySchema = z.object({ id: idSchema });

/** `POST /readings/photo-read` */
export const photoReadRequestSchema = z.object({ mediaId: idSchema });

export const photoReadResponseSchema = z.object({
  /** `null` when there is no confident value. */
  valueC: temperatureSchema.nullable(),
  confidence: z.number(),
  /** `null` when the display shows no unit: its number is then taken as °C. */
  displayUnit: z.enum(['C', 'F']).nullable().default(null),
  /** The number as displayed, before any conversion. */
  displayValue: z.number().nullable().default(null),
});
export type PhotoReadResponse = z.output<typeof photoReadResponseSchema>;
