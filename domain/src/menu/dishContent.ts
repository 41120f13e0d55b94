import isEqual from 'fast-deep-equal';
import type { z } from 'zod';
import { dishSchema } from '../records/dish';
import { normalizeAllergens } from './allergens';

/** The fields that the dish form edits. */
export const dishContentSchema = dishSchema.pick({
  name: true,
  description: true,
  nameEn: true,
  descriptionEn: true,
  allergens: true,
  ingredients: true,
  visible: true,
});
export type DishContent = z.output<typeof dishContentSchema>;

export const EMPTY_DISH_CONTENT: DishContent = {
  name: '',
  description: '',
  nameEn: null,
  descriptionEn: null,
  allergens: [],
  ingredients: [],
  visible: true,
};

export function getDishContent(dish: DishContent): DishContent {
  return dishContentSchema.parse({
    ...dish,
    allergens: normalizeAllergens(dish.allergens),
  });
}

export function isSameDishContent(
  first: DishContent,
  second: DishContent,
): boolean {
  return isEqual(getDishContent(first), getDishContent(second));
}

/** `base` is `null` for a new dish. */
export function isAllergenConfirmationRequired(
  base: DishContent | null,
  edited: DishContent,
): boolean {
  return (
    base === null ||
    !isEqual(base.ingredients, edited.ingredients) ||
    base.allergens.some(allergen => !edited.allergens.includes(allergen))
  );
}
