import { formatDate } from '@frimas/domain/format/dateTime';
import { joinLabels } from '@frimas/domain/format/joinLabels';
import { formatSafeRange } from '@frimas/domain/format/temperature';
import { HISTORY_FLAG_LABELS } from '@frimas/domain/history/historyLabels';
import {
  isCountingEntry,
  type GridCell,
} from '@frimas/domain/inspection/gridCell';
import { INSPECTION_LABELS } from '@frimas/domain/inspection/inspectionLabels';
import type { MonthGrid } from '@frimas/domain/inspection/monthGrid';
import { TASK_FREQUENCY_LABELS } from '@frimas/domain/labels/recordLabels';
import type { Locale } from '@frimas/domain/locale';
import { EXPORT_LABELS, formatLabelledValue } from '../exportLabels';
import { drawGridCell, drawLegend, LEGEND_HEIGHT } from './gridCells';
import { formatContinuedTitle, joinLines } from './headingText';
import { getLinesHeight, type PdfCanvas, type StyledText } from './PdfCanvas';
import {
  CELL_PADDING_Y,
  COLORS,
  CONTENT_LEFT,
  CONTENT_RIGHT,
  CONTENT_WIDTH,
  TEXT_STYLES,
} from './theme';

const MIN_NAME_WIDTH = 112;
const MAX_DAY_WIDTH = 70;
const NAME_PADDING_X = 3;
const DAY_HEADER_HEIGHT = 22;
const MIN_ROW_HEIGHT = 23;
const HEADING_HEIGHT = 20;
/** A grid with more rows starts wherever this many fit. */
const MAX_UNSPLIT_ROW_COUNT = 8;
/** Keeps a row within one page. Only a long name made of missing glyphs exceeds it. */
const MAX_NAME_LINE_COUNT = 30;

interface GridRow {
  name: string;
  caption: string;
  cells: GridCell[];
}

interface GridLayout {
  title: string;
  dates: string[];
  nameWidth: number;
  dayWidth: number;
  locale: Locale;
}

function countEntries(rows: { cells: GridCell[] }[]): number {
  return rows
    .flatMap(({ cells }) => cells.flatMap(({ entries }) => entries))
    .filter(isCountingEntry).length;
}

function formatSummary(grid: MonthGrid, locale: Locale): string {
  return [
    formatLabelledValue(
      EXPORT_LABELS.readingCount[locale],
      countEntries(grid.applianceRows),
      locale,
    ),
    formatLabelledValue(
      HISTORY_FLAG_LABELS.outOfRange[locale],
      grid.outOfRangeEntries.length,
      locale,
    ),
    formatLabelledValue(
      EXPORT_LABELS.completionCount[locale],
      countEntries(grid.taskRows),
      locale,
    ),
  ].join('   ·   ');
}

function drawHeading(canvas: PdfCanvas, text: string): void {
  canvas.drawText({ text, style: TEXT_STYLES.heading }, CONTENT_LEFT, canvas.y);
  canvas.y += HEADING_HEIGHT;
}

function drawDayHeader(
  canvas: PdfCanvas,
  { dates, nameWidth, dayWidth, locale }: GridLayout,
  sectionTitle: string,
): void {
  const dayNumberTop = canvas.y + 11;
  canvas.drawText(
    { text: sectionTitle, style: TEXT_STYLES.label },
    CONTENT_LEFT + NAME_PADDING_X,
    dayNumberTop,
  );
  dates.forEach((date, dateIndex) => {
    const centerX = CONTENT_LEFT + nameWidth + (dateIndex + 0.5) * dayWidth;
    canvas.drawAlignedText(
      {
        text: formatDate(date, locale, 'weekdayInitial'),
        style: TEXT_STYLES.caption,
      },
      centerX,
      canvas.y + 3,
      'center',
    );
    canvas.drawAlignedText(
      { text: String(Number(date.slice(8))), style: TEXT_STYLES.label },
      centerX,
      dayNumberTop,
      'center',
    );
  });
  canvas.y += DAY_HEADER_HEIGHT;
  canvas.fillRectangle(
    CONTENT_LEFT,
    canvas.y - 1,
    CONTENT_WIDTH,
    1,
    COLORS.text,
  );
}

