import { isAmendedRecord } from '../corrections/resolveCorrections';
import type { HistoryEntry } from '../history/historyEntry';
import type { Reading } from '../records/reading';

export type GridEntityType = 'reading' | 'taskCompletion';

export type GridReading = Pick<Reading, 'valueC' | 'minC' | 'maxC' | 'inRange'>;

/** The part of a history entry that the grid depends on, with its corrections applied. */
export interface GridEntry {
  /** The id of the appliance or task. */
  subjectId: string;
  date: string;
  /** `null` for a task completion. */
  reading: GridReading | null;
  isVoid: boolean;
  isAmended: boolean;
}

export function createGridEntry(
  entry: HistoryEntry<GridEntityType>,
): GridEntry {
  const isReading = entry.entityType === 'reading';
  return {
    subjectId: isReading ? entry.original.applianceId : entry.original.taskId,
    date: entry.date,
    reading: isReading ? entry.current : null,
    isVoid: entry.current.isVoid,
    isAmended: isAmendedRecord(entry),
  };
}
