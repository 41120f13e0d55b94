/** Returns `compute` with a cache of its result for each `text`. */
export function memoize<Result extends string | boolean>(
  compute: (text: string) => Result,
): (text: string) => Result {
  const resultByText = new Map<string, Result>();
  return text => {
    let result = resultByText.get(text);
    if (result === undefined) {
      result = compute(text);
      resultByText.set(text, result);
    }
    return result;
  };
}
