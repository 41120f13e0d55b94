import type { DailyHours } from '../records/fields';
import type { OpeningHours } from '../records/restaurant';
import type { ScheduleSnapshot } from '../schedule/snapshot';
import { createRestaurant } from './factories';

export function createSnapshot(
  overrides: Partial<ScheduleSnapshot> = {},
): ScheduleSnapshot {
  return {
    restaurant: createRestaurant(),
    appliances: [],
    latestReadings: [],
    maintenanceEvents: [],
    tasks: [],
    latestCompletions: [],
    ...overrides,
  };
}

/** Returns the same hours for every weekday, except `closedWeekdayIndexes` (0 is Monday). */
export function createOpeningHours(
  hours: DailyHours,
  closedWeekdayIndexes: number[] = [],
): OpeningHours {
  return Array.from({ length: 7 }, (_, index) =>
    closedWeekdayIndexes.includes(index) ? null : hours,
  );
}

/** Normalizes an ISO 8601 time with an offset to the stored form. */
export function convertToInstant(time: string): string {
  return new Date(time).toISOString();
}
