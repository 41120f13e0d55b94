import type { Dish } from '../records/dish';
import { createLotKeysGetter } from './lotKeys';
import {
  createLotMatcher,
  createNameMatcher,
  type LotMatcher,
} from './lotMatcher';
import { listLotUses, type LotUse } from './lotUses';
import type { IndexedDelivery, IndexedLine, RecallIndex } from './recallIndex';
import { getSearchKey } from './searchKey';

const MIN_QUERY_LENGTH = 2;

/** Every reason but `match` means "possibly affected". */
type DeliveryReason = 'match' | 'corrected' | 'similar' | 'missingLot';
type DishReason = 'match' | 'similar' | 'sameProduct';

export interface DeliveryResult {
  delivery: IndexedDelivery;
  reason: DeliveryReason;
  /** The lines that `reason` refers to. */
  lines: IndexedLine[];
}

export interface DishResult<StoredDish extends Dish = Dish> {
  dish: StoredDish;
  reason: DishReason;
  /** The uses that `reason` refers to. */
  uses: LotUse[];
}

export interface RecallResults<StoredDish extends Dish = Dish> {
  dishes: DishResult<StoredDish>[];
  deliveries: DeliveryResult[];
  /** Deliveries with a missing lot whose supplier has no link to the query. Nothing rules them out. */
  unverifiedDeliveries: DeliveryResult[];
}

/** What a query names directly, before the records that it may affect are added. */
interface FoundLots<StoredDish extends Dish> {
  foundDeliveries: DeliveryResult[];
  searchedDishes: {
    dish: StoredDish;
    allUses: LotUse[];
    found: Omit<DishResult, 'dish'> | null;
  }[];
  isFoundProduct: (name: string) => boolean;
  isFoundSupplier: (name: string) => boolean;
}

/** A query needs `MIN_QUERY_LENGTH` letters or digits. */
export function isSearchableQuery(query: string): boolean {
  return getSearchKey(query).length >= MIN_QUERY_LENGTH;
}

function matchDelivery(
  delivery: IndexedDelivery,
  { isMatch, isSimilar }: LotMatcher,
): DeliveryResult | null {
  const matchingLines = delivery.lines.filter(({ keys }) => isMatch(keys));
  if (matchingLines.length > 0) {
    return { delivery, reason: 'match', lines: matchingLines };
  }
  const formerLines = delivery.formerLines.filter(({ keys }) => isMatch(keys));
  if (formerLines.length > 0) {
    return { delivery, reason: 'corrected', lines: formerLines };
  }
  const similarLines = delivery.lines.filter(({ keys }) => isSimilar(keys));
  if (similarLines.length > 0) {
    return { delivery, reason: 'similar', lines: similarLines };
  }
  const lines = delivery.formerLines.filter(({ keys }) => isSimilar(keys));
  return lines.length > 0 ? { delivery, reason: 'corrected', lines } : null;
}

/** An invoice may list more products than were typed. */
function mayOmitProduct(
  { current, lines }: IndexedDelivery,
  isFoundProduct: (name: string) => boolean,
): boolean {
  return (
    current.mediaId !== null &&
    !lines.some(({ product }) => isFoundProduct(product))
  );
}

function createMissingLotResult(delivery: IndexedDelivery): DeliveryResult {
  return { delivery, reason: 'missingLot', lines: delivery.lines };
}

/** Returns a predicate for uses applied from a matching line. Their own lot differs if the line was corrected since. */
function createSourceMatcher(
  results: DeliveryResult[],
): (use: LotUse) => boolean {
  const linesByDeliveryId = new Map<string | null, IndexedLine[]>(
    results
      .filter(({ reason }) => reason === 'match')
      .map(({ delivery, lines }) => [delivery.id, lines]),
  );
  return ({ deliveryId, keys: [productKey] }) =>
    linesByDeliveryId
      .get(deliveryId)
      ?.some(({ keys: [lineProductKey] }) => lineProductKey === productKey) ??
    false;
}

function matchUses(
  allUses: LotUse[],
  { isMatch, isSimilar }: LotMatcher,
  isFromMatchingLine: (use: LotUse) => boolean,
): Omit<DishResult, 'dish'> | null {
  const matchingUses = allUses.filter(
    use => isMatch(use.keys) || isFromMatchingLine(use),
  );
  if (matchingUses.length > 0) {
    return { reason: 'match', uses: matchingUses };
  }
  const uses = allUses.filter(({ keys }) => isSimilar(keys));
  return uses.length > 0 ? { reason: 'similar', uses } : null;
}

/** Keeps the first use of each product by each ingredient. */
function listDistinctUses(uses: LotUse[]): LotUse[] {
  return uses.filter(
    use =>
      use ===
      uses.find(
        ({ ingredientId, product }) =>
          ingredientId === use.ingredientId && product === use.product,
      ),
  );
}

export function findLots<StoredDish extends Dish>(
  index: RecallIndex,
  dishes: readonly StoredDish[],
  query: string,
): FoundLots<StoredDish> {
  const matcher = createLotMatcher(query);
  const foundDeliveries = index.deliveries.flatMap(
    delivery => matchDelivery(delivery, matcher) ?? [],
  );
  const isFromMatchingLine = createSourceMatcher(foundDeliveries);
  const getLotKeys = createLotKeysGetter();
  const searchedDishes = dishes.map(dish => {
    const allUses = listLotUses(
      dish,
      index.recordedUsesByDishId[dish.id] ?? [],
      getLotKeys,
    );
    const found = matchUses(allUses, matcher, isFromMatchingLine);
    return { dish, allUses, found };
  });

  const foundLots = [
    ...foundDeliveries.flatMap(({ lines }) => lines),
    ...searchedDishes.flatMap(({ found }) => found?.uses ?? []),
  ];
  return {
    foundDeliveries,
    searchedDishes,
    isFoundProduct: createNameMatcher(foundLots.map(lot => lot.product)),
    isFoundSupplier: createNameMatcher(foundLots.map(lot => lot.supplier)),
  };
}

/** Finds the deliveries and dishes that a lot, product or supplier names, and those that it may affect. */
export function searchRecall<StoredDish extends Dish>(
  index: RecallIndex,
  dishes: readonly StoredDish[],
  query: string,
): RecallResults<StoredDish> {
  const { foundDeliveries, searchedDishes, isFoundProduct, isFoundSupplier } =
    findLots(index, dishes, query);
  const foundIds = new Set(foundDeliveries.map(({ delivery }) => delivery.id));
  const otherDeliveries = index.deliveries.filter(
    ({ id, current }) => !foundIds.has(id) && !current.isVoid,
  );
  const suspectedDeliveries = otherDeliveries.filter(
    delivery =>
      isFoundSupplier(delivery.current.supplier) &&
      (delivery.hasMissingLot || mayOmitProduct(delivery, isFoundProduct)),
  );
  const unverifiedDeliveries = otherDeliveries.filter(
    ({ current, hasMissingLot }) =>
      hasMissingLot && !isFoundSupplier(current.supplier),
  );

  return {
    dishes: searchedDishes.flatMap(({ dish, allUses, found }) => {
      const { reason, uses } = found ?? {
        reason: 'sameProduct' as const,
        uses: listDistinctUses(
          allUses.filter(use => isFoundProduct(use.product)),
        ),
      };
      return uses.length > 0 ? { dish, reason, uses } : [];
    }),
    deliveries: [
      ...foundDeliveries,
      ...suspectedDeliveries.map(createMissingLotResult),
    ],
    unverifiedDeliveries: unverifiedDeliveries.map(createMissingLotResult),
  };
}
