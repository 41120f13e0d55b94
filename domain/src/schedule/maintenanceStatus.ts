import { getDayDifference } from '../time/calendar';
import { getLocalDate } from '../time/zonedTime';
import type { DueStatus } from './dueStatus';
import type { RestaurantHours } from './openingHours';
import { isOutOfService } from './outOfService';
import type { ApplianceState } from './snapshot';
import { isOpenAt } from './usageTime';

export const MAINTENANCE_NOTICE_DAYS = 3;

/** Returns `null` until `MAINTENANCE_NOTICE_DAYS` before the due date, and while the appliance is out of service. */
export function getMaintenanceStatus(
  restaurant: RestaurantHours,
  { nextMaintenanceDue, outOfServicePeriods }: ApplianceState,
  nowMs: number,
): DueStatus | null {
  if (nextMaintenanceDue === null || isOutOfService(outOfServicePeriods)) {
    return null;
  }
  const remainingDayCount = getDayDifference(
    getLocalDate(nowMs, restaurant.timezone),
    nextMaintenanceDue,
  );
  if (remainingDayCount > MAINTENANCE_NOTICE_DAYS) {
    return null;
  }
  if (remainingDayCount > 0 || !isOpenAt(restaurant, nowMs)) {
    return 'upcoming';
  }
  return remainingDayCount === 0 ? 'due' : 'overdue';
}
