import { getRetryDelayMs } from './backoff';

test.each([
  [0, 5_000],
  [1, 10_000],
  [5, 160_000],
  [6, 300_000],
  [5000, 300_000],
])('the delay after %i retries is %i ms', (retryCount, expectedMs) => {
  expect(getRetryDelayMs(retryCount)).toBe(expectedMs);
});
