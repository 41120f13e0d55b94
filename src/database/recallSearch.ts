import {
  buildRecallIndex,
  type RecallIndex,
} from '@frimas/domain/traceability/recallIndex';
import {
  findLots,
  searchRecall,
  type RecallResults,
} from '@frimas/domain/traceability/searchRecall';
import { sql } from 'kysely';
import { selectDeliveryRows } from './deliveries';
import { listDishes } from './dishes';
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

async function loadRecallIndex(
  database: Database,
  deliveryIds: string[],
  assignmentIds: string[],
): Promise<RecallIndex> {
  return buildRecallIndex(
    await selectDeliveryRows(
      database,
      sql`WHERE id IN ${bindList(deliveryIds)}`,
    ),
    await listRecordedUses(database, assignmentIds),
  );
}

/** Searches the whole history, loading only the rows that `query` may name, then those of the same products and suppliers. */
export async function searchStoredLots(
  database: Database,
  { query, limit }: RecallRequest,
): Promise<RecallPage> {
  const dishes = await listDishes(database);
  const deliveries = await listNamedDeliveries(database, query, limit);
  const assignments = await listNamedAssignments(
    database,
    query,
    deliveries.ids,
    limit,
  );
  const { isFoundProduct, isFoundSupplier } = findLots(
    await loadRecallIndex(database, deliveries.ids, assignments.ids),
    dishes,
    query,
  );

  const supplierDeliveries = await listSupplierDeliveries(
    database,
    isFoundSupplier,
    limit,
  );
  const missingLotDeliveries = await listMissingLotDeliveries(database, limit);
  const index = await loadRecallIndex(
    database,
    [...deliveries.ids, ...supplierDeliveries.ids, ...missingLotDeliveries.ids],
    [
      ...assignments.ids,
      ...(await listCurrentAssignmentIds(database)),
      ...(await listProductAssignmentIds(database, isFoundProduct)),
    ],
  );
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
