import type { Dish, Ingredient } from '../records/dish';
import type { LotKeys, LotKeysGetter } from './lotKeys';

/** A period during which one ingredient of a dish used one lot. */
export interface RecordedUse {
  dishId: string;
  ingredientId: string;
  product: string;
  supplier: string;
  lotOrOrigin: string;
  deliveryId: string | null;
  startedAt: string;
  /** `null` while the lot is in use. */
  endedAt: string | null;
}

export interface LotUse extends RecordedUse {
  keys: LotKeys;
}

function isUseOf(use: LotUse, ingredient: Ingredient): boolean {
  return (
    use.ingredientId === ingredient.id &&
    use.product === ingredient.name &&
    use.supplier === ingredient.supplier &&
    use.lotOrOrigin === ingredient.lotOrOrigin
  );
}

function createUnrecordedUse(
  dish: Dish,
  { id, name, supplier, lotOrOrigin }: Ingredient,
  getLotKeys: LotKeysGetter,
): LotUse {
  return {
    dishId: dish.id,
    ingredientId: id,
    product: name,
    supplier,
    lotOrOrigin,
    deliveryId: null,
    startedAt: dish.createdAt,
    endedAt: null,
    keys: getLotKeys({ product: name, supplier, lotOrOrigin }),
  };
}

/** Ends a use that no assignment ended, at the dish's last edit. */
function closeUse(use: LotUse, { updatedAt }: Dish): LotUse {
  if (use.endedAt !== null) {
    return use;
  }
  return {
    ...use,
    endedAt: updatedAt > use.startedAt ? updatedAt : use.startedAt,
  };
}

/**
 * Lists the current lots of `dish`, then its former lots, newest first. `dish.ingredients` decides
 * which are current, because a superseded dish edit leaves its assignments behind.
 */
export function listLotUses(
  dish: Dish,
  recordedUses: readonly LotUse[],
  getLotKeys: LotKeysGetter,
): LotUse[] {
  const latestUses = dish.ingredients.map(
    ingredient =>
      recordedUses.find(use => isUseOf(use, ingredient)) ??
      createUnrecordedUse(dish, ingredient, getLotKeys),
  );
  const formerUses = recordedUses.filter(use => !latestUses.includes(use));
  return [
    ...latestUses.map(use =>
      dish.archived ? closeUse(use, dish) : { ...use, endedAt: null },
    ),
    ...formerUses.map(use => closeUse(use, dish)),
  ];
}
