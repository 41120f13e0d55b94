import { sql } from 'kysely';
import { bindList, selectRecords } from './records';
import type { Database, LocalRecord } from './schema';

const HISTORY_TABLES = {
  reading: {
    parentTable: 'appliance',
    parentColumn: 'applianceId',
    timeColumn: 'takenAt',
  },
  taskCompletion: {
    parentTable: 'cleaningTask',
    parentColumn: 'taskId',
    timeColumn: 'doneAt',
  },
};

/**
 * Returns each parent's latest original that is not void, with its corrections.
 * As in `getEffectiveInstant`, a postdated record, whose own time is after `receivedAt`, counts from `receivedAt`.
 */
export async function listLatestRecords<
  Type extends keyof typeof HISTORY_TABLES,
>(database: Database, entityType: Type): Promise<LocalRecord<Type>[]> {
  const { parentTable, parentColumn, timeColumn } = HISTORY_TABLES[entityType];
  const table = sql.table(entityType);
  const ownTime = sql.ref(timeColumn);

  const validOriginals = sql`
    ${table} AS original
    WHERE ${sql.ref(parentColumn)} = parent.id
      AND amendsId IS NULL
      AND NOT coalesce((
        SELECT isVoid FROM ${table}
        WHERE amendsId = original.id
        ORDER BY receivedAt DESC NULLS FIRST, createdAt DESC, id DESC
        LIMIT 1), isVoid)`;
  const lastPostdatedId = sql`
    SELECT id FROM ${validOriginals} AND ${ownTime} > receivedAt
    ORDER BY receivedAt DESC, ${ownTime} DESC, id DESC LIMIT 1`;
  const laterId = sql`
    SELECT id FROM ${validOriginals}
      AND ${ownTime} <= coalesce(receivedAt, ${ownTime})
      AND ${ownTime} > coalesce(lastPostdated.receivedAt, '')
    ORDER BY ${ownTime} DESC, id DESC LIMIT 1`;

  // Each subquery follows an index, so a parent costs two seeks.
  const { rows } = await sql<{ id: string | null }>`
    SELECT coalesce((${laterId}), lastPostdated.id) AS id
    FROM ${sql.table(parentTable)} AS parent
    LEFT JOIN ${table} AS lastPostdated ON lastPostdated.id = (${lastPostdatedId})`.execute(
    database,
  );

  const ids = bindList(rows.flatMap(({ id }) => id ?? []));
  return selectRecords(
    database,
    entityType,
    sql`WHERE id IN ${ids} OR amendsId IN ${ids}`,
  );
}
