import type { EntityType } from '@frimas/domain/records/entities';
import { sql, type RawBuilder } from 'kysely';
import { COLUMN_ENCODINGS } from './columns';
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

/** Returns each `entityType` of `items` once. */
export function listEntityTypes(
  items: readonly { entityType: EntityType }[],
): EntityType[] {
  return [...new Set(items.map(item => item.entityType))];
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
