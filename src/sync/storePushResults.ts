import type { PushResult } from '@frimas/domain/api/sync';
import {
  APPEND_ONLY_TYPES,
  hasEntityType,
  LAST_WRITER_WINS_TYPES,
  type Change,
} from '@frimas/domain/records/entities';
import type { AppendOnlyServerFields } from '@frimas/domain/records/fields';
import {
  deleteEntries,
  getRevisionsById,
  recordRejection,
  setServerRecord,
  type OutboxEntry,
} from '../database/outbox';
import { bindList } from '../database/records';
import type { Database } from '../database/schema';
import { insertSupersededEdit } from '../database/supersededEdits';
import { upsertChanges } from '../database/upsertRecords';

/** Updates the rows in place: replacing them would rewrite every index. */
async function markRecordsReceived(
  transaction: Database,
  entries: OutboxEntry[],
  serverFields: AppendOnlyServerFields,
): Promise<void> {
  for (const entityType of APPEND_ONLY_TYPES) {
    const ids = entries
      .filter(entry => entry.entityType === entityType)
      .map(entry => entry.recordId);
    if (ids.length > 0) {
      await transaction
        .updateTable(entityType)
        .set({ ...serverFields, syncState: 'synced' })
        .where('id', 'in', bindList(ids))
        .execute();
    }
  }
}

/** Applies each of `results` to the entry of `sentEntries` at the same index. `serverFields` completes a record that the response omits. */
export async function storePushResults(
  transaction: Database,
  sentEntries: OutboxEntry[],
  results: PushResult[],
  serverFields: AppendOnlyServerFields,
): Promise<void> {
  const revisionsById = await getRevisionsById(
    transaction,
    sentEntries.map(entry => entry.id),
  );
  const syncedEntryIds: number[] = [];
  const serverChanges: Change[] = [];
  const receivedEntries: OutboxEntry[] = [];

  for (const [index, entry] of sentEntries.entries()) {
    const { status, errorCode, record } = results[index]!;
    const serverChange =
      record && ({ entityType: entry.entityType, record } as Change);
    const isEditedSinceSent = revisionsById.get(entry.id) !== entry.revision;
    // Recovery has nothing left to restore when the server holds the record.
    const isRejected =
      status === 'rejected' && !(entry.isRecovery && serverChange);

    if (isEditedSinceSent || isRejected) {
      if (serverChange) {
        await setServerRecord(transaction, serverChange);
      }
      if (!isEditedSinceSent) {
        await recordRejection(
          transaction,
          entry,
          errorCode ?? 'invalid_record',
        );
      }
      continue;
    }

    syncedEntryIds.push(entry.id);
    if (serverChange) {
      serverChanges.push(serverChange);
    } else if (entry.change.entityType === 'lotAssignment') {
      // `receivedAt` can change the date of its search keys, which only an upsert rewrites.
      serverChanges.push({
        entityType: 'lotAssignment',
        record: { ...entry.change.record, ...serverFields },
      });
    } else {
      receivedEntries.push(entry);
    }
    if (
      status === 'superseded' &&
      !entry.isRecovery &&
      hasEntityType(entry, LAST_WRITER_WINS_TYPES)
    ) {
      await insertSupersededEdit(transaction, entry.change);
    }
  }

  await upsertChanges(transaction, serverChanges, 'synced');
  await markRecordsReceived(transaction, receivedEntries, serverFields);
  await deleteEntries(transaction, syncedEntryIds);
}
