/** Conversions between instants and a restaurant's wall clock. None depends on the device's time zone. */

import { addDays, MINUTE_MS, type DateRange } from './calendar';
import { memoize } from '../memoize';
import { getZone } from './timezones';

/** `startMs` is inclusive and `endMs` exclusive. */
export interface TimeRange {
  startMs: number;
  endMs: number;
}

/** Returns `YYYY-MM-DDTHH:mm`. */
export function getLocalDateTime(timeMs: number, timezone: string): string {
  return new Date(timeMs - getZone(timezone).utcOffset(timeMs) * MINUTE_MS)
    .toISOString()
    .slice(0, 16);
}

/** Returns `YYYY-MM-DD`. */
export function getLocalDate(timeMs: number, timezone: string): string {
  return getLocalDateTime(timeMs, timezone).slice(0, 10);
}

/** Returns `HH:mm`. */
export function getLocalTime(timeMs: number, timezone: string): string {
  return getLocalDateTime(timeMs, timezone).slice(11);
}

/** A time that daylight saving skips moves forward; one that it repeats is its first occurrence. */
export const getTimeMs = memoize(
  (date: string, timeOfDay: string, timezone: string): number => {
    const wallClockMs = Date.parse(`${date}T${timeOfDay}:00Z`);
    return wallClockMs + getZone(timezone).parse(wallClockMs) * MINUTE_MS;
  },
);

export function getTimeRange(
  { startDate, endDate }: DateRange,
  timezone: string,
): TimeRange {
  return {
    startMs: getTimeMs(startDate, '00:00', timezone),
    endMs: getTimeMs(addDays(endDate, 1), '00:00', timezone),
  };
}
