/**
 * Each query selects a superset of the rows that `searchRecall` reports, and that rule decides among them.
 * CROSS JOIN makes SQLite read `lotKey` first, in date order, so that it stops at the limit.
 */

import { getSearchKey } from '@frimas/domain/traceability/searchKey';
import { sql } from 'kysely';
import type { Fragment, LotKeyConditions } from './lotKeyConditions';
import { bindList } from './records';
import type { Database } from './schema';

interface Candidates {
  ids: string[];
  /** `limit` excluded some candidates. */
  hasMore: boolean;
}

/** Keeps one row more than `limit`, which proves that there are more. */
function limitRows(statement: Fragment, limit: number): Fragment {
  return sql`${statement} LIMIT ${limit + 1}`;
}

/** Merges two statements that select `id` and `time`, newest first. */
function mergeNewestRows(
  first: Fragment,
  second: Fragment,
  limit: number,
): Fragment {
  return sql`
    SELECT id, time FROM (${limitRows(first, limit)})
    UNION SELECT id, time FROM (${limitRows(second, limit)})
    ORDER BY time DESC`;
}

/** Collects the distinct ids of `statements`, in their order, until there are more than `limit`. */
async function selectCandidates(
  database: Database,
  statements: Fragment[],
  limit: number,
): Promise<Candidates> {
  const ids = new Set<string>();
  for (const statement of statements) {
    const { rows } = await sql<{
      id: string;
    }>`${limitRows(statement, limit)}`.execute(database);
    rows.forEach(({ id }) => ids.add(id));
    if (ids.size > limit) {
      break;
    }
  }
  return { ids: [...ids].slice(0, limit), hasMore: ids.size > limit };
}

function selectNamedDeliveries(keyCondition: Fragment): Fragment {
  return sql`
    SELECT DISTINCT coalesce(amendsId, delivery.id) AS id
    FROM lotKey CROSS JOIN delivery ON delivery.id = recordId
    WHERE entityType = 'delivery' AND ${keyCondition}
    ORDER BY lotKey.date DESC`;
}

/** Lists the deliveries whose text may match the query, by the id of their original: matches first, then newest first. */
export function listNamedDeliveries(
  database: Database,
  { isMatch, isSimilar }: LotKeyConditions,
  limit: number,
): Promise<Candidates> {
  return selectCandidates(
    database,
    [selectNamedDeliveries(isMatch), selectNamedDeliveries(isSimilar)],
    limit,
  );
}

function selectNamedAssignments(keyCondition: Fragment): Fragment {
  return sql`
    SELECT DISTINCT id, assignedAt AS time
    FROM lotKey CROSS JOIN lotAssignment ON id = recordId
    WHERE entityType = 'lotAssignment' AND NOT isRemoval AND ${keyCondition}
    ORDER BY lotKey.date DESC, assignedAt DESC`;
}

/** Lists the assignments whose text may match the query or that come from `deliveryIds`: matches first, then newest first. */
export function listNamedAssignments(
  database: Database,
  { isMatch, isSimilar }: LotKeyConditions,
  deliveryIds: string[],
  limit: number,
): Promise<Candidates> {
  const appliedAssignments = sql`
    SELECT id, assignedAt AS time FROM lotAssignment
    WHERE deliveryId IN ${bindList(deliveryIds)} AND NOT isRemoval
    ORDER BY assignedAt DESC`;
  return selectCandidates(
    database,
    [
      selectNamedAssignments(isMatch),
      mergeNewestRows(
        selectNamedAssignments(isSimilar),
        appliedAssignments,
        limit,
      ),
    ],
    limit,
  );
}

function selectMissingLotDeliveries(
  keyCondition: Fragment = sql`TRUE`,
): Fragment {
  return sql`
    SELECT DISTINCT id, delivery.date AS time
    FROM lotKey CROSS JOIN delivery ON id = recordId
    WHERE entityType = 'delivery' AND hasLotNumber = 0 AND ${keyCondition}
    ORDER BY lotKey.date DESC`;
}

/** Lists the deliveries that have a line with no lot number, newest first. */
export function listMissingLotDeliveries(
  database: Database,
  limit: number,
): Promise<Candidates> {
  return selectCandidates(database, [selectMissingLotDeliveries()], limit);
}

/** Lists the found suppliers' deliveries whose invoice may hold an untyped lot, newest first. */
export async function listSupplierDeliveries(
  database: Database,
  isFoundSupplier: (name: string) => boolean,
  limit: number,
): Promise<Candidates> {
  const rows = await database
    .selectFrom('delivery')
    .select('supplier')
    .distinct()
    .execute();
  const suppliers = rows.map(row => row.supplier).filter(isFoundSupplier);
  // SQLite uses the expression in `deliveryBySupplier` only for a comparison.
  const photoDeliveries = sql`
    SELECT id, date AS time FROM delivery
    WHERE supplier IN ${bindList(suppliers)} AND (mediaId IS NOT NULL) = 1
    ORDER BY date DESC`;
  // `supplierKey` excludes the other suppliers' rows before the join.
  const missingLotDeliveries = selectMissingLotDeliveries(
    sql`supplierKey IN ${bindList(suppliers.map(getSearchKey))} AND supplier IN ${bindList(suppliers)}`,
  );
  return selectCandidates(
    database,
    [mergeNewestRows(photoDeliveries, missingLotDeliveries, limit)],
    limit,
  );
}
