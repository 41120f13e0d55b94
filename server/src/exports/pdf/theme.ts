/** Lengths are in points. No state is told by colour alone, so a black-and-white print loses nothing. */

import type { FontName } from './fonts';

// Landscape Letter, which is wide enough for 31 values such as −18.5.
export const PAGE_WIDTH = 792;
export const PAGE_HEIGHT = 612;
export const CONTENT_LEFT = 30;
export const CONTENT_RIGHT = PAGE_WIDTH - CONTENT_LEFT;
export const CONTENT_WIDTH = CONTENT_RIGHT - CONTENT_LEFT;
export const CONTENT_TOP = 28;
export const CONTENT_BOTTOM = PAGE_HEIGHT - 42;
export const CELL_PADDING_X = 5;
export const CELL_PADDING_Y = 2;
export const RULE_WIDTH = 0.5;
export const SECTION_GAP = 16;

export const COLORS = {
  text: '#1A1A1A',
  secondaryText: '#595959',
  inverseText: '#FFFFFF',
  primary: '#BF4C00',
  danger: '#A31515',
  dangerTint: '#FBE3E5',
  warningTint: '#FEF3C7',
  shading: '#EDEDED',
  rule: '#C8C8C8',
};

export interface TextStyle {
  font: FontName;
  size: number;
  lineHeight: number;
  color: string;
}

function createStyle(
  font: FontName,
  size: number,
  color: string = COLORS.text,
): TextStyle {
  return { font, size, color, lineHeight: Math.ceil(size * 1.25) };
}

export const TEXT_STYLES = {
  title: createStyle('bold', 22),
  heading: createStyle('bold', 14),
  subheading: createStyle('bold', 10),
  overline: createStyle('bold', 10, COLORS.primary),
  body: createStyle('regular', 8.5),
  strong: createStyle('bold', 8.5),
  secondary: createStyle('regular', 8.5, COLORS.secondaryText),
  danger: createStyle('bold', 8.5, COLORS.danger),
  label: createStyle('bold', 7.5),
  caption: createStyle('regular', 7, COLORS.secondaryText),
  cell: createStyle('regular', 7.5),
  inverseCell: createStyle('bold', 7.5, COLORS.inverseText),
};
