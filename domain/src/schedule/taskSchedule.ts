import type { CleaningTask, TaskFrequency } from '../records/cleaningTask';
import {
  addDays,
  getMonthRange,
  getWeekRange,
  listDates,
  type DateRange,
} from '../time/calendar';
import { getLocalDate } from '../time/zonedTime';
import type { DueStatus } from './dueStatus';
import {
  getOpenPeriod,
  isOpenDate,
  type RestaurantHours,
} from './openingHours';
import { getTaskStartMs } from './previousSchedules';
import type { TaskState } from './snapshot';
import { isOpenAt } from './usageTime';

/** Returns the day, week (from Monday) or month that contains `date`. */
export function getTaskPeriod(
  frequency: TaskFrequency,
  date: string,
): DateRange {
  switch (frequency) {
    case 'daily':
      return { startDate: date, endDate: date };
    case 'weekly':
      return getWeekRange(date);
    case 'monthly':
      return getMonthRange(date);
  }
}

/** Returns the last period before `period` with an open date, or `null` unless `task` had its current schedule at its first opening. */
function findPreviousOpenPeriod(
  restaurant: RestaurantHours,
  task: CleaningTask,
  period: DateRange,
): DateRange | null {
  const taskStartMs = getTaskStartMs(task);
  const taskStartDate = getLocalDate(taskStartMs, restaurant.timezone);

  let candidate = period;
  while (candidate.startDate > taskStartDate) {
    candidate = getTaskPeriod(task.frequency, addDays(candidate.startDate, -1));
    const firstOpenDate = listDates(candidate).find(date =>
      isOpenDate(restaurant, date),
    );
    const firstOpening =
      firstOpenDate && getOpenPeriod(restaurant, firstOpenDate);
    if (firstOpening) {
      return taskStartMs <= firstOpening.startMs ? candidate : null;
    }
  }
  return null;
}

/** Returns `null` for a daily task on a closed date, unless it was done anyway. */
export function getTaskStatus(
  restaurant: RestaurantHours,
  { task, latestCompletion }: TaskState,
  nowMs: number,
): DueStatus | null {
  const date = getLocalDate(nowMs, restaurant.timezone);
  const period = getTaskPeriod(task.frequency, date);
  const isCompletedSince = ({ startDate }: DateRange): boolean =>
    latestCompletion !== null &&
    getLocalDate(latestCompletion.effectiveAtMs, restaurant.timezone) >=
      startDate;

  if (isCompletedSince(period)) {
    return 'done';
  }
  if (task.frequency === 'daily' && !isOpenDate(restaurant, date)) {
    return null;
  }
  if (!isOpenAt(restaurant, nowMs)) {
    return 'upcoming';
  }
  const previousPeriod = findPreviousOpenPeriod(restaurant, task, period);
  return previousPeriod && !isCompletedSince(previousPeriod)
    ? 'overdue'
    : 'due';
}
