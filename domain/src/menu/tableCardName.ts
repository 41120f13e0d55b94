/** Anything but the Latin, Greek and Cyrillic letters, punctuation and common symbols that the card's fonts have. */
const UNPRINTABLE_PATTERN =
  /[^\u0020-\u007e\u00a1-\u024f\u02bc\u0386-\u038a\u038c\u038e-\u03a1\u03a3-\u03ce\u0400-\u0491\u1e00-\u1ef9\u2010-\u2027€™★♥⚜]+/g;

interface TableCardName {
  printedText: string;
  /** `''` when the whole name prints. */
  omittedText: string;
}

/** Splits a restaurant's name into what a table card prints and what it cannot. */
export function getTableCardName(restaurantName: string): TableCardName {
  const name = restaurantName.normalize('NFC').replace(/\s+/g, ' ');
  return {
    printedText: name
      .replace(UNPRINTABLE_PATTERN, ' ')
      .replace(/ +/g, ' ')
      .trim(),
    omittedText: name.match(UNPRINTABLE_PATTERN)?.join(' ') ?? '',
  };
}
