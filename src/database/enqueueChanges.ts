import {
  ENTITY_TYPES,
  type Change,
  type EntityType,
} from '@frimas/domain/records/entities';
import { getOriginalKey } from '@frimas/domain/sync/references';
import { sql } from 'kysely';
import { getQueuedEditScope } from './editScope';
import { setSyncState } from './records';
import type { Database } from './schema';

function getPushOrder(change: Change): number {
  const isCorrection = getOriginalKey(change) !== null;
  return ENTITY_TYPES.indexOf(change.entityType) * 2 + (isCorrection ? 1 : 0);
}

/** Queues a saved record. `replaced` is the server's version unless the record is already queued. */
export async function enqueueChange(
  transaction: Database,
  change: Change,
  replaced: Change | undefined,
  queuedAt: string,
): Promise<void> {
  const scope = await getQueuedEditScope(transaction, change, replaced);
  const editScope = scope && JSON.stringify(scope);
  await transaction
    .insertInto('outbox')
    .values({
      entityType: change.entityType,
      recordId: change.record.id,
      pushOrder: getPushOrder(change),
      queuedAt,
      serverRecord: replaced ? JSON.stringify(replaced.record) : null,
      editScope,
    })
    .onConflict(conflict =>
      conflict.columns(['entityType', 'recordId']).doUpdateSet({
        revision: sql`revision + 1`,
        queuedAt,
        rejectionCount: 0,
        errorCode: null,
        isRecovery: 0,
        editScope,
      }),
    )
    .execute();
}

/** Queues synced records of one type again, for a server that may have lost them. */
export async function enqueueForRecovery(
  transaction: Database,
  entityType: EntityType,
  changes: Change[],
  queuedAt: string,
): Promise<void> {
  const rows = changes.map(change => [change.record.id, getPushOrder(change)]);
  await sql`
    INSERT INTO outbox (entityType, recordId, pushOrder, queuedAt, isRecovery)
    SELECT ${entityType}, value ->> 0, value ->> 1, ${queuedAt}, 1
    FROM json_each(${JSON.stringify(rows)})`.execute(transaction);
  await setSyncState(
    transaction,
    entityType,
    changes.map(change => change.record.id),
    'pending',
  );
}
