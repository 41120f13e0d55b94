import type { Change, RecordKey } from '@frimas/domain/records/entities';
import { groupIdsByType } from '@frimas/domain/sync/groupByType';
import { formatChangeKey } from '@frimas/domain/sync/references';
import { sql } from 'kysely';
import { COLUMN_ENCODINGS } from './columns';
import { bindList } from './records';
import type { Database } from './schema';
import { selectRows } from './selectRows';

/** Returns the stored records among `keys`, indexed by `formatRecordKey`. */
export async function loadChangesByKey(
  database: Database,
  keys: readonly RecordKey[],
): Promise<Map<string, Change>> {
  const changesByKey = new Map<string, Change>();
  for (const { entityType, ids } of groupIdsByType(keys)) {
    const records = await selectRows(
      database,
      entityType,
      COLUMN_ENCODINGS[entityType],
      sql`WHERE id IN ${bindList(ids)}`,
    );
    for (const record of records) {
      const change = { entityType, record } as Change;
      changesByKey.set(formatChangeKey(change), change);
    }
  }
  return changesByKey;
}
