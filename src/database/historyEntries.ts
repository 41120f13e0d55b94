import type { NamedRecords } from '@frimas/domain/history/describeEntry';
import {
  listHistoryEntries,
  type HistoryEntry,
} from '@frimas/domain/history/historyEntry';
import {
  CORRECTABLE_TYPES,
  type CorrectableType,
} from '@frimas/domain/records/entities';
import { DEFAULT_TIMEZONE } from '@frimas/domain/records/restaurant';
import { addDays, type DateRange } from '@frimas/domain/time/calendar';
import { getTimeMs } from '@frimas/domain/time/zonedTime';
import { sql, type RawBuilder } from 'kysely';
import { buildEntryCondition, selectEntryRows } from './entryRows';
import { listRecords } from './records';
import type { Database, LocalRecord, SyncState } from './schema';

/** `syncState` is `synced` only when the original and all of its corrections are. */
export type LocalEntry<Type extends CorrectableType = CorrectableType> =
  HistoryEntry<Type> & { syncState: SyncState };

export interface EntryKey {
  entityType: CorrectableType;
  /** The id of the original or of one of its corrections. */
  id: string;
}

/** The column that dates each type. A correction keeps an instant, and can change a date. */
export const TIME_COLUMNS = {
  reading: 'takenAt',
  taskCompletion: 'doneAt',
  maintenanceEvent: 'date',
  delivery: 'date',
} as const;

/** The column that holds the id of the appliance or task. */
export const SUBJECT_COLUMNS = {
  reading: 'applianceId',
  taskCompletion: 'taskId',
} as const;

export async function readTimezone(database: Database): Promise<string> {
  const restaurant = await database
    .selectFrom('restaurant')
    .select('timezone')
    .executeTakeFirst();
  return restaurant?.timezone ?? DEFAULT_TIMEZONE;
}

export async function loadNamedRecords(
  database: Database,
): Promise<NamedRecords> {
  return {
    appliances: await listRecords(database, 'appliance'),
    tasks: await listRecords(database, 'cleaningTask'),
    members: await listRecords(database, 'member'),
  };
}

/** Returns the bounds of `range` as values of the time column of `entityType`. `end` is exclusive. */
export function getColumnBounds(
  entityType: CorrectableType,
  { startDate, endDate }: DateRange,
  timezone: string,
): { start: string; end: string } {
  const getBound = (date: string): string =>
    TIME_COLUMNS[entityType] === 'date'
      ? date
      : new Date(getTimeMs(date, '00:00', timezone)).toISOString();
  return { start: getBound(startDate), end: getBound(addDays(endDate, 1)) };
}

/** Returns the SQL condition that a row of `entityType` is dated in `range`. */
export function buildRangeCondition(
  entityType: CorrectableType,
  range: DateRange,
  timezone: string,
): RawBuilder<boolean> {
  const { start, end } = getColumnBounds(entityType, range, timezone);
  const column = sql.ref(TIME_COLUMNS[entityType]);
  return sql<boolean>`${column} >= ${start} AND ${column} < ${end}`;
}

/** Returns the entries of `rows`, oldest first. `rows` must hold each original with all of its corrections. */
export function createLocalEntries<Type extends CorrectableType>(
  entityType: Type,
  rows: readonly LocalRecord<Type>[],
  timezone: string,
): LocalEntry<Type>[] {
  const unsentStateById = new Map<string, SyncState>();
  for (const { id, amendsId, syncState } of rows) {
    if (
      syncState !== 'synced' &&
      unsentStateById.get(amendsId ?? id) !== 'failed'
    ) {
      unsentStateById.set(amendsId ?? id, syncState);
    }
  }
  // TypeScript does not infer `Type` from a computed key.
  const entries = listHistoryEntries(
    { [entityType]: rows },
    timezone,
  ) as HistoryEntry<Type>[];
  return entries.map(entry =>
    Object.assign(entry, {
      syncState: unsentStateById.get(entry.id) ?? 'synced',
    }),
  );
}

/** Returns the entries whose original or any correction meets the SQL `condition`, oldest first. */
export async function selectEntries<Type extends CorrectableType>(
  database: Database,
  entityType: Type,
  condition: RawBuilder<unknown>,
  timezone: string,
): Promise<LocalEntry<Type>[]> {
  const rows = await selectEntryRows(database, entityType, condition);
  return createLocalEntries(entityType, rows, timezone);
}

/** Returns `null` for an entry that is unknown or deleted. */
export async function findEntry(
  database: Database,
  { entityType, id }: EntryKey,
): Promise<LocalEntry | null> {
  const timezone = await readTimezone(database);
  const [entry] = await selectEntries(
    database,
    entityType,
    sql`id = ${id}`,
    timezone,
  );
  return entry ?? null;
}

/** Counts the pending and failed rows that would change an export of `range`, including a correction that moves its entry out of it. */
export async function countUnsentRecords(
  database: Database,
  range: DateRange,
): Promise<number> {
  const timezone = await readTimezone(database);
  let unsentCount = 0;
  for (const entityType of CORRECTABLE_TYPES) {
    const { rowCount } = await database
      .selectFrom(entityType)
      .select(({ fn }) => fn.countAll<number>().as('rowCount'))
      .where('syncState', '!=', 'synced')
      .where(
        buildEntryCondition(
          entityType,
          buildRangeCondition(entityType, range, timezone),
        ),
      )
      .executeTakeFirstOrThrow();
    unsentCount += rowCount;
  }
  return unsentCount;
}

/** Extends `range` to the date of every maintenance event and delivery, which can be backdated or scheduled. */
export async function extendRangeToDatedRecords(
  database: Database,
  { startDate, endDate }: DateRange,
): Promise<DateRange> {
  const { rows } = await sql<DateRange>`
    SELECT min(date) AS startDate, max(date) AS endDate FROM (
      SELECT date FROM maintenanceEvent
      UNION ALL SELECT date FROM delivery
      UNION ALL VALUES (${startDate}), (${endDate}))`.execute(database);
  return rows[0] ?? { startDate, endDate };
}
