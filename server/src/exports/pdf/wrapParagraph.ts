type MeasureWidth = (text: string) => number;

// Each word keeps its trailing space, as in pdfkit's layout cache.
const WORD_BOUNDARY_PATTERN = /(?<= )/;
// A missing glyph's `[U+5F20]` counts as one character.
const CHARACTER_PATTERN = /\[U\+[0-9A-F]{4,6}\]|./gsu;

/** Breaks a paragraph at spaces, and inside any word that is wider than `maxWidth`. */
export function wrapParagraph(
  paragraph: string,
  maxWidth: number,
  measureWidth: MeasureWidth,
): string[] {
  const lines: string[] = [];
  let line = '';
  let lineWidth = 0;
  for (const word of paragraph.split(WORD_BOUNDARY_PATTERN)) {
    const parts =
      measureWidth(word) > maxWidth ? word.match(CHARACTER_PATTERN) : null;
    for (const part of parts ?? [word]) {
      const partWidth = measureWidth(part);
      if (line && lineWidth + partWidth > maxWidth) {
        lines.push(line.trimEnd());
        line = '';
        lineWidth = 0;
      }
      line += part;
      lineWidth += partWidth;
    }
  }
  return [...lines, line];
}
