import { compareNames } from '../format/compareNames';
import { isOutOfRangeEntry, type HistoryEntry } from '../history/historyEntry';
import type { SafeRange } from '../readings/safeRange';
import type { Appliance } from '../records/appliance';
import {
  TASK_FREQUENCIES,
  type CleaningTask,
  type TaskFrequency,
} from '../records/cleaningTask';
import type { MaintenanceEvent } from '../records/maintenanceEvent';
import type { RestaurantHours } from '../schedule/openingHours';
import { listOutOfServicePeriods } from '../schedule/outOfService';
import {
  getMonthRange,
  getWeekRange,
  listDates,
  type DateRange,
} from '../time/calendar';
import { getLocalDate } from '../time/zonedTime';
import {
  getEmptyApplianceStatus,
  getEmptyTaskStatus,
  getTaskScheduleOn,
  type GridCalendar,
} from './emptyDayStatus';
import {
  createGridCell,
  isCountingEntry,
  type CellStatus,
  type GridCell,
  type GridEntry,
} from './gridCell';

interface MonthGridInput {
  /** A month, or part of one. */
  range: DateRange;
  restaurant: RestaurantHours;
  /** Archived ones included. */
  appliances: readonly Appliance[];
  /** Inactive ones included. */
  tasks: readonly CleaningTask[];
  /** The readings of `range` and the completions of `getCompletionRange(range)`. Other entries are ignored. */
  entries: readonly HistoryEntry[];
  /** Every stored row, since an appliance can have been out of service from any earlier date. */
  maintenanceEvents: readonly MaintenanceEvent[];
  nowMs: number;
}

interface ApplianceRow {
  appliance: Appliance;
  /** The distinct limits of the row's readings, oldest first; the appliance's own when it has no reading. */
  safeRanges: SafeRange[];
  cells: GridCell[];
}

export interface TaskRow {
  task: CleaningTask;
  /** The task's frequency on the last date of the grid. */
  frequency: TaskFrequency;
  cells: GridCell[];
}

export interface MonthGrid {
  dates: string[];
  applianceRows: ApplianceRow[];
  taskRows: TaskRow[];
  outOfRangeEntries: HistoryEntry<'reading'>[];
}

/** Returns the dates whose completions decide the weekly and monthly tasks in `range`. */
export function getCompletionRange(range: DateRange): DateRange {
  const month = getMonthRange(range.startDate);
  return {
    startDate: getWeekRange(month.startDate).startDate,
    endDate: getWeekRange(month.endDate).endDate,
  };
}

function createCells(
  dates: string[],
  entries: GridEntry[],
  getEmptyStatus: (date: string) => CellStatus,
): GridCell[] {
  const entriesByDate = new Map<string, GridEntry[]>(
    dates.map(date => [date, []]),
  );
  for (const entry of entries) {
    entriesByDate.get(entry.date)?.push(entry);
  }
  return [...entriesByDate].map(([date, dayEntries]) =>
    createGridCell(date, dayEntries, getEmptyStatus),
  );
}

function listDistinctRanges(ranges: SafeRange[]): SafeRange[] {
  const rangesByKey = new Map(
    ranges.map(({ minC, maxC }) => [`${minC} ${maxC}`, { minC, maxC }]),
  );
  return [...rangesByKey.values()];
}

function hasActiveCell({ cells }: ApplianceRow | TaskRow): boolean {
  return cells.some(
    ({ status, entries }) => status !== 'inactive' || entries.length > 0,
  );
}

function compareTasks(first: CleaningTask, second: CleaningTask): number {
  return (
    TASK_FREQUENCIES.indexOf(first.frequency) -
      TASK_FREQUENCIES.indexOf(second.frequency) ||
    compareNames(first.name, second.name)
  );
}

/** Returns one row per appliance and task that existed in `range`, with one cell per day. */
export function buildMonthGrid({
  range,
  restaurant,
  appliances,
  tasks,
  entries,
  maintenanceEvents,
  nowMs,
}: MonthGridInput): MonthGrid {
  const dates = listDates(range);
  const calendar: GridCalendar = {
    restaurant,
    currentDate: getLocalDate(nowMs, restaurant.timezone),
  };
  const readings = entries
    .filter(entry => entry.entityType === 'reading')
    .filter(({ date }) => range.startDate <= date && date <= range.endDate);
  const completions = entries.filter(
    entry => entry.entityType === 'taskCompletion',
  );

  function createApplianceRow(appliance: Appliance): ApplianceRow {
    const outOfServicePeriods = listOutOfServicePeriods(
      maintenanceEvents.filter(event => event.applianceId === appliance.id),
      restaurant.timezone,
    );
    const applianceEntries = readings.filter(
      ({ original }) => original.applianceId === appliance.id,
    );
    const safeRanges = listDistinctRanges(
      applianceEntries.length > 0
        ? applianceEntries.map(({ original }) => original)
        : [appliance],
    );
    const cells = createCells(dates, applianceEntries, date =>
      getEmptyApplianceStatus(calendar, appliance, outOfServicePeriods, date),
    );
    return { appliance, safeRanges, cells };
  }

  function createTaskRow(task: CleaningTask): TaskRow {
    const taskEntries = completions.filter(
      ({ original }) => original.taskId === task.id,
    );
    const completionDates = taskEntries
      .filter(isCountingEntry)
      .map(({ date }) => date);
    const cells = createCells(dates, taskEntries, date =>
      getEmptyTaskStatus(calendar, task, completionDates, date),
    );
    const { frequency } = getTaskScheduleOn(restaurant, task, range.endDate);
    return { task, frequency, cells };
  }

  return {
    dates,
    applianceRows: [...appliances]
      .sort((first, second) => compareNames(first.name, second.name))
      .map(createApplianceRow)
      .filter(hasActiveCell),
    taskRows: [...tasks]
      .sort(compareTasks)
      .map(createTaskRow)
      .filter(hasActiveCell),
    outOfRangeEntries: readings.filter(isOutOfRangeEntry),
  };
}
