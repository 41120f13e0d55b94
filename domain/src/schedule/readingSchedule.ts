import { MINUTE_MS, HOUR_MS } from '../time/calendar';
import { getLocalDate } from '../time/zonedTime';
import type { DueStatus } from './dueStatus';
import type { RestaurantHours } from './openingHours';
import { isOutOfService } from './outOfService';
import { findUnarchivedAtMs, getApplianceStartMs } from './previousSchedules';
import type { ApplianceState } from './snapshot';
import { findLastResumeTimeMs, findNextUsageTimeMs } from './usageTime';

export const OVERDUE_GRACE_PERIOD_MS = 30 * MINUTE_MS;

export interface ReadingSchedule {
  status: DueStatus;
  /** `null` when no reading will fall due: the appliance is out of service, or its hours never begin. */
  dueAtMs: number | null;
  /** Set on a reading that is `upcoming` only because its hours ended before it was taken. */
  isMissed?: true;
}

/** Returns the due time without regard to opening hours. */
function getNominalDueAtMs(
  { appliance, latestReading, outOfServicePeriods }: ApplianceState,
  nowMs: number,
): number {
  const dueAtMs = latestReading
    ? latestReading.effectiveAtMs + appliance.readingEveryHours * HOUR_MS
    : Math.min(getApplianceStartMs(appliance), nowMs);
  return Math.max(
    dueAtMs,
    Math.min(findUnarchivedAtMs(appliance) ?? 0, nowMs),
    ...outOfServicePeriods.map(({ endMs }) => endMs),
  );
}

export function getReadingSchedule(
  restaurant: RestaurantHours,
  state: ApplianceState,
  nowMs: number,
): ReadingSchedule {
  if (isOutOfService(state.outOfServicePeriods)) {
    return { status: 'upcoming', dueAtMs: null };
  }
  const { timezone } = restaurant;
  const { usageHours } = state.appliance;

  const firstDueAtMs = findNextUsageTimeMs(
    restaurant,
    usageHours,
    getNominalDueAtMs(state, nowMs),
  );
  if (firstDueAtMs === null || firstDueAtMs > nowMs) {
    const isTakenToday =
      state.latestReading !== null &&
      getLocalDate(state.latestReading.effectiveAtMs, timezone) >=
        getLocalDate(nowMs, timezone);
    return {
      status: isTakenToday ? 'done' : 'upcoming',
      dueAtMs: firstDueAtMs,
    };
  }

  // A reading missed before closing falls due again when hours next begin.
  const nextUsageTimeMs = findNextUsageTimeMs(restaurant, usageHours, nowMs);
  if (nextUsageTimeMs !== nowMs) {
    return { status: 'upcoming', dueAtMs: nextUsageTimeMs, isMissed: true };
  }
  const dueAtMs = findLastResumeTimeMs(restaurant, usageHours, {
    startMs: firstDueAtMs,
    endMs: nowMs,
  });
  return {
    status: nowMs - dueAtMs < OVERDUE_GRACE_PERIOD_MS ? 'due' : 'overdue',
    dueAtMs,
  };
}
