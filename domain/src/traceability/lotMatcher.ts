import { memoize } from '../memoize';
import type { LotKeys } from './lotKeys';
import { getSearchKey, listWordStems } from './searchKey';

export const MIN_PARTIAL_KEY_LENGTH = 3;

export interface LotMatcher {
  /** One field contains the whole query. */
  isMatch(keys: LotKeys): boolean;
  /** The fields contain every word of the query, or the query contains a field: `lot L-2231` for a stored `2231`. */
  isSimilar(keys: LotKeys): boolean;
}

/** Longest first, because the longest stem excludes the most rows. */
export function listQueryStems(query: string): string[] {
  return listWordStems(query).sort(
    (first, second) => second.length - first.length,
  );
}

/** The device's candidate queries must select every row that this matcher accepts. */
export function createLotMatcher(query: string): LotMatcher {
  const queryKey = getSearchKey(query);
  const stems = listQueryStems(query);
  return {
    isMatch: keys => keys.some(key => key.includes(queryKey)),
    isSimilar: keys =>
      stems.every(stem => keys.some(key => key.includes(stem))) ||
      keys.some(
        key => key.length >= MIN_PARTIAL_KEY_LENGTH && queryKey.includes(key),
      ),
  };
}

function isNonEmptySubset(subset: string[], superset: string[]): boolean {
  return subset.length > 0 && subset.every(stem => superset.includes(stem));
}

/** Returns a predicate for names that may denote one of `knownNames`: `Tomate` and `Tomates italiennes` denote each other. */
export function createNameMatcher(
  knownNames: readonly string[],
): (name: string) => boolean {
  const knownStems = [...new Set(knownNames)].map(listWordStems);
  return memoize(name => {
    const nameStems = listWordStems(name);
    return knownStems.some(
      stems =>
        isNonEmptySubset(stems, nameStems) ||
        isNonEmptySubset(nameStems, stems),
    );
  });
}
