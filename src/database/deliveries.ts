import { groupCorrections } from '@frimas/domain/corrections/resolveCorrections';
import {
  getOfferDateRange,
  listLotOffers,
  type LotOffer,
} from '@frimas/domain/traceability/lotOffers';
import { compareDeliveries } from '@frimas/domain/traceability/deliveryOrder';
import { listDistinctNames } from '@frimas/domain/traceability/searchKey';
import {
  listWithdrawnLots,
  type WithdrawnLot,
} from '@frimas/domain/traceability/withdrawnLots';
import { sql, type RawBuilder } from 'kysely';
import { listDishes } from './dishes';
import {
  bindList,
  findRestaurant,
  listRecords,
  selectRecords,
} from './records';
import type { Database, LocalRecord } from './schema';

const RECENT_DELIVERY_COUNT = 100;

export interface DeliverySuggestions {
  /** Those of recent deliveries, newest first, then those of the menu. */
  suppliers: string[];
  /** The menu's ingredients, then the products of recent deliveries. */
  products: string[];
  /** The same names in the same order, each with its supplier. A pair may repeat. */
  suppliedProducts: { supplier: string; product: string }[];
}

/** Returns the original and all corrections of each delivery that has a row selected by `clauses`. */
export function selectDeliveryRows(
  database: Database,
  clauses: RawBuilder<unknown>,
): Promise<LocalRecord<'delivery'>[]> {
  const originalIds = sql`(SELECT coalesce(amendsId, id) FROM delivery ${clauses})`;
  return selectRecords(
    database,
    'delivery',
    sql`WHERE id IN ${originalIds} OR amendsId IN ${originalIds}`,
  );
}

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
      deliveryRows: await selectDeliveryRows(
        database,
        sql`WHERE date >= ${startDate}`,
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
    deliveryRows: await selectDeliveryRows(
      database,
      sql`WHERE id IN ${bindList(deliveryIds)}`,
    ),
    dishes: await listDishes(database),
  });
}

export async function loadDeliverySuggestions(
  database: Database,
): Promise<DeliverySuggestions> {
  const rows = await selectDeliveryRows(
    database,
    sql`ORDER BY date DESC LIMIT ${RECENT_DELIVERY_COUNT}`,
  );
  const deliveries = groupCorrections(rows)
    .sort(compareDeliveries)
    .map(({ current }) => current)
    .filter(({ isVoid }) => !isVoid);
  const dishes = await listRecords(database, 'dish');
  const ingredients = dishes.flatMap(dish =>
    dish.archived ? [] : dish.ingredients,
  );
  const suppliedProducts = [
    ...ingredients.map(({ supplier, name }) => ({ supplier, product: name })),
    ...deliveries.flatMap(({ supplier, lines }) =>
      lines.map(({ product }) => ({ supplier, product })),
    ),
  ];
  return {
    suppliers: listDistinctNames(
      [...deliveries, ...ingredients].map(({ supplier }) => supplier),
    ),
    products: listDistinctNames(suppliedProducts.map(({ product }) => product)),
    suppliedProducts,
  };
}
