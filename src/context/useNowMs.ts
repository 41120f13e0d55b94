import { useEffect, useState } from 'react';
import { useServices } from './ServicesContext';

const DEFAULT_INTERVAL_MS = 15_000;

/** Returns the clock's time, updated every `intervalMs` and when the app enters the foreground. Not for timestamps: it lags. */
export function useNowMs(intervalMs: number = DEFAULT_INTERVAL_MS): number {
  const { clock, lifecycle } = useServices();
  const [nowMs, setNowMs] = useState(() => clock.getNowMs());

  useEffect(() => {
    let cancelTimer = clock.setTimer(updateTime, intervalMs);

    function updateTime(): void {
      cancelTimer();
      cancelTimer = clock.setTimer(updateTime, intervalMs);
      setNowMs(clock.getNowMs());
    }

    const unsubscribe = lifecycle.subscribe(isInForeground => {
      if (isInForeground) {
        updateTime();
      }
    });
    return () => {
      cancelTimer();
      unsubscribe();
    };
  }, [clock, lifecycle, intervalMs]);

  return nowMs;
}