function wrapRowName(
  canvas: PdfCanvas,
  { name, caption }: GridRow,
  width: number,
): StyledText[] {
  const lines = [
    { text: joinLines(name), style: TEXT_STYLES.label },
    { text: joinLines(caption), style: TEXT_STYLES.caption },
  ].flatMap(paragraph => canvas.wrapText(paragraph, width));
  return lines.length > MAX_NAME_LINE_COUNT
    ? [
        ...lines.slice(0, MAX_NAME_LINE_COUNT),
        { text: '…', style: TEXT_STYLES.label },
      ]
    : lines;
}

function drawSection(
  canvas: PdfCanvas,
  layout: GridLayout,
  sectionTitle: string,
  rows: GridRow[],
): void {
  const { title, nameWidth, dayWidth, locale } = layout;
  rows.forEach((row, rowIndex) => {
    const nameLines = wrapRowName(canvas, row, nameWidth - 2 * NAME_PADDING_X);
    const height = getLinesHeight(nameLines) + 2 * CELL_PADDING_Y;

    const isPageFull = !canvas.hasSpace(
      height + LEGEND_HEIGHT + (rowIndex === 0 ? DAY_HEADER_HEIGHT : 0),
    );
    if (isPageFull) {
      drawLegend(canvas, locale);
      canvas.addPage();
      drawHeading(canvas, formatContinuedTitle(title, locale));
    }
    if (isPageFull || rowIndex === 0) {
      drawDayHeader(canvas, layout, sectionTitle);
    }

    const { y } = canvas;
    canvas.drawLines(
      nameLines,
      CONTENT_LEFT + NAME_PADDING_X,
      y + CELL_PADDING_Y,
    );
    canvas.strokeRectangle(CONTENT_LEFT, y, nameWidth, height);
    row.cells.forEach((cell, dateIndex) => {
      const x = CONTENT_LEFT + nameWidth + dateIndex * dayWidth;
      drawGridCell(canvas, cell, { x, y, width: dayWidth, height }, locale);
      canvas.strokeRectangle(x, y, dayWidth, height);
    });
    canvas.y += height;
  });
}

export function drawMonthGrid(
  canvas: PdfCanvas,
  grid: MonthGrid,
  title: string,
  locale: Locale,
): void {
  const { dates, applianceRows, taskRows } = grid;
  const dayWidth = Math.min(
    MAX_DAY_WIDTH,
    (CONTENT_WIDTH - MIN_NAME_WIDTH) / dates.length,
  );
  const layout: GridLayout = {
    title,
    dates,
    dayWidth,
    nameWidth: CONTENT_WIDTH - dates.length * dayWidth,
    locale,
  };

  const unsplitRowCount = Math.min(
    applianceRows.length + taskRows.length,
    MAX_UNSPLIT_ROW_COUNT,
  );
  canvas.ensureSpace(
    HEADING_HEIGHT +
      2 * DAY_HEADER_HEIGHT +
      unsplitRowCount * MIN_ROW_HEIGHT +
      LEGEND_HEIGHT,
  );
  canvas.addBookmark(title);
  canvas.drawAlignedText(
    { text: formatSummary(grid, locale), style: TEXT_STYLES.body },
    CONTENT_RIGHT,
    canvas.y + 5,
    'right',
  );
  drawHeading(canvas, title);

  drawSection(
    canvas,
    layout,
    INSPECTION_LABELS.temperatures[locale],
    applianceRows.map(({ appliance, safeRanges, cells }) => ({
      name: appliance.name,
      caption: safeRanges
        .map(range => formatSafeRange(range, locale))
        .join(' → '),
      cells,
    })),
  );
  drawSection(
    canvas,
    layout,
    INSPECTION_LABELS.cleaningTasks[locale],
    taskRows.map(({ task, frequency, cells }) => ({
      name: task.name,
      caption: joinLabels(TASK_FREQUENCY_LABELS[frequency][locale], task.area),
      cells,
    })),
  );
  drawLegend(canvas, locale);
}
