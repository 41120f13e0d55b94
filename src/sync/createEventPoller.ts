import { putDevice } from '../api/devices';
import { getEvents } from '../api/events';
import { hasErrorCode } from '../api/RequestError';
import { readDeviceState } from '../database/deviceState';
import type { Session } from '../session/createSession';
import { createBackoff } from './backoff';
import type { SyncDependencies } from './SyncContext';

interface EventPoller {
  /** Polls `GET /events` until the server has changes or a request fails, then calls `requestSync`. Does nothing while polling. */
  startPolling(session: Session): void;
  stopPolling(): void;
}

export function createEventPoller(
  { services, database }: SyncDependencies,
  requestSync: () => void,
): EventPoller {
  const { clock, deviceInfo, pushGateway } = services;
  const backoff = createBackoff(clock, requestSync);
  let abortController: AbortController | null = null;
  let registeredSession: Session | null = null;

  async function waitForChanges(
    session: Session,
    signal: AbortSignal,
  ): Promise<void> {
    const deviceToken = await pushGateway.register();
    if (session !== registeredSession) {
      await putDevice(
        session.restaurantClient,
        { token: deviceToken, platform: deviceInfo.platform },
        signal,
      );
      registeredSession = session;
    }
    let hasChanges = false;
    while (!hasChanges) {
      const { cursor } = await readDeviceState(database, 'sync');
      const response = await getEvents(
        session.restaurantClient,
        { since: cursor, deviceToken },
        signal,
      );
      backoff.resetDelay();
      if (response.reminders.length > 0) {
        pushGateway.receiveReminders(response.reminders);
      }
      hasChanges = response.hasChanges;
    }
  }

  return {
    async startPolling(session) {
      if (abortController) {
        return;
      }
      abortController = new AbortController();
      const { signal } = abortController;
      const shouldSyncNow = await waitForChanges(session, signal).then(
        () => true,
        error => hasErrorCode(error, 'cursor_unknown'),
      );
      if (signal.aborted) {
        return;
      }
      abortController = null;
      if (shouldSyncNow) {
        requestSync();
      } else {
        backoff.scheduleRetry();
      }
    },
    stopPolling() {
      abortController?.abort();
      abortController = null;
      backoff.resetDelay();
    },
  };
}
