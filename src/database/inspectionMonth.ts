import { isOutOfRangeEntry } from '@frimas/domain/history/historyEntry';
import {
  createGridView,
  type GridView,
} from '@frimas/domain/inspection/gridView';
import {
  buildMonthGrid,
  getCompletionRange,
} from '@frimas/domain/inspection/monthGrid';
import type { Restaurant } from '@frimas/domain/records/restaurant';
import type { DateRange } from '@frimas/domain/time/calendar';
import { sql } from 'kysely';
import {
  buildRangeCondition,
  createLocalEntries,
  type LocalEntry,
} from './historyEntries';
import { findRestaurant, listRecords, selectRecords } from './records';
import type { Database } from './schema';

export interface InspectionMonth {
  restaurant: Restaurant;
  grid: GridView;
  outOfRangeEntries: LocalEntry[];
  maintenanceEntries: LocalEntry[];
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

    // A correction keeps its original's instant, so one range scan returns both.
    async function listEntries(
      entityType: 'reading' | 'taskCompletion',
      entryRange: DateRange,
    ): Promise<LocalEntry[]> {
      const condition = buildRangeCondition(entityType, entryRange, timezone);
      const rows = await selectRecords(
        transaction,
        entityType,
        sql`WHERE ${condition}`,
      );
      return createLocalEntries(entityType, rows, timezone);
    }

    const readings = await listEntries('reading', range);
    const completions = await listEntries(
      'taskCompletion',
      getCompletionRange(range),
    );
    const maintenanceEvents = await listRecords(
      transaction,
      'maintenanceEvent',
    );

    return {
      restaurant,
      grid: createGridView(
        buildMonthGrid({
          range,
          restaurant,
          appliances: await listRecords(transaction, 'appliance'),
          tasks: await listRecords(transaction, 'cleaningTask'),
          entries: [...readings, ...completions],
          maintenanceEvents,
          nowMs,
        }),
      ),
      outOfRangeEntries: readings.filter(isOutOfRangeEntry),
      maintenanceEntries: createLocalEntries(
        'maintenanceEvent',
        maintenanceEvents,
        timezone,
      ).filter(({ date }) => range.startDate <= date && date <= range.endDate),
    };
  });
}
