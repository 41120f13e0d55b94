/** Arithmetic on `YYYY-MM-DD` dates, which needs no time zone. */

import { memoize } from '../memoize';

export const MINUTE_MS = 60 * 1000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Both dates are inclusive. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

function formatUtcDate(timeMs: number): string {
  return new Date(timeMs).toISOString().slice(0, 10);
}

// A reminder plan asks for the same few dates once per appliance and task.
export const addDays = memoize((date: string, dayCount: number): string =>
  formatUtcDate(Date.parse(date) + dayCount * DAY_MS),
);

/** Returns `endDate` minus `startDate`, in days. */
export function getDayDifference(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

/** Returns 0 for Monday to 6 for Sunday. */
export function getWeekdayIndex(date: string): number {
  return (new Date(date).getUTCDay() + 6) % 7;
}

export function getWeekRange(date: string): DateRange {
  const startDate = addDays(date, -getWeekdayIndex(date));
  return { startDate, endDate: addDays(startDate, 6) };
}

/** Returns the month that is `monthOffset` months after the month of `date`. */
export function getMonthRange(
  date: string,
  monthOffset: number = 0,
): DateRange {
  const utcDate = new Date(date);
  const year = utcDate.getUTCFullYear();
  const monthIndex = utcDate.getUTCMonth() + monthOffset;
  return {
    startDate: formatUtcDate(Date.UTC(year, monthIndex, 1)),
    endDate: formatUtcDate(Date.UTC(year, monthIndex + 1, 0)),
  };
}

export function listDates({ startDate, endDate }: DateRange): string[] {
  return Array.from(
    { length: getDayDifference(startDate, endDate) + 1 },
    (_, index) => addDays(startDate, index),
  );
}

export function includesDate(
  { startDate, endDate }: DateRange,
  date: string,
): boolean {
  return startDate <= date && date <= endDate;
}
