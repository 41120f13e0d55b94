import type { Clock } from '../../src/services/DeviceServices';

/** A clock that moves only when told to. */
export interface FakeClock extends Clock {
  /** Moves the time forward, firing the timers that fall due in order. */
  advanceTime(durationMs: number): void;
}

export function createFakeClock(startMs: number): FakeClock {
  const timers = new Set<{ dueAtMs: number; callback: () => void }>();
  let nowMs = startMs;

  return {
    getNowMs: () => nowMs,
    setTimer(callback, delayMs) {
      const timer = { dueAtMs: nowMs + delayMs, callback };
      timers.add(timer);
      return () => {
        timers.delete(timer);
      };
    },
    advanceTime(durationMs) {
      nowMs += durationMs;
      const dueTimers = [...timers]
        .filter(timer => timer.dueAtMs <= nowMs)
        .sort((first, second) => first.dueAtMs - second.dueAtMs);
      for (const timer of dueTimers) {
        if (timers.delete(timer)) {
          timer.callback();
        }
      }
    },
  };
}
