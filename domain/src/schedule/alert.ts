import type { Appliance } from '../records/appliance';
import type { Reading } from '../records/reading';
import { MINUTE_MS } from '../time/calendar';
import type { CountingRecord } from './countingRecords';
import type { ApplianceState } from './snapshot';

export const RECHECK_DELAY_MS = 30 * MINUTE_MS;

export interface Alert {
  appliance: Appliance;
  reading: CountingRecord<Reading>;
  /** Opening hours do not postpone it: the food is at risk either way. */
  recheckAtMs: number;
}

/** An out-of-range reading is an alert until an in-range reading follows, or the appliance is out of service or archived. */
export function getOpenAlert({
  appliance,
  latestReading: reading,
  outOfServicePeriods,
}: ApplianceState): Alert | null {
  if (
    !reading ||
    reading.current.inRange ||
    appliance.archived ||
    outOfServicePeriods.some(({ endMs }) => endMs > reading.effectiveAtMs)
  ) {
    return null;
  }
  return {
    appliance,
    reading,
    recheckAtMs: reading.effectiveAtMs + RECHECK_DELAY_MS,
  };
}
