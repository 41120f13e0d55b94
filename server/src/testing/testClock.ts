import { CREATED_AT } from '@frimas/domain/testing/factories';
import type { Clock } from '../clock';

export interface TestClock extends Clock {
  setTime(instant: string): void;
  advanceTime(durationMs: number): void;
}

/** Returns a clock that moves only when told to. */
export function createTestClock(startInstant = CREATED_AT): TestClock {
  let timeMs = Date.parse(startInstant);
  return {
    getNowMs: () => timeMs,
    setTime(instant) {
      timeMs = Date.parse(instant);
    },
    advanceTime(durationMs) {
      timeMs += durationMs;
    },
  };
}
