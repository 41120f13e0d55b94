import type { ExportRequest } from '@frimas/domain/api/exports';
import {
  createHistoryContext,
  type HistoryContext,
} from '@frimas/domain/history/describeEntry';
import {
  listHistoryEntries,
  type HistoryEntry,
} from '@frimas/domain/history/historyEntry';
import {
  addDays,
  getMonthRange,
  includesDate,
  type DateRange,
} from '@frimas/domain/time/calendar';
import type { ServerDependencies } from '../dependencies';
import { readSnapshot, readSnapshotRows, type Snapshot } from './snapshot';

/** Everything that an export prints. */
export interface ExportSource extends Snapshot, HistoryContext {
  range: DateRange;
  /** `range` split by calendar month. Reading one at a time keeps memory flat. */
  months: DateRange[];
  exportedAtMs: number;
  /** Returns the entries dated within `range`, oldest first. */
  listEntries(range: DateRange): Promise<HistoryEntry[]>;
}

function splitByMonth(range: DateRange): DateRange[] {
  const months: DateRange[] = [];
  let { startDate } = range;
  while (startDate <= range.endDate) {
    const { endDate } = getMonthRange(startDate);
    months.push({
      startDate,
      endDate: endDate < range.endDate ? endDate : range.endDate,
    });
    startDate = addDays(endDate, 1);
  }
  return months;
}

export async function createExportSource(
  { database, clock }: ServerDependencies,
  restaurantId: string,
  { locale, ...range }: ExportRequest,
): Promise<ExportSource> {
  const snapshot = await readSnapshot(database, restaurantId);
  return {
    ...snapshot,
    ...createHistoryContext(snapshot, locale),
    range,
    months: splitByMonth(range),
    exportedAtMs: clock.getNowMs(),
    async listEntries(entryRange) {
      const rows = await readSnapshotRows(database, snapshot, entryRange);
      return listHistoryEntries(rows, snapshot.restaurant.timezone).filter(
        ({ date }) => includesDate(entryRange, date),
      );
    },
  };
}
