import type { NotificationListener } from './notifications';

export interface LongPoll {
  /** Resolves to `true` once a notification has arrived since the previous call, or to `false` once the poll has ended. */
  waitForNotification(): Promise<boolean>;
  end(): void;
}

/** Subscribes at once, so that a notification sent while the caller reads the database is not missed. */
export function startLongPoll(
  listener: NotificationListener,
  restaurantId: string,
  timeoutMs: number,
): LongPoll {
  let isNotified = false;
  let hasEnded = false;
  let resumeWaiter: (() => void) | undefined;

  const timer = setTimeout(end, timeoutMs);
  const unsubscribe = listener.subscribe(restaurantId, () => {
    isNotified = true;
    resumeWaiter?.();
  });

  function end(): void {
    hasEnded = true;
    clearTimeout(timer);
    unsubscribe();
    resumeWaiter?.();
  }

  async function waitForNotification(): Promise<boolean> {
    if (!isNotified && !hasEnded) {
      await new Promise<void>(resolve => {
        resumeWaiter = resolve;
      });
    }
    isNotified = false;
    return !hasEnded;
  }

  return { waitForNotification, end };
}
