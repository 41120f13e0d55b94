/** The appearance of each grid cell, and the legend that explains it. */

import { localizeNumber } from '@frimas/domain/format/temperature';
import type { CellStatus, GridCell } from '@frimas/domain/inspection/gridCell';
import {
  CELL_STATUS_LABELS,
  INSPECTION_LABELS,
} from '@frimas/domain/inspection/inspectionLabels';
import type { Locale } from '@frimas/domain/locale';
import type { PdfCanvas } from './PdfCanvas';
import { COLORS, CONTENT_LEFT, TEXT_STYLES, type TextStyle } from './theme';

interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

interface CellAppearance {
  symbol?: Record<Locale, string>;
  fillColor?: string;
  style?: TextStyle;
}

type CellContent = Pick<GridCell, 'status' | 'valueC' | 'hasAmendment'>;

export const LEGEND_HEIGHT = 30;
const AMENDMENT_MARK_SIZE = 5;
const AMENDMENT_MARK_INSET = 1.5;
/** A value of five characters, such as −18.5, needs a smaller size to fit a day's column. */
const LONG_VALUE = { length: 5, size: 6.1 };

const CELL_APPEARANCES: Record<CellStatus, CellAppearance> = {
  inRange: {},
  outOfRange: { fillColor: COLORS.danger, style: TEXT_STYLES.inverseCell },
  done: { symbol: { fr: '✓', en: '✓' } },
  noRecord: { symbol: { fr: '✕', en: '✕' }, fillColor: COLORS.warningTint },
  closed: {
    symbol: { fr: 'F', en: 'C' },
    fillColor: COLORS.shading,
    style: TEXT_STYLES.caption,
  },
  outOfService: {
    symbol: { fr: 'HS', en: 'OS' },
    fillColor: COLORS.shading,
    style: TEXT_STYLES.caption,
  },
  notDue: { symbol: { fr: '·', en: '·' } },
  inactive: { fillColor: COLORS.shading },
  future: {},
};

const LEGEND_VALUES_C: Partial<Record<CellStatus, number>> = {
  inRange: 3,
  outOfRange: 9,
};

export function drawGridCell(
  canvas: PdfCanvas,
  { status, valueC, hasAmendment }: CellContent,
  { x, y, width, height }: Box,
  locale: Locale,
): void {
  const {
    symbol,
    fillColor,
    style = TEXT_STYLES.cell,
  } = CELL_APPEARANCES[status];
  if (fillColor) {
    canvas.fillRectangle(x, y, width, height, fillColor);
  }
  const text =
    valueC === null
      ? symbol?.[locale]
      : localizeNumber(valueC.toFixed(1), locale);
  if (text) {
    const size = text.length < LONG_VALUE.length ? style.size : LONG_VALUE.size;
    canvas.drawAlignedText(
      { text, style: { ...style, size } },
      x + width / 2,
      y + (height - size) / 2 - 0.5,
      'center',
    );
  }
  if (hasAmendment) {
    const right = x + width - AMENDMENT_MARK_INSET;
    const top = y + AMENDMENT_MARK_INSET;
    canvas.fillPolygon(
      [
        [right - AMENDMENT_MARK_SIZE, top],
        [right, top],
        [right, top + AMENDMENT_MARK_SIZE],
      ],
      style.color,
    );
  }
}

export function drawLegend(canvas: PdfCanvas, locale: Locale): void {
  const items = (Object.keys(CELL_APPEARANCES) as CellStatus[]).map(status => ({
    label: CELL_STATUS_LABELS[status][locale],
    cell: {
      status,
      valueC: LEGEND_VALUES_C[status] ?? null,
      hasAmendment: false,
    },
  }));
  items.push({
    label: INSPECTION_LABELS.hasAmendment[locale],
    cell: { status: 'inRange', valueC: null, hasAmendment: true },
  });

  const box: Box = { x: CONTENT_LEFT, y: canvas.y + 6, width: 14, height: 10 };
  for (const { label, cell } of items) {
    const line = { text: label, style: TEXT_STYLES.caption };
    drawGridCell(canvas, cell, box, locale);
    canvas.strokeRectangle(box.x, box.y, box.width, box.height);
    canvas.drawText(line, box.x + box.width + 3, box.y + 1);
    box.x += box.width + canvas.measureWidth(line) + 11;
  }
  canvas.drawText(
    {
      text: INSPECTION_LABELS.cellValueExplanation[locale],
      style: TEXT_STYLES.caption,
    },
    CONTENT_LEFT,
    box.y + box.height + 4,
  );
  canvas.y += LEGEND_HEIGHT;
}
