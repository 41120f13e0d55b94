/** Each month's grid, followed by its out-of-range readings. */

import {
  formatDateTime,
  formatTitleDate,
} from '@frimas/domain/format/dateTime';
import {
  formatSafeRange,
  formatTemperature,
} from '@frimas/domain/format/temperature';
import {
  formatCorrectiveAction,
  getAuthorName,
  getSubjectName,
} from '@frimas/domain/history/describeEntry';
import {
  getEntryVersion,
  type HistoryEntry,
} from '@frimas/domain/history/historyEntry';
import { HISTORY_LABELS } from '@frimas/domain/history/historyLabels';
import { INSPECTION_LABELS } from '@frimas/domain/inspection/inspectionLabels';
import {
  buildMonthGrid,
  getCompletionRange,
  type MonthGrid,
} from '@frimas/domain/inspection/monthGrid';
import { getLocalDate } from '@frimas/domain/time/zonedTime';
import { setImmediate } from 'node:timers/promises';
import { EXPORT_LABELS } from '../exportLabels';
import type { ExportSource } from '../exportSource';
import { drawMonthGrid } from './drawMonthGrid';
import type { PdfCanvas } from './PdfCanvas';
import { PdfTable, type TableRow } from './PdfTable';
import { SECTION_GAP, TEXT_STYLES } from './theme';

function createOutOfRangeRow(
  entry: HistoryEntry<'reading'>,
  source: ExportSource,
): TableRow {
  const { restaurant, locale } = source;
  const { body, danger } = TEXT_STYLES;
  const original = getEntryVersion(entry, entry.original);
  return {
    isHighlighted: false,
    cells: [
      {
        text: formatDateTime(entry.timeMs, restaurant.timezone, locale),
        style: body,
      },
      { text: getSubjectName(original, source), style: body },
      { text: formatTemperature(entry.current.valueC, locale), style: danger },
      { text: formatSafeRange(entry.current, locale), style: body },
      { text: getAuthorName(original, source), style: body },
      { text: formatCorrectiveAction(entry.current, locale), style: body },
    ].map(paragraph => [paragraph]),
  };
}

function* drawOutOfRangeTable(
  canvas: PdfCanvas,
  entries: HistoryEntry<'reading'>[],
  source: ExportSource,
): Generator<Buffer> {
  const { locale } = source;
  const title = {
    text: INSPECTION_LABELS.outOfRangeReadings[locale],
    style: TEXT_STYLES.subheading,
  };
  const columns = [
    { title: HISTORY_LABELS.date[locale], width: 112 },
    { title: EXPORT_LABELS.appliance[locale], width: 150 },
    { title: HISTORY_LABELS.temperature[locale], width: 66 },
    { title: HISTORY_LABELS.limits[locale], width: 84 },
    { title: HISTORY_LABELS.author[locale], width: 90 },
    { title: HISTORY_LABELS.correctiveAction[locale], width: 230 },
  ];
  const table = new PdfTable(canvas, title, columns, locale);
  canvas.y += SECTION_GAP / 2;
  for (const entry of entries) {
    table.drawRowGroup([createOutOfRangeRow(entry, source)]);
    yield* canvas.readOutput();
  }
}

/** A month before the first appliance or task, or one that has not begun, has nothing to show. */
function hasContent(
  { applianceRows, taskRows }: MonthGrid,
  currentDate: string,
): boolean {
  return [...applianceRows, ...taskRows].some(({ cells }) =>
    cells.some(
      ({ date, entries }) => date <= currentDate || entries.length > 0,
    ),
  );
}

export async function* drawGridPages(
  canvas: PdfCanvas,
  source: ExportSource,
): AsyncGenerator<Buffer> {
  const currentDate = getLocalDate(
    source.exportedAtMs,
    source.restaurant.timezone,
  );
  for (const range of source.months) {
    const grid = buildMonthGrid({
      ...source,
      range,
      entries: await source.listEntries(getCompletionRange(range)),
      maintenanceEvents: source.serviceEvents,
      nowMs: source.exportedAtMs,
    });
    if (hasContent(grid, currentDate)) {
      // Building and drawing a grid are the longest steps, so other requests run between them.
      await setImmediate();
      drawMonthGrid(
        canvas,
        grid,
        formatTitleDate(range.startDate, source.locale, 'month'),
        source.locale,
      );
      yield* canvas.readOutput();
      yield* drawOutOfRangeTable(canvas, grid.outOfRangeEntries, source);
      canvas.y += SECTION_GAP;
    }
  }
}
