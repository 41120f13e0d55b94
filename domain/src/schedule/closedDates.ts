/** Edits of a restaurant's `closedDates`. None changes a date before `currentDate`, so that a missed day cannot be hidden. */

import { addDays, listDates, type DateRange } from '../time/calendar';

export const MAX_CLOSURE_NOTICE_DAYS = 731;

function listEditableDates(closure: DateRange, currentDate: string): string[] {
  return listDates(closure).filter(date => date >= currentDate);
}

export function addClosure(
  closedDates: readonly string[],
  closure: DateRange,
  currentDate: string,
): string[] {
  return [
    ...new Set([...closedDates, ...listEditableDates(closure, currentDate)]),
  ].sort();
}

export function removeClosure(
  closedDates: readonly string[],
  closure: DateRange,
  currentDate: string,
): string[] {
  const removedDates = new Set(listEditableDates(closure, currentDate));
  return closedDates.filter(date => !removedDates.has(date));
}

/** Groups the dates from `currentDate` on into ranges of consecutive dates, in order. */
export function listUpcomingClosures(
  closedDates: readonly string[],
  currentDate: string,
): DateRange[] {
  const closures: DateRange[] = [];
  const upcomingDates = closedDates.filter(date => date >= currentDate).sort();
  for (const date of upcomingDates) {
    const lastClosure = closures[closures.length - 1];
    if (lastClosure && date <= addDays(lastClosure.endDate, 1)) {
      lastClosure.endDate = date;
    } else {
      closures.push({ startDate: date, endDate: date });
    }
  }
  return closures;
}
