import type { Change, RecordKey } from '@frimas/domain/records/entities';
import { formatChangeKey } from '@frimas/domain/sync/references';
import { listEntityTypes, listRecordsByIds } from './records';
import type { Database } from './schema';

/** Returns the stored records among `keys`, indexed by `formatRecordKey`. */
export async function loadChangesByKey(
  database: Database,
  keys: readonly RecordKey[],
): Promise<Map<string, Change>> {
  const changesByKey = new Map<string, Change>();
  for (const entityType of listEntityTypes(keys)) {
    const ids = keys
      .filter(key => key.entityType === entityType)
      .map(key => key.id);
    for (const localRecord of await listRecordsByIds(
      database,
      entityType,
      ids,
    )) {
      const record: Change['record'] & { syncState?: string } = localRecord;
      delete record.syncState;
      const change = { entityType, record } as Change;
      changesByKey.set(formatChangeKey(change), change);
    }
  }
  return changesByKey;
}
