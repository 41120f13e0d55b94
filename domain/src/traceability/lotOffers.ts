import isEqual from 'fast-deep-equal';
import {
  groupCorrections,
  type CorrectedRecord,
} from '../corrections/resolveCorrections';
import { MAX_NAME_LENGTH } from '../limits';
import {
  listDishChanges,
  type DishChange,
  type DishEditContext,
} from '../menu/dishChanges';
import type { Delivery } from '../records/delivery';
import type { Dish, Ingredient } from '../records/dish';
import type { LotAssignment } from '../records/lotAssignment';
import { addDays, type DateRange } from '../time/calendar';
import { getEffectiveInstant } from '../time/clockSkew';
import { getLocalDate } from '../time/zonedTime';
import { compareDeliveries, getLoggedAt } from './deliveryOrder';
import { getSearchKey, listDistinctNames } from './searchKey';

const MAX_OFFER_AGE_DAYS = 14;

export interface LotOfferRecords {
  timezone: string;
  /** At least the deliveries of `getOfferDateRange`, each with all its corrections. */
  deliveryRows: readonly Delivery[];
  dishes: readonly Dish[];
  /** The latest assignment of each ingredient. */
  latestAssignments: readonly LotAssignment[];
}

export interface LotReplacement {
  dishId: string;
  dishName: string;
  /** The ingredient before the replacement. */
  ingredient: Ingredient;
  lotOrOrigin: string;
}

export interface LotOffer {
  /** The id of the delivery's current row, so that a correction makes a new offer. */
  id: string;
  /** The id of the delivery's original row. */
  deliveryId: string;
  supplier: string;
  date: string;
  replacements: LotReplacement[];
}

interface DeliveredLot {
  delivery: CorrectedRecord<Delivery>;
  lotOrOrigin: string;
}

export function getOfferDateRange(timezone: string, nowMs: number): DateRange {
  const endDate = getLocalDate(nowMs, timezone);
  return { startDate: addDays(endDate, -MAX_OFFER_AGE_DAYS), endDate };
}

/** Joins the lots of one product in `delivery`. Returns `''` when it has none. */
export function getDeliveredLot(delivery: Delivery, product: string): string {
  const productKey = getSearchKey(product);
  const lots = delivery.lines
    .filter(line => getSearchKey(line.product) === productKey)
    .map(line => line.lotOrOrigin);
  return listDistinctNames(lots).join(', ');
}

/** Maps each product's search key to its newest delivery. */
function mapNewestLots(
  newestFirst: CorrectedRecord<Delivery>[],
): Map<string, DeliveredLot> {
  const lotByProductKey = new Map<string, DeliveredLot>();
  for (const delivery of newestFirst) {
    for (const { product } of delivery.current.lines) {
      const productKey = getSearchKey(product);
      if (productKey !== '' && !lotByProductKey.has(productKey)) {
        const lotOrOrigin = getDeliveredLot(delivery.current, product);
        lotByProductKey.set(productKey, { delivery, lotOrOrigin });
      }
    }
  }
  return lotByProductKey;
}

function isApplicable(
  { delivery, lotOrOrigin }: DeliveredLot,
  ingredient: Ingredient,
): boolean {
  const isAlreadyInUse =
    getSearchKey(ingredient.lotOrOrigin) === getSearchKey(lotOrOrigin) &&
    getSearchKey(ingredient.supplier) ===
      getSearchKey(delivery.current.supplier) &&
    ingredient.receivedOn === delivery.current.date;
  return (
    lotOrOrigin !== '' &&
    lotOrOrigin.length <= MAX_NAME_LENGTH &&
    !isAlreadyInUse
  );
}

