export const MAX_CACHED_RESULT_COUNT = 10_000;

/** Caches the results of the pure function `compute`. A full cache is emptied. */
export function memoize<Arguments extends (string | number)[], Result>(
  compute: (...parameters: Arguments) => Result,
): (...parameters: Arguments) => Result {
  const resultsByKey = new Map<string, Result>();
  return (...parameters) => {
    const key = parameters.join();
    let result = resultsByKey.get(key);
    if (result === undefined) {
      if (resultsByKey.size >= MAX_CACHED_RESULT_COUNT) {
        resultsByKey.clear();
      }
      result = compute(...parameters);
      resultsByKey.set(key, result);
    }
    return result;
  };
}
