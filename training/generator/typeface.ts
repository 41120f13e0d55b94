import type { Mark } from './marks';

/** Glyphs are one unit high, in a cell whose top left corner is the origin. */
export interface Typeface {
  cellWidth: number;
  spacing: number;
  strokeWidth: number;
  /** Horizontal shift of a glyph's top against its bottom. */
  slant: number;
  createGlyph(character: string): Mark;
  /** Every element of a cell, or `null` where unlit elements never show. */
  unlitCell: Mark | null;
}
