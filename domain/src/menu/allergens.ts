import { ALLERGEN_LABELS } from '../labels/recordLabels';
import type { Locale } from '../locale';
import { ALLERGENS, type Allergen } from '../records/dish';

/** Returns each allergen once, in `ALLERGENS` order. Wheat implies gluten. */
export function normalizeAllergens(allergens: readonly Allergen[]): Allergen[] {
  return ALLERGENS.filter(
    allergen =>
      allergens.includes(allergen) || isAllergenImplied(allergens, allergen),
  );
}

function isAllergenImplied(
  allergens: readonly Allergen[],
  allergen: Allergen,
): boolean {
  return allergen === 'gluten' && allergens.includes('wheat');
}

/** Gluten cannot be turned off while wheat is on. Turning wheat off leaves gluten on, since barley or rye may supply it. */
export function toggleAllergen(
  allergens: readonly Allergen[],
  allergen: Allergen,
): Allergen[] {
  return normalizeAllergens(
    allergens.includes(allergen)
      ? allergens.filter(other => other !== allergen)
      : [...allergens, allergen],
  );
}

export function formatAllergens(
  allergens: readonly Allergen[],
  locale: Locale,
): string {
  return allergens
    .map(allergen => ALLERGEN_LABELS[allergen][locale])
    .join(', ');
}
