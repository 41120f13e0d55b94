import { getOpenAlert } from '../schedule/alert';
import type { RestaurantHours } from '../schedule/openingHours';
import { getApplianceStartMs } from '../schedule/previousSchedules';
import { getReadingSchedule } from '../schedule/readingSchedule';
import type { ApplianceState } from '../schedule/snapshot';
import { findNextUsageTimeMs } from '../schedule/usageTime';
import { HOUR_MS } from '../time/calendar';
import { listFollowUpTimes } from './followUpTimes';
import type { ReminderTime } from './plannedReminder';

/** A first reading is due while the appliance is being set up, so its reminder repeats one interval later. */
function listFirstReadingTimes(
  restaurant: RestaurantHours,
  { appliance }: ApplianceState,
  dueAtMs: number,
): ReminderTime[] {
  const repeatAtMs = findNextUsageTimeMs(
    restaurant,
    appliance.usageHours,
    getApplianceStartMs(appliance) + appliance.readingEveryHours * HOUR_MS,
  );
  const times: ReminderTime[] = [{ reason: 'firstReading', dueAtMs }];
  if (repeatAtMs !== null && repeatAtMs > dueAtMs) {
    times.push({ reason: 'due', dueAtMs: repeatAtMs });
  }
  return times;
}

export function listReadingTimes(
  restaurant: RestaurantHours,
  state: ApplianceState,
  nowMs: number,
): ReminderTime[] {
  const alert = getOpenAlert(restaurant, state);
  const recheckTimes: ReminderTime[] = alert
    ? [{ reason: 'recheck', dueAtMs: alert.recheckAtMs }]
    : [];
  const { dueAtMs } = getReadingSchedule(restaurant, state, nowMs);
  if (dueAtMs === null) {
    return recheckTimes;
  }
  const dueTimes: ReminderTime[] = state.latestReading
    ? [{ reason: 'due', dueAtMs }]
    : listFirstReadingTimes(restaurant, state, dueAtMs);
  return [
    ...recheckTimes,
    ...dueTimes,
    ...listFollowUpTimes(
      restaurant,
      state.appliance.usageHours,
      dueAtMs,
      nowMs,
    ),
  ];
}
