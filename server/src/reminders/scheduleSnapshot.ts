import type { ScheduleSnapshot } from '@frimas/domain/schedule/snapshot';
import { sql } from 'kysely';
import type { Database } from '../database/createDatabase';
import type { Tables } from '../database/tables';
import { getMenuUrl } from '../menu/menuUrl';

const HISTORY_TABLES = {
  readings: {
    parentTable: 'appliances',
    parentColumn: 'applianceId',
    timeColumn: 'takenAt',
  },
  taskCompletions: {
    parentTable: 'cleaningTasks',
    parentColumn: 'taskId',
    timeColumn: 'doneAt',
  },
};

/**
 * Returns a few rows per parent, among them its latest counting record and that record's corrections.
 * Only a record's own time is indexed, and a fast clock inflates it. So the query takes the last
 * record by own time, then every row from that record's effective time on.
 */
async function listLatestRows<TableName extends keyof typeof HISTORY_TABLES>(
  database: Database,
  restaurantId: string,
  tableName: TableName,
): Promise<Tables[TableName][]> {
  const { parentTable, parentColumn, timeColumn } = HISTORY_TABLES[tableName];
  const table = sql.table(tableName);
  const ownTime = sql.ref(timeColumn);
  const belongsToParent = sql`restaurant_id = parent.restaurant_id and ${sql.ref(parentColumn)} = parent.id`;

  const { rows } = await sql<Tables[TableName]>`
    select latest.* from ${sql.table(parentTable)} as parent
    cross join lateral (
      select least(${ownTime}, received_at) as effective_at from ${table} as original
      where ${belongsToParent} and amends_id is null
        and not coalesce((
          select is_void from ${table}
          where restaurant_id = original.restaurant_id and amends_id = original.id
          order by received_at desc, created_at desc, id desc
          limit 1), is_void)
      order by ${ownTime} desc
      limit 1) as last_record
    cross join lateral (
      select * from ${table}
      where ${belongsToParent} and ${ownTime} >= last_record.effective_at
      order by ${ownTime}) as latest
    where parent.restaurant_id = ${restaurantId}`.execute(database);
  return rows;
}

export async function loadScheduleSnapshot(
  database: Database,
  restaurantId: string,
  publicUrl: string,
): Promise<ScheduleSnapshot> {
  const restaurant = await database
    .selectFrom('restaurants')
    .selectAll()
    .where('id', '=', restaurantId)
    .executeTakeFirstOrThrow();
  return {
    restaurant: {
      ...restaurant,
      menuUrl: getMenuUrl(publicUrl, restaurant.menuSlug),
    },
    appliances: await database
      .selectFrom('appliances')
      .selectAll()
      .where('restaurantId', '=', restaurantId)
      .orderBy('createdAt')
      .execute(),
    latestReadings: await listLatestRows(database, restaurantId, 'readings'),
    maintenanceEvents: await database
      .selectFrom('maintenanceEvents')
      .selectAll()
      .where('restaurantId', '=', restaurantId)
      .execute(),
    tasks: await database
      .selectFrom('cleaningTasks')
      .selectAll()
      .where('restaurantId', '=', restaurantId)
      .orderBy('createdAt')
      .execute(),
    latestCompletions: await listLatestRows(
      database,
      restaurantId,
      'taskCompletions',
    ),
  };
}
