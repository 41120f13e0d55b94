import throttle from 'lodash.throttle';
import { getActor } from '../database/deviceState';
import { countOutboxEntries } from '../database/outbox';
import type { Unsubscribe } from '../services/DeviceServices';
import type { AccountManager } from '../session/createAccountManager';
import { createBackoff } from './backoff';
import { createEventPoller } from './createEventPoller';
import { createPhotoWorker } from './createPhotoWorker';
import { createSyncWorker } from './createSyncWorker';
import type { SyncDependencies } from './SyncContext';

const TRIGGER_THROTTLE_MS = 200;

export interface SyncScheduler {
  /** Runs a complete sync that starts after this call, and throws if it fails. */
  syncNow(): Promise<void>;
  /** Uploads the queued photos. It never throws: after a failure they stay queued. */
  uploadPhotos(): Promise<void>;
  /** Asks for a sync without waiting. Does nothing unless the triggers are started. */
  requestSync(): void;
  /** Aborts the requests in flight, resets the backoff and asks for a sync. */
  restartSync(): void;
  /** Starts syncing on saves, reconnection, foreground, server events and retry timers. */
  startTriggers(): Unsubscribe;
}

export function createSyncScheduler(
  dependencies: SyncDependencies,
  accountManager: AccountManager,
): SyncScheduler {
  const { clock, connectivity, lifecycle } = dependencies.services;
  const backoff = createBackoff(clock, requestSync);
  const worker = createSyncWorker(
    dependencies,
    accountManager,
    backoff.resetDelay,
  );
  const poller = createEventPoller(dependencies, requestSync);
  const photoBackoff = createBackoff(clock, uploadPhotos);
  const photoWorker = createPhotoWorker(
    dependencies,
    accountManager,
    photoBackoff.resetDelay,
  );
  // The worker has already put any failure in the sync status.
  const syncThrottled = throttle(
    () => syncNow().catch(() => {}),
    TRIGGER_THROTTLE_MS,
  );
  let isStarted = false;
  let wasOnline = true;

  function hasAccess(): boolean {
    const account = accountManager.getAccount();
    return getActor(account) !== null && account.accessError === null;
  }

  async function uploadPhotos(): Promise<void> {
    const isComplete = await photoWorker.enqueueUpload();
    if (isStarted && hasAccess() && !isComplete) {
      photoBackoff.scheduleRetry();
    } else {
      photoBackoff.resetDelay();
    }
  }

  async function syncNow(): Promise<void> {
    let shouldRetry = true;
    try {
      await worker.enqueueSync();
      const { pendingCount } = await countOutboxEntries(dependencies.database);
      shouldRetry = pendingCount > 0;
      if (isStarted) {
        // Not awaited, so that a slow upload delays no record.
        uploadPhotos();
      }
      if (isStarted && hasAccess() && lifecycle.isInForeground()) {
        poller.startPolling(accountManager.getSession());
      }
    } finally {
      if (isStarted && hasAccess() && shouldRetry) {
        backoff.scheduleRetry();
      } else {
        backoff.resetDelay();
      }
    }
  }

  function requestSync(): void {
    if (isStarted) {
      syncThrottled();
    }
  }

  function cancelScheduledWork(): void {
    syncThrottled.cancel();
    backoff.resetDelay();
    photoBackoff.resetDelay();
    poller.stopPolling();
  }

  function restartSync(): void {
    cancelScheduledWork();
    worker.abortSync();
    photoWorker.abortUpload();
    requestSync();
  }

  function handleConnectivityChange(isOnline: boolean): void {
    dependencies.onStatusChange({ isOnline });
    // A request sent on the lost connection would otherwise hold the worker until its timeout.
    if (isOnline && !wasOnline) {
      restartSync();
    }
    wasOnline = isOnline;
  }

  function handleForegroundChange(isInForeground: boolean): void {
    if (isInForeground) {
      requestSync();
    } else {
      poller.stopPolling();
    }
  }

  function startTriggers(): Unsubscribe {
    isStarted = true;
    const unsubscribeConnectivity = connectivity.subscribe(
      handleConnectivityChange,
    );
    const unsubscribeLifecycle = lifecycle.subscribe(handleForegroundChange);
    requestSync();
    return () => {
      isStarted = false;
      unsubscribeConnectivity();
      unsubscribeLifecycle();
      cancelScheduledWork();
    };
  }

  return { syncNow, uploadPhotos, requestSync, restartSync, startTriggers };
}
