import isEqual from 'fast-deep-equal';
import { z } from 'zod';
import { ALLERGENS, type dishSchema } from '../records/dish';
import { instantSchema } from '../records/fields';

type DishValues = z.output<typeof dishSchema>;

/** The fields that are valid whatever the others hold. */
const INDEPENDENT_FIELDS = [
  'name',
  'description',
  'nameEn',
  'descriptionEn',
  'visible',
  'sortOrder',
  'archived',
] as const;
const EDITABLE_FIELDS = [
  ...INDEPENDENT_FIELDS,
  'ingredients',
  'allergens',
] as const;

/** What a device changed in a dish since the server's version `baseUpdatedAt`. */
export const dishEditScopeSchema = z.object({
  baseUpdatedAt: instantSchema,
  fields: z.array(z.enum(EDITABLE_FIELDS)).max(EDITABLE_FIELDS.length),
  removedAllergens: z.array(z.enum(ALLERGENS)).max(ALLERGENS.length),
});
export type DishEditScope = z.output<typeof dishEditScopeSchema>;

export function createEmptyEditScope(base: DishValues): DishEditScope {
  return { baseUpdatedAt: base.updatedAt, fields: [], removedAllergens: [] };
}

/** Adds one save to `scope`. A field that is changed back stays in it, because the server may hold the value between. */
export function extendEditScope(
  scope: DishEditScope,
  previous: DishValues,
  next: DishValues,
): DishEditScope {
  return {
    baseUpdatedAt: scope.baseUpdatedAt,
    fields: EDITABLE_FIELDS.filter(
      field =>
        scope.fields.includes(field) || !isEqual(previous[field], next[field]),
    ),
    removedAllergens: ALLERGENS.filter(
      allergen =>
        !next.allergens.includes(allergen) &&
        (previous.allergens.includes(allergen) ||
          scope.removedAllergens.includes(allergen)),
    ),
  };
}

/**
 * Returns `pushed` with the values of `stored` outside `scope`, when `stored` is newer than the edit's base.
 * An edited recipe replaces the stored one whole, but drops only the allergens that its author turned off.
 */
export function rebaseDishEdit(
  pushed: DishValues,
  scope: DishEditScope,
  stored: DishValues,
): DishValues {
  if (Date.parse(stored.updatedAt) <= Date.parse(scope.baseUpdatedAt)) {
    return pushed;
  }
  const uneditedValues = Object.fromEntries(
    INDEPENDENT_FIELDS.filter(field => !scope.fields.includes(field)).map(
      field => [field, stored[field]],
    ),
  );
  const rebased = { ...pushed, ...uneditedValues };
  if (
    !scope.fields.includes('ingredients') &&
    !scope.fields.includes('allergens')
  ) {
    return {
      ...rebased,
      ingredients: stored.ingredients,
      allergens: stored.allergens,
    };
  }
  const keptAllergens = stored.allergens.filter(
    allergen =>
      !pushed.allergens.includes(allergen) &&
      !scope.removedAllergens.includes(allergen),
  );
  return { ...rebased, allergens: [...pushed.allergens, ...keptAllergens] };
}
