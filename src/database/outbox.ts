import type { RejectionCode } from '@frimas/domain/api/sync';
import type {
  Change,
  EntityType,
  RecordKey,
} from '@frimas/domain/records/entities';
import { formatRecordKey } from '@frimas/domain/sync/references';
import { sql, type RawBuilder, type Selectable } from 'kysely';
import { loadChangesByKey } from './localChanges';
import { detachPhoto } from './photos';
import { bindList, setSyncState } from './records';
import type { Database, OutboxTable } from './schema';
import { selectRows } from './selectRows';
import { upsertRecords } from './upsertRecords';

/** A record is `failed` after this many `rejected` results. */
export const MAX_REJECTION_COUNT = 3;

type OutboxRow = Selectable<OutboxTable>;

const OUTBOX_COLUMNS: Record<keyof OutboxRow, 'scalar'> = {
  id: 'scalar',
  entityType: 'scalar',
  recordId: 'scalar',
  pushOrder: 'scalar',
  queuedAt: 'scalar',
  revision: 'scalar',
  rejectionCount: 'scalar',
  errorCode: 'scalar',
  serverRecord: 'scalar',
  isRecovery: 'scalar',
  editScope: 'scalar',
};

export interface OutboxEntry extends OutboxRow {
  change: Change;
  syncState: 'pending' | 'failed';
}

export interface OutboxCounts {
  pendingCount: number;
  failedCount: number;
}

function getSyncState(rejectionCount: number): OutboxEntry['syncState'] {
  return rejectionCount < MAX_REJECTION_COUNT ? 'pending' : 'failed';
}

function getRecordKey({ entityType, recordId }: OutboxRow): RecordKey {
  return { entityType, id: recordId };
}

async function selectOutboxEntries(
  database: Database,
  clauses: RawBuilder<unknown>,
): Promise<OutboxEntry[]> {
  const rows = await selectRows<OutboxRow>(
    database,
    'outbox',
    OUTBOX_COLUMNS,
    clauses,
  );
  const changesByKey = await loadChangesByKey(database, rows.map(getRecordKey));
  const entries: OutboxEntry[] = [];
  for (const row of rows) {
    const change = changesByKey.get(formatRecordKey(getRecordKey(row)));
    if (change) {
      const syncState = getSyncState(row.rejectionCount);
      // A spread would copy every row of a push.
      entries.push(Object.assign(row, { change, syncState }));
    }
  }
  return entries;
}

export function countOutboxEntries(database: Database): Promise<OutboxCounts> {
  return database
    .selectFrom('outbox')
    .select(({ fn }) => [
      fn
        .countAll<number>()
        .filterWhere('rejectionCount', '<', MAX_REJECTION_COUNT)
        .as('pendingCount'),
      fn
        .countAll<number>()
        .filterWhere('rejectionCount', '>=', MAX_REJECTION_COUNT)
        .as('failedCount'),
    ])
    .executeTakeFirstOrThrow();
}

/** Returns the ids of the pending entries in push order. */
export async function listPendingEntryIds(
  database: Database,
): Promise<number[]> {
  const rows = await database
    .selectFrom('outbox')
    .select('id')
    .where('rejectionCount', '<', MAX_REJECTION_COUNT)
    .orderBy('pushOrder')
    .orderBy('id')
    .execute();
  return rows.map(row => row.id);
}

/** Returns the entries in push order. */
export function listEntriesByIds(
  transaction: Database,
  ids: number[],
): Promise<OutboxEntry[]> {
  return selectOutboxEntries(
    transaction,
    sql`WHERE id IN ${bindList(ids)} ORDER BY pushOrder, id`,
  );
}

/** Returns at most `limit` entries: the most rejected first, then the newest. */
export function listOutboxEntries(
  database: Database,
  limit: number,
): Promise<OutboxEntry[]> {
  return selectOutboxEntries(
    database,
    sql`ORDER BY rejectionCount DESC, id DESC LIMIT ${limit}`,
  );
}

/** Returns the entries that the server rejected because it lacks a record that they name. */
export function listOrphanedEntries(
  database: Database,
): Promise<OutboxEntry[]> {
  return selectOutboxEntries(
    database,
    sql`WHERE errorCode = 'parent_not_found'`,
  );
}

export async function getRevisionsById(
  database: Database,
  ids: number[],
): Promise<Map<number, number>> {
  const rows = await database
    .selectFrom('outbox')
    .select(['id', 'revision'])
    .where('id', 'in', bindList(ids))
    .execute();
  return new Map(rows.map(row => [row.id, row.revision]));
}

export async function getQueuedIds(
  database: Database,
  entityType: EntityType,
): Promise<Set<string>> {
  const rows = await database
    .selectFrom('outbox')
    .select('recordId')
    .where('entityType', '=', entityType)
    .execute();
  return new Set(rows.map(row => row.recordId));
}

export async function setServerRecord(
  transaction: Database,
  { entityType, record }: Change,
): Promise<void> {
  await transaction
    .updateTable('outbox')
    .set({ serverRecord: JSON.stringify(record) })
    .where('entityType', '=', entityType)
    .where('recordId', '=', record.id)
    .execute();
}

export async function deleteEntries(
  transaction: Database,
  ids: number[],
): Promise<void> {
  await transaction
    .deleteFrom('outbox')
    .where('id', 'in', bindList(ids))
    .execute();
}

export async function recordRejection(
  transaction: Database,
  entry: OutboxEntry,
  errorCode: RejectionCode,
): Promise<void> {
  const rejectionCount = entry.rejectionCount + 1;
  await transaction
    .updateTable('outbox')
    .set({ rejectionCount, errorCode })
    .where('id', '=', entry.id)
    .execute();
  await setSyncState(
    transaction,
    entry.entityType,
    [entry.recordId],
    getSyncState(rejectionCount),
  );
}

/** Makes a queued record pending again, with no rejection counted. */
export async function resetRejections(
  transaction: Database,
  { entityType, id }: RecordKey,
): Promise<void> {
  const rows = await transaction
    .updateTable('outbox')
    .set({ rejectionCount: 0, errorCode: null })
    .where('entityType', '=', entityType)
    .where('recordId', '=', id)
    .returning('recordId')
    .execute();
  await setSyncState(
    transaction,
    entityType,
    rows.map(row => row.recordId),
    'pending',
  );
}

/** Replaces a failed record with the server's version, or deletes it if the server has none. Does nothing to any other record. */
export async function discardFailedRecord(
  transaction: Database,
  { entityType, id }: RecordKey,
): Promise<void> {
  const row = await transaction
    .deleteFrom('outbox')
    .where('entityType', '=', entityType)
    .where('recordId', '=', id)
    .where('rejectionCount', '>=', MAX_REJECTION_COUNT)
    .returning('serverRecord')
    .executeTakeFirst();
  if (!row) {
    return;
  }
  if (row.serverRecord === null) {
    await sql`DELETE FROM ${sql.table(entityType)} WHERE id = ${id}`.execute(
      transaction,
    );
    await detachPhoto(transaction, id);
  } else {
    await upsertRecords(
      transaction,
      entityType,
      [JSON.parse(row.serverRecord)],
      'synced',
    );
  }
}
