import { z } from 'zod';
import { MAX_INGREDIENT_COUNT } from '../limits';
import {
  dateSchema,
  idSchema,
  instantSchema,
  longTextSchema,
  nameSchema,
  optionalLongTextSchema,
  optionalShortTextSchema,
  shortTextSchema,
  type ServerFields,
} from './fields';

/** Health Canada's priority allergens, plus gluten and sulphites. */
export const ALLERGENS = [
  'peanuts',
  'treeNuts',
  'sesame',
  'milk',
  'eggs',
  'fish',
  'crustaceans',
  'molluscs',
  'soy',
  'wheat',
  'mustard',
  'gluten',
  'sulphites',
] as const;
export type Allergen = (typeof ALLERGENS)[number];

export const ingredientSchema = z.object({
  id: idSchema,
  name: nameSchema,
  supplier: shortTextSchema,
  lotOrOrigin: shortTextSchema,
  receivedOn: dateSchema.nullable().default(null),
});
export type Ingredient = z.output<typeof ingredientSchema>;

/** A dish and its ingredients are one record, so that its allergens always describe the same recipe. */
export const dishSchema = z.object({
  id: idSchema,
  name: nameSchema,
  description: longTextSchema,
  nameEn: optionalShortTextSchema,
  descriptionEn: optionalLongTextSchema,
  allergens: z.array(z.enum(ALLERGENS)).max(ALLERGENS.length),
  ingredients: z.array(ingredientSchema).max(MAX_INGREDIENT_COUNT),
  visible: z.boolean(),
  sortOrder: z.int32(),
  archived: z.boolean().default(false),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});

export interface Dish extends z.output<typeof dishSchema>, ServerFields {}

/** Whether a published menu lists the dish. */
export function isDishPublic({ visible, archived }: Dish): boolean {
  return visible && !archived;
}
