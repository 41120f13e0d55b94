import type { ScheduleSnapshot } from '@frimas/domain/schedule/snapshot';
import { sql } from 'kysely';
import { listLatestRecords } from './latestRecords';
import { findRestaurant, listRecords, selectRecords } from './records';
import type { Database, LocalRecord, SyncState } from './schema';

export interface LocalSnapshot extends ScheduleSnapshot {
  /** Covers `latestReadings` and `latestCompletions`. */
  syncStateById: Record<string, SyncState>;
  memberNameById: Record<string, string>;
}

/** Omits each uncorrected `done` or `scheduled` event that precedes, in time and in date, its appliance's last such `done` event. */
function listCurrentMaintenanceEvents(
  database: Database,
): Promise<LocalRecord<'maintenanceEvent'>[]> {
  // Beside `max`, SQLite takes `date` from the row that has the maximum.
  return selectRecords(
    database,
    'maintenanceEvent',
    sql`WHERE rowid NOT IN (
      WITH uncorrected AS (
        SELECT rowid, applianceId, kind, date, min(createdAt, coalesce(receivedAt, createdAt)) AS effectiveAt
        FROM maintenanceEvent
        WHERE kind IN ('done', 'scheduled') AND amendsId IS NULL
          AND id NOT IN (SELECT amendsId FROM maintenanceEvent WHERE amendsId IS NOT NULL)),
      lastDone AS (
        SELECT applianceId, max(effectiveAt) AS lastEffectiveAt, date AS lastDate
        FROM uncorrected WHERE kind = 'done' GROUP BY applianceId)
      SELECT uncorrected.rowid FROM uncorrected JOIN lastDone USING (applianceId)
      WHERE effectiveAt < lastEffectiveAt AND date <= lastDate)`,
  );
}

/** Returns `null` until the restaurant has been pulled. Appliances and tasks are in creation order. */
export function loadScheduleSnapshot(
  database: Database,
): Promise<LocalSnapshot | null> {
  // The transaction prevents a pull from committing between the queries.
  return database.transaction().execute(async transaction => {
    const restaurant = await findRestaurant(transaction);
    if (!restaurant) {
      return null;
    }
    const creationOrder = sql`ORDER BY createdAt, name`;
    const members = await listRecords(transaction, 'member');
    const latestReadings = await listLatestRecords(transaction, 'reading');
    const latestCompletions = await listLatestRecords(
      transaction,
      'taskCompletion',
    );

    return {
      restaurant,
      appliances: await selectRecords(transaction, 'appliance', creationOrder),
      latestReadings,
      maintenanceEvents: await listCurrentMaintenanceEvents(transaction),
      tasks: await selectRecords(transaction, 'cleaningTask', creationOrder),
      latestCompletions,
      syncStateById: Object.fromEntries(
        [...latestReadings, ...latestCompletions].map(({ id, syncState }) => [
          id,
          syncState,
        ]),
      ),
      memberNameById: Object.fromEntries(
        members.map(({ id, displayName }) => [id, displayName]),
      ),
    };
  });
}
