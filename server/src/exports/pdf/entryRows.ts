/** The columns and rows of the table of all records. */

import {
  formatDate,
  formatDateTime,
  formatTime,
} from '@frimas/domain/format/dateTime';
import { formatSafeRange } from '@frimas/domain/format/temperature';
import {
  formatResult,
  getSubjectName,
  getSubmitterName,
  listDetails,
} from '@frimas/domain/history/describeEntry';
import type {
  EntryVersion,
  HistoryEntry,
} from '@frimas/domain/history/historyEntry';
import {
  HISTORY_FLAG_LABELS,
  HISTORY_LABELS,
} from '@frimas/domain/history/historyLabels';
import type { Locale } from '@frimas/domain/locale';
import { EXPORT_LABELS, formatLabelledValue } from '../exportLabels';
import { listExportRows, type ExportRow } from '../exportRows';
import type { ExportSource } from '../exportSource';
import type { StyledText } from './PdfCanvas';
import type { TableColumn, TableRow } from './PdfTable';
import { TEXT_STYLES } from './theme';

const { body, danger, secondary, strong } = TEXT_STYLES;

export function listEntryColumns(locale: Locale): TableColumn[] {
  return [
    { title: EXPORT_LABELS.time[locale], width: 56 },
    { title: EXPORT_LABELS.subject[locale], width: 172 },
    { title: EXPORT_LABELS.result[locale], width: 100 },
    { title: HISTORY_LABELS.limits[locale], width: 84 },
    { title: HISTORY_LABELS.author[locale], width: 90 },
    { title: EXPORT_LABELS.details[locale], width: 230 },
  ];
}

function isOutOfRange({ entityType, record }: EntryVersion): boolean {
  return entityType === 'reading' && !record.isVoid && !record.inRange;
}

function formatInstant(
  instant: string,
  { restaurant, locale }: ExportSource,
): string {
  return formatDateTime(Date.parse(instant), restaurant.timezone, locale);
}

function createTimeCell(
  { entry, isCorrection }: ExportRow,
  { restaurant, locale }: ExportSource,
): StyledText[] {
  if (isCorrection) {
    return [];
  }
  const text = entry.hasTimeOfDay
    ? formatTime(entry.timeMs, restaurant.timezone, locale)
    : '–';
  return [{ text, style: body }];
}

function createSubjectCell(
  { version, isCorrection, correctionLabel }: ExportRow,
  source: ExportSource,
): StyledText[] {
  const subject = { text: getSubjectName(version, source), style: body };
  if (!isCorrection) {
    return [subject];
  }
  const heading = {
    text: `↳ ${correctionLabel}, ${formatInstant(version.record.createdAt, source)}`,
    style: body,
  };
  // Only a delivery's subject, its supplier, can be corrected.
  return version.entityType === 'delivery' ? [heading, subject] : [heading];
}

function createResultCell(
  { entry, version, isCorrection, correctionLabel }: ExportRow,
  locale: Locale,
): StyledText[] {
  if (version.record.isVoid) {
    return [];
  }
  // A replaced value is grey, not struck through: the line would hide a minus sign.
  const currentStyle = isOutOfRange(version) ? danger : body;
  const paragraphs = [
    {
      text: formatResult(version, locale),
      style: version.record === entry.current ? currentStyle : secondary,
    },
  ];
  if (isOutOfRange(version)) {
    paragraphs.push({
      text: `▲ ${HISTORY_FLAG_LABELS.outOfRange[locale]}`,
      style: danger,
    });
  }
  if (correctionLabel && !isCorrection) {
    paragraphs.push({ text: `✎ ${correctionLabel}`, style: strong });
  }
  return paragraphs;
}

/** Returns the texts that say how and when a row reached the logbook, where that is not the usual way. */
function listProvenanceTexts(
  { entry, version, isCorrection, edit }: ExportRow,
  source: ExportSource,
): string[] {
  const { locale } = source;
  const { record } = version;
  const texts: string[] = [];
  const addText = (
    key: keyof typeof HISTORY_LABELS,
    value: string | null,
  ): void => {
    if (value) {
      texts.push(
        formatLabelledValue(HISTORY_LABELS[key][locale], value, locale),
      );
    }
  };

  if ('date' in record && record.date !== entry.date) {
    addText('date', formatDate(record.date, locale));
  }
  if (!isCorrection && !entry.hasTimeOfDay) {
    addText('createdAt', formatInstant(entry.original.createdAt, source));
  }
  if (edit) {
    addText('firstValue', edit.firstResult);
    addText('editedBy', edit.editorName);
  }
  addText('submittedBy', getSubmitterName(version, source));
  if ('mediaId' in record && record.mediaId !== null && !isCorrection) {
    texts.push(EXPORT_LABELS.hasPhoto[locale]);
  }
  return texts;
}

function createDetailsCell(row: ExportRow, source: ExportSource): StyledText[] {
  const { locale } = source;
  const { record } = row.version;
  const paragraphs = [
    ...listDetails(row.version, locale).map(({ label, value }) => ({
      text: formatLabelledValue(label, value, locale),
      style: body,
    })),
    ...listProvenanceTexts(row, source).map(text => ({
      text,
      style: secondary,
    })),
  ];
  if (row.hasClockSkew && record.receivedAt !== null) {
    paragraphs.push(
      { text: `⚠ ${HISTORY_FLAG_LABELS.clockSkew[locale]}`, style: strong },
      {
        text: formatLabelledValue(
          HISTORY_LABELS.receivedAt[locale],
          formatInstant(record.receivedAt, source),
          locale,
        ),
        style: secondary,
      },
    );
  }
  return paragraphs;
}

export function listEntryRows(
  entry: HistoryEntry,
  source: ExportSource,
): TableRow[] {
  return listExportRows(entry, source).map(row => {
    const { entityType, record } = row.version;
    const hasLimits = entityType === 'reading' && !row.isCorrection;
    return {
      isHighlighted: isOutOfRange(row.version) && record === entry.current,
      cells: [
        createTimeCell(row, source),
        createSubjectCell(row, source),
        createResultCell(row, source.locale),
        hasLimits
          ? [{ text: formatSafeRange(record, source.locale), style: body }]
          : [],
        [{ text: row.authorName, style: body }],
        createDetailsCell(row, source),
      ],
    };
  });
}
