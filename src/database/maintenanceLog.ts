import { sql } from 'kysely';
import { createLocalEntries, type LocalEntry } from './historyEntries';
import { selectRecords } from './records';
import type { Database, LocalRecord } from './schema';

export interface MaintenanceLogQuery {
  applianceId: string;
  timezone: string;
  /** `null` for every entry. */
  limit: number | null;
}

export interface MaintenanceLogPage {
  /** Newest first, and at most `limit`. */
  entries: LocalEntry<'maintenanceEvent'>[];
  /** Includes the entries beyond `limit`. */
  entryCount: number;
}

const IS_UNCORRECTED = sql`amendsId IS NULL AND NOT EXISTS (
  SELECT 1 FROM maintenanceEvent AS correction WHERE correction.amendsId = maintenanceEvent.id)`;

/** Omits each uncorrected row that is dated before `limit` others. A correction can move or delete its entry, so no corrected row is omitted. */
function selectLogRows(
  database: Database,
  { applianceId, limit }: MaintenanceLogQuery,
): Promise<LocalRecord<'maintenanceEvent'>[]> {
  const limitCondition =
    limit === null
      ? sql`TRUE`
      : sql`NOT (${IS_UNCORRECTED}) OR date IN (
          SELECT date FROM maintenanceEvent
          WHERE applianceId = ${applianceId} AND ${IS_UNCORRECTED}
          ORDER BY date DESC LIMIT ${limit})`;
  // A correction keeps its original's `applianceId`.
  return selectRecords(
    database,
    'maintenanceEvent',
    sql`WHERE applianceId = ${applianceId} AND (${limitCondition})`,
  );
}

export async function loadMaintenanceLog(
  database: Database,
  query: MaintenanceLogQuery,
): Promise<MaintenanceLogPage> {
  const { applianceId, timezone, limit } = query;
  const rows = await selectLogRows(database, query);
  const entries = createLocalEntries(
    'maintenanceEvent',
    rows,
    timezone,
  ).reverse();
  if (limit === null || entries.length < limit) {
    return { entries, entryCount: entries.length };
  }

  const { originalCount } = await database
    .selectFrom('maintenanceEvent')
    .select(({ fn }) => fn.countAll<number>().as('originalCount'))
    .where('applianceId', '=', applianceId)
    .where('amendsId', 'is', null)
    .executeTakeFirstOrThrow();
  const deletedCount =
    rows.filter(({ amendsId }) => amendsId === null).length - entries.length;
  return {
    entries: entries.slice(0, limit),
    entryCount: originalCount - deletedCount,
  };
}
