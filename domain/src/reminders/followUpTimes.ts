import type { DailyHours } from '../records/fields';
import {
  listUsagePeriods,
  type RestaurantHours,
} from '../schedule/openingHours';
import { OVERDUE_GRACE_PERIOD_MS } from '../schedule/readingSchedule';
import { addDays, listDates } from '../time/calendar';
import { getLocalDate, getTimeMs } from '../time/zonedTime';
import type { ReminderTime } from './plannedReminder';

export const FOLLOW_UP_DAY_COUNT = 7;
const DEFAULT_FOLLOW_UP_TIME = '09:00';

/** Returns when the hours of `date` begin, or `DEFAULT_FOLLOW_UP_TIME` if they begin at midnight. */
function getFollowUpTimeMs(
  restaurant: RestaurantHours,
  usageHours: DailyHours | null,
  date: string,
): number | null {
  const period = listUsagePeriods(restaurant, usageHours, date).pop();
  if (!period) {
    return null;
  }
  const { timezone } = restaurant;
  const defaultTimeMs = getTimeMs(date, DEFAULT_FOLLOW_UP_TIME, timezone);
  const beginsAtMidnight =
    period.startMs === getTimeMs(date, '00:00', timezone);
  return beginsAtMidnight && defaultTimeMs < period.endMs
    ? defaultTimeMs
    : period.startMs;
}

/**
 * Returns one follow-up for each open date, for a week after the later of `dueAtMs` and `nowMs`.
 * Items with the same hours share these times, and so one notification a day.
 */
export function listFollowUpTimes(
  restaurant: RestaurantHours,
  usageHours: DailyHours | null,
  dueAtMs: number,
  nowMs: number,
): ReminderTime[] {
  const firstDate = getLocalDate(Math.max(dueAtMs, nowMs), restaurant.timezone);
  return listDates({
    // The previous date's follow-up remains the latest one until this date's.
    startDate: addDays(firstDate, -1),
    endDate: addDays(firstDate, FOLLOW_UP_DAY_COUNT),
  })
    .flatMap(date => getFollowUpTimeMs(restaurant, usageHours, date) ?? [])
    .filter(timeMs => timeMs >= dueAtMs + OVERDUE_GRACE_PERIOD_MS)
    .map(timeMs => ({ reason: 'followUp', dueAtMs: timeMs }));
}
