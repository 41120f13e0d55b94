/** Why a day has no record. */

import { memoize } from '../memoize';
import type { Appliance } from '../records/appliance';
import type { CleaningTask, TaskSchedule } from '../records/cleaningTask';
import {
  getOpenPeriod,
  isOpenDate,
  listUsagePeriods,
  type RestaurantHours,
} from '../schedule/openingHours';
import { findPreviousSchedule } from '../schedule/previousSchedules';
import { getTaskPeriod } from '../schedule/taskSchedule';
import { addDays, includesDate, listDates } from '../time/calendar';
import { getLocalDate, getTimeMs, type TimeRange } from '../time/zonedTime';
import type { CellStatus } from './gridCell';

interface GridCalendar {
  restaurant: RestaurantHours;
  currentDate: string;
  getDayEndMs: (date: string) => number;
}

/** Returns the last instant of `date`, or of its hours if they end earlier. The schedule in force then decides the date. */
function computeDayEndMs(restaurant: RestaurantHours, date: string): number {
  const midnightMs = getTimeMs(addDays(date, 1), '00:00', restaurant.timezone);
  const closingMs = getOpenPeriod(restaurant, date)?.endMs ?? midnightMs;
  return Math.min(closingMs, midnightMs) - 1;
}

export function createGridCalendar(
  restaurant: RestaurantHours,
  nowMs: number,
): GridCalendar {
  return {
    restaurant,
    currentDate: getLocalDate(nowMs, restaurant.timezone),
    // Each grid row calls this with the same dates.
    getDayEndMs: memoize((date: string) => computeDayEndMs(restaurant, date)),
  };
}

export function getTaskScheduleOn(
  { getDayEndMs }: GridCalendar,
  task: CleaningTask,
  date: string,
): TaskSchedule {
  return findPreviousSchedule(task, getDayEndMs(date)) ?? task;
}

export function getEmptyApplianceStatus(
  { restaurant, currentDate, getDayEndMs }: GridCalendar,
  appliance: Appliance,
  outOfServicePeriods: readonly TimeRange[],
  date: string,
): CellStatus {
  const dayEndMs = getDayEndMs(date);
  const { archived, usageHours } =
    findPreviousSchedule(appliance, dayEndMs) ?? appliance;
  if (archived || dayEndMs < Date.parse(appliance.createdAt)) {
    return 'inactive';
  }
  if (date > currentDate) {
    return 'future';
  }
  if (!isOpenDate(restaurant, date)) {
    return 'closed';
  }
  const lastUsagePeriod = listUsagePeriods(restaurant, usageHours, date).pop();
  if (!lastUsagePeriod) {
    return 'notDue';
  }
  // An appliance that is back in service before closing is due a reading that day.
  const closingMs = lastUsagePeriod.endMs;
  if (
    outOfServicePeriods.some(
      ({ startMs, endMs }) => startMs < closingMs && closingMs <= endMs,
    )
  ) {
    return 'outOfService';
  }
  return date === currentDate ? 'future' : 'noRecord';
}

export function getEmptyTaskStatus(
  calendar: GridCalendar,
  task: CleaningTask,
  completionDates: readonly string[],
  date: string,
): CellStatus {
  const { restaurant, currentDate, getDayEndMs } = calendar;
  const { active, frequency } = getTaskScheduleOn(calendar, task, date);
  if (!active || getDayEndMs(date) < Date.parse(task.createdAt)) {
    return 'inactive';
  }
  if (date > currentDate) {
    return 'future';
  }
  if (!isOpenDate(restaurant, date)) {
    return 'closed';
  }
  const { startDate, endDate } = getTaskPeriod(frequency, date);
  if (
    completionDates.some(completionDate =>
      includesDate({ startDate, endDate }, completionDate),
    )
  ) {
    return 'notDue';
  }
  const laterDates = listDates({ startDate: addDays(date, 1), endDate });
  if (laterDates.some(laterDate => isOpenDate(restaurant, laterDate))) {
    return 'notDue';
  }
  return date === currentDate ? 'future' : 'noRecord';
}
