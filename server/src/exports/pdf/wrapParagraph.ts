type FitCheck = (text: string) => boolean;

// A missing glyph's `[U+5F20]` counts as one character.
const CHARACTER_PATTERN = /\[U\+[0-9A-F]{4,6}\]|./gsu;

function joinIntoLines(
  parts: string[],
  separator: string,
  fitsWidth: FitCheck,
): string[] {
  const lines: string[] = [];
  let line = '';
  for (const part of parts) {
    const longerLine = line ? line + separator + part : part;
    if (line && !fitsWidth(longerLine)) {
      lines.push(line);
      line = part;
    } else {
      line = longerLine;
    }
  }
  return [...lines, line];
}

/** Breaks a paragraph at spaces, and inside any word that is wider than a line. */
export function wrapParagraph(
  paragraph: string,
  fitsWidth: FitCheck,
): string[] {
  if (fitsWidth(paragraph)) {
    return [paragraph];
  }
  const words = paragraph
    .split(' ')
    .flatMap(word =>
      fitsWidth(word)
        ? word
        : joinIntoLines(word.match(CHARACTER_PATTERN) ?? [], '', fitsWidth),
    );
  return joinIntoLines(words, ' ', fitsWidth);
}
