import type { Clock, Unsubscribe } from '../services/DeviceServices';

const MIN_RETRY_DELAY_MS = 5_000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

/** `retryCount` is the number of retries already made. */
export function getRetryDelayMs(retryCount: number): number {
  return Math.min(MIN_RETRY_DELAY_MS * 2 ** retryCount, MAX_RETRY_DELAY_MS);
}

interface Backoff {
  /** Schedules the next retry, unless one is scheduled. */
  scheduleRetry(): void;
  /** Cancels the scheduled retry and returns to the shortest delay. */
  resetDelay(): void;
}

export function createBackoff(clock: Clock, retry: () => void): Backoff {
  let retryCount = 0;
  let cancelTimer: Unsubscribe | null = null;

  return {
    scheduleRetry() {
      cancelTimer ??= clock.setTimer(() => {
        cancelTimer = null;
        retryCount += 1;
        retry();
      }, getRetryDelayMs(retryCount));
    },
    resetDelay() {
      cancelTimer?.();
      cancelTimer = null;
      retryCount = 0;
    },
  };
}
