import type { LotKeys } from '@frimas/domain/traceability/lotKeys';
import { sql } from 'kysely';
import type { Database, Tables } from './schema';

async function loadKeysByDate(
  database: Database,
  dates: string[],
): Promise<Map<string, Set<string>>> {
  const { rows } = await sql<Tables['dailyLotKeys']>`
    SELECT date, keys
    FROM json_each(${JSON.stringify(dates)}) CROSS JOIN dailyLotKeys ON date = value`.execute(
    database,
  );
  return new Map(
    rows.map(({ date, keys }) => [date, new Set(keys.trim().split(' '))]),
  );
}

/** Adds the keys of `lots` to `distinctLotKey` and `dailyLotKeys`. None is ever removed, because an unused key selects no record. */
export async function storeKeySummaries(
  database: Database,
  lots: { date: string; keys: LotKeys }[],
): Promise<void> {
  const dates = new Set(lots.map(({ date }) => date));
  const keysByDate = await loadKeysByDate(database, [...dates]);
  const distinctKeys = new Set<string>();
  for (const { date, keys } of lots) {
    const dailyKeys = keysByDate.get(date) ?? new Set();
    keysByDate.set(date, dailyKeys);
    for (const key of keys) {
      dailyKeys.add(key);
      distinctKeys.add(key);
    }
  }

  await sql`
    INSERT OR IGNORE INTO distinctLotKey (key)
    SELECT value FROM json_each(${JSON.stringify([...distinctKeys])})`.execute(
    database,
  );
  const dailyRows = [...keysByDate].map(([date, keys]) => [
    date,
    ` ${[...keys].join(' ')} `,
  ]);
  await sql`
    INSERT OR REPLACE INTO dailyLotKeys (date, keys)
    SELECT value ->> 0, value ->> 1 FROM json_each(${JSON.stringify(dailyRows)})`.execute(
    database,
  );
}
