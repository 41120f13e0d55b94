import type { PullResponse } from '@frimas/domain/api/sync';
import type { Change } from '@frimas/domain/records/entities';
import {
  formatChangeKey,
  formatRecordKey,
  getOriginalKey,
  getParentKey,
} from '@frimas/domain/sync/references';
import { getChanges } from '../api/sync';
import { readDeviceState, updateDeviceState } from '../database/deviceState';
import {
  getQueuedKeys,
  listOrphanedEntries,
  resetRejections,
  setServerRecord,
  type OutboxEntry,
} from '../database/outbox';
import { listEntityTypes, upsertChanges } from '../database/records';
import type { Database } from '../database/schema';
import { runSyncTransaction, type SyncContext } from './SyncContext';

/** A queued record is not overwritten: its outbox entry keeps the pulled version, for a later discard. */
async function storeChanges(
  transaction: Database,
  changes: Change[],
): Promise<void> {
  const queuedKeys = await getQueuedKeys(transaction);
  const unqueuedChanges: Change[] = [];
  for (const change of changes) {
    if (queuedKeys.size > 0 && queuedKeys.has(formatChangeKey(change))) {
      await setServerRecord(transaction, change);
    } else {
      unqueuedChanges.push(change);
    }
  }
  await upsertChanges(transaction, unqueuedChanges, 'synced');
}

/** Retries the entries whose missing parent is among `changes`, as when the owner's device restores it. Returns those entries. */
async function retryOrphanedEntries(
  transaction: Database,
  changes: Change[],
): Promise<OutboxEntry[]> {
  const orphanedEntries = await listOrphanedEntries(transaction);
  if (orphanedEntries.length === 0) {
    return [];
  }
  const pulledKeys = new Set(changes.map(formatChangeKey));
  const retriedEntries = orphanedEntries.filter(({ change }) =>
    [getParentKey(change), getOriginalKey(change)].some(
      key => key !== null && pulledKeys.has(formatRecordKey(key)),
    ),
  );
  for (const { entityType, recordId } of retriedEntries) {
    await resetRejections(transaction, { entityType, id: recordId });
  }
  return retriedEntries;
}

async function storePage(
  context: SyncContext,
  { changes, cursor }: PullResponse,
): Promise<void> {
  const retriedEntries = await runSyncTransaction(
    context,
    async transaction => {
      await storeChanges(transaction, changes);
      await updateDeviceState(transaction, 'sync', { cursor });
      return retryOrphanedEntries(transaction, changes);
    },
  );
  context.onTablesChange(listEntityTypes(changes));
  if (retriedEntries.length > 0) {
    context.onTablesChange([...listEntityTypes(retriedEntries), 'outbox']);
  }
}

/** Pulls every page after the stored cursor, downloading each while the previous one is stored. */
export async function pullChanges(context: SyncContext): Promise<void> {
  const { database, client, signal } = context;
  const { cursor, writeCursor } = await readDeviceState(database, 'sync');
  let page = await getChanges(client, { since: cursor, writeCursor }, signal);
  let pulledCount = 0;

  while (page.hasMore) {
    const nextPagePromise = getChanges(
      client,
      { since: page.cursor, writeCursor },
      signal,
    );
    // The rejection is thrown by the `await` below, once this page is stored.
    nextPagePromise.catch(() => {});
    await storePage(context, page);
    context.onProgress();
    pulledCount += page.changes.length;
    context.onStatusChange({
      pullProgress:
        pulledCount / Math.max(1, pulledCount + page.remainingCount),
    });
    page = await nextPagePromise;
  }
  await storePage(context, page);
}
