export interface Clock {
  getNowMs(): number;
}

export const systemClock: Clock = { getNowMs: () => Date.now() };

/** Returns the current time plus `offsetMs` as an ISO 8601 instant. */
export function getInstant(clock: Clock, offsetMs = 0): string {
  return new Date(clock.getNowMs() + offsetMs).toISOString();
}
