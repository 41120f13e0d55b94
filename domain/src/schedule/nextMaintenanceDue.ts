import type { Appliance } from '../records/appliance';
import type { MaintenanceEvent } from '../records/maintenanceEvent';
import { addDays } from '../time/calendar';
import { getEffectiveInstant } from '../time/clockSkew';
import { getLocalDate } from '../time/zonedTime';
import { listCountingRecords } from './countingRecords';

/** Returns a `YYYY-MM-DD` date, or `null` when none is planned. `events` are the appliance's rows, corrections included. */
export function getNextMaintenanceDue(
  appliance: Appliance,
  events: readonly MaintenanceEvent[],
  timezone: string,
): string | null {
  const planningEvents = listCountingRecords(events, event => event.createdAt)
    .map(({ current }) => current)
    .filter(({ kind }) => kind === 'scheduled' || kind === 'done');

  const lastEvent = planningEvents[planningEvents.length - 1];
  if (lastEvent?.kind === 'scheduled') {
    return lastEvent.date;
  }
  if (appliance.maintenanceEveryDays === null) {
    return null;
  }
  const lastDoneDate = planningEvents
    .filter(({ kind }) => kind === 'done')
    .map(({ date }) => date)
    .sort()
    .pop();
  const createdAtMs = Date.parse(
    getEffectiveInstant(appliance.createdAt, appliance.receivedAt),
  );
  return addDays(
    lastDoneDate ?? getLocalDate(createdAtMs, timezone),
    appliance.maintenanceEveryDays,
  );
}
