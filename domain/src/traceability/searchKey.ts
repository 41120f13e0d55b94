import { foldText } from '../format/foldText';

// `%` is kept so that `100%` does not match every number that contains 100.
const SEPARATOR_PATTERN = /[^\p{L}\p{N}%]+/gu;
const PLURAL_SUFFIX_PATTERN = /(\D{3})[sx]$/;

/**
 * Returns `text` in a form that ignores case, accents, ligatures, spaces and punctuation.
 * Devices store these keys, so a change of the result needs a migration that rebuilds their `lotKey` table and its summaries.
 */
export function getSearchKey(text: string): string {
  return foldText(text).replace(SEPARATOR_PATTERN, '');
}

/** Returns the search key of each word of `text`, without its plural suffix. */
export function listWordStems(text: string): string[] {
  return foldText(text)
    .split(SEPARATOR_PATTERN)
    .filter(word => word !== '')
    .map(word => word.replace(PLURAL_SUFFIX_PATTERN, '$1'));
}

/** Keeps the first spelling of each name. */
export function listDistinctNames(names: readonly string[]): string[] {
  const nameByKey = new Map<string, string>();
  for (const name of new Set(names)) {
    const key = getSearchKey(name);
    if (key !== '' && !nameByKey.has(key)) {
      nameByKey.set(key, name);
    }
  }
  return [...nameByKey.values()];
}
