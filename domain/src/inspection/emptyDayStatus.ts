/** Why a day has no record. */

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
import { addDays, listDates } from '../time/calendar';
import { getTimeMs, type TimeRange } from '../time/zonedTime';
import type { CellStatus } from './gridCell';

export interface GridCalendar {
  restaurant: RestaurantHours;
  currentDate: string;
}

/** Returns the last instant of `date`, or of its hours if they end earlier. The schedule in force then decides the date. */
function getDayEndMs(restaurant: RestaurantHours, date: string): number {
  const midnightMs = getTimeMs(addDays(date, 1), '00:00', restaurant.timezone);
  const closingMs = getOpenPeriod(restaurant, date)?.endMs ?? midnightMs;
  return Math.min(closingMs, midnightMs) - 1;
}

export function getTaskScheduleOn(
  restaurant: RestaurantHours,
  task: CleaningTask,
  date: string,
): TaskSchedule {
  return findPreviousSchedule(task, getDayEndMs(restaurant, date)) ?? task;
}

export function getEmptyApplianceStatus(
  { restaurant, currentDate }: GridCalendar,
  appliance: Appliance,
  outOfServicePeriods: readonly TimeRange[],
  date: string,
): CellStatus {
  const dayEndMs = getDayEndMs(restaurant, date);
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
  { restaurant, currentDate }: GridCalendar,
  task: CleaningTask,
  completionDates: readonly string[],
  date: string,
): CellStatus {
  const { active, frequency } = getTaskScheduleOn(restaurant, task, date);
  if (!active || getDayEndMs(restaurant, date) < Date.parse(task.createdAt)) {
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
    completionDates.some(
      completionDate =>
        startDate <= completionDate && completionDate <= endDate,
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
