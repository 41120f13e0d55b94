import {
  ENTITY_TYPES,
  type Change,
  type EntityType,
  type RecordKey,
} from '@frimas/domain/records/entities';
import type { Role } from '@frimas/domain/records/member';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../database/createDatabase';
import { getColumnName, RECORD_TABLES, type ColumnType } from './recordTables';

const ISO_INSTANT_FORMAT = 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"';

/** Determines which records are read, and the restaurant's `inviteCode` and `menuUrl`. */
interface ReadScope {
  restaurantId: string;
  role: Role;
  publicUrl: string;
}

function formatField(field: string, columnType: ColumnType): string {
  const column = getColumnName(field);
  const value =
    columnType === 'timestamptz'
      ? `to_char(${column} at time zone 'UTC', '${ISO_INSTANT_FORMAT}')`
      : column;
  // The alias becomes the JSON key.
  return `${value} as "${field}"`;
}

function selectFields(
  entityType: EntityType,
  scope: ReadScope,
): RawBuilder<unknown> {
  const fields = Object.entries(RECORD_TABLES[entityType].columnTypes)
    .filter(([field]) => field !== 'inviteCode' || scope.role === 'owner')
    .map(([field, columnType]) => formatField(field, columnType));
  const storedFields = sql.raw(fields.join());
  return entityType === 'restaurant'
    ? sql`${storedFields}, ${`${scope.publicUrl}/m/`} || menu_slug as "menuUrl"`
    : storedFields;
}

/** Builds a query whose `change` column is the JSON text of each record that meets `condition`. */
export function selectChangeJson(
  entityType: EntityType,
  scope: ReadScope,
  condition: RawBuilder<unknown>,
): RawBuilder<{ change: string }> {
  const prefix = sql.lit(`{"entityType":"${entityType}","record":`);
  return sql`
    select ${prefix} || row_to_json(record)::text || '}' as change
    from (
      select ${selectFields(entityType, scope)}
      from ${sql.table(RECORD_TABLES[entityType].tableName)}
      where restaurant_id = ${scope.restaurantId} and ${condition}
    ) as record`;
}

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
    change: string;
  }>`${sql.join(queries, sql` union all `)}`.execute(database);
  return rows.map(row => JSON.parse(row.change));
}
