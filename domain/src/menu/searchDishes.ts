import { foldText } from '../format/foldText';
import type { Dish } from '../records/dish';

/** Returns the dishes whose names, descriptions or ingredient names contain every word of `query`. */
export function searchDishes<Item extends Dish>(
  dishes: Item[],
  query: string,
): Item[] {
  const words = foldText(query).match(/\S+/g);
  if (!words) {
    return dishes;
  }
  return dishes.filter(dish => {
    const text = foldText(
      [
        dish.name,
        dish.nameEn,
        dish.description,
        dish.descriptionEn,
        ...dish.ingredients.map(({ name }) => name),
      ].join(' '),
    );
    return words.every(word => text.includes(word));
  });
}
