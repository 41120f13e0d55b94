import { createApiClient } from './api/apiClient';
import { createDatabase } from './database/createDatabase';
import { readDeviceState } from './database/deviceState';
import { migrateDatabase } from './database/migrateDatabase';
import { saveRecords } from './database/saveRecords';
import { createReminderScheduler } from './notification/createReminderScheduler';
import { deleteUnneededPhotos } from './photos/photoFiles';
import type { DeviceServices, Unsubscribe } from './services/DeviceServices';
import { createAccountManager } from './session/createAccountManager';
import { baseApi, type TagType } from './store/baseApi';
import { createStore, type AppStore } from './store/createStore';
import { preferencesChanged, preferencesReset } from './store/preferencesSlice';
import { SNAPSHOT_TAGS } from './store/scheduleApi';
import { accountChanged, loadFailed } from './store/sessionSlice';
import type { StoreContext } from './store/StoreContext';
import { syncStatusChanged, syncStatusReset } from './store/syncSlice';
import { createSyncScheduler } from './sync/createSyncScheduler';

/** Everything below the screens. It needs no React tree, so that a background task can use it. */
interface Runtime extends StoreContext {
  store: AppStore;
  /** Migrates the database and fills the store, once. A failure sets the session status `loadFailed`, and the next call tries again. */
  loadState(): Promise<void>;
  /** Loads the state and syncs automatically, until the returned function is called. */
  startApp(): Unsubscribe;
  /** Loads the state, syncs once, updates the notifications and uploads the queued photos. It never throws. */
  runBackgroundTask(): Promise<void>;
  reconcileReminders(): Promise<void>;
}

function createRuntime(services: DeviceServices): Runtime {
  const database = createDatabase(services.sqlConnection);
  const publicClient = createApiClient(services);
  let loadPromise: Promise<void> | null = null;

  const accountManager = createAccountManager({
    services,
    database,
    publicClient,
    onAccountChange(account) {
      services.crashReporter.setUserId(account.user?.id ?? null);
      store.dispatch(accountChanged(account));
    },
    onSessionOpen: () => syncScheduler.restartSync(),
    onDataClear() {
      store.dispatch(syncStatusReset());
      store.dispatch(preferencesReset());
      store.dispatch(baseApi.util.resetApiState());
    },
  });

  function handleTablesChange(tableNames: TagType[]): void {
    store.dispatch(baseApi.util.invalidateTags(tableNames));
    if (tableNames.some(tableName => SNAPSHOT_TAGS.includes(tableName))) {
      reminderScheduler.reconcileReminders();
    }
  }

  const syncScheduler = createSyncScheduler(
    {
      services,
      database,
      onTablesChange: handleTablesChange,
      onStatusChange: update => store.dispatch(syncStatusChanged(update)),
    },
    accountManager,
  );

  const context: StoreContext = {
    services,
    database,
    publicClient,
    accountManager,
    syncScheduler,
    handleTablesChange,
    async saveRecords(drafts) {
      const entityTypes = await saveRecords(
        database,
        drafts,
        services.clock.getNowMs(),
      );
      handleTablesChange([...entityTypes, 'outbox']);
      syncScheduler.requestSync();
    },
  };
  const store = createStore(context);
  const reminderScheduler = createReminderScheduler(context, store);

  async function readStoredState(): Promise<void> {
    await migrateDatabase(database);
    store.dispatch(
      preferencesChanged(await readDeviceState(database, 'preferences')),
    );
    const { isInitialPullComplete, lastSyncedAt, clockSkewMs } =
      await readDeviceState(database, 'sync');
    store.dispatch(
      syncStatusChanged({ isInitialPullComplete, lastSyncedAt, clockSkewMs }),
    );
    await deleteUnneededPhotos(context).catch(error =>
      services.crashReporter.reportError(error),
    );
    await accountManager.loadAccount();
  }

  function loadState(): Promise<void> {
    loadPromise ??= readStoredState().catch(error => {
      loadPromise = null;
      services.crashReporter.reportError(error);
      store.dispatch(loadFailed());
    });
    return loadPromise;
  }

  async function runBackgroundTask(): Promise<void> {
    await loadState();
    // A failure is in the sync status, and the queue waits for the next trigger.
    await syncScheduler
      .syncNow()
      .then(
        reminderScheduler.reconcileAfterBackgroundSync,
        reminderScheduler.reconcileReminders,
      );
    // Last, because the OS may end the task before a slow upload completes.
    await syncScheduler.uploadPhotos();
  }

  function startApp(): Unsubscribe {
    loadState();
    services.lifecycle
      .registerBackgroundTask(runBackgroundTask)
      .catch(error => services.crashReporter.reportError(error));
    // iOS can launch the app before the first unlock, while the database is unreadable.
    const stopLoadRetry = services.lifecycle.subscribe(loadState);
    const stopSync = syncScheduler.startTriggers();
    const stopReminders = reminderScheduler.startTriggers();
    return () => {
      stopLoadRetry();
      stopSync();
      stopReminders();
    };
  }

  return {
    ...context,
    store,
    loadState,
    startApp,
    runBackgroundTask,
    reconcileReminders: reminderScheduler.reconcileReminders,
  };
}

const runtimesByServices = new WeakMap<DeviceServices, Runtime>();

/** Returns the one runtime of `services`, which the open app and background tasks must share. */
export function getRuntime(services: DeviceServices): Runtime {
  const runtime = runtimesByServices.get(services) ?? createRuntime(services);
  runtimesByServices.set(services, runtime);
  return runtime;
}
