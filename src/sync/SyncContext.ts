import type { Actor } from '@frimas/domain/sync/pushContext';
import type { ApiClient } from '../api/apiClient';
import { throwIfAborted } from '../api/RequestError';
import type { Database } from '../database/schema';
import type { DeviceServices } from '../services/DeviceServices';
import type { TagType } from '../store/baseApi';
import type { SyncStatus } from '../store/syncSlice';

export interface SyncDependencies {
  services: DeviceServices;
  database: Database;
  onTablesChange: (tableNames: TagType[]) => void;
  onStatusChange: (update: Partial<SyncStatus>) => void;
}

/** What the phases of one sync share. */
export interface SyncContext extends SyncDependencies {
  actor: Actor;
  client: ApiClient;
  signal: AbortSignal;
  /** Called after each committed step. It resets the backoff, so that an intermittent connection keeps the shortest retry delay. */
  onProgress: () => void;
}

/** Runs `callback` in a transaction unless the sync was aborted, so that one account's response never reaches the next one's tables. */
export function runSyncTransaction<Result>(
  { database, signal }: SyncContext,
  callback: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(transaction => {
    throwIfAborted(signal);
    return callback(transaction);
  });
}
