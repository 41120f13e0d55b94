export const MAX_CLOCK_SKEW_MS = 5 * 60 * 1000;

/** Returns device time minus server time, or `null` when it is within `MAX_CLOCK_SKEW_MS`. */
export function getLargeClockSkewMs(
  deviceTime: string,
  serverTime: string,
): number | null {
  const clockSkewMs = Date.parse(deviceTime) - Date.parse(serverTime);
  return Math.abs(clockSkewMs) > MAX_CLOCK_SKEW_MS ? clockSkewMs : null;
}

/** Returns how far `ownInstant` is after `receivedAt`, which proves a fast clock even if it was corrected before the push. */
export function getFutureSkewMs(
  ownInstant: string,
  receivedAt: string | null,
): number | null {
  return receivedAt !== null && receivedAt < ownInstant
    ? getLargeClockSkewMs(ownInstant, receivedAt)
    : null;
}

/** Returns the earlier of a record's own time and `receivedAt`, so that a fast clock cannot postpone a due time. */
export function getEffectiveInstant(
  ownInstant: string,
  receivedAt: string | null,
): string {
  return receivedAt !== null && receivedAt < ownInstant
    ? receivedAt
    : ownInstant;
}

/** Returns the time of a new record: `nowMs`, or 1 ms after the record that it follows, so that a slow clock cannot reverse their order. */
export function getRecordTimeMs(
  nowMs: number,
  previousRecordAtMs: number | undefined,
): number {
  return previousRecordAtMs === undefined
    ? nowMs
    : Math.max(nowMs, previousRecordAtMs + 1);
}
