import {
  MAX_PUSH_BODY_BYTES,
  MAX_PUSH_CHANGE_COUNT,
} from '@frimas/domain/limits';
import type { Change } from '@frimas/domain/records/entities';
import { getLargeClockSkewMs } from '@frimas/domain/time/clockSkew';
import { postChanges } from '../api/sync';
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

/** Returns the longest prefix of `entries` that fits in one request body, and at least one entry. */
function limitBatchBytes(entries: OutboxEntry[]): OutboxEntry[] {
  let byteCount = ENVELOPE_BYTES;
  for (const [index, { change }] of entries.entries()) {
    byteCount += JSON.stringify(change).length * MAX_UTF8_BYTES_PER_CODE_UNIT;
    if (byteCount > MAX_PUSH_BODY_BYTES && index > 0) {
      return entries.slice(0, index);
    }
  }
  return entries;
}

/** The server accepts only staff members. Recovery pushes owners as staff too, so that their names survive. */
function getPushedChange({ change }: OutboxEntry): Change {
  return change.entityType === 'member'
    ? { ...change, record: { ...change.record, role: 'staff' } }
    : change;
}

async function pushBatch(
  context: SyncContext,
  entries: OutboxEntry[],
): Promise<void> {
  const { services, database, actor, client, signal } = context;
  let sentAt = '';
  function getSentAt(): string {
    sentAt = new Date(services.clock.getNowMs()).toISOString();
    return sentAt;
  }

  const deviceId = await services.deviceInfo.getDeviceId();
  const { writeCursor } = await readDeviceState(database, 'sync');
  const response = await postChanges(
    client,
    { deviceId, changes: entries.map(getPushedChange), writeCursor, getSentAt },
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
}

/** Pushes once each record that is pending now. A record saved meanwhile waits for the next sync. */
export async function pushChanges(context: SyncContext): Promise<void> {
  const entryIds = await runSyncTransaction(context, listPendingEntryIds);

  for (let start = 0; start < entryIds.length; start += MAX_PUSH_CHANGE_COUNT) {
    let entries = await runSyncTransaction(context, transaction =>
      listEntriesByIds(
        transaction,
        entryIds.slice(start, start + MAX_PUSH_CHANGE_COUNT),
      ),
    );
    while (entries.length > 0) {
      const batch = limitBatchBytes(entries);
      await pushBatch(context, batch);
      entries = entries.slice(batch.length);
    }
  }
}
