import { ENTITY_TYPES } from '@frimas/domain/records/entities';
import { readDeviceState, updateDeviceState } from './deviceState';
import type { Database, Tables } from './schema';

const TABLE_NAMES: (keyof Tables)[] = [
  ...ENTITY_TYPES,
  'outbox',
  'supersededEdit',
  'deviceState',
];

/** Empties every table, keeping only the language preference. */
export async function clearAccountData(transaction: Database): Promise<void> {
  const { locale } = await readDeviceState(transaction, 'preferences');
  for (const tableName of TABLE_NAMES) {
    await transaction.deleteFrom(tableName).execute();
  }
  await updateDeviceState(transaction, 'preferences', { locale });
}
