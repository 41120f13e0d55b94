import type { ScheduleSnapshot } from '@frimas/domain/schedule/snapshot';
import { sql } from 'kysely';
import {
  bindList,
  findRestaurant,
  listRecords,
  selectRecords,
} from './records';
import type { Database, LocalRecord, SyncState } from './schema';

export interface LocalSnapshot extends ScheduleSnapshot {
  /** Covers `latestReadings` and `latestCompletions`. */
  syncStateById: Record<string, SyncState>;
  memberNameById: Record<string, string>;
}

const HISTORY_TABLES = {
  reading: {
    parentTable: 'appliance',
    parentColumn: 'applianceId',
    timeColumn: 'takenAt',
  },
  taskCompletion: {
    parentTable: 'cleaningTask',
    parentColumn: 'taskId',
    timeColumn: 'doneAt',
  },
};

/** Returns each parent's latest original that is not void, with its corrections. */
async function listLatestRecords<Type extends keyof typeof HISTORY_TABLES>(
  database: Database,
  entityType: Type,
): Promise<LocalRecord<Type>[]> {
  const { parentTable, parentColumn, timeColumn } = HISTORY_TABLES[entityType];
  const table = sql.table(entityType);
  const ownTime = sql.ref(timeColumn);

  // The outer ORDER BY matches the `ByEffectiveTime` index, so each parent costs one index seek.
  const { rows } = await sql<{ id: string | null }>`
    SELECT (
      SELECT id FROM ${table} AS original
      WHERE ${sql.ref(parentColumn)} = parent.id
        AND amendsId IS NULL
        AND NOT coalesce((
          SELECT isVoid FROM ${table}
          WHERE amendsId = original.id
          ORDER BY receivedAt DESC NULLS FIRST, createdAt DESC, id DESC
          LIMIT 1), isVoid)
      ORDER BY min(${ownTime}, coalesce(receivedAt, ${ownTime})) DESC, ${ownTime} DESC, id DESC
      LIMIT 1) AS id
    FROM ${sql.table(parentTable)} AS parent`.execute(database);

  const ids = bindList(rows.flatMap(({ id }) => id ?? []));
  return selectRecords(
    database,
    entityType,
    sql`WHERE id IN ${ids} OR amendsId IN ${ids}`,
  );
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
