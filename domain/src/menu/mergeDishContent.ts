import isEqual from 'fast-deep-equal';
import type { Allergen, Ingredient } from '../records/dish';
import { normalizeAllergens } from './allergens';
import type { DishContent } from './dishContent';

/** Two edits of `base`: `local` is in the open form, and `remote` was stored meanwhile. */
interface Versions<Value> {
  base: Value;
  local: Value;
  remote: Value;
}

interface MergeResult<Value> {
  merged: Value;
  /** The remote texts that `merged` lacks, because the local edit changed the same field. */
  overriddenTexts: string[];
}

function mergeFields<Fields extends object>({
  base,
  local,
  remote,
}: Versions<Fields>): MergeResult<Fields> {
  const merged = { ...local };
  const overriddenTexts: string[] = [];
  for (const field of Object.keys(local) as (keyof Fields)[]) {
    const remoteValue = remote[field];
    if (local[field] === base[field]) {
      merged[field] = remoteValue;
    } else if (
      typeof remoteValue === 'string' &&
      remoteValue !== base[field] &&
      remoteValue !== local[field]
    ) {
      overriddenTexts.push(remoteValue);
    }
  }
  return { merged, overriddenTexts };
}

/** An ingredient that one edit removed is kept if the other edit changed it. */
function mergeIngredient({
  base,
  local,
  remote,
}: Versions<Ingredient | undefined>): MergeResult<Ingredient> | null {
  if (base && local && remote) {
    return mergeFields({ base, local, remote });
  }
  const remaining = local ?? remote;
  return remaining && !isEqual(remaining, base)
    ? { merged: remaining, overriddenTexts: [] }
    : null;
}

function mergeIngredients({
  base,
  local,
  remote,
}: Versions<DishContent>): MergeResult<Ingredient>[] {
  const ids = new Set(
    [...local.ingredients, ...remote.ingredients].map(({ id }) => id),
  );
  return [...ids].flatMap(id => {
    const findIngredient = (dish: DishContent): Ingredient | undefined =>
      dish.ingredients.find(ingredient => ingredient.id === id);
    return (
      mergeIngredient({
        base: findIngredient(base),
        local: findIngredient(local),
        remote: findIngredient(remote),
      }) ?? []
    );
  });
}

/** Keeps an allergen that either edit declares: a removal was decided without seeing the other edit's ingredients. */
function mergeAllergens({ local, remote }: Versions<DishContent>): Allergen[] {
  return normalizeAllergens([...local.allergens, ...remote.allergens]);
}

/** A three-way merge by field and by ingredient, for the owner to confirm. The local edit wins a field that both changed. */
export function mergeDishContent(
  versions: Versions<DishContent>,
): MergeResult<DishContent> {
  const fields = mergeFields(versions);
  const ingredients = mergeIngredients(versions);
  return {
    merged: {
      ...fields.merged,
      allergens: mergeAllergens(versions),
      ingredients: ingredients.map(result => result.merged),
    },
    overriddenTexts: [fields, ...ingredients]
      .flatMap(result => result.overriddenTexts)
      .filter(text => text !== ''),
  };
}
