import { randomUUID } from 'node:crypto';
import type { Ingredient } from '../records/dish';

export function createIngredient(
  overrides: Partial<Ingredient> = {},
): Ingredient {
  return {
    id: randomUUID(),
    name: 'Peanuts',
    supplier: 'Test supplier',
    lotOrOrigin: 'L-2231',
    receivedOn: null,
    ...overrides,
  };
}
