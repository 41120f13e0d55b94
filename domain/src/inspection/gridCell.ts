import { isAmendedRecord } from '../corrections/resolveCorrections';
import { isOutOfRangeEntry, type HistoryEntry } from '../history/historyEntry';
import type { Reading } from '../records/reading';

/**
 * - `inRange`, `outOfRange`, `done`: the day has a record that counts. These win over every other status.
 * - `noRecord`: a record was expected. For a weekly or monthly task, only the last open day of a missed period.
 * - `notDue`: any other open day of a weekly or monthly task, or a day outside an appliance's own hours.
 * - `inactive`: before the appliance or task was created, or while it was archived or inactive.
 * - `future`: a day that has not ended.
 */
export type CellStatus =
  | 'inRange'
  | 'outOfRange'
  | 'done'
  | 'noRecord'
  | 'closed'
  | 'outOfService'
  | 'notDue'
  | 'inactive'
  | 'future';

export type GridEntry = HistoryEntry<'reading' | 'taskCompletion'>;

export interface GridCell {
  date: string;
  status: CellStatus;
  /** The day's least safe reading, or `null` when there is none. */
  valueC: number | null;
  /** Whether one of `entries` was amended or voided. */
  hasAmendment: boolean;
  /** The day's entries, oldest first, voided ones included. */
  entries: GridEntry[];
}

/** Returns the distance to the nearest limit, which is negative out of range. */
function getSafetyMarginC({ valueC, minC, maxC }: Reading): number {
  return Math.min(valueC - (minC ?? -Infinity), (maxC ?? Infinity) - valueC);
}

function findLeastSafeReading(entries: GridEntry[]): Reading | null {
  let leastSafeReading: Reading | null = null;
  for (const { entityType, current } of entries) {
    if (
      entityType === 'reading' &&
      (!leastSafeReading ||
        getSafetyMarginC(current) <= getSafetyMarginC(leastSafeReading))
    ) {
      leastSafeReading = current;
    }
  }
  return leastSafeReading;
}

export function isCountingEntry(entry: HistoryEntry): boolean {
  return !entry.current.isVoid;
}

/** `getEmptyStatus` gives the status of a day with no record that counts. */
export function createGridCell(
  date: string,
  entries: GridEntry[],
  getEmptyStatus: (date: string) => CellStatus,
): GridCell {
  const countingEntries = entries.filter(isCountingEntry);
  const reading = findLeastSafeReading(countingEntries);

  let status: CellStatus;
  if (reading) {
    status = entries.some(isOutOfRangeEntry) ? 'outOfRange' : 'inRange';
  } else {
    status = countingEntries.length > 0 ? 'done' : getEmptyStatus(date);
  }

  return {
    date,
    status,
    valueC: reading?.valueC ?? null,
    hasAmendment: entries.some(isAmendedRecord),
    entries,
  };
}
