import { isOutOfRangeEntry } from '@frimas/domain/history/historyEntry';
import {
  createGridView,
  type GridView,
} from '@frimas/domain/inspection/gridView';
import {
  buildGrid,
  getCompletionRange,
} from '@frimas/domain/inspection/monthGrid';
import type { Restaurant } from '@frimas/domain/records/restaurant';
import { includesDate, type DateRange } from '@frimas/domain/time/calendar';
import { sql } from 'kysely';
import { listGridEntries } from './gridEntries';
import {
  buildRangeCondition,
  selectEntries,
  type LocalEntry,
} from './historyEntries';
import { findRestaurant, listRecords, selectRecords } from './records';
import type { Database, LocalRecord } from './schema';

export interface InspectionMonth {
  restaurant: Restaurant;
  grid: GridView;
  outOfRangeEntries: LocalEntry[];
  maintenanceEntries: LocalEntry[];
}

/** Returns the `outOfService` and `inService` rows. A correction keeps its original's `kind`, so it is among them. */
function listServiceEvents(
  database: Database,
): Promise<LocalRecord<'maintenanceEvent'>[]> {
  // The `applianceId` term lets SQLite seek `maintenanceEventByAppliance` and not scan the table.
  return selectRecords(
    database,
    'maintenanceEvent',
    sql`WHERE applianceId IN (SELECT id FROM appliance) AND kind IN ('outOfService', 'inService')`,
  );
}

export function loadInspectionMonth(
  database: Database,
  range: DateRange,
  nowMs: number,
): Promise<InspectionMonth> {
  return database.transaction().execute(async transaction => {
    const restaurant = await findRestaurant(transaction);
    if (!restaurant) {
      throw new Error('loadInspectionMonth requires a pulled restaurant');
    }
    const { timezone } = restaurant;

    const readings = await listGridEntries(
      transaction,
      'reading',
      range,
      timezone,
    );
    const completions = await listGridEntries(
      transaction,
      'taskCompletion',
      getCompletionRange(range),
      timezone,
    );
    // Any row of an entry can meet these conditions, so the result is filtered on current values.
    const outOfRangeCandidates = await selectEntries(
      transaction,
      'reading',
      sql`inRange = 0 AND ${buildRangeCondition('reading', range, timezone)}`,
      timezone,
    );
    const maintenanceCandidates = await selectEntries(
      transaction,
      'maintenanceEvent',
      buildRangeCondition('maintenanceEvent', range, timezone),
      timezone,
    );

    return {
      restaurant,
      grid: createGridView(
        buildGrid({
          range,
          restaurant,
          appliances: await listRecords(transaction, 'appliance'),
          tasks: await listRecords(transaction, 'cleaningTask'),
          entries: [...readings, ...completions],
          maintenanceEvents: await listServiceEvents(transaction),
          nowMs,
        }),
      ),
      outOfRangeEntries: outOfRangeCandidates.filter(isOutOfRangeEntry),
      maintenanceEntries: maintenanceCandidates.filter(({ date }) =>
        includesDate(range, date),
      ),
    };
  });
}
