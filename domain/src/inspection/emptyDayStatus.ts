/** Why a day has no record. */

import type { Appliance } from '../records/appliance';
import type { CleaningTask } from '../records/cleaningTask';
import {
  isOpenDate,
  listUsagePeriods,
  type RestaurantHours,
} from '../schedule/openingHours';
import { getTaskPeriod } from '../schedule/taskSchedule';
import { addDays, listDates } from '../time/calendar';
import { getLocalDate, type TimeRange } from '../time/zonedTime';
import type { CellStatus } from './gridCell';

export interface GridCalendar {
  restaurant: RestaurantHours;
  currentDate: string;
}

/** Archiving is a record's last edit, so its date is that of `updatedAt`. */
function isActiveOn(
  { createdAt, updatedAt }: Appliance | CleaningTask,
  isArchived: boolean,
  date: string,
  timezone: string,
): boolean {
  if (date < getLocalDate(Date.parse(createdAt), timezone)) {
    return false;
  }
  return !isArchived || date < getLocalDate(Date.parse(updatedAt), timezone);
}

export function getEmptyApplianceStatus(
  { restaurant, currentDate }: GridCalendar,
  appliance: Appliance,
  outOfServicePeriods: readonly TimeRange[],
  date: string,
): CellStatus {
  if (!isActiveOn(appliance, appliance.archived, date, restaurant.timezone)) {
    return 'inactive';
  }
  if (date > currentDate) {
    return 'future';
  }
  if (!isOpenDate(restaurant, date)) {
    return 'closed';
  }
  const lastUsagePeriod = listUsagePeriods(
    restaurant,
    appliance.usageHours,
    date,
  ).pop();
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
  if (!isActiveOn(task, !task.active, date, restaurant.timezone)) {
    return 'inactive';
  }
  if (date > currentDate) {
    return 'future';
  }
  if (!isOpenDate(restaurant, date)) {
    return 'closed';
  }
  const { startDate, endDate } = getTaskPeriod(task.frequency, date);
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
