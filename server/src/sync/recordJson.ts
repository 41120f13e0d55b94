/** Queries in which PostgreSQL writes the JSON of stored records. */

import { memoize } from '@frimas/domain/memoize';
import type { EntityType } from '@frimas/domain/records/entities';
import type { Role } from '@frimas/domain/records/member';
import { sql, type RawBuilder } from 'kysely';
import { getColumnName, RECORD_TABLES, type ColumnType } from './recordTables';

const ISO_INSTANT_FORMAT = 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"';
const SHARED_FIELDS = ['restaurantId', 'submittedBy'];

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

/** Returns the SQL for the JSON text of a field. `to_json` is slow, so a type that needs no escaping avoids it. */
function formatJsonText(field: string, columnType?: ColumnType): string {
  switch (columnType) {
    case 'boolean':
    case 'numeric':
      return `"${field}"::text`;
    case 'timestamptz':
    case 'uuid':
      return `'"' || "${field}" || '"'`;
    default:
      return `to_json("${field}")::text`;
  }
}

const getStoredFields = memoize(
  (
    entityType: EntityType,
    role: Role,
  ): { fields: string[]; selectList: string } => {
    const columns = Object.entries(
      RECORD_TABLES[entityType].columnTypes,
    ).filter(([field]) => field !== 'inviteCode' || role === 'owner');
    return {
      fields: columns.map(([field]) => field),
      selectList: columns
        .map(([field, type]) => formatField(field, type))
        .join(),
    };
  },
);

function buildRecordQuery(
  entityType: EntityType,
  { restaurantId, role, publicUrl }: ReadScope,
  condition: RawBuilder<unknown>,
): RecordQuery {
  const { fields, selectList } = getStoredFields(entityType, role);
  const source = sql`
    from ${sql.table(RECORD_TABLES[entityType].tableName)}
    where restaurant_id = ${restaurantId} and ${condition}`;
  if (entityType === 'restaurant') {
    return {
      fields: [...fields, 'menuUrl'],
      query: sql`select ${sql.raw(selectList)}, ${`${publicUrl}/m/`} || menu_slug as "menuUrl" ${source}`,
    };
  }
  return { fields, query: sql`select ${sql.raw(selectList)} ${source}` };
}

/** Builds a query that returns the JSON text of a `Change` for each record that meets `condition`. */
export function selectChangeJson(
  entityType: EntityType,
  scope: ReadScope,
  condition: RawBuilder<unknown>,
): RawBuilder<{ json: string }> {
  const { query } = buildRecordQuery(entityType, scope, condition);
  const prefix = sql.lit(`{"entityType":"${entityType}","record":`);
  return sql`
    select ${prefix} || row_to_json(record)::text || '}' as json
    from (${query}) as record`;
}

/** Builds a query that returns the records that meet `condition` as the JSON text of `RowSet`s, one per submitter. */
export function selectRowSetJson(
  entityType: EntityType,
  scope: ReadScope,
  condition: RawBuilder<unknown>,
): RawBuilder<{ json: string }> {
  const { fields, query } = buildRecordQuery(entityType, scope, condition);
  const rowFields = fields.filter(field => !SHARED_FIELDS.includes(field));
  const columnTypes: Record<string, ColumnType> =
    RECORD_TABLES[entityType].columnTypes;
  const rowValues = rowFields.map(
    field => `coalesce(${formatJsonText(field, columnTypes[field])}, 'null')`,
  );
  const sharedColumns = SHARED_FIELDS.map(field => `"${field}"`);
  const sharedPairs = SHARED_FIELDS.map(field => `'${field}', "${field}"`);
  const prefix = `{"entityType":"${entityType}","fields":${JSON.stringify(rowFields)}`;
  return sql`
    select concat(
      ${sql.lit(prefix)},
      ',"sharedValues":', json_build_object(${sql.raw(sharedPairs.join())}),
      ',"rows":[[', string_agg(concat_ws(',', ${sql.raw(rowValues.join())}), '],['), ']]}') as json
    from (${query}) as record
    group by ${sql.raw(sharedColumns.join())}`;
}
