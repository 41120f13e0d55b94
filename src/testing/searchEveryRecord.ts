import {
  indexDeliveries,
  indexUses,
} from '@frimas/domain/traceability/recallIndex';
import {
  searchRecall,
  type RecallResults,
} from '@frimas/domain/traceability/searchRecall';
import { listDishes } from '../database/dishes';
import { listRecordedUses } from '../database/lotUses';
import { listRecords } from '../database/records';
import type { Database } from '../database/schema';

/** The reference for `searchStoredLots`: the rule applied to whole tables, with no search key read from `database`. */
export async function searchEveryRecord(
  database: Database,
  query: string,
): Promise<RecallResults> {
  const assignments = await listRecords(database, 'lotAssignment');
  const uses = await listRecordedUses(
    database,
    assignments.map(({ id }) => id),
  );
  const index = {
    deliveries: indexDeliveries(await listRecords(database, 'delivery')),
    recordedUsesByDishId: indexUses(uses),
  };
  return searchRecall(index, await listDishes(database), query);
}
