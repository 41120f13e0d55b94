import { sql } from 'kysely';
import { selectEntryRows } from './entryRows';
import { SUBJECT_COLUMNS, TIME_COLUMNS } from './historyEntries';
import { bindList } from './records';
import type { Database, LocalRecord } from './schema';

const SUBJECT_TABLES = { reading: 'appliance', taskCompletion: 'cleaningTask' };

/**
 * Returns each appliance's or task's latest original that is not void, with its corrections.
 * As in `getEffectiveInstant`, a postdated record, whose own time is after `receivedAt`, counts from `receivedAt`.
 */
export async function listLatestRecords<
  Type extends keyof typeof SUBJECT_TABLES,
>(database: Database, entityType: Type): Promise<LocalRecord<Type>[]> {
  const table = sql.table(entityType);
  const ownTime = sql.ref(TIME_COLUMNS[entityType]);

  const validOriginals = sql`
    ${table} AS original
    WHERE ${sql.ref(SUBJECT_COLUMNS[entityType])} = subject.id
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

  // Each subquery follows an index, so a subject costs two seeks.
  const { rows } = await sql<{ id: string | null }>`
    SELECT coalesce((${laterId}), lastPostdated.id) AS id
    FROM ${sql.table(SUBJECT_TABLES[entityType])} AS subject
    LEFT JOIN ${table} AS lastPostdated ON lastPostdated.id = (${lastPostdatedId})`.execute(
    database,
  );

  const ids = bindList(rows.flatMap(({ id }) => id ?? []));
  return selectEntryRows(database, entityType, sql`id IN ${ids}`);
}
