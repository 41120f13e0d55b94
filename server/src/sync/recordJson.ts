/** Queries in which PostgreSQL writes the JSON of stored records. */

import type { EntityType } from '@frimas/domain/records/entities';
import type { Role } from '@frimas/domain/records/member';
import { sql, type RawBuilder } from 'kysely';
import { getColumnName, RECORD_TABLES, type ColumnType } from './recordTables';

const ISO_INSTANT_FORMAT = 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"';

/** Determines which records are read, and the restaurant's `inviteCode` and `menuUrl`. */
export interface ReadScope {
  restaurantId: string;
  role: Role;
  publicUrl: string;
}

interface RecordQuery {
  fields: string[];
  /** Has one column for each of `fields`, with the field's name. */
  query: RawBuilder<unknown>;
}

function formatField(field: string, columnType: ColumnType): string {
  const column = getColumnName(field);
  const value =
    columnType === 'timestamptz'
      ? `to_char(${column} at time zone 'UTC', '${ISO_INSTANT_FORMAT}')`
      : column;
  return `${value} as "${field}"`;
}

function selectRecords(
  entityType: EntityType,
  scope: ReadScope,
  condition: RawBuilder<unknown>,
): RecordQuery {
  const { tableName, columnTypes } = RECORD_TABLES[entityType];
  const visibleColumns = Object.entries(columnTypes).filter(
    ([field]) => field !== 'inviteCode' || scope.role === 'owner',
  );
  const fields = visibleColumns.map(([field]) => field);
  let values = sql.raw(
    visibleColumns.map(([field, type]) => formatField(field, type)).join(),
  );
  if (entityType === 'restaurant') {
    fields.push('menuUrl');
    values = sql`${values}, ${`${scope.publicUrl}/m/`} || menu_slug as "menuUrl"`;
  }
  const query = sql`
    select ${values} from ${sql.table(tableName)}
    where restaurant_id = ${scope.restaurantId} and ${condition}`;
  return { fields, query };
}

/** Builds a query that returns the JSON text of a `Change` for each record that meets `condition`. */
export function selectChangeJson(
  entityType: EntityType,
  scope: ReadScope,
  condition: RawBuilder<unknown>,
): RawBuilder<{ json: string }> {
  const { query } = selectRecords(entityType, scope, condition);
  const prefix = sql.lit(`{"entityType":"${entityType}","record":`);
  return sql`
    select ${prefix} || row_to_json(record)::text || '}' as json
    from (${query}) as record`;
}

/** Builds a query that returns the JSON text of one `RowSet`, or no row if no record meets `condition`. */
export function selectRowSetJson(
  entityType: EntityType,
  scope: ReadScope,
  condition: RawBuilder<unknown>,
): RawBuilder<{ json: string }> {
  const { fields, query } = selectRecords(entityType, scope, condition);
  const prefix = sql.lit(
    `{"entityType":"${entityType}","fields":${JSON.stringify(fields)},"rows":[`,
  );
  const values = sql.raw(fields.map(field => `"${field}"`).join());
  return sql`
    select ${prefix} || string_agg(json_build_array(${values})::text, ',') || ']}' as json
    from (${query}) as record
    having count(*) > 0`;
}
