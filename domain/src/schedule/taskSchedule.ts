import type { CleaningTask, TaskFrequency } from '../records/cleaningTask';
import {
  addDays,
  getMonthRange,
  getWeekRange,
  listDates,
  type DateRange,
} from '../time/calendar';
import { getEffectiveInstant } from '../time/clockSkew';
import { getLocalDate } from '../time/zonedTime';
import type { DueStatus } from './dueStatus';
import {
  getOpenPeriod,
  isOpenDate,
  type RestaurantHours,
} from './openingHours';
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

/** Returns the last period before `period` with an open date, or `null` unless `task` existed at its first opening. */
function findPreviousOpenPeriod(
  restaurant: RestaurantHours,
  task: CleaningTask,
  period: DateRange,
): DateRange | null {
  const createdAtMs = Date.parse(
    getEffectiveInstant(task.createdAt, task.receivedAt),
  );
  const creationDate = getLocalDate(createdAtMs, restaurant.timezone);

  let candidate = period;
  while (candidate.startDate > creationDate) {
    candidate = getTaskPeriod(task.frequency, addDays(candidate.startDate, -1));
    const firstOpenDate = listDates(candidate).find(date =>
      isOpenDate(restaurant, date),
    );
    const firstOpening =
      firstOpenDate && getOpenPeriod(restaurant, firstOpenDate);
    if (firstOpening) {
      return createdAtMs <= firstOpening.startMs ? candidate : null;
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
