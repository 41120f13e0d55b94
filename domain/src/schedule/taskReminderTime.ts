import type { Restaurant } from '../records/restaurant';
import { addDays, HOUR_MS, listDates, type DateRange } from '../time/calendar';
import { getTimeMs, getTimeRange, type TimeRange } from '../time/zonedTime';
import { getOpenPeriod, getWeeklyHours, isOpenDate } from './openingHours';
import type { TaskState } from './snapshot';
import { getTaskPeriod } from './taskSchedule';

export const DEFAULT_TASK_REMINDER_TIME = '20:00';

function getReminderTimeMs(
  restaurant: Restaurant,
  date: string,
  openPeriod: TimeRange,
): number {
  const { taskReminderTime, timezone } = restaurant;
  if (taskReminderTime === null) {
    return getWeeklyHours(restaurant, date)
      ? Math.max(openPeriod.startMs, openPeriod.endMs - HOUR_MS)
      : getTimeMs(date, DEFAULT_TASK_REMINDER_TIME, timezone);
  }
  // With hours that run past midnight, a time up to closing is on the next date.
  const nextDateTimeMs = getTimeMs(
    addDays(date, 1),
    taskReminderTime,
    timezone,
  );
  return nextDateTimeMs <= openPeriod.endMs
    ? nextDateTimeMs
    : getTimeMs(date, taskReminderTime, timezone);
}

/** Returns the start of `period`, or the previous night's closing if that is later. */
function getStartAfterClosingMs(
  restaurant: Restaurant,
  period: DateRange,
): number {
  const previousNight = getOpenPeriod(
    restaurant,
    addDays(period.startDate, -1),
  );
  return Math.max(
    getTimeRange(period, restaurant.timezone).startMs,
    previousNight?.endMs ?? 0,
  );
}

/** Returns the time of the task's reminder for `date`, or `null` when it has none or a completion cancelled it. */
export function getTaskReminderTimeMs(
  restaurant: Restaurant,
  { task, latestCompletion }: TaskState,
  date: string,
): number | null {
  const period = getTaskPeriod(task.frequency, date);
  const openPeriod = getOpenPeriod(restaurant, date);
  const laterDates = listDates({
    startDate: addDays(date, 1),
    endDate: period.endDate,
  });
  if (
    !openPeriod ||
    laterDates.some(laterDate => isOpenDate(restaurant, laterDate))
  ) {
    return null;
  }

  // An earlier completion is the previous night's cleaning.
  const cancelFromMs =
    task.frequency === 'daily'
      ? openPeriod.startMs
      : getStartAfterClosingMs(restaurant, period);
  return latestCompletion && latestCompletion.effectiveAtMs >= cancelFromMs
    ? null
    : getReminderTimeMs(restaurant, date, openPeriod);
}
