import type { Clock } from '../../src/services/DeviceServices';

const MAX_TIMEOUT_MS = 2 ** 31 - 1;

/** A clock that runs in real time at an adjustable offset. Moving it forward fires the timers that it passes. */
export interface OffsetClock extends Clock {
  getOffsetMs(): number;
  setOffsetMs(offsetMs: number): void;
  setNowMs(nowMs: number): void;
}

interface Timer {
  callback: () => void;
  dueAtMs: number;
  timeoutId?: ReturnType<typeof setTimeout>;
}

export function createOffsetClock(initialOffsetMs: number = 0): OffsetClock {
  const timers = new Set<Timer>();
  let offsetMs = initialOffsetMs;

  function getNowMs(): number {
    return Date.now() + offsetMs;
  }

  function scheduleTimer(timer: Timer): void {
    clearTimeout(timer.timeoutId);
    const remainingMs = Math.max(0, timer.dueAtMs - getNowMs());
    timer.timeoutId = setTimeout(
      () => {
        timers.delete(timer);
        timer.callback();
      },
      Math.min(remainingMs, MAX_TIMEOUT_MS),
    );
  }

  function setOffsetMs(newOffsetMs: number): void {
    offsetMs = newOffsetMs;
    [...timers]
      .sort((first, second) => first.dueAtMs - second.dueAtMs)
      .forEach(scheduleTimer);
  }

  return {
    getNowMs,
    getOffsetMs: () => offsetMs,
    setOffsetMs,
    setNowMs: nowMs => setOffsetMs(nowMs - Date.now()),
    setTimer(callback, delayMs) {
      const timer: Timer = { callback, dueAtMs: getNowMs() + delayMs };
      timers.add(timer);
      scheduleTimer(timer);
      return () => {
        clearTimeout(timer.timeoutId);
        timers.delete(timer);
      };
    },
  };
}
