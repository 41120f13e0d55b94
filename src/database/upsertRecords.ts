import type {
  Change,
  EntityType,
  RecordByType,
} from '@frimas/domain/records/entities';
import { groupRecordsByType } from '@frimas/domain/sync/groupByType';
import { createRowSet, type RowSet } from '@frimas/domain/sync/rowSet';
import { sql } from 'kysely';
import { listColumns } from './columns';
import { storeLotKeys } from './lotKeys';
import type { Database, SyncState } from './schema';

/** Inserts or replaces the records of `rowSet` in one statement, then their search keys. */
export async function upsertRowSet(
  database: Database,
  rowSet: RowSet,
  syncState: SyncState,
): Promise<void> {
  const { entityType, sharedValues, fields, rows } = rowSet;
  // A field with no column (from a newer server) is ignored. A column with no field (`inviteCode` for staff) is NULL.
  const columns = listColumns(entityType);
  const values = columns.map(column =>
    fields.includes(column)
      ? sql.raw(`rowValues ->> '$[${fields.indexOf(column)}]'`)
      : sql.val(sharedValues[column] ?? null),
  );
  // `->>` yields 0 or 1 for a boolean and JSON text for an array or object.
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
