import { sql } from 'kysely';
import { readDeviceState, updateDeviceState } from './deviceState';
import type { Database, Tables } from './schema';

/** Empties every table, keeping only the language preference. */
export async function clearAccountData(transaction: Database): Promise<void> {
  const { locale } = await readDeviceState(transaction, 'preferences');
  const { rows: tables } = await sql<{ name: keyof Tables }>`
    SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT GLOB 'sqlite_*'`.execute(
    transaction,
  );
  for (const { name } of tables) {
    await transaction.deleteFrom(name).execute();
  }
  await updateDeviceState(transaction, 'preferences', { locale });
}
