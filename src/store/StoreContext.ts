import type { ApiClient } from '../api/apiClient';
import type { DraftSource } from '../database/saveRecords';
import type { Database } from '../database/schema';
import type { DeviceServices } from '../services/DeviceServices';
import type { AccountManager } from '../session/createAccountManager';
import type { SyncScheduler } from '../sync/createSyncScheduler';
import type { TagType } from './baseApi';

/** What endpoints and thunks receive. */
export interface StoreContext {
  services: DeviceServices;
  database: Database;
  /** Sends no credentials. The authenticated clients are on `accountManager.getSession()`. */
  publicClient: ApiClient;
  accountManager: AccountManager;
  syncScheduler: SyncScheduler;
  /** Reruns the queries that read `tableNames`, and updates the reminders that depend on them. */
  handleTablesChange(tableNames: TagType[]): void;
  /** Saves `drafts` in one transaction, invalidates the queries on their types and requests a sync. */
  saveRecords(drafts: DraftSource): Promise<void>;
}
