import { z } from 'zod';
import { localeSchema } from '../locale';
import { dateSchema } from '../records/fields';

/** `POST /exports/pdf` and `POST /exports/csv`. Both dates are inclusive. */
export const exportRequestSchema = z
  .object({ startDate: dateSchema, endDate: dateSchema, locale: localeSchema })
  .refine(({ startDate, endDate }) => startDate <= endDate, {
    path: ['endDate'],
    error: 'endDate must not be before startDate',
  });
export type ExportRequest = z.output<typeof exportRequestSchema>;
