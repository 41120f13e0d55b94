import { MINUTE_MS } from '@frimas/domain/time/calendar';
import { AppState } from 'react-native';
import { clock } from './clock';

const listeners = new Set<(state: 'active') => void>();

beforeEach(() => {
  listeners.clear();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
});

/** Moves the wall clock but not the timers, as deep sleep does, then activates the app. */
function resumeAfter(elapsedMs: number) {
  jest.setSystemTime(Date.now() + elapsedMs);
  listeners.forEach(listener => listener('active'));
}

test('a timer that fell due during deep sleep fires on resume', () => {
  const callback = jest.fn();
  clock.setTimer(callback, 15 * MINUTE_MS);

  resumeAfter(60 * MINUTE_MS);
  jest.advanceTimersByTime(0);

  expect(callback).toHaveBeenCalledTimes(1);
});

test('a resumed timer waits for the rest of its delay', () => {
  const callback = jest.fn();
  clock.setTimer(callback, 15 * MINUTE_MS);

  resumeAfter(10 * MINUTE_MS);
  jest.advanceTimersByTime(5 * MINUTE_MS - 1);
  expect(callback).not.toHaveBeenCalled();

  jest.advanceTimersByTime(1);
  expect(callback).toHaveBeenCalledTimes(1);
});

test('setting the clock back postpones a timer by at most its delay', () => {
  const callback = jest.fn();
  clock.setTimer(callback, MINUTE_MS);

  resumeAfter(-60 * MINUTE_MS);
  jest.advanceTimersByTime(MINUTE_MS);

  expect(callback).toHaveBeenCalledTimes(1);
});

test('a timer that has fired does not fire again on resume', () => {
  const callback = jest.fn();
  clock.setTimer(callback, MINUTE_MS);
  jest.advanceTimersByTime(MINUTE_MS);

  resumeAfter(MINUTE_MS);
  jest.advanceTimersByTime(MINUTE_MS);

  expect(callback).toHaveBeenCalledTimes(1);
});

test('a cancelled timer does not fire on resume', () => {
  const callback = jest.fn();
  const cancelTimer = clock.setTimer(callback, MINUTE_MS);
  cancelTimer();

  resumeAfter(MINUTE_MS);
  jest.advanceTimersByTime(MINUTE_MS);

  expect(callback).not.toHaveBeenCalled();
});
