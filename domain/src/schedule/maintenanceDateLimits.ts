import { MAX_MAINTENANCE_INTERVAL_DAYS } from '../limits';
import type { MaintenanceKind } from '../records/maintenanceEvent';
import { addDays } from '../time/calendar';

/** Returns the dates that a new event can have, inclusive, or `null` for a kind that is dated when it is logged. */
export function getMaintenanceDateLimits(
  kind: MaintenanceKind,
  currentDate: string,
): { minimumDate: string; maximumDate: string } | null {
  switch (kind) {
    case 'done':
      return {
        minimumDate: addDays(currentDate, -MAX_MAINTENANCE_INTERVAL_DAYS),
        maximumDate: currentDate,
      };
    case 'scheduled':
      return {
        minimumDate: currentDate,
        maximumDate: addDays(currentDate, MAX_MAINTENANCE_INTERVAL_DAYS),
      };
    case 'outOfService':
    case 'inService':
      return null;
  }
}
