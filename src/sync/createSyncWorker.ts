import { throwIfAborted } from '../api/RequestError';
import { getActor } from '../database/deviceState';
import type { AccountManager } from '../session/createAccountManager';
import { syncProfile } from '../session/syncProfile';
import { convertToFailure } from '../store/failure';
import { coalesceCalls } from './coalesceCalls';
import { runSync } from './runSync';
import type { SyncDependencies } from './SyncContext';

/** Runs one sync at a time, and reports its status. */
interface SyncWorker {
  /** Settles with a sync that starts after this call. Calls made during a sync share the next one. */
  enqueueSync(): Promise<void>;
  abortSync(): void;
}

export function createSyncWorker(
  dependencies: SyncDependencies,
  accountManager: AccountManager,
  onProgress: () => void,
): SyncWorker {
  const { services, onStatusChange } = dependencies;
  let abortController = new AbortController();

  function abortSync(): void {
    abortController.abort();
  }

  async function syncCurrentAccount(): Promise<void> {
    const session = accountManager.getSession();
    const actor = getActor(accountManager.getAccount());
    if (!actor) {
      return;
    }
    throwIfAborted(session.signal);
    abortController = new AbortController();
    const { signal } = abortController;
    const context = {
      ...dependencies,
      actor,
      client: session.restaurantClient,
      signal,
      onProgress,
    };

    session.signal.addEventListener('abort', abortSync);
    onStatusChange({ isSyncing: true });
    try {
      await runSync(context);
      await syncProfile(context, accountManager);
      onStatusChange({ failure: null, isOnline: true });
    } catch (error) {
      if (!signal.aborted) {
        onStatusChange({
          failure: convertToFailure(error, services.crashReporter),
        });
      }
      throw error;
    } finally {
      session.signal.removeEventListener('abort', abortSync);
      onStatusChange({ isSyncing: false, pullProgress: null });
    }
  }

  return { enqueueSync: coalesceCalls(syncCurrentAccount), abortSync };
}
