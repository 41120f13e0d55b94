import type { RecordedUse } from '@frimas/domain/traceability/lotUses';
import { sql } from 'kysely';
import { bindList } from './records';
import type { Database } from './schema';

const NEWEST_FIRST = sql`ORDER BY assignedAt DESC, createdAt DESC, id DESC`;

/** Returns the use that each assignment starts, newest first. It ends at the next assignment of its ingredient. */
export async function listRecordedUses(
  database: Database,
  assignmentIds: string[],
): Promise<RecordedUse[]> {
  const { rows } = await sql<RecordedUse>`
    SELECT dishId, ingredientId, ingredientName AS product, supplier, lotOrOrigin, deliveryId,
      assignedAt AS startedAt,
      (SELECT min(assignedAt) FROM lotAssignment
        WHERE dishId = used.dishId AND ingredientId = used.ingredientId
          AND (assignedAt, createdAt, id) > (used.assignedAt, used.createdAt, used.id)) AS endedAt
    FROM lotAssignment AS used
    WHERE id IN ${bindList(assignmentIds)} AND NOT isRemoval
    ${NEWEST_FIRST}`.execute(database);
  return rows;
}

/** Lists the assignment that started the current lot of each ingredient. */
export async function listCurrentAssignmentIds(
  database: Database,
): Promise<string[]> {
  const isCurrentLot = sql`
    (dishId, ingredientId, ingredientName, supplier, lotOrOrigin)
      = (lot.dishId, lot.ingredientId, lot.product, lot.supplier, lot.lotOrOrigin)
    AND NOT isRemoval`;
  // Without `max`, SQLite reads the ingredient's whole history in search of a second row to sort.
  const { rows } = await sql<{ id: string | null }>`
    WITH lot (dishId, ingredientId, product, supplier, lotOrOrigin) AS MATERIALIZED (
      SELECT dish.id, value ->> 'id', value ->> 'name', value ->> 'supplier', value ->> 'lotOrOrigin'
      FROM dish, json_each(dish.ingredients))
    SELECT (
      SELECT id FROM lotAssignment
      WHERE ${isCurrentLot}
        AND assignedAt = (SELECT max(assignedAt) FROM lotAssignment WHERE ${isCurrentLot})
      ${NEWEST_FIRST} LIMIT 1) AS id
    FROM lot`.execute(database);
  return rows.flatMap(({ id }) => id ?? []);
}

/** Lists the last assignment of each found product to each ingredient that ever had it. */
export async function listProductAssignmentIds(
  database: Database,
  isFoundProduct: (name: string) => boolean,
): Promise<string[]> {
  const nameRows = await database
    .selectFrom('assignedProduct')
    .select('ingredientName')
    .distinct()
    .execute();
  const products = nameRows
    .map(row => row.ingredientName)
    .filter(isFoundProduct);
  const { rows } = await sql<{ id: string | null }>`
    SELECT (
      SELECT id FROM lotAssignment
      WHERE dishId = used.dishId AND ingredientId = used.ingredientId
        AND ingredientName = used.ingredientName AND NOT isRemoval
      ${NEWEST_FIRST} LIMIT 1) AS id
    FROM assignedProduct AS used
    WHERE ingredientName IN ${bindList(products)}`.execute(database);
  return rows.flatMap(({ id }) => id ?? []);
}
