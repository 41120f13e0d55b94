import type {
  Change,
  EntityType,
  RecordByType,
} from '@frimas/domain/records/entities';
import {
  createRowSet,
  listRowSetChanges,
  type RowSet,
} from '@frimas/domain/sync/rowSet';
import { sql, type RawBuilder } from 'kysely';
import { COLUMN_ENCODINGS, listColumns } from './columns';
import { storeLotKeys } from './lotKeys';
import type { Database, LocalRecord, SyncState } from './schema';
import { selectRows } from './selectRows';

/** The right side of `IN`, bound as one parameter however many `values` there are. */
export function bindList<Value extends string | number>(
  values: readonly Value[],
): RawBuilder<Value> {
  return sql<Value>`(SELECT value FROM json_each(${JSON.stringify(values)}))`;
}

/** Returns the records that the SQL `clauses` (`WHERE`, `ORDER BY`, `LIMIT`) select. */
export function selectRecords<Type extends EntityType>(
  database: Database,
  entityType: Type,
  clauses: RawBuilder<unknown>,
): Promise<LocalRecord<Type>[]> {
  return selectRows(
    database,
    entityType,
    { ...COLUMN_ENCODINGS[entityType], syncState: 'scalar' },
    clauses,
  );
}

/** Returns a whole table. Not for the append-only types, which grow without limit. */
export function listRecords<Type extends EntityType>(
  database: Database,
  entityType: Type,
): Promise<LocalRecord<Type>[]> {
  return selectRecords(database, entityType, sql``);
}

export function listRecordsByIds<Type extends EntityType>(
  database: Database,
  entityType: Type,
  ids: readonly string[],
): Promise<LocalRecord<Type>[]> {
  return selectRecords(database, entityType, sql`WHERE id IN ${bindList(ids)}`);
}

export async function findRecord<Type extends EntityType>(
  database: Database,
  entityType: Type,
  id: string,
): Promise<LocalRecord<Type> | null> {
  const [record] = await selectRecords(
    database,
    entityType,
    sql`WHERE id = ${id}`,
  );
  return record ?? null;
}

/** Returns `null` until the restaurant has been pulled. */
export async function findRestaurant(
  database: Database,
): Promise<LocalRecord<'restaurant'> | null> {
  const [restaurant] = await listRecords(database, 'restaurant');
  return restaurant ?? null;
}

/** Inserts or replaces the records of `rowSet` in one statement, then their search keys. */
export async function upsertRowSet(
  database: Database,
  rowSet: RowSet,
  syncState: SyncState,
): Promise<void> {
  const { entityType, sharedValues, fields, rows } = rowSet;
  // A newer server may send more fields, and staff receive no `inviteCode`.
  const columns = listColumns(entityType);
  const values = columns.map(column =>
    fields.includes(column)
      ? sql.raw(`fields ->> '$[${fields.indexOf(column)}]'`)
      : sql.val(sharedValues[column] ?? null),
  );
  // `->>` yields 0 or 1 for a boolean and JSON text for an array or object.
  // Materializing the JSONB parses each row once, and not once per column.
  await sql`
    WITH input AS MATERIALIZED (SELECT jsonb(value) AS fields FROM json_each(${JSON.stringify(rows)}))
    INSERT OR REPLACE INTO ${sql.table(entityType)} (syncState, ${sql.raw(columns.join())})
    SELECT ${syncState}, ${sql.join(values)} FROM input`.execute(database);
  if (entityType === 'delivery' || entityType === 'lotAssignment') {
    const records = listRowSetChanges(rowSet).map(({ record }) => record);
    await storeLotKeys(database, entityType as EntityType, records);
  }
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

/** Returns each `entityType` of `items` once. */
export function listEntityTypes(
  items: readonly { entityType: EntityType }[],
): EntityType[] {
  return [...new Set(items.map(item => item.entityType))];
}

/** Inserts or replaces records of mixed types, with one statement per type. */
export async function upsertChanges(
  database: Database,
  changes: readonly Change[],
  syncState: SyncState,
): Promise<void> {
  for (const entityType of listEntityTypes(changes)) {
    const records = changes
      .filter(change => change.entityType === entityType)
      .map(change => change.record);
    await upsertRecords(database, entityType, records, syncState);
  }
}

export async function setSyncState(
  database: Database,
  entityType: EntityType,
  ids: string[],
  syncState: SyncState,
): Promise<void> {
  await sql`UPDATE ${sql.table(entityType)} SET syncState = ${syncState} WHERE id IN ${bindList(ids)}`.execute(
    database,
  );
}
