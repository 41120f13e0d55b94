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

/** Returns an in-memory database that holds `recordsByType` as synced. */
export async function createSeededDatabase(recordsByType: {
  [Type in EntityType]?: RecordByType[Type][];
}): Promise<Database> {
  const database = createDatabase(createNodeSqlConnection());
  await migrateDatabase(database);
  for (const entityType of ENTITY_TYPES) {
    const records = recordsByType[entityType];
    if (records) {
      await upsertRecords(database, entityType, records, 'synced');
    }
  }
  return database;
}
