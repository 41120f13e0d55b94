import {
  hasEntityType,
  LAST_WRITER_WINS_TYPES,
  type Change,
  type EntityType,
} from '@frimas/domain/records/entities';
import { groupRecordsByType } from '@frimas/domain/sync/groupByType';
import { sql, type RawBuilder } from 'kysely';
import type { DatabaseTransaction } from '../database/createDatabase';
import { allocateChangeNumbers } from './changeNumbers';
import { getColumnName, RECORD_TABLES, type ColumnType } from './recordTables';

/** Builds the select-list item that yields each of `values` in turn. A value that all rows share is sent and parsed once. */
function bindColumn(
  values: unknown[],
  columnType: ColumnType,
): RawBuilder<unknown> {
  const [firstValue] = values;
  const type = sql.raw(columnType);
  // `pg` would bind a jsonb array as a PostgreSQL array.
  return columnType !== 'jsonb' && values.every(value => value === firstValue)
    ? sql`${firstValue}::${type}`
    : sql`json_array_elements_text(${JSON.stringify(values)})::${type}`;
}

async function writeRecords(
  transaction: DatabaseTransaction,
  entityType: EntityType,
  records: Change['record'][],
  firstChangeNumber: number,
): Promise<void> {
  const { tableName, columnTypes } = RECORD_TABLES[entityType];
  const columns = [...Object.keys(columnTypes), 'changeNumber'].map(
    getColumnName,
  );
  const fieldValues = Object.entries<ColumnType>(columnTypes).map(
    ([field, columnType]) =>
      bindColumn(
        records.map(record => record[field as keyof typeof record]),
        columnType,
      ),
  );
  const changeNumbers = bindColumn(
    records.map((_, index) => firstChangeNumber + index),
    'bigint',
  );
  const assignments = columns.map(column => `${column} = excluded.${column}`);
  const conflictClause = hasEntityType({ entityType }, LAST_WRITER_WINS_TYPES)
    ? `on conflict (restaurant_id, id) do update set ${assignments.join()}`
    : '';

  // PostgreSQL advances the set-returning functions of a select list together, one element per row.
  await sql`
    insert into ${sql.table(tableName)} (${sql.raw(columns.join())})
    select ${sql.join(fieldValues)}, ${changeNumbers}
    ${sql.raw(conflictClause)}
  `.execute(transaction);
}

/** Stores `changes` with one statement per entity type, parents first. The caller holds the restaurant's lock. */
export async function writeChanges(
  transaction: DatabaseTransaction,
  restaurantId: string,
  changes: Change[],
): Promise<void> {
  if (changes.length === 0) {
    return;
  }
  let changeNumber = await allocateChangeNumbers(
    transaction,
    restaurantId,
    changes.length,
  );
  for (const { entityType, records } of groupRecordsByType(changes)) {
    await writeRecords(transaction, entityType, records, changeNumber);
    changeNumber += records.length;
  }
}
