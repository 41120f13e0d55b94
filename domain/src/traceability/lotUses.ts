import type { Dish, Ingredient } from '../records/dish';
import type { LotAssignment } from '../records/lotAssignment';
import { getEffectiveInstant } from '../time/clockSkew';
import type { LotKeys } from './lotMatcher';
import { getSearchKey } from './searchKey';

/** A period during which one ingredient of a dish used one lot. */
export interface LotUse {
  ingredientId: string;
  product: string;
  supplier: string;
  lotOrOrigin: string;
  deliveryId: string | null;
  startedAt: string;
  /** `null` while the lot is in use. */
  endedAt: string | null;
  keys: LotKeys;
}

export function getAssignedAt(assignment: LotAssignment): string {
  return getEffectiveInstant(assignment.createdAt, assignment.receivedAt);
}

/** Lists each dish's uses, newest first. A use ends at the next assignment of its ingredient. */
export function groupRecordedUses(
  assignments: readonly LotAssignment[],
  getKey: (text: string) => string,
): Record<string, LotUse[]> {
  const newestFirst = [...assignments].sort((first, second) =>
    getAssignedAt(first) < getAssignedAt(second) ? 1 : -1,
  );
  const usesByDishId: Record<string, LotUse[]> = {};
  const nextStartsByDishId: Record<string, Map<string, string>> = {};

  for (const assignment of newestFirst) {
    const { dishId, ingredientId, ingredientName, supplier, lotOrOrigin } =
      assignment;
    const startedAt = getAssignedAt(assignment);
    const nextStartByIngredientId = (nextStartsByDishId[dishId] ??= new Map());
    if (!assignment.isRemoval) {
      (usesByDishId[dishId] ??= []).push({
        ingredientId,
        product: ingredientName,
        supplier,
        lotOrOrigin,
        deliveryId: assignment.deliveryId,
        startedAt,
        endedAt: nextStartByIngredientId.get(ingredientId) ?? null,
        keys: [ingredientName, supplier, lotOrOrigin].map(getKey),
      });
    }
    nextStartByIngredientId.set(ingredientId, startedAt);
  }
  return usesByDishId;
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
): LotUse {
  return {
    ingredientId: id,
    product: name,
    supplier,
    lotOrOrigin,
    deliveryId: null,
    startedAt: dish.createdAt,
    endedAt: null,
    keys: [name, supplier, lotOrOrigin].map(getSearchKey),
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
): LotUse[] {
  const latestUses = dish.ingredients.map(
    ingredient =>
      recordedUses.find(use => isUseOf(use, ingredient)) ??
      createUnrecordedUse(dish, ingredient),
  );
  const formerUses = recordedUses.filter(use => !latestUses.includes(use));
  return [
    ...latestUses.map(use =>
      dish.archived ? closeUse(use, dish) : { ...use, endedAt: null },
    ),
    ...formerUses.map(use => closeUse(use, dish)),
  ];
}
