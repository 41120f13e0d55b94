import type { Dish } from '../records/dish';

type OrderedDish = Pick<Dish, 'id' | 'sortOrder'>;

/** Two offline devices can assign the same `sortOrder`, so `id` breaks ties. */
export function sortDishes<Item extends OrderedDish>(
  dishes: readonly Item[],
): Item[] {
  return [...dishes].sort(
    (first, second) =>
      first.sortOrder - second.sortOrder || (first.id < second.id ? -1 : 1),
  );
}

export function getNextSortOrder(dishes: readonly OrderedDish[]): number {
  return Math.max(-1, ...dishes.map(dish => dish.sortOrder)) + 1;
}

/** Returns the dishes whose `sortOrder` must change to follow `orderedIds`, each with its new value. */
export function listReorderedDishes<Item extends OrderedDish>(
  dishes: readonly Item[],
  orderedIds: readonly string[],
): Item[] {
  return dishes.flatMap(dish => {
    const sortOrder = orderedIds.indexOf(dish.id);
    return sortOrder === -1 || sortOrder === dish.sortOrder
      ? []
      : [{ ...dish, sortOrder }];
  });
}
