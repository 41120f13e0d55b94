import type { Locale } from '../locale';
import type { Dish } from '../records/dish';

interface LocalizedText {
  text: string;
  /** The language of `text`. */
  locale: Locale;
}

/** Returns the dish's texts in `locale`. Each falls back to French. */
export function translateDish(
  dish: Dish,
  locale: Locale,
): Record<'name' | 'description', LocalizedText> {
  const selectText = (french: string, english: string | null): LocalizedText =>
    locale === 'en' && english
      ? { text: english, locale: 'en' }
      : { text: french, locale: 'fr' };
  return {
    name: selectText(dish.name, dish.nameEn),
    description: selectText(dish.description, dish.descriptionEn),
  };
}
