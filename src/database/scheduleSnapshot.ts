import type { ScheduleSnapshot } from '@frimas/domain/schedule/snapshot';
import { sql } from 'kysely';
import { bindList, listRecords, selectRecords } from './records';
import type { Database, LocalRecord, SyncState } from './schema';

export interface LocalSnapshot extends ScheduleSnapshot {
  /** Covers `latestReadings`, `latestCompletions` and `maintenanceEvents`. */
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

/** Returns `null` until the restaurant has been pulled. Appliances and tasks are in creation order. */
export function loadScheduleSnapshot(
  database: Database,
): Promise<LocalSnapshot | null> {
  // The transaction prevents a pull from committing between the queries.
  return database.transaction().execute(async transaction => {
    const [restaurant] = await listRecords(transaction, 'restaurant');
    if (!restaurant) {
      return null;
    }
    const creationOrder = sql`ORDER BY createdAt, name`;
    const members = await listRecords(transaction, 'member');
    const maintenanceEvents = await listRecords(
      transaction,
      'maintenanceEvent',
    );
    const latestReadings = await listLatestRecords(transaction, 'reading');
    const latestCompletions = await listLatestRecords(
      transaction,
      'taskCompletion',
    );

    return {
      restaurant,
      appliances: await selectRecords(transaction, 'appliance', creationOrder),
      latestReadings,
      maintenanceEvents,
      tasks: await selectRecords(transaction, 'cleaningTask', creationOrder),
      latestCompletions,
      syncStateById: Object.fromEntries(
        [...latestReadings, ...latestCompletions, ...maintenanceEvents].map(
          ({ id, syncState }) => [id, syncState],
        ),
      ),
      memberNameById: Object.fromEntries(
        members.map(({ id, displayName }) => [id, displayName]),
      ),
    };
  });
}
