/** The month grid as a device displays it. */

import type { SafeRange } from '../readings/safeRange';
import type { TaskFrequency } from '../records/cleaningTask';
import type { CellStatus, GridCell } from './gridCell';
import type { Grid } from './monthGrid';

/** A cell without its entries, which load when it is opened. */
export interface ViewCell extends Omit<GridCell, 'entries'> {
  hasEntries: boolean;
}

/** `id` is the appliance's or the task's. */
export type ViewRow = { id: string; cells: ViewCell[] } & (
  | { entityType: 'reading'; safeRanges: SafeRange[] }
  | { entityType: 'taskCompletion'; frequency: TaskFrequency }
);

export interface GridView {
  dates: string[];
  applianceRows: ViewRow[];
  taskRows: ViewRow[];
}

/** `notSynced`: this device has no record for the day, and another device may have. */
export type ViewStatus = CellStatus | 'notSynced';

function createViewCell({
  date,
  status,
  valueC,
  hasAmendment,
  entries,
}: GridCell): ViewCell {
  return { date, status, valueC, hasAmendment, hasEntries: entries.length > 0 };
}

export function createGridView({
  dates,
  applianceRows,
  taskRows,
}: Grid): GridView {
  return {
    dates,
    applianceRows: applianceRows.map(({ appliance, safeRanges, cells }) => ({
      entityType: 'reading',
      id: appliance.id,
      safeRanges,
      cells: cells.map(createViewCell),
    })),
    taskRows: taskRows.map(({ task, frequency, cells }) => ({
      entityType: 'taskCompletion',
      id: task.id,
      frequency,
      cells: cells.map(createViewCell),
    })),
  };
}

export function findViewCell(
  { applianceRows, taskRows }: GridView,
  rowId: string,
  date: string,
): ViewCell | undefined {
  return [...applianceRows, ...taskRows]
    .find(row => row.id === rowId)
    ?.cells.find(cell => cell.date === date);
}

/** A day counts as missed only if it had ended when the device last synced. */
export function getViewStatus(
  { status, date }: Pick<ViewCell, 'status' | 'date'>,
  lastSyncDate: string | null,
): ViewStatus {
  const isDaySynced = lastSyncDate !== null && date < lastSyncDate;
  return status === 'noRecord' && !isDaySynced ? 'notSynced' : status;
}