function isNewerThanCurrentLot(
  delivery: CorrectedRecord<Delivery>,
  dish: Dish,
  ingredient: Ingredient,
  { latestAssignments, timezone }: LotOfferRecords,
): boolean {
  const { date } = delivery.current;
  if (ingredient.lotOrOrigin === '') {
    return date >= (ingredient.receivedOn ?? date);
  }
  const assignment = latestAssignments.find(
    ({ dishId, ingredientId }) =>
      dishId === dish.id && ingredientId === ingredient.id,
  );
  if (assignment?.deliveryId === delivery.original.id) {
    return true;
  }
  const assignedAt = assignment
    ? getEffectiveInstant(assignment.createdAt, assignment.receivedAt)
    : dish.createdAt;
  const currentLotDate =
    ingredient.receivedOn ?? getLocalDate(Date.parse(assignedAt), timezone);
  // `receivedOn` may be left over from the previous lot when the owner types a new one.
  const isTypedAfterDelivery =
    !assignment?.deliveryId && assignedAt > getLoggedAt(delivery);
  return date >= currentLotDate && !isTypedAfterDelivery;
}

/** Lists, newest first, the recent accepted deliveries that bring a newer lot of an ingredient. */
export function listLotOffers(
  records: LotOfferRecords,
  nowMs: number,
): LotOffer[] {
  const { startDate, endDate } = getOfferDateRange(records.timezone, nowMs);
  const deliveries = groupCorrections(records.deliveryRows)
    .filter(({ current }) => current.status === 'accepted' && !current.isVoid)
    .filter(
      ({ current }) => current.date >= startDate && current.date <= endDate,
    )
    .sort(compareDeliveries);
  const lotByProductKey = mapNewestLots(deliveries);
  const offers = deliveries.map(({ original, current }): LotOffer => ({
    id: current.id,
    deliveryId: original.id,
    supplier: current.supplier,
    date: current.date,
    replacements: [],
  }));

  for (const dish of records.dishes.filter(({ archived }) => !archived)) {
    for (const ingredient of dish.ingredients) {
      const lot = lotByProductKey.get(getSearchKey(ingredient.name));
      if (
        lot &&
        isApplicable(lot, ingredient) &&
        isNewerThanCurrentLot(lot.delivery, dish, ingredient, records)
      ) {
        const offer = offers.find(({ id }) => id === lot.delivery.current.id);
        offer?.replacements.push({
          dishId: dish.id,
          dishName: dish.name,
          ingredient,
          lotOrOrigin: lot.lotOrOrigin,
        });
      }
    }
  }
  return offers.filter(({ replacements }) => replacements.length > 0);
}

/** An offer that differs in any dish or lot from `offer` does not count. */
export function includesOffer(
  offers: readonly LotOffer[],
  offer: LotOffer,
): boolean {
  return offers.some(candidate => isEqual(candidate, offer));
}

export function countOfferDishes({ replacements }: LotOffer): number {
  return new Set(replacements.map(({ dishId }) => dishId)).size;
}

/** Another supplier's product may contain other allergens. */
export function hasSupplierChange({
  supplier,
  replacements,
}: LotOffer): boolean {
  return replacements.some(
    ({ ingredient }) =>
      ingredient.supplier !== '' &&
      getSearchKey(ingredient.supplier) !== getSearchKey(supplier),
  );
}

/** Lists the dishes and lot assignments to save in order to apply `offer`. */
export function listOfferChanges(
  offer: LotOffer,
  dishes: readonly Dish[],
  context: Omit<DishEditContext, 'deliveryId'>,
): DishChange[] {
  return dishes.flatMap(dish => {
    const lotByIngredientId = new Map(
      offer.replacements
        .filter(({ dishId }) => dishId === dish.id)
        .map(({ ingredient, lotOrOrigin }) => [ingredient.id, lotOrOrigin]),
    );
    if (lotByIngredientId.size === 0) {
      return [];
    }
    const ingredients = dish.ingredients.map(ingredient => {
      const lotOrOrigin = lotByIngredientId.get(ingredient.id);
      return lotOrOrigin === undefined
        ? ingredient
        : {
            ...ingredient,
            lotOrOrigin,
            supplier: offer.supplier,
            receivedOn: offer.date,
          };
    });
    return listDishChanges(
      dish,
      { ...dish, ingredients },
      { ...context, deliveryId: offer.deliveryId },
    );
  });
}
