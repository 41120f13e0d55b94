import { compareDeliveries } from '@frimas/domain/traceability/deliveryOrder';
import {
  indexDeliveries,
  indexUses,
  type IndexedDelivery,
  type RecallIndex,
} from '@frimas/domain/traceability/recallIndex';
import {
  findLots,
  searchRecall,
  type RecallResults,
} from '@frimas/domain/traceability/searchRecall';
import { sql } from 'kysely';
import { listDishes } from './dishes';
import { selectEntryRows } from './entryRows';
import { loadLotKeyConditions } from './lotKeyConditions';
import {
  listCurrentAssignmentIds,
  listProductAssignmentIds,
  listRecordedUses,
} from './lotUses';
import {
  listMissingLotDeliveries,
  listNamedAssignments,
  listNamedDeliveries,
  listSupplierDeliveries,
} from './recallCandidates';
import { bindList } from './records';
import type { Database, LocalRecord } from './schema';

export interface RecallRequest {
  /** Must satisfy `isSearchableQuery`. */
  query: string;
  /** The most rows to load for each kind of candidate. */
  limit: number;
}

export interface RecallPage extends RecallResults<LocalRecord<'dish'>> {
  query: string;
  /** Which candidate lists `limit` truncated. */
  hasOlder: Record<
    'matches' | 'supplierDeliveries' | 'unverifiedDeliveries',
    boolean
  >;
}

/** Returns `loadedDeliveries` and the other deliveries that have a row in `rowIds`, newest first. */
async function loadDeliveries(
  database: Database,
  rowIds: string[],
  loadedDeliveries: IndexedDelivery[] = [],
): Promise<IndexedDelivery[]> {
  if (rowIds.length === 0) {
    return loadedDeliveries;
  }
  const loadedIds = loadedDeliveries.map(({ id }) => id);
  const rows = await selectEntryRows(
    database,
    'delivery',
    sql`id IN ${bindList(rowIds)} AND coalesce(amendsId, id) NOT IN ${bindList(loadedIds)}`,
  );
  return [...loadedDeliveries, ...indexDeliveries(rows)].sort(
    compareDeliveries,
  );
}

/** Searches the whole history, loading only the rows that `query` may name, then those of the same products and suppliers. */
export async function searchStoredLots(
  database: Database,
  { query, limit }: RecallRequest,
): Promise<RecallPage> {
  const dishes = await listDishes(database);
  const conditions = await loadLotKeyConditions(database, query);
  const deliveries = await listNamedDeliveries(database, conditions, limit);
  const assignments = await listNamedAssignments(
    database,
    conditions,
    deliveries.ids,
    limit,
  );
  const namedIndex: RecallIndex = {
    deliveries: await loadDeliveries(database, deliveries.ids),
    recordedUsesByDishId: indexUses(
      await listRecordedUses(database, assignments.ids),
    ),
  };
  const { isFoundProduct, isFoundSupplier } = findLots(
    namedIndex,
    dishes,
    query,
  );

  const supplierDeliveries = await listSupplierDeliveries(
    database,
    isFoundSupplier,
    limit,
  );
  const missingLotDeliveries = await listMissingLotDeliveries(database, limit);
  const assignmentIds = [
    ...assignments.ids,
    ...(await listCurrentAssignmentIds(database)),
    ...(await listProductAssignmentIds(database, isFoundProduct)),
  ];
  const index: RecallIndex = {
    deliveries: await loadDeliveries(
      database,
      [...supplierDeliveries.ids, ...missingLotDeliveries.ids],
      namedIndex.deliveries,
    ),
    recordedUsesByDishId: indexUses(
      await listRecordedUses(database, assignmentIds),
    ),
  };
  return {
    ...searchRecall(index, dishes, query),
    query,
    hasOlder: {
      matches: deliveries.hasMore || assignments.hasMore,
      supplierDeliveries: supplierDeliveries.hasMore,
      unverifiedDeliveries: missingLotDeliveries.hasMore,
    },
  };
}
