import type { GridEntry, GridReading } from './gridEntry';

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
function getSafetyMarginC({ valueC, minC, maxC }: GridReading): number {
  return Math.min(valueC - (minC ?? -Infinity), (maxC ?? Infinity) - valueC);
}

function findLeastSafeReading(entries: GridEntry[]): GridReading | null {
  let leastSafeReading: GridReading | null = null;
  for (const { reading } of entries) {
    if (
      reading &&
      (!leastSafeReading ||
        getSafetyMarginC(reading) <= getSafetyMarginC(leastSafeReading))
    ) {
      leastSafeReading = reading;
    }
  }
  return leastSafeReading;
}

function hasOutOfRangeReading({ reading }: GridEntry): boolean {
  return reading !== null && !reading.inRange;
}

export function isCountingEntry(entry: GridEntry): boolean {
  return !entry.isVoid;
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
    status = countingEntries.some(hasOutOfRangeReading)
      ? 'outOfRange'
      : 'inRange';
  } else {
    status = countingEntries.length > 0 ? 'done' : getEmptyStatus(date);
  }

  return {
    date,
    status,
    valueC: reading?.valueC ?? null,
    hasAmendment: entries.some(({ isAmended }) => isAmended),
    entries,
  };
}
