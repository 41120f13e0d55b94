import type { CorrectableType } from '@frimas/domain/records/entities';
import { sql, type RawBuilder } from 'kysely';
import { selectRecords } from './records';
import type { Database, LocalRecord } from './schema';

/** Returns the SQL condition that a row belongs to an entry of which some row meets `condition`. */
export function buildEntryCondition(
  entityType: CorrectableType,
  condition: RawBuilder<unknown>,
): RawBuilder<boolean> {
  const originalIds = sql`(SELECT coalesce(amendsId, id) FROM ${sql.table(entityType)} WHERE ${condition})`;
  return sql<boolean>`(id IN ${originalIds} OR amendsId IN ${originalIds})`;
}

/** Returns the original and all corrections of each entry of which some row meets the SQL `condition`. */
export function selectEntryRows<Type extends CorrectableType>(
  database: Database,
  entityType: Type,
  condition: RawBuilder<unknown>,
): Promise<LocalRecord<Type>[]> {
  return selectRecords(
    database,
    entityType,
    sql`WHERE ${buildEntryCondition(entityType, condition)}`,
  );
}
