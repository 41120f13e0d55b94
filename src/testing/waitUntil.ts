import { setTimeout as delay } from 'node:timers/promises';

/** Repeats `assertion` until it passes, and throws its last error after `timeoutMs`. */
export async function waitUntil(assertion: () => unknown, timeoutMs = 20_000) {
  const deadlineMs = Date.now() + timeoutMs;
  while (Date.now() < deadlineMs) {
    try {
      return await assertion();
    } catch {
      await delay(5);
    }
  }
  return assertion();
}
