const ALWAYS_CACHED_WORD_COUNT = 5000;
const MIN_CACHED_USE_COUNT = 10;
const MAX_COMMON_LINE_COUNT = 5000;

/**
 * pdfkit keeps the layout of every distinct word, at about 5 KB each, until the document ends.
 * The returned function tells whether a line should use that cache: past the first few
 * thousand words, a line with a rare one (a lot or page number) should not.
 */
export function createLayoutCachePolicy(): (line: string) => boolean {
  const useCounts = new Map<string, number>();
  // Most lines repeat, and need not be split again.
  const commonLines = new Set<string>();

  return line => {
    if (commonLines.has(line)) {
      return true;
    }
    let hasRareWord = false;
    for (const word of line.split(' ')) {
      const initialCount =
        useCounts.size < ALWAYS_CACHED_WORD_COUNT ? MIN_CACHED_USE_COUNT : 0;
      const useCount = (useCounts.get(word) ?? initialCount) + 1;
      useCounts.set(word, useCount);
      hasRareWord ||= useCount < MIN_CACHED_USE_COUNT;
    }
    if (!hasRareWord && commonLines.size < MAX_COMMON_LINE_COUNT) {
      commonLines.add(line);
    }
    return !hasRareWord;
  };
}
