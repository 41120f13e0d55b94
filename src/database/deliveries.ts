import {
  getOfferDateRange,
  listLotOffers,
  type LotOffer,
} from '@frimas/domain/traceability/lotOffers';
import {
  listWithdrawnLots,
  type WithdrawnLot,
} from '@frimas/domain/traceability/withdrawnLots';
import { sql } from 'kysely';
import { listDishes } from './dishes';
import { selectEntryRows } from './entryRows';
import { bindList, findRestaurant, selectRecords } from './records';
import type { Database, LocalRecord } from './schema';

/** Returns the latest assignment of each ingredient of each dish. */
function listLatestAssignments(
  database: Database,
): Promise<LocalRecord<'lotAssignment'>[]> {
  return selectRecords(
    database,
    'lotAssignment',
    sql`WHERE id IN (
      SELECT (
        SELECT id FROM lotAssignment
        WHERE dishId = dish.id AND ingredientId = ingredient.value ->> 'id'
        ORDER BY assignedAt DESC, createdAt DESC LIMIT 1)
      FROM dish, json_each(dish.ingredients) AS ingredient)`,
  );
}

export async function loadLotOffers(
  database: Database,
  nowMs: number,
): Promise<LotOffer[]> {
  const restaurant = await findRestaurant(database);
  if (!restaurant) {
    return [];
  }
  const { timezone } = restaurant;
  const { startDate } = getOfferDateRange(timezone, nowMs);
  return listLotOffers(
    {
      timezone,
      deliveryRows: await selectEntryRows(
        database,
        'delivery',
        sql`date >= ${startDate}`,
      ),
      dishes: await listDishes(database),
      latestAssignments: await listLatestAssignments(database),
    },
    nowMs,
  );
}

export async function loadWithdrawnLots(
  database: Database,
): Promise<WithdrawnLot[]> {
  const latestAssignments = await listLatestAssignments(database);
  const deliveryIds = latestAssignments.flatMap(
    ({ deliveryId }) => deliveryId ?? [],
  );
  return listWithdrawnLots({
    latestAssignments,
    deliveryRows: await selectEntryRows(
      database,
      'delivery',
      sql`id IN ${bindList(deliveryIds)}`,
    ),
    dishes: await listDishes(database),
  });
}
