import {
  ENTITY_TYPES,
  type EntityType,
  type RecordByType,
} from '@frimas/domain/records/entities';
import { createNodeSqlConnection } from '../../dev/fakes/nodeSqlConnection';
import { createDatabase } from '../database/createDatabase';
import { migrateDatabase } from '../database/migrateDatabase';
import type { Database } from '../database/schema';
import { upsertRecords } from '../database/upsertRecords';

type RecordsByType = { [Type in EntityType]?: RecordByType[Type][] };

/** Stores `recordsByType` as synced. */
export async function seedDatabase(
  database: Database,
  recordsByType: RecordsByType,
): Promise<void> {
  for (const entityType of ENTITY_TYPES) {
    const records = recordsByType[entityType];
    if (records) {
      await upsertRecords(database, entityType, records, 'synced');
    }
  }
}

/** Returns an in-memory database that holds `recordsByType` as synced. */
export async function createSeededDatabase(
  recordsByType: RecordsByType,
): Promise<Database> {
  const database = createDatabase(createNodeSqlConnection());
  await migrateDatabase(database);
  await seedDatabase(database, recordsByType);
  return database;
}
