import type {
  Change,
  EntityType,
  RecordByType,
} from '@frimas/domain/records/entities';
import { groupRecordsByType } from '@frimas/domain/sync/groupByType';
import { createRowSet, type RowSet } from '@frimas/domain/sync/rowSet';
import { sql, type RawBuilder } from 'kysely';
import { listColumns } from './columns';
import { storeLotKeys } from './lotKeys';
import type { Database, SyncState } from './schema';

/** Returns the SQL for `column` of an `input` row. `->>` yields 0 or 1 for a boolean, and JSON text for an array or object. */
function selectColumnValue(
  { sharedValues, fields, rows }: RowSet,
  column: string,
): RawBuilder<unknown> {
  const index = fields.indexOf(column);
  if (index === -1) {
    // Staff receive no `inviteCode`.
    return sql.val(sharedValues[column] ?? null);
  }
  const value = `rowValues ->> '$[${index}]'`;
  const firstValue = rows[0]?.[index];
  // SQLite evaluates an uncorrelated subquery once, and not once per row.
  return rows.every(row => row[index] === firstValue)
    ? sql.raw(`(SELECT ${value} FROM input LIMIT 1)`)
    : sql.raw(value);
}

/** Inserts or replaces the records of `rowSet` in one statement, then their search keys. */
export async function upsertRowSet(
  database: Database,
  rowSet: RowSet,
  syncState: SyncState,
): Promise<void> {
  const { entityType, rows } = rowSet;
  // A field with no column, from a newer server, is ignored.
  const columns = listColumns(entityType);
  const values = columns.map(column => selectColumnValue(rowSet, column));
  // Materializing the JSONB parses each row once, and not once per column.
  await sql`
    WITH input AS MATERIALIZED (SELECT jsonb(value) AS rowValues FROM json_each(${JSON.stringify(rows)}))
    INSERT OR REPLACE INTO ${sql.table(entityType)} (syncState, ${sql.raw(columns.join())})
    SELECT ${syncState}, ${sql.join(values)} FROM input`.execute(database);
  await storeLotKeys(database, rowSet);
}

export function upsertRecords<Type extends EntityType>(
  database: Database,
  entityType: Type,
  records: readonly RecordByType[Type][],
  syncState: SyncState,
): Promise<void> {
  const rowSet = createRowSet(entityType, listColumns(entityType), records);
  return upsertRowSet(database, rowSet, syncState);
}

/** Inserts or replaces records of mixed types, with one statement per type. */
export async function upsertChanges(
  database: Database,
  changes: readonly Change[],
  syncState: SyncState,
): Promise<void> {
  for (const { entityType, records } of groupRecordsByType(changes)) {
    await upsertRecords(database, entityType, records, syncState);
  }
}
