/** Searches through usage periods: the times when the restaurant is open and `usageHours`, if any, apply. */

import type { DailyHours } from '../records/fields';
import { addDays, DAY_MS } from '../time/calendar';
import { getLocalDate, type TimeRange } from '../time/zonedTime';
import { listUsagePeriods, type RestaurantHours } from './openingHours';

// One weekly cycle, plus the two dates whose periods may have already ended.
const SEARCH_DAY_COUNT = 9;
const MAX_LOOKBACK_MS = 8 * DAY_MS;

function followsCurrentHours(
  restaurant: RestaurantHours,
  date: string,
): boolean {
  return (
    !restaurant.closedDates.includes(date) &&
    restaurant.previousOpeningHours.every(({ endDate }) => endDate < date)
  );
}

/** Returns the first instant at or after `fromMs` in a usage period, or `null` when none ever comes. */
export function findNextUsageTimeMs(
  restaurant: RestaurantHours,
  usageHours: DailyHours | null,
  fromMs: number,
): number | null {
  let date = addDays(getLocalDate(fromMs, restaurant.timezone), -1);
  let regularDayCount = 0;
  while (regularDayCount < SEARCH_DAY_COUNT) {
    const period = listUsagePeriods(restaurant, usageHours, date).find(
      ({ endMs }) => endMs > fromMs,
    );
    if (period) {
      return Math.max(period.startMs, fromMs);
    }
    regularDayCount = followsCurrentHours(restaurant, date)
      ? regularDayCount + 1
      : 0;
    date = addDays(date, 1);
  }
  return null;
}

function findUsagePeriodAt(
  restaurant: RestaurantHours,
  usageHours: DailyHours | null,
  timeMs: number,
): TimeRange | undefined {
  const date = getLocalDate(timeMs, restaurant.timezone);
  const containsTime = ({ startMs, endMs }: TimeRange): boolean =>
    startMs <= timeMs && timeMs < endMs;
  return (
    listUsagePeriods(restaurant, usageHours, date).find(containsTime) ??
    listUsagePeriods(restaurant, usageHours, addDays(date, -1)).find(
      containsTime,
    )
  );
}

export function isOpenAt(restaurant: RestaurantHours, timeMs: number): boolean {
  return findUsagePeriodAt(restaurant, null, timeMs) !== undefined;
}

/**
 * Returns the last instant in `range` at which usage resumed after a gap, or
 * `range.startMs` when it has no gap. Only the last `MAX_LOOKBACK_MS` are searched.
 */
export function findLastResumeTimeMs(
  restaurant: RestaurantHours,
  usageHours: DailyHours | null,
  range: TimeRange,
): number {
  const searchStartMs = Math.max(range.startMs, range.endMs - MAX_LOOKBACK_MS);
  let timeMs = range.endMs;
  while (timeMs > searchStartMs) {
    const period = findUsagePeriodAt(restaurant, usageHours, timeMs - 1);
    if (!period) {
      return timeMs;
    }
    timeMs = period.startMs;
  }
  return range.startMs;
}
