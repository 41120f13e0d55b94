import {
  createGridEntry,
  type GridEntityType,
  type GridEntry,
} from '@frimas/domain/inspection/gridEntry';
import { listDates, type DateRange } from '@frimas/domain/time/calendar';
import { sql } from 'kysely';
import { selectEntryRows } from './entryRows';
import {
  buildRangeCondition,
  createLocalEntries,
  getColumnBounds,
  readTimezone,
  selectEntries,
  SUBJECT_COLUMNS,
  TIME_COLUMNS,
  type LocalEntry,
} from './historyEntries';
import { bindList } from './records';
import type { Database } from './schema';

export interface CellKey {
  entityType: GridEntityType;
  /** The id of the appliance or task. */
  subjectId: string;
  date: string;
}

const VALUE_COLUMNS = {
  reading: ['valueC', 'minC', 'maxC', 'inRange'],
  taskCompletion: [],
};

/** `correctedId` is the original's id if it has a correction, and otherwise `null`. */
type CompletionTuple = [correctedId: string | null, subjectId: string];
type ReadingTuple = [
  ...CompletionTuple,
  valueC: number,
  minC: number | null,
  maxC: number | null,
  inRange: 0 | 1,
];
type OriginalTuple = CompletionTuple | ReadingTuple;

function createUncorrectedEntry(tuple: OriginalTuple, date: string): GridEntry {
  const [, subjectId, valueC, minC = null, maxC = null, inRange] = tuple;
  return {
    subjectId,
    date,
    reading:
      valueC === undefined
        ? null
        : { valueC, minC, maxC, inRange: inRange === 1 },
    isVoid: false,
    isAmended: false,
  };
}

/** Returns the originals of each date of `range`, oldest first. */
async function selectOriginalsByDate(
  database: Database,
  entityType: GridEntityType,
  range: DateRange,
  timezone: string,
  correctedIds: string[],
): Promise<{ date: string; tuples: OriginalTuple[] }[]> {
  const days = listDates(range).map(date => ({
    date,
    ...getColumnBounds(
      entityType,
      { startDate: date, endDate: date },
      timezone,
    ),
  }));
  const time = sql.ref(TIME_COLUMNS[entityType]);
  const columns = [SUBJECT_COLUMNS[entityType], ...VALUE_COLUMNS[entityType]];
  // Parsing one JSON text per date is faster than the driver's conversion of each row.
  const { rows } = await sql<{ date: string; json: string }>`
    SELECT day.value ->> 'date' AS date, (
      SELECT json_group_array(
        json_array(iif(id IN ${bindList(correctedIds)}, id, NULL), ${sql.join(columns.map(column => sql.ref(column)))})
        ORDER BY ${time}, id)
      FROM ${sql.table(entityType)}
      WHERE ${time} >= day.value ->> 'start' AND ${time} < day.value ->> 'end'
        AND amendsId IS NULL) AS json
    FROM json_each(${JSON.stringify(days)}) AS day
    ORDER BY date`.execute(database);
  return rows.map(({ date, json }) => ({ date, tuples: JSON.parse(json) }));
}

/** Returns the entries of `range`, oldest first. Only those with a correction are loaded in full, to resolve it. */
export async function listGridEntries(
  database: Database,
  entityType: GridEntityType,
  range: DateRange,
  timezone: string,
): Promise<GridEntry[]> {
  const correctedRows = await selectEntryRows(
    database,
    entityType,
    sql`${buildRangeCondition(entityType, range, timezone)} AND amendsId IS NOT NULL`,
  );
  const correctedEntryById = new Map(
    createLocalEntries(entityType, correctedRows, timezone).map(entry => [
      entry.id,
      createGridEntry(entry),
    ]),
  );
  const days = await selectOriginalsByDate(
    database,
    entityType,
    range,
    timezone,
    correctedRows.flatMap(({ amendsId }) => amendsId ?? []),
  );

  const entries: GridEntry[] = [];
  for (const { date, tuples } of days) {
    for (const tuple of tuples) {
      const [correctedId] = tuple;
      const entry =
        correctedId === null
          ? createUncorrectedEntry(tuple, date)
          : correctedEntryById.get(correctedId);
      // A deleted original has no entry.
      if (entry) {
        entries.push(entry);
      }
    }
  }
  return entries;
}

/** Returns the full entries of one grid cell, oldest first. */
export async function listCellEntries(
  database: Database,
  { entityType, subjectId, date }: CellKey,
): Promise<LocalEntry[]> {
  const timezone = await readTimezone(database);
  const range = { startDate: date, endDate: date };
  return selectEntries(
    database,
    entityType,
    sql`${sql.ref(SUBJECT_COLUMNS[entityType])} = ${subjectId} AND ${buildRangeCondition(entityType, range, timezone)}`,
    timezone,
  );
}
