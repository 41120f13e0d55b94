import { createOffsetClock } from './offsetClock';

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
});

test('the clock keeps running after setNowMs', () => {
  const clock = createOffsetClock();

  clock.setNowMs(5000);
  jest.advanceTimersByTime(250);

  expect(clock.getNowMs()).toBe(5250);
});

test('a timer fires when the offset moves past its due time', () => {
  const clock = createOffsetClock();
  const callback = jest.fn();
  clock.setTimer(callback, 60_000);

  clock.setOffsetMs(60_000);
  jest.advanceTimersByTime(1);

  expect(callback).toHaveBeenCalledTimes(1);
});

test('a cancelled timer stays cancelled when the offset changes', () => {
  const clock = createOffsetClock();
  const callback = jest.fn();
  const cancelTimer = clock.setTimer(callback, 60_000);

  cancelTimer();
  clock.setOffsetMs(60_000);
  jest.runAllTimers();

  expect(callback).not.toHaveBeenCalled();
});
