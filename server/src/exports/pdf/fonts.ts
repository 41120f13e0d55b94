import { readFileSync } from 'node:fs';
import { create as createFont, type Font } from 'fontkit';

// pdfkit's built-in fonts lack U+2212, so they would print −18 as 18.
export const FONT_FILES = {
  regular: readFileSync(
    require.resolve('dejavu-fonts-ttf/ttf/DejaVuSansCondensed.ttf'),
  ),
  bold: readFileSync(
    require.resolve('dejavu-fonts-ttf/ttf/DejaVuSansCondensed-Bold.ttf'),
  ),
};
export type FontName = keyof typeof FONT_FILES;

const fonts = Object.values(FONT_FILES).map(file => createFont(file) as Font);

const NON_ASCII_OR_CONTROL_PATTERN = /[^ -~]/gu;

function replaceMissingGlyph(character: string): string {
  const codePoint = character.codePointAt(0) ?? 0;
  return fonts.every(font => font.hasGlyphForCodePoint(codePoint))
    ? character
    : `[U+${codePoint.toString(16).toUpperCase().padStart(4, '0')}]`;
}

/** Replaces each character that the fonts lack with its code point, such as `[U+5F20]`: pdfkit has no font fallback. */
export function replaceMissingGlyphs(text: string): string {
  return text
    .normalize('NFC')
    .replace(NON_ASCII_OR_CONTROL_PATTERN, replaceMissingGlyph);
}
