import { PULL_PAGE_SIZE } from '@frimas/domain/limits';
import {
  ENTITY_TYPES,
  type Change,
  type EntityType,
  type RecordKey,
} from '@frimas/domain/records/entities';
import { checkPermission } from '@frimas/domain/sync/checkPermission';
import type { Actor } from '@frimas/domain/sync/pushContext';
import { sql } from 'kysely';
import { readDeviceState, updateDeviceState } from '../database/deviceState';
import { enqueueForRecovery } from '../database/enqueueChanges';
import { requeueUploadedPhotos } from '../database/photos';
import { bindList, listRecords, selectRecords } from '../database/records';
import type { Database } from '../database/schema';
import { runSyncTransaction, type SyncContext } from './SyncContext';

type ChangeFilter = (change: Change) => boolean;

async function createPermissionFilter(
  database: Database,
  actor: Actor,
): Promise<ChangeFilter> {
  const members = await listRecords(database, 'member');

  function findChange({ id }: RecordKey): Change | undefined {
    const record = members.find(member => member.id === id);
    return record && { entityType: 'member', record };
  }

  return change =>
    change.entityType === 'member'
      ? actor.role === 'owner' || change.record.isNameOnly
      : checkPermission(change, { actor, findChange }) === null;
}

/** Queues in the order in which the server first received the records, a page at a time to bound memory. */
async function enqueueSyncedRecords(
  transaction: Database,
  entityType: EntityType,
  isPermitted: ChangeFilter,
  queuedAt: string,
): Promise<void> {
  const { rows } = await sql<{ id: string }>`
    SELECT id FROM ${sql.table(entityType)} WHERE syncState = 'synced' ORDER BY receivedAt`.execute(
    transaction,
  );

  for (let start = 0; start < rows.length; start += PULL_PAGE_SIZE) {
    const ids = rows.slice(start, start + PULL_PAGE_SIZE).map(row => row.id);
    const records = await selectRecords(
      transaction,
      entityType,
      sql`WHERE id IN ${bindList(ids)} ORDER BY receivedAt`,
    );
    const changes = records.map(record => ({ entityType, record }) as Change);
    await enqueueForRecovery(
      transaction,
      entityType,
      changes.filter(isPermitted),
      queuedAt,
    );
  }
}

/**
 * Handles `cursor_unknown`, which means that the server was restored from a backup. One transaction queues
 * every photo and every record that the actor may push, and resets the cursor, so an ordinary sync completes the recovery, even after a restart.
 */
export async function startRecovery(context: SyncContext): Promise<void> {
  const queuedAt = new Date(context.services.clock.getNowMs()).toISOString();
  await runSyncTransaction(context, async transaction => {
    const isPermitted = await createPermissionFilter(
      transaction,
      context.actor,
    );
    for (const entityType of ENTITY_TYPES) {
      await enqueueSyncedRecords(
        transaction,
        entityType,
        isPermitted,
        queuedAt,
      );
    }
    await requeueUploadedPhotos(transaction);
    const { cursor, writeCursor } = await readDeviceState(transaction, 'sync');
    await updateDeviceState(transaction, 'sync', {
      cursor: null,
      writeCursor: null,
      lostCursors: [cursor, writeCursor].filter(value => value !== null),
    });
  });
  context.onTablesChange([...ENTITY_TYPES, 'outbox', 'photo']);
}
