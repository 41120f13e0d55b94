import {
  MAX_PUSH_BODY_BYTES,
  MAX_PUSH_CHANGE_COUNT,
} from '@frimas/domain/limits';
import { compactRecord } from '@frimas/domain/sync/compactRecord';
import { getLargeClockSkewMs } from '@frimas/domain/time/clockSkew';
import { postChanges, type PushedChange } from '../api/sync';
import { readDeviceState, updateDeviceState } from '../database/deviceState';
import {
  listEntriesByIds,
  listPendingEntryIds,
  type OutboxEntry,
} from '../database/outbox';
import { listEntityTypes } from '../database/records';
import { storePushResults } from './storePushResults';
import { runSyncTransaction, type SyncContext } from './SyncContext';

/** Room for `deviceId`, `sentAt` and the separators. */
const ENVELOPE_BYTES = 4096;
const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;
/** About 60 readings, which a link of 2 kbit/s sends within the timeout. */
const MIN_PUSH_BYTES = 64 * 1024;

interface Batch {
  entries: OutboxEntry[];
  /** One for each of `entries`. */
  changes: PushedChange[];
  /** An upper bound on the size of the request body. */
  byteCount: number;
}

function getPushedChange({ change, editScope }: OutboxEntry): PushedChange {
  const { entityType } = change;
  // The server accepts only staff members. Recovery pushes owners as staff too, so that their names survive.
  const record = compactRecord(
    change.entityType === 'member'
      ? { ...change, record: { ...change.record, role: 'staff' } }
      : change,
  );
  return editScope
    ? { entityType, record, editScope: JSON.parse(editScope) }
    : { entityType, record };
}

/** Returns the longest prefix of `entries` that fits in `maxBytes`, and at least one entry. */
function takeBatch(entries: OutboxEntry[], maxBytes: number): Batch {
  const changes: PushedChange[] = [];
  let byteCount = ENVELOPE_BYTES;
  for (const entry of entries) {
    const change = getPushedChange(entry);
    const changeBytes =
      JSON.stringify(change).length * MAX_UTF8_BYTES_PER_CODE_UNIT;
    if (byteCount + changeBytes > maxBytes && changes.length > 0) {
      break;
    }
    changes.push(change);
    byteCount += changeBytes;
  }
  return { entries: entries.slice(0, changes.length), changes, byteCount };
}

async function pushBatch(
  context: SyncContext,
  { entries, changes }: Batch,
): Promise<void> {
  const { services, database, actor, client, signal } = context;
  let sentAt = '';
  function getSentAt(): string {
    sentAt = new Date(services.clock.getNowMs()).toISOString();
    return sentAt;
  }

  const deviceId = await services.deviceInfo.getDeviceId();
  const { writeCursor, lostCursors } = await readDeviceState(database, 'sync');
  const response = await postChanges(
    client,
    {
      deviceId,
      changes,
      writeCursor,
      lostCursors: entries.some(entry => entry.isRecovery)
        ? lostCursors
        : undefined,
      getSentAt,
    },
    signal,
  );

  const { serverTime, results } = response;
  const clockSkewMs = getLargeClockSkewMs(sentAt, serverTime);
  await runSyncTransaction(context, async transaction => {
    await storePushResults(transaction, entries, results, {
      restaurantId: actor.restaurantId,
      submittedBy: actor.userId,
      receivedAt: serverTime,
      clockSkewMs,
    });
    await updateDeviceState(transaction, 'sync', {
      clockSkewMs,
      writeCursor: response.writeCursor ?? null,
    });
  });
  context.onTablesChange([
    ...listEntityTypes(entries),
    'outbox',
    'supersededEdit',
  ]);
  context.onStatusChange({ clockSkewMs });
  if (results.some(({ status }) => status !== 'rejected')) {
    context.onProgress();
  }
}

/** A proxy's size limit, a timeout and a dropped connection can all be due to the batch's size, and look alike. */
async function halveNextBatch(
  context: SyncContext,
  { byteCount }: Batch,
): Promise<void> {
  if (byteCount > MIN_PUSH_BYTES) {
    await runSyncTransaction(context, transaction =>
      updateDeviceState(transaction, 'sync', {
        reducedPushBytes: Math.max(MIN_PUSH_BYTES, byteCount / 2),
      }),
    );
  }
}

/** Pushes once each record that is pending now. A record saved meanwhile waits for the next sync. */
export async function pushChanges(context: SyncContext): Promise<void> {
  const entryIds = await runSyncTransaction(context, listPendingEntryIds);
  const { reducedPushBytes } = await readDeviceState(context.database, 'sync');

  for (let start = 0; start < entryIds.length; start += MAX_PUSH_CHANGE_COUNT) {
    let entries = await runSyncTransaction(context, transaction =>
      listEntriesByIds(
        transaction,
        entryIds.slice(start, start + MAX_PUSH_CHANGE_COUNT),
      ),
    );
    while (entries.length > 0) {
      const batch = takeBatch(entries, reducedPushBytes ?? MAX_PUSH_BODY_BYTES);
      try {
        await pushBatch(context, batch);
      } catch (error) {
        await halveNextBatch(context, batch);
        throw error;
      }
      entries = entries.slice(batch.entries.length);
    }
  }

  if (reducedPushBytes !== null) {
    await runSyncTransaction(context, transaction =>
      updateDeviceState(transaction, 'sync', { reducedPushBytes: null }),
    );
  }
}
