import {
  buildReadingSeries,
  type ReadingSeries,
  type SeriesCorrection,
  type SeriesOriginal,
} from '@frimas/domain/readings/readingSeries';
import { addDays } from '@frimas/domain/time/calendar';
import { sql } from 'kysely';
import type { ColumnEncoding } from './columns';
import { getColumnBounds } from './historyEntries';
import type { Database } from './schema';
import { buildJsonObject } from './selectRows';

export interface ReadingSeriesQuery {
  applianceId: string;
  endDate: string;
  /** Includes `endDate`. */
  dayCount: number;
  timezone: string;
}

/** `receivedAt` is `null` unless it precedes `takenAt`, the only case in which it moves the point. */
type OriginalTuple = [
  id: string,
  takenAt: string,
  receivedAt: string | null,
  valueC: number,
  inRange: 0 | 1,
];

const CORRECTION_COLUMNS: Record<keyof SeriesCorrection, ColumnEncoding> = {
  id: 'scalar',
  createdAt: 'scalar',
  receivedAt: 'scalar',
  amendsId: 'scalar',
  isVoid: 'boolean',
  valueC: 'scalar',
  inRange: 'boolean',
};

function parseOriginals(json: string): SeriesOriginal[] {
  const tuples: OriginalTuple[] = JSON.parse(json);
  return tuples.map(([id, takenAt, receivedAt, valueC, inRange]) => ({
    id,
    takenAt,
    receivedAt,
    valueC,
    inRange: inRange === 1,
  }));
}

export async function loadReadingSeries(
  database: Database,
  { applianceId, endDate, dayCount, timezone }: ReadingSeriesQuery,
): Promise<ReadingSeries> {
  const range = { startDate: addDays(endDate, 1 - dayCount), endDate };
  const { start } = getColumnBounds('reading', range, timezone);
  // A correction keeps its original's `takenAt`, so one index range holds both.
  // Parsing one JSON text is faster than the driver's conversion of each row.
  const { rows } = await sql<{ originals: string; corrections: string }>`
    SELECT
      json_group_array(json_array(id, takenAt, iif(receivedAt < takenAt, receivedAt, NULL), valueC, inRange))
        FILTER (WHERE amendsId IS NULL) AS originals,
      json_group_array(${buildJsonObject(CORRECTION_COLUMNS)})
        FILTER (WHERE amendsId IS NOT NULL) AS corrections
    FROM reading
    WHERE applianceId = ${applianceId} AND takenAt >= ${start}`.execute(
    database,
  );
  // An aggregate without GROUP BY always returns one row.
  const { originals, corrections } = rows[0]!;

  return buildReadingSeries(
    parseOriginals(originals),
    JSON.parse(corrections),
    range,
    timezone,
  );
}
