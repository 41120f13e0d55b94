import {
  compareEntries,
  isOutOfRangeEntry,
} from '@frimas/domain/history/historyEntry';
import {
  listFilteredTypes,
  type HistoryFilter,
} from '@frimas/domain/history/historyFilter';
import type { CorrectableType } from '@frimas/domain/records/entities';
import {
  addDays,
  includesDate,
  type DateRange,
} from '@frimas/domain/time/calendar';
import { getLocalDate } from '@frimas/domain/time/zonedTime';
import { sql, type RawBuilder } from 'kysely';
import {
  buildRangeCondition,
  readTimezone,
  selectEntries,
  TIME_COLUMNS,
  type LocalEntry,
} from './historyEntries';
import type { Database } from './schema';

/** A page is the fewest whole days that hold this many matching rows, about one tablet screen. */
export const PAGE_ROW_COUNT = 12;

/** Contains every date that a record's schema accepts. */
const UNBOUNDED_RANGE: DateRange = {
  startDate: '1899-12-31',
  endDate: '3000-01-01',
};

export interface HistoryPage {
  /** Newest first. Empty only on the last page. */
  entries: LocalEntry[];
  /** The `endDate` of the next page, or `null` on the last page. */
  nextEndDate: string | null;
}

export interface HistoryQuery extends HistoryFilter {
  /** Omits the maintenance scheduled after this date. */
  maxScheduledDate?: string;
}

interface PageQuery extends HistoryQuery {
  range: DateRange;
  timezone: string;
}

function buildFilterCondition(
  entityType: CorrectableType,
  query: PageQuery,
): RawBuilder<unknown> {
  const { range, applianceId, isOutOfRangeOnly, maxScheduledDate, timezone } =
    query;
  const conditions = [buildRangeCondition(entityType, range, timezone)];
  if (applianceId !== null) {
    conditions.push(sql`applianceId = ${applianceId}`);
  }
  if (isOutOfRangeOnly) {
    // A literal, because SQLite matches it against the partial indexes' own condition.
    conditions.push(sql`inRange = 0`);
  }
  if (entityType === 'maintenanceEvent' && maxScheduledDate !== undefined) {
    conditions.push(sql`(kind != 'scheduled' OR date <= ${maxScheduledDate})`);
  }
  return sql.join(conditions, sql` AND `);
}

function isScheduledAfter(entry: LocalEntry, date: string): boolean {
  return (
    entry.entityType === 'maintenanceEvent' &&
    entry.current.kind === 'scheduled' &&
    entry.date > date
  );
}

/** Returns the date of the `PAGE_ROW_COUNT`th newest matching row, or `undefined` when there are fewer. It reads only indexes. */
async function findPageStartDate(
  database: Database,
  query: PageQuery,
): Promise<string | undefined> {
  const dates: string[] = [];
  for (const entityType of listFilteredTypes(query)) {
    const columnName = TIME_COLUMNS[entityType];
    const { rows } = await sql<{ time: string }>`
      SELECT ${sql.ref(columnName)} AS time FROM ${sql.table(entityType)}
      WHERE ${buildFilterCondition(entityType, query)}
      ORDER BY time DESC LIMIT ${sql.lit(PAGE_ROW_COUNT)}`.execute(database);
    for (const { time } of rows) {
      dates.push(
        columnName === 'date'
          ? time
          : getLocalDate(Date.parse(time), query.timezone),
      );
    }
  }
  return dates.sort()[dates.length - PAGE_ROW_COUNT];
}

async function listMatchingEntries(
  database: Database,
  query: PageQuery,
): Promise<LocalEntry[]> {
  const { range, isOutOfRangeOnly, maxScheduledDate, timezone } = query;
  const entriesByType: LocalEntry[][] = [];
  for (const entityType of listFilteredTypes(query)) {
    const condition = buildFilterCondition(entityType, query);
    entriesByType.push(
      await selectEntries(database, entityType, condition, timezone),
    );
  }
  // SQL matched any version of an entry, and only its current version counts.
  return entriesByType
    .flat()
    .filter(({ date }) => includesDate(range, date))
    .filter(entry => !isOutOfRangeOnly || isOutOfRangeEntry(entry))
    .filter(
      entry => !maxScheduledDate || !isScheduledAfter(entry, maxScheduledDate),
    )
    .sort((first, second) => compareEntries(second, first));
}

async function readPage(
  database: Database,
  query: PageQuery,
): Promise<HistoryPage> {
  const startDate = await findPageStartDate(database, query);
  if (startDate === undefined) {
    return {
      entries: await listMatchingEntries(database, query),
      nextEndDate: null,
    };
  }
  const entries = await listMatchingEntries(database, {
    ...query,
    range: { ...query.range, startDate },
  });
  const nextEndDate = addDays(startDate, -1);
  return entries.length > 0
    ? { entries, nextEndDate }
    : readPage(database, {
        ...query,
        range: { ...query.range, endDate: nextEndDate },
      });
}

/** Returns the newest entries that match `query`, up to `endDate`, which is `null` for the first page. */
export function loadHistoryPage(
  database: Database,
  query: HistoryQuery,
  endDate: string | null,
): Promise<HistoryPage> {
  const range = query.range ?? UNBOUNDED_RANGE;
  return database.transaction().execute(async transaction =>
    readPage(transaction, {
      ...query,
      range: { ...range, endDate: endDate ?? range.endDate },
      timezone: await readTimezone(transaction),
    }),
  );
}
