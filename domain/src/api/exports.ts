import { z } from 'zod';
import { MAX_EXPORT_DAY_COUNT } from '../limits';
import { localeSchema } from '../locale';
import { dateSchema } from '../records/fields';
import { getDayDifference } from '../time/calendar';

/** `POST /exports/pdf` and `POST /exports/csv`. Both dates are inclusive. */
export const exportRequestSchema = z
  .object({ startDate: dateSchema, endDate: dateSchema, locale: localeSchema })
  .refine(({ startDate, endDate }) => startDate <= endDate, {
    path: ['endDate'],
    error: 'endDate must not be before startDate',
    when: ({ issues }) => issues.length === 0,
  })
  .refine(
    ({ startDate, endDate }) =>
      getDayDifference(startDate, endDate) < MAX_EXPORT_DAY_COUNT,
    {
      path: ['endDate'],
      error: `startDate to endDate must span at most ${MAX_EXPORT_DAY_COUNT} days`,
      when: ({ issues }) => issues.length === 0,
    },
  );
export type ExportRequest = z.output<typeof exportRequestSchema>;

export type ExportFormat = 'pdf' | 'csv';

export function getExportFileName(
  { startDate, endDate, locale }: ExportRequest,
  format: ExportFormat,
): string {
  return `frimas-${locale === 'fr' ? 'registre' : 'logbook'}_${startDate}_${endDate}.${format}`;
}
