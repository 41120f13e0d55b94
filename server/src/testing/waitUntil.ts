import { sql } from 'kysely';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Database } from '../database/createDatabase';

const TIMEOUT_MS = 20_000;
const POLL_INTERVAL_MS = 10;

export async function waitUntil(
  condition: () => boolean | Promise<boolean>,
): Promise<void> {
  const deadlineMs = Date.now() + TIMEOUT_MS;
  while (!(await condition())) {
    if (Date.now() > deadlineMs) {
      throw new Error(`condition was not met within ${TIMEOUT_MS} ms`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
}

/** Waits until `count` connections to `database` meet `condition`, a predicate on `pg_stat_activity`. */
function waitForConnections(
  database: Database,
  count: number,
  condition: string,
): Promise<void> {
  return waitUntil(async () => {
    const { rows } = await sql`
      select pid from pg_stat_activity
      where datname = current_database() and ${sql.raw(condition)}
    `.execute(database);
    return rows.length >= count;
  });
}

export function waitForBlockedQueries(
  database: Database,
  count: number,
): Promise<void> {
  return waitForConnections(database, count, "wait_event_type = 'Lock'");
}

export function waitForListener(database: Database): Promise<void> {
  return waitForConnections(
    database,
    1,
    "query like 'listen %' and state = 'idle'",
  );
}
