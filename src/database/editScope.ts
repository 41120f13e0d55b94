import {
  createEmptyEditScope,
  extendEditScope,
  type DishEditScope,
} from '@frimas/domain/menu/dishEditScope';
import type { Change } from '@frimas/domain/records/entities';
import type { Database } from './schema';

/** Returns what the queued saves of a dish, `change` included, have edited. `null` for a new or recovered dish, and for other types. */
export async function getQueuedEditScope(
  transaction: Database,
  change: Change,
  replaced: Change | undefined,
): Promise<DishEditScope | null> {
  if (change.entityType !== 'dish' || replaced?.entityType !== 'dish') {
    return null;
  }
  const entry = await transaction
    .selectFrom('outbox')
    .select('editScope')
    .where('entityType', '=', 'dish')
    .where('recordId', '=', change.record.id)
    .executeTakeFirst();
  if (entry?.editScope === null) {
    return null;
  }
  const scope: DishEditScope = entry?.editScope
    ? JSON.parse(entry.editScope)
    : createEmptyEditScope(replaced.record);
  return extendEditScope(scope, replaced.record, change.record);
}
