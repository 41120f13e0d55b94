import type { RowSetPullResponse } from '@frimas/domain/api/sync';
import {
  formatChangeKey,
  formatRecordKey,
  getOriginalKey,
  getParentKey,
} from '@frimas/domain/sync/references';
import { listRowSetChanges, type RowSet } from '@frimas/domain/sync/rowSet';
import { getChanges } from '../api/sync';
import { readDeviceState, updateDeviceState } from '../database/deviceState';
import {
  getQueuedIds,
  listOrphanedEntries,
  resetRejections,
  setServerRecord,
  type OutboxEntry,
} from '../database/outbox';
import { listEntityTypes } from '../database/records';
import type { Database } from '../database/schema';
import { upsertRowSet } from '../database/upsertRecords';
import { runSyncTransaction, type SyncContext } from './SyncContext';

/** A queued record is not overwritten: its outbox entry keeps the pulled version, for a later discard. */
async function storeRowSet(
  transaction: Database,
  rowSet: RowSet,
): Promise<void> {
  const { entityType, fields, rows } = rowSet;
  const queuedIds = await getQueuedIds(transaction, entityType);
  const idIndex = fields.indexOf('id');
  const isQueued = (row: unknown[]): boolean =>
    queuedIds.has(row[idIndex] as string);

  const queuedRows = rows.filter(isQueued);
  for (const change of listRowSetChanges({ ...rowSet, rows: queuedRows })) {
    await setServerRecord(transaction, change);
  }
  const otherRows = rows.filter(row => !isQueued(row));
  await upsertRowSet(transaction, { ...rowSet, rows: otherRows }, 'synced');
}

/** Retries the entries whose missing parent is in `rowSets`, as when the owner's device restores it. Returns those entries. */
async function retryOrphanedEntries(
  transaction: Database,
  rowSets: RowSet[],
): Promise<OutboxEntry[]> {
  const orphanedEntries = await listOrphanedEntries(transaction);
  if (orphanedEntries.length === 0) {
    return [];
  }
  const pulledKeys = new Set(
    rowSets.flatMap(listRowSetChanges).map(formatChangeKey),
  );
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
  { rowSets, cursor }: RowSetPullResponse,
): Promise<void> {
  const retriedEntries = await runSyncTransaction(
    context,
    async transaction => {
      for (const rowSet of rowSets) {
        await storeRowSet(transaction, rowSet);
      }
      await updateDeviceState(transaction, 'sync', { cursor });
      return retryOrphanedEntries(transaction, rowSets);
    },
  );
  context.onTablesChange(listEntityTypes(rowSets));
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
    for (const { rows } of page.rowSets) {
      pulledCount += rows.length;
    }
    context.onStatusChange({
      pullProgress:
        pulledCount / Math.max(1, pulledCount + page.remainingCount),
    });
    page = await nextPagePromise;
  }
  await storePage(context, page);
}
