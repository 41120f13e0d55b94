import { foldText } from '../format/foldText';
import type { Dish, Ingredient } from '../records/dish';

const MAX_SUGGESTION_COUNT = 6;

/** Lists the distinct `candidates` that contain `text`, those that start with it first. `text` itself is omitted. */
export function listSuggestions(
  candidates: readonly string[],
  text: string,
): string[] {
  const query = foldText(text);
  const matchesByKey = new Map<string, string>();
  for (const candidate of new Set(candidates)) {
    const key = foldText(candidate);
    if (key !== '' && key.includes(query) && !matchesByKey.has(key)) {
      matchesByKey.set(key, candidate);
    }
  }
  const matches = [...matchesByKey];
  return [
    ...matches.filter(([key]) => key.startsWith(query)),
    ...matches.filter(([key]) => !key.startsWith(query)),
  ]
    .map(([, candidate]) => candidate)
    .filter(candidate => candidate !== text.trim())
    .slice(0, MAX_SUGGESTION_COUNT);
}

/** Lists the ingredients of the dishes that are not archived, most recently received first. */
export function listRecentIngredients(dishes: readonly Dish[]): Ingredient[] {
  const getReceivedMs = ({ receivedOn }: Ingredient): number =>
    receivedOn ? Date.parse(receivedOn) : 0;
  return dishes
    .filter(dish => !dish.archived)
    .flatMap(dish => dish.ingredients)
    .sort((first, second) => getReceivedMs(second) - getReceivedMs(first));
}
