import type { Clock } from '../DeviceServices';

export const clock: Clock = {
  getNowMs: () => Date.now(),
  setTimer(callback, delayMs) {
    const timeoutId = setTimeout(callback, delayMs);
    return () => clearTimeout(timeoutId);
  },
};
