import type {
  Change,
  EntityType,
  RecordKey,
} from '@frimas/domain/records/entities';
import { groupIdsByType } from '@frimas/domain/sync/groupByType';
import { sql } from 'kysely';
import type { Database } from '../database/createDatabase';
import { selectChangeJson, type ReadScope } from './recordJson';

/** Returns the records named by `keys` that exist, exactly as a pull would. */
export async function readChanges<Type extends EntityType>(
  database: Database,
  scope: ReadScope,
  keys: (RecordKey & { entityType: Type })[],
): Promise<Change<Type>[]> {
  if (keys.length === 0) {
    return [];
  }
  const queries = groupIdsByType(keys).map(({ entityType, ids }) =>
    selectChangeJson(entityType, scope, sql`id = any(${ids})`),
  );
  const { rows } = await sql<{
    json: string;
  }>`${sql.join(queries, sql` union all `)}`.execute(database);
  return rows.map(row => JSON.parse(row.json));
}
