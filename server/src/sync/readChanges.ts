import {
  ENTITY_TYPES,
  type Change,
  type EntityType,
  type RecordKey,
} from '@frimas/domain/records/entities';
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
  const queries = ENTITY_TYPES.flatMap(entityType => {
    const ids = keys
      .filter(key => key.entityType === entityType)
      .map(key => key.id);
    return ids.length > 0
      ? [selectChangeJson(entityType, scope, sql`id = any(${ids})`)]
      : [];
  });
  const { rows } = await sql<{
    json: string;
  }>`${sql.join(queries, sql` union all `)}`.execute(database);
  return rows.map(row => JSON.parse(row.json));
}
