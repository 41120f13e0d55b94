import {
  ENTITY_TYPES,
  hasEntityType,
  LAST_WRITER_WINS_TYPES,
  type Change,
  type EntityType,
} from '@frimas/domain/records/entities';
import { sql } from 'kysely';
import type { DatabaseTransaction } from '../database/createDatabase';
import { allocateChangeNumbers } from './changeNumbers';
import { getColumnName, RECORD_TABLES } from './recordTables';

async function writeRecords(
  transaction: DatabaseTransaction,
  entityType: EntityType,
  records: Change['record'][],
  firstChangeNumber: number,
): Promise<void> {
  const { tableName, columnTypes } = RECORD_TABLES[entityType];
  const fields = Object.keys(columnTypes);
  const columns = [...fields, 'changeNumber'].map(getColumnName);
  const jsonKeys = fields.map(field => `"${field}"`);
  const jsonKeyTypes = Object.entries(columnTypes).map(
    ([field, columnType]) => `"${field}" ${columnType}`,
  );
  const assignments = columns.map(column => `${column} = excluded.${column}`);
  const conflictClause = hasEntityType({ entityType }, LAST_WRITER_WINS_TYPES)
    ? `on conflict (restaurant_id, id) do update set ${assignments.join()}`
    : '';

  await sql`
    insert into ${sql.table(tableName)} (${sql.raw(columns.join())})
    select ${sql.raw(jsonKeys.join())}, ${firstChangeNumber} + ordinality - 1
    from rows from (
      json_to_recordset(${JSON.stringify(records)}) as (${sql.raw(jsonKeyTypes.join())})
    ) with ordinality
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
  for (const entityType of ENTITY_TYPES) {
    const records = changes
      .filter(change => change.entityType === entityType)
      .map(change => change.record);
    if (records.length > 0) {
      await writeRecords(transaction, entityType, records, changeNumber);
      changeNumber += records.length;
    }
  }
}
