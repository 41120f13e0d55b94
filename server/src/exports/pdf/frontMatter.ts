/** What identifies the document: the top of page one, and every page's header and footer. */

import { formatDate, formatDateTime } from '@frimas/domain/format/dateTime';
import { INSPECTION_LABELS } from '@frimas/domain/inspection/inspectionLabels';
import {
  LOGBOOK_LABEL,
  REGULATORY_DISCLAIMER,
  REGULATORY_REFERENCES,
} from '@frimas/domain/labels/regulatoryReferences';
import { EXPORT_LABELS, formatLabelledValue } from '../exportLabels';
import type { ExportSource } from '../exportSource';
import { joinLines } from './headingText';
import type { PdfCanvas, StyledText } from './PdfCanvas';
import {
  COLORS,
  CONTENT_BOTTOM,
  CONTENT_LEFT,
  CONTENT_RIGHT,
  CONTENT_WIDTH,
  SECTION_GAP,
  TEXT_STYLES,
} from './theme';

const COLUMN_GAP = 14;
const FOOTER_TOP = CONTENT_BOTTOM + 10;
const HEADER_PERIOD_WIDTH = 190;
const MAX_TITLE_LINE_COUNT = 3;

interface Column {
  width: number;
  paragraphs: StyledText[];
}

function formatPeriod({ range, locale }: ExportSource): string {
  const startText = formatDate(range.startDate, locale, 'long');
  return range.startDate === range.endDate
    ? startText
    : `${EXPORT_LABELS.from[locale]} ${startText} ${EXPORT_LABELS.to[locale]} ${formatDate(range.endDate, locale, 'long')}`;
}

function formatExportTime({
  exportedAtMs,
  restaurant,
  locale,
}: ExportSource): string {
  return formatDateTime(exportedAtMs, restaurant.timezone, locale, 'long');
}

function drawColumns(
  canvas: PdfCanvas,
  columns: Column[],
  bottomMargin: number,
): void {
  let x = CONTENT_LEFT;
  let bottom = canvas.y;
  for (const { width, paragraphs } of columns) {
    const lines = paragraphs.flatMap(paragraph =>
      canvas.wrapText(paragraph, width - COLUMN_GAP),
    );
    bottom = Math.max(bottom, canvas.drawLines(lines, x, canvas.y));
    x += width;
  }
  canvas.y = bottom + bottomMargin;
}

function drawParagraph(
  canvas: PdfCanvas,
  paragraph: StyledText,
  bottomMargin: number,
): void {
  drawColumns(
    canvas,
    [{ width: CONTENT_WIDTH, paragraphs: [paragraph] }],
    bottomMargin,
  );
}

function createFactColumn(label: string, value: string, width: number): Column {
  return {
    width,
    paragraphs: [
      { text: label, style: TEXT_STYLES.secondary },
      { text: value, style: TEXT_STYLES.subheading },
    ],
  };
}

/** A very long name gets a smaller size, which leaves room for the references. */
function createTitle(canvas: PdfCanvas, name: string): StyledText {
  const title = { text: joinLines(name), style: TEXT_STYLES.title };
  return canvas.wrapText(title, CONTENT_WIDTH).length > MAX_TITLE_LINE_COUNT
    ? { ...title, style: TEXT_STYLES.heading }
    : title;
}

export function drawTitleBlock(canvas: PdfCanvas, source: ExportSource): void {
  const { restaurant, locale } = source;
  drawParagraph(
    canvas,
    { text: LOGBOOK_LABEL[locale], style: TEXT_STYLES.overline },
    2,
  );
  drawParagraph(canvas, createTitle(canvas, restaurant.name), 8);
  drawColumns(
    canvas,
    [
      createFactColumn(
        INSPECTION_LABELS.permitNumber[locale],
        joinLines(restaurant.permitNumber),
        130,
      ),
      createFactColumn(EXPORT_LABELS.period[locale], formatPeriod(source), 280),
      createFactColumn(
        EXPORT_LABELS.timezone[locale],
        restaurant.timezone,
        135,
      ),
      createFactColumn(
        EXPORT_LABELS.exportedAt[locale],
        formatExportTime(source),
        187,
      ),
    ],
    10,
  );
  canvas.fillRectangle(
    CONTENT_LEFT,
    canvas.y,
    CONTENT_WIDTH,
    1.5,
    COLORS.primary,
  );
  canvas.y += 12;

  drawParagraph(
    canvas,
    { text: INSPECTION_LABELS.references[locale], style: TEXT_STYLES.strong },
    3,
  );
  drawColumns(
    canvas,
    REGULATORY_REFERENCES.map(reference => ({
      width: CONTENT_WIDTH / REGULATORY_REFERENCES.length,
      paragraphs: [
        { text: reference.fact[locale], style: TEXT_STYLES.cell },
        { text: reference.source[locale], style: TEXT_STYLES.caption },
      ],
    })),
    5,
  );
  drawParagraph(
    canvas,
    { text: REGULATORY_DISCLAIMER[locale], style: TEXT_STYLES.caption },
    SECTION_GAP,
  );
}

/** Returns the function that draws a page's header and footer. */
export function createPageFrameDrawer(
  source: ExportSource,
): (canvas: PdfCanvas) => void {
  const { restaurant, locale } = source;
  const permitText = formatLabelledValue(
    INSPECTION_LABELS.permitNumber[locale],
    restaurant.permitNumber,
    locale,
  );
  const nameColumn: Column = {
    width: CONTENT_WIDTH - HEADER_PERIOD_WIDTH,
    paragraphs: [
      {
        text: joinLines(`${restaurant.name} · ${permitText}`),
        style: TEXT_STYLES.cell,
      },
    ],
  };
  const period = { text: formatPeriod(source), style: TEXT_STYLES.cell };
  const footer = {
    text: `Frimas · ${LOGBOOK_LABEL[locale]} · ${EXPORT_LABELS.exportedAt[locale]} ${formatExportTime(source)} (${restaurant.timezone})`,
    style: TEXT_STYLES.caption,
  };

  return canvas => {
    if (canvas.pageNumber > 1) {
      canvas.drawAlignedText(period, CONTENT_RIGHT, canvas.y, 'right');
      drawColumns(canvas, [nameColumn], 12);
    }
    const pageNumber = {
      text: `${EXPORT_LABELS.page[locale]} ${canvas.pageNumber}`,
      style: TEXT_STYLES.label,
    };
    canvas.drawText(footer, CONTENT_LEFT, FOOTER_TOP);
    canvas.drawAlignedText(pageNumber, CONTENT_RIGHT, FOOTER_TOP, 'right');
  };
}
