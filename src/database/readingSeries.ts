import {
  buildReadingSeries,
  type ReadingSeries,
} from '@frimas/domain/readings/readingSeries';
import { addDays } from '@frimas/domain/time/calendar';
import { getTimeRange } from '@frimas/domain/time/zonedTime';
import type { Database } from './schema';

export interface ReadingSeriesQuery {
  applianceId: string;
  endDate: string;
  /** Includes `endDate`. */
  dayCount: number;
  timezone: string;
}

export async function loadReadingSeries(
  database: Database,
  { applianceId, endDate, dayCount, timezone }: ReadingSeriesQuery,
): Promise<ReadingSeries> {
  const range = { startDate: addDays(endDate, 1 - dayCount), endDate };
  const { startMs } = getTimeRange(range, timezone);
  // A correction keeps its original's `takenAt`, so one index range holds both.
  const rows = await database
    .selectFrom('reading')
    .select([
      'id',
      'takenAt',
      'valueC',
      'inRange',
      'amendsId',
      'amendmentReason',
      'isVoid',
      'createdAt',
      'receivedAt',
    ])
    .where('applianceId', '=', applianceId)
    .where('takenAt', '>=', new Date(startMs).toISOString())
    .execute();

  return buildReadingSeries(
    rows.map(row => ({
      ...row,
      inRange: row.inRange === 1,
      isVoid: row.isVoid === 1,
    })),
    range,
    timezone,
  );
}
