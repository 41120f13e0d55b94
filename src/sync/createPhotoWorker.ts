import { RequestError } from '../api/RequestError';
import { getActor } from '../database/deviceState';
import type { AccountManager } from '../session/createAccountManager';
import { coalesceCalls } from './coalesceCalls';
import type { SyncDependencies } from './SyncContext';
import { uploadPhotos } from './uploadPhotos';

/** Runs one pass over the photo queue at a time, concurrently with the sync worker. */
interface PhotoWorker {
  /** Resolves to whether a pass that starts after this call left no photo pending. It never rejects. */
  enqueueUpload(): Promise<boolean>;
  abortUpload(): void;
}

export function createPhotoWorker(
  dependencies: SyncDependencies,
  accountManager: AccountManager,
  onProgress: () => void,
): PhotoWorker {
  let abortController = new AbortController();

  function abortUpload(): void {
    abortController.abort();
  }

  async function runPass(): Promise<boolean> {
    const session = accountManager.getSession();
    const actor = getActor(accountManager.getAccount());
    if (!actor || session.signal.aborted) {
      return false;
    }
    abortController = new AbortController();
    const { signal } = abortController;
    const client = session.restaurantClient;

    session.signal.addEventListener('abort', abortUpload);
    try {
      await uploadPhotos({
        ...dependencies,
        actor,
        client,
        signal,
        onProgress,
      });
      return true;
    } catch (error) {
      if (!signal.aborted && !(error instanceof RequestError)) {
        dependencies.services.crashReporter.reportError(error);
      }
      return false;
    } finally {
      session.signal.removeEventListener('abort', abortUpload);
    }
  }

  return { enqueueUpload: coalesceCalls(runPass), abortUpload };
}
