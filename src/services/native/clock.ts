import { AppState } from 'react-native';
import type { Clock, Unsubscribe } from '../DeviceServices';

/** Android's `setTimeout` does not count deep sleep, so each change of app state restarts it with the remaining wall-clock delay. */
function setTimer(callback: () => void, delayMs: number): Unsubscribe {
  const dueAtMs = Date.now() + delayMs;
  let timeoutId = setTimeout(handleTimeout, delayMs);
  const subscription = AppState.addEventListener('change', () => {
    clearTimeout(timeoutId);
    // `delayMs` is the limit when the device's clock has been set back.
    const remainingMs = Math.min(dueAtMs - Date.now(), delayMs);
    timeoutId = setTimeout(handleTimeout, Math.max(0, remainingMs));
  });

  function cancelTimer(): void {
    clearTimeout(timeoutId);
    subscription.remove();
  }

  function handleTimeout(): void {
    cancelTimer();
    callback();
  }

  return cancelTimer;
}

export const clock: Clock = { getNowMs: () => Date.now(), setTimer };
