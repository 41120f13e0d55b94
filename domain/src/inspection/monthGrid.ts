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
  includesDate,
  listDates,
  type DateRange,
} from '../time/calendar';
import {
  createGridCalendar,
  getEmptyApplianceStatus,
  getEmptyTaskStatus,
  getTaskScheduleOn,
} from './emptyDayStatus';
import {
  createGridCell,
  isCountingEntry,
  type CellStatus,
  type GridCell,
} from './gridCell';
import { createGridEntry, type GridEntry } from './gridEntry';

interface GridInput<Entry> {
  /** A month, or part of one. */
  range: DateRange;
  restaurant: RestaurantHours;
  /** Archived ones included. */
  appliances: readonly Appliance[];
  /** Inactive ones included. */
  tasks: readonly CleaningTask[];
  /** The readings of `range` and the completions of `getCompletionRange(range)`, each oldest first. Other entries are ignored. */
  entries: readonly Entry[];
  /** Every `outOfService` and `inService` row, since an appliance can have been out of service from any earlier date. */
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

export interface Grid {
  dates: string[];
  applianceRows: ApplianceRow[];
  taskRows: TaskRow[];
}

export interface MonthGrid extends Grid {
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

function groupEntries(
  entries: readonly GridEntry[],
  field: 'subjectId' | 'date',
): Map<string, GridEntry[]> {
  const groups = new Map<string, GridEntry[]>();
  for (const entry of entries) {
    const group = groups.get(entry[field]);
    if (group) {
      group.push(entry);
    } else {
      groups.set(entry[field], [entry]);
    }
  }
  return groups;
}

function createCells(
  dates: string[],
  entries: GridEntry[],
  getEmptyStatus: (date: string) => CellStatus,
): GridCell[] {
  const entriesByDate = groupEntries(entries, 'date');
  return dates.map(date =>
    createGridCell(date, entriesByDate.get(date) ?? [], getEmptyStatus),
  );
}

function listSafeRanges(appliance: Appliance, cells: GridCell[]): SafeRange[] {
  const ranges: SafeRange[] = [];
  for (const { entries } of cells) {
    for (const { reading } of entries) {
      if (
        reading &&
        !ranges.some(
          ({ minC, maxC }) => minC === reading.minC && maxC === reading.maxC,
        )
      ) {
        ranges.push(reading);
      }
    }
  }
  return (ranges.length > 0 ? ranges : [appliance]).map(({ minC, maxC }) => ({
    minC,
    maxC,
  }));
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
export function buildGrid({
  range,
  restaurant,
  appliances,
  tasks,
  entries,
  maintenanceEvents,
  nowMs,
}: GridInput<GridEntry>): Grid {
  const dates = listDates(range);
  const calendar = createGridCalendar(restaurant, nowMs);
  const entriesBySubjectId = groupEntries(entries, 'subjectId');

  function createApplianceRow(appliance: Appliance): ApplianceRow {
    const outOfServicePeriods = listOutOfServicePeriods(
      maintenanceEvents.filter(event => event.applianceId === appliance.id),
      restaurant.timezone,
    );
    const applianceEntries = entriesBySubjectId.get(appliance.id) ?? [];
    const cells = createCells(dates, applianceEntries, date =>
      getEmptyApplianceStatus(calendar, appliance, outOfServicePeriods, date),
    );
    return { appliance, safeRanges: listSafeRanges(appliance, cells), cells };
  }

  function createTaskRow(task: CleaningTask): TaskRow {
    const taskEntries = entriesBySubjectId.get(task.id) ?? [];
    const completionDates = taskEntries
      .filter(isCountingEntry)
      .map(({ date }) => date);
    const cells = createCells(dates, taskEntries, date =>
      getEmptyTaskStatus(calendar, task, completionDates, date),
    );
    const { frequency } = getTaskScheduleOn(calendar, task, range.endDate);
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
  };
}

/** Returns the grid of full history entries, with the out-of-range readings of `range`. */
export function buildMonthGrid(input: GridInput<HistoryEntry>): MonthGrid {
  const { range, entries } = input;
  const readings = entries
    .filter(entry => entry.entityType === 'reading')
    .filter(({ date }) => includesDate(range, date));
  const completions = entries.filter(
    entry => entry.entityType === 'taskCompletion',
  );
  return {
    ...buildGrid({
      ...input,
      entries: [...readings, ...completions].map(createGridEntry),
    }),
    outOfRangeEntries: readings.filter(isOutOfRangeEntry),
  };
}
