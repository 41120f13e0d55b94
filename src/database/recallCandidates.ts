/** Each query selects a superset of the rows that `searchRecall` reports, and that rule decides among them. */

import {
  listQueryStems,
  MIN_PARTIAL_KEY_LENGTH,
} from '@frimas/domain/traceability/lotMatcher';
import { getSearchKey } from '@frimas/domain/traceability/searchKey';
import { sql, type RawBuilder } from 'kysely';
import { bindList } from './records';
import type { Database } from './schema';

/** Bounds the statement's size when a whole notice is pasted. Fewer stems select more rows. */
const MAX_STEM_COUNT = 8;

const KEY_COLUMNS = ['productKey', 'supplierKey', 'lotOrOriginKey'];

type Fragment = RawBuilder<unknown>;

interface Candidates {
  ids: string[];
  /** `limit` excluded some candidates. */
  hasMore: boolean;
}

function matchAnyKey(createCondition: (key: Fragment) => Fragment): Fragment {
  const conditions = KEY_COLUMNS.map(column =>
    createCondition(sql.ref(column)),
  );
  return sql`(${sql.join(conditions, sql` OR `)})`;
}

/** The conditions of `LotMatcher` on a `lotKey` row. */
function createKeyConditions(query: string): {
  isMatch: Fragment;
  isSimilar: Fragment;
} {
  const queryKey = getSearchKey(query);
  const stemConditions = listQueryStems(query)
    .slice(0, MAX_STEM_COUNT)
    .map(stem => matchAnyKey(key => sql`instr(${key}, ${stem})`));
  const isKeyInQuery = matchAnyKey(
    key =>
      sql`(instr(${queryKey}, ${key}) AND octet_length(${key}) >= ${MIN_PARTIAL_KEY_LENGTH})`,
  );
  return {
    isMatch: matchAnyKey(key => sql`instr(${key}, ${queryKey})`),
    isSimilar: sql`((${sql.join(stemConditions, sql` AND `)}) OR ${isKeyInQuery})`,
  };
}

async function selectCandidates(
  database: Database,
  statement: Fragment,
  limit: number,
): Promise<Candidates> {
  const { rows } = await sql<{
    id: string;
  }>`${statement} LIMIT ${limit + 1}`.execute(database);
  return {
    ids: rows.slice(0, limit).map(({ id }) => id),
    hasMore: rows.length > limit,
  };
}

/** Lists the deliveries whose text may match `query`, by the id of their original: matches first, then newest first. */
export function listNamedDeliveries(
  database: Database,
  query: string,
  limit: number,
): Promise<Candidates> {
  const { isMatch, isSimilar } = createKeyConditions(query);
  // CROSS JOIN makes SQLite scan the compact `lotKey` table first.
  return selectCandidates(
    database,
    sql`
      SELECT coalesce(amendsId, delivery.id) AS id
      FROM lotKey CROSS JOIN delivery ON delivery.id = recordId
      WHERE entityType = 'delivery' AND (${isMatch} OR ${isSimilar})
      GROUP BY coalesce(amendsId, delivery.id)
      ORDER BY max(${isMatch}) DESC, max(date) DESC`,
    limit,
  );
}

/** Lists the assignments whose text may match `query` or that come from `deliveryIds`: matches first, then newest first. */
export function listNamedAssignments(
  database: Database,
  query: string,
  deliveryIds: string[],
  limit: number,
): Promise<Candidates> {
  const { isMatch, isSimilar } = createKeyConditions(query);
  return selectCandidates(
    database,
    sql`
      SELECT id
      FROM lotKey CROSS JOIN lotAssignment ON id = recordId
      WHERE entityType = 'lotAssignment' AND NOT isRemoval AND (
        ${isMatch} OR ${isSimilar}
        OR recordId IN (SELECT id FROM lotAssignment WHERE deliveryId IN ${bindList(deliveryIds)}))
      ORDER BY ${isMatch} DESC, assignedAt DESC`,
    limit,
  );
}

const HAS_MISSING_LOT = sql`id IN (SELECT recordId FROM lotKey WHERE entityType = 'delivery' AND hasLotNumber = 0)`;

/** Lists the deliveries that have a line with no lot number, newest first. */
export function listMissingLotDeliveries(
  database: Database,
  limit: number,
): Promise<Candidates> {
  return selectCandidates(
    database,
    sql`SELECT id FROM delivery WHERE ${HAS_MISSING_LOT} ORDER BY date DESC`,
    limit,
  );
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
  return selectCandidates(
    database,
    sql`
      SELECT id FROM delivery
      WHERE supplier IN ${bindList(suppliers)} AND (mediaId IS NOT NULL OR ${HAS_MISSING_LOT})
      ORDER BY date DESC`,
    limit,
  );
}
