import type { DailyHours } from '../records/fields';
import type { OpeningHours, Restaurant } from '../records/restaurant';
import { addDays, getWeekdayIndex } from '../time/calendar';
import { getTimeMs, type TimeRange } from '../time/zonedTime';

export type RestaurantHours = Pick<
  Restaurant,
  'timezone' | 'openingHours' | 'previousOpeningHours' | 'closedDates'
>;

export const ALL_DAY: DailyHours = { opensAt: '00:00', closesAt: '00:00' };

/** Returns the weekly hours in force on `date`; `null` is always open. */
export function getWeeklyHours(
  restaurant: RestaurantHours,
  date: string,
): OpeningHours | null {
  const previous = restaurant.previousOpeningHours.find(
    ({ endDate }) => date <= endDate,
  );
  return (previous ?? restaurant).openingHours;
}

function getDailyHours(
  restaurant: RestaurantHours,
  date: string,
): DailyHours | null {
  if (restaurant.closedDates.includes(date)) {
    return null;
  }
  const weeklyHours = getWeeklyHours(restaurant, date);
  return weeklyHours ? (weeklyHours[getWeekdayIndex(date)] ?? null) : ALL_DAY;
}

/** Hours that run past midnight belong to the date on which they begin. */
export function isOpenDate(restaurant: RestaurantHours, date: string): boolean {
  return getDailyHours(restaurant, date) !== null;
}

function resolveDailyHours(
  { opensAt, closesAt }: DailyHours,
  date: string,
  timezone: string,
): TimeRange {
  const closingDate = closesAt <= opensAt ? addDays(date, 1) : date;
  return {
    startMs: getTimeMs(date, opensAt, timezone),
    endMs: getTimeMs(closingDate, closesAt, timezone),
  };
}

/** Returns the opening period that begins on `date`, or `null` on a closed date. */
export function getOpenPeriod(
  restaurant: RestaurantHours,
  date: string,
): TimeRange | null {
  const hours = getDailyHours(restaurant, date);
  return hours && resolveDailyHours(hours, date, restaurant.timezone);
}

/** Returns the parts of the opening period of `date` that lie within `usageHours`, in order. */
export function listUsagePeriods(
  restaurant: RestaurantHours,
  usageHours: DailyHours | null,
  date: string,
): TimeRange[] {
  const openPeriod = getOpenPeriod(restaurant, date);
  if (!openPeriod) {
    return [];
  }
  if (!usageHours) {
    return [openPeriod];
  }
  // Either interval can run past midnight, so adjacent dates can overlap too.
  return [addDays(date, -1), date, addDays(date, 1)]
    .map(usageDate =>
      resolveDailyHours(usageHours, usageDate, restaurant.timezone),
    )
    .map(({ startMs, endMs }) => ({
      startMs: Math.max(startMs, openPeriod.startMs),
      endMs: Math.min(endMs, openPeriod.endMs),
    }))
    .filter(({ startMs, endMs }) => startMs < endMs);
}
