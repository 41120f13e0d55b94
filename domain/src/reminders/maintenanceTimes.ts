import type { Appliance } from '../records/appliance';
import type { Restaurant } from '../records/restaurant';
import { MAINTENANCE_NOTICE_DAYS } from '../schedule/maintenanceStatus';
import { isOutOfService } from '../schedule/outOfService';
import type { ApplianceState, ScheduleSnapshot } from '../schedule/snapshot';
import { findNextUsageTimeMs } from '../schedule/usageTime';
import { addDays } from '../time/calendar';
import { getTimeMs } from '../time/zonedTime';
import { listFollowUpTimes } from './followUpTimes';
import type { ReminderTime } from './plannedReminder';

/** Returns the owner's reminder time on `date`, or the next opening if the restaurant is closed then. */
function findReminderTimeMs(
  restaurant: Restaurant,
  date: string,
): number | null {
  const { maintenanceReminderTime, timezone } = restaurant;
  const timeMs = getTimeMs(date, maintenanceReminderTime, timezone);
  return findNextUsageTimeMs(restaurant, null, timeMs);
}

/** With an interval of a few days, the next notice would otherwise follow the maintenance at once. */
function isDoneSince(
  { maintenanceEvents }: ScheduleSnapshot,
  appliance: Appliance,
  startDate: string,
): boolean {
  return maintenanceEvents.some(
    ({ applianceId, kind, date }) =>
      applianceId === appliance.id && kind === 'done' && date >= startDate,
  );
}

export function listMaintenanceTimes(
  snapshot: ScheduleSnapshot,
  { appliance, nextMaintenanceDue, outOfServicePeriods }: ApplianceState,
  nowMs: number,
): ReminderTime[] {
  if (nextMaintenanceDue === null || isOutOfService(outOfServicePeriods)) {
    return [];
  }
  const { restaurant } = snapshot;
  const noticeDate = addDays(nextMaintenanceDue, -MAINTENANCE_NOTICE_DAYS);
  const noticeAtMs = findReminderTimeMs(restaurant, noticeDate);
  const dueAtMs = findReminderTimeMs(restaurant, nextMaintenanceDue);
  if (noticeAtMs === null || dueAtMs === null) {
    return [];
  }
  const noticeTimes: ReminderTime[] =
    noticeAtMs < dueAtMs && !isDoneSince(snapshot, appliance, noticeDate)
      ? [{ reason: 'notice', dueAtMs: noticeAtMs }]
      : [];
  return [
    ...noticeTimes,
    { reason: 'due', dueAtMs },
    ...listFollowUpTimes(restaurant, null, dueAtMs, nowMs),
  ];
}
