/**
 * A restaurant's data as of one change number. Records are append-only, so later queries
 * see the same state by ignoring higher numbers, and a download holds no connection between them.
 */

import type { HistoryRows } from '@frimas/domain/history/historyEntry';
import type { DateRange } from '@frimas/domain/time/calendar';
import { getTimeRange } from '@frimas/domain/time/zonedTime';
import { sql, type RawBuilder, type Selectable } from 'kysely';
import type { Database } from '../database/createDatabase';
import type { Tables } from '../database/tables';
import { getLatestCursor, parseChangeNumber } from '../sync/cursor';

export interface Snapshot {
  /** The sync cursor of the last change. */
  cursor: string;
  restaurant: Tables['restaurants'];
  appliances: Tables['appliances'][];
  tasks: Tables['cleaningTasks'][];
  members: Selectable<Tables['members']>[];
  /** The `outOfService` and `inService` rows of all dates. */
  serviceEvents: Tables['maintenanceEvents'][];
}

export function readSnapshot(
  database: Database,
  restaurantId: string,
): Promise<Snapshot> {
  return database
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async transaction => ({
      cursor: await getLatestCursor(transaction, restaurantId, undefined),
      restaurant: await transaction
        .selectFrom('restaurants')
        .selectAll()
        .where('id', '=', restaurantId)
        .executeTakeFirstOrThrow(),
      appliances: await transaction
        .selectFrom('appliances')
        .selectAll()
        .where('restaurantId', '=', restaurantId)
        .execute(),
      tasks: await transaction
        .selectFrom('cleaningTasks')
        .selectAll()
        .where('restaurantId', '=', restaurantId)
        .execute(),
      members: await transaction
        .selectFrom('members')
        .selectAll()
        .where('restaurantId', '=', restaurantId)
        .execute(),
      serviceEvents: await transaction
        .selectFrom('maintenanceEvents')
        .selectAll()
        .where('restaurantId', '=', restaurantId)
        .where('kind', 'in', ['outOfService', 'inService'])
        .execute(),
    }));
}

/** A correction can change `date`, so this matches every row of a record that has any row in the range. */
function matchRecordsDatedIn(
  table: 'maintenanceEvents' | 'deliveries',
  restaurantId: string,
  { startDate, endDate }: DateRange,
): RawBuilder<boolean> {
  return sql`restaurant_id = ${restaurantId} and coalesce(amends_id, id) = any(array(
    select coalesce(amends_id, id) from ${sql.table(table)}
    where restaurant_id = ${restaurantId} and date between ${startDate} and ${endDate}
  ))`;
}

/** Returns the originals in `range`, each with all of its corrections. */
export async function readSnapshotRows(
  database: Database,
  snapshot: Snapshot,
  range: DateRange,
): Promise<HistoryRows> {
  const { id: restaurantId, timezone } = snapshot.restaurant;
  const { startMs, endMs } = getTimeRange(range, timezone);
  const startInstant = new Date(startMs).toISOString();
  const endInstant = new Date(endMs).toISOString();

  const readings = await database
    .selectFrom('readings')
    .selectAll()
    .where('restaurantId', '=', restaurantId)
    .where('takenAt', '>=', startInstant)
    .where('takenAt', '<', endInstant)
    .execute();
  const completions = await database
    .selectFrom('taskCompletions')
    .selectAll()
    .where('restaurantId', '=', restaurantId)
    .where('doneAt', '>=', startInstant)
    .where('doneAt', '<', endInstant)
    .execute();
  const maintenanceEvents = await database
    .selectFrom('maintenanceEvents')
    .selectAll()
    .where(matchRecordsDatedIn('maintenanceEvents', restaurantId, range))
    .execute();
  const deliveries = await database
    .selectFrom('deliveries')
    .selectAll()
    .where(matchRecordsDatedIn('deliveries', restaurantId, range))
    .execute();

  // Throws if a restore or the restaurant's deletion removed rows, which would leave a shorter file that looks complete.
  await getLatestCursor(database, restaurantId, snapshot.cursor);

  const lastChangeNumber = parseChangeNumber(snapshot.cursor);
  const isInSnapshot = (row: { changeNumber: number }): boolean =>
    row.changeNumber <= lastChangeNumber;
  return {
    reading: readings.filter(isInSnapshot),
    taskCompletion: completions.filter(isInSnapshot),
    maintenanceEvent: maintenanceEvents.filter(isInSnapshot),
    delivery: deliveries.filter(isInSnapshot),
  };
}
