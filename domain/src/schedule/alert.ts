import type { Appliance } from '../records/appliance';
import type { Reading } from '../records/reading';
import { MINUTE_MS } from '../time/calendar';
import type { CountingRecord } from './countingRecords';
import type { RestaurantHours } from './openingHours';
import { findUnarchivedAtMs } from './previousSchedules';
import type { ApplianceState } from './snapshot';
import { findNextUsageTimeMs } from './usageTime';

const RECHECK_DELAY_MS = 30 * MINUTE_MS;

export interface Alert {
  appliance: Appliance;
  reading: CountingRecord<Reading>;
  recheckAtMs: number;
}

/**
 * A cold appliance holds food while the restaurant is closed, so its recheck never waits.
 * A hot one is off and has no food to probe once its hours end, so its recheck waits for them to begin again.
 */
function getRecheckAtMs(
  restaurant: RestaurantHours,
  { type, usageHours }: Appliance,
  takenAtMs: number,
): number {
  const recheckAtMs = takenAtMs + RECHECK_DELAY_MS;
  if (type !== 'hot-holding' && type !== 'cooking') {
    return recheckAtMs;
  }
  // A reading outside the hours shows that the appliance is in use regardless of them.
  if (findNextUsageTimeMs(restaurant, usageHours, takenAtMs) !== takenAtMs) {
    return recheckAtMs;
  }
  return (
    findNextUsageTimeMs(restaurant, usageHours, recheckAtMs) ?? recheckAtMs
  );
}

/** An out-of-range reading is an alert until an in-range reading follows, or the appliance is taken out of service or archived. */
export function getOpenAlert(
  restaurant: RestaurantHours,
  { appliance, latestReading: reading, outOfServicePeriods }: ApplianceState,
): Alert | null {
  if (
    !reading ||
    reading.current.inRange ||
    appliance.archived ||
    (findUnarchivedAtMs(appliance) ?? 0) > reading.effectiveAtMs ||
    outOfServicePeriods.some(({ endMs }) => endMs > reading.effectiveAtMs)
  ) {
    return null;
  }
  return {
    appliance,
    reading,
    recheckAtMs: getRecheckAtMs(restaurant, appliance, reading.effectiveAtMs),
  };
}
