import {
  buildReadingSeries,
  type ReadingSeries,
  type SeriesCorrection,
  type SeriesOriginal,
} from '@frimas/domain/readings/readingSeries';
import { addDays } from '@frimas/domain/time/calendar';
import { sql } from 'kysely';
import { getColumnBounds } from './historyEntries';
import type { Database, RecordRow } from './schema';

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

type CorrectionRow = Pick<RecordRow<'reading'>, keyof SeriesCorrection>;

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

function parseCorrections(json: string): SeriesCorrection[] {
  const rows: CorrectionRow[] = JSON.parse(json);
  return rows.map(row => ({
    ...row,
    inRange: row.inRange === 1,
    isVoid: row.isVoid === 1,
  }));
}

export async function loadReadingSeries(
  database: Database,
  { applianceId, endDate, dayCount, timezone }: ReadingSeriesQuery,
): Promise<ReadingSeries> {
  const range = { startDate: addDays(endDate, 1 - dayCount), endDate };
  const { start } = getColumnBounds('reading', range, timezone);
  // A correction keeps its original's `takenAt`, so one index range holds both.
  // JSON text reaches JavaScript several times faster than one row per reading.
  const { rows } = await sql<{ originals: string; corrections: string }>`
    SELECT
      json_group_array(json_array(id, takenAt, iif(receivedAt < takenAt, receivedAt, NULL), valueC, inRange))
        FILTER (WHERE amendsId IS NULL) AS originals,
      json_group_array(json_object(
        'id', id, 'createdAt', createdAt, 'receivedAt', receivedAt,
        'amendsId', amendsId, 'isVoid', isVoid, 'valueC', valueC, 'inRange', inRange))
        FILTER (WHERE amendsId IS NOT NULL) AS corrections
    FROM reading
    WHERE applianceId = ${applianceId} AND takenAt >= ${start}`.execute(
    database,
  );
  // An aggregate without GROUP BY always returns one row.
  const { originals, corrections } = rows[0]!;

  return buildReadingSeries(
    parseOriginals(originals),
    parseCorrections(corrections),
    range,
    timezone,
  );
}
