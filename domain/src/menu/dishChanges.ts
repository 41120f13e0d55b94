import type { Dish, Ingredient } from '../records/dish';
import type { ParsedChange } from '../records/entities';
import type { ServerFields } from '../records/fields';

export type DishDraft = Omit<Dish, keyof ServerFields | 'updatedAt'>;

export type DishChange =
  { entityType: 'dish'; record: DishDraft } | ParsedChange<'lotAssignment'>;

export interface DishEditContext {
  assignedBy: string;
  createdAt: string;
  createId: () => string;
  /** The delivery that the new lots come from. */
  deliveryId?: string;
}

function listIngredientsInUse(dish: DishDraft | null): Ingredient[] {
  return dish && !dish.archived ? dish.ingredients : [];
}

function isSameLot(first: Ingredient, second: Ingredient): boolean {
  return (
    first.id === second.id &&
    first.name === second.name &&
    first.supplier === second.supplier &&
    first.lotOrOrigin === second.lotOrOrigin &&
    first.receivedOn === second.receivedOn
  );
}

/**
 * Lists the records that replace `storedDish` (`null` for a new dish) with `editedDish`: the dish, an assignment for
 * each new or changed lot, and a removal for each ingredient no longer in use. An archived dish uses no ingredient.
 */
export function listDishChanges(
  storedDish: DishDraft | null,
  editedDish: DishDraft,
  { assignedBy, createdAt, createId, deliveryId }: DishEditContext,
): DishChange[] {
  const previousIngredients = listIngredientsInUse(storedDish);
  const nextIngredients = listIngredientsInUse(editedDish);
  const assignedIngredients = nextIngredients.filter(
    next => !previousIngredients.some(previous => isSameLot(previous, next)),
  );
  const removedIngredients = previousIngredients.filter(
    previous => !nextIngredients.some(next => next.id === previous.id),
  );

  function createAssignment(
    ingredient: Ingredient,
    isRemoval: boolean,
  ): DishChange {
    return {
      entityType: 'lotAssignment',
      record: {
        id: createId(),
        dishId: editedDish.id,
        ingredientId: ingredient.id,
        ingredientName: ingredient.name,
        supplier: ingredient.supplier,
        lotOrOrigin: ingredient.lotOrOrigin,
        receivedOn: ingredient.receivedOn,
        deliveryId: deliveryId ?? null,
        isRemoval,
        assignedBy,
        createdAt,
      },
    };
  }

  return [
    { entityType: 'dish', record: editedDish },
    ...assignedIngredients.map(ingredient =>
      createAssignment(ingredient, false),
    ),
    ...removedIngredients.map(ingredient => createAssignment(ingredient, true)),
  ];
}
