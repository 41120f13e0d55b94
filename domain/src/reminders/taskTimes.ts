import type { TaskFrequency } from '../records/cleaningTask';
import type { Restaurant } from '../records/restaurant';
import { getOpenPeriod, isOpenDate } from '../schedule/openingHours';
import { getTaskStartMs } from '../schedule/previousSchedules';
import type { TaskState } from '../schedule/snapshot';
import { getTaskReminderTimeMs } from '../schedule/taskReminderTime';
import { getTaskPeriod, getTaskStatus } from '../schedule/taskSchedule';
import { findNextUsageTimeMs } from '../schedule/usageTime';
import { addDays, listDates } from '../time/calendar';
import { getLocalDate, getTimeRange } from '../time/zonedTime';
import { FOLLOW_UP_DAY_COUNT, listFollowUpTimes } from './followUpTimes';
import type { ReminderTime } from './plannedReminder';

const PLANNED_PERIOD_COUNTS: Record<TaskFrequency, number> = {
  daily: FOLLOW_UP_DAY_COUNT + 1,
  weekly: 2,
  monthly: 2,
};

/** Returns the local date, or the previous one while its hours run past midnight. */
function getBusinessDate(restaurant: Restaurant, nowMs: number): string {
  const date = getLocalDate(nowMs, restaurant.timezone);
  const previousDate = addDays(date, -1);
  const previousPeriod = getOpenPeriod(restaurant, previousDate);
  return previousPeriod && previousPeriod.endMs >= nowMs ? previousDate : date;
}

function listLastOpenDates(
  restaurant: Restaurant,
  frequency: TaskFrequency,
  nowMs: number,
): string[] {
  const lastOpenDates: string[] = [];
  let nextDate = getBusinessDate(restaurant, nowMs);
  for (let index = 0; index < PLANNED_PERIOD_COUNTS[frequency]; index++) {
    const period = getTaskPeriod(frequency, nextDate);
    const openDates = listDates(period).filter(date =>
      isOpenDate(restaurant, date),
    );
    lastOpenDates.push(...openDates.slice(-1));
    nextDate = addDays(period.endDate, 1);
  }
  return lastOpenDates;
}

/** Returns the start of the current period if the task was missed in the previous one. */
function findOverdueStartMs(
  restaurant: Restaurant,
  state: TaskState,
  nowMs: number,
): number | undefined {
  // A task is never overdue while the restaurant is closed.
  const openTimeMs = findNextUsageTimeMs(restaurant, null, nowMs) ?? nowMs;
  if (getTaskStatus(restaurant, state, openTimeMs) !== 'overdue') {
    return undefined;
  }
  const { timezone } = restaurant;
  const date = getLocalDate(openTimeMs, timezone);
  return getTimeRange(getTaskPeriod(state.task.frequency, date), timezone)
    .startMs;
}

export function listTaskTimes(
  restaurant: Restaurant,
  state: TaskState,
  nowMs: number,
): ReminderTime[] {
  const { frequency } = state.task;
  const taskStartMs = getTaskStartMs(state.task);
  const dueTimes = listLastOpenDates(restaurant, frequency, nowMs)
    .flatMap(date => getTaskReminderTimeMs(restaurant, state, date) ?? [])
    .filter(dueAtMs => dueAtMs >= taskStartMs)
    .map((dueAtMs): ReminderTime => ({ reason: 'due', dueAtMs }));
  if (frequency === 'daily') {
    return dueTimes;
  }
  const missedAtMs =
    findOverdueStartMs(restaurant, state, nowMs) ?? dueTimes[0]?.dueAtMs;
  return missedAtMs === undefined
    ? dueTimes
    : [...dueTimes, ...listFollowUpTimes(restaurant, null, missedAtMs, nowMs)];
}
