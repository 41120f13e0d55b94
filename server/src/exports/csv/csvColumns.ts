import { DECIMAL_MARKS } from '@frimas/domain/format/temperature';
import {
  formatCorrectiveAction,
  formatDeliveryLine,
  formatResult,
  getSubjectName,
  getSubmitterName,
} from '@frimas/domain/history/describeEntry';
import type { EntryVersion } from '@frimas/domain/history/historyEntry';
import {
  ENTRY_TYPE_LABELS,
  HISTORY_FLAG_LABELS,
  HISTORY_LABELS,
} from '@frimas/domain/history/historyLabels';
import { CELL_STATUS_LABELS } from '@frimas/domain/inspection/inspectionLabels';
import type { Locale } from '@frimas/domain/locale';
import { getLocalDateTime, getLocalTime } from '@frimas/domain/time/zonedTime';
import { EXPORT_LABELS } from '../exportLabels';
import type { ExportRow } from '../exportRows';
import type { ExportSource } from '../exportSource';
import { escapeCellText } from './escapeCellText';

/** The header of each column, in file order. */
export const CSV_HEADERS = {
  date: HISTORY_LABELS.date,
  time: EXPORT_LABELS.time,
  type: EXPORT_LABELS.type,
  subject: EXPORT_LABELS.name,
  temperatureC: EXPORT_LABELS.temperatureC,
  minC: EXPORT_LABELS.minC,
  maxC: EXPORT_LABELS.maxC,
  result: EXPORT_LABELS.result,
  correctiveAction: HISTORY_LABELS.correctiveAction,
  products: EXPORT_LABELS.products,
  note: HISTORY_LABELS.note,
  author: HISTORY_LABELS.author,
  submittedBy: HISTORY_LABELS.submittedBy,
  isCurrent: EXPORT_LABELS.isCurrent,
  correction: EXPORT_LABELS.correction,
  reason: HISTORY_LABELS.reason,
  firstValue: HISTORY_LABELS.firstValue,
  editedBy: HISTORY_LABELS.editedBy,
  clockSkew: HISTORY_FLAG_LABELS.clockSkew,
  photo: HISTORY_LABELS.photo,
  createdAt: HISTORY_LABELS.createdAt,
  receivedAt: HISTORY_LABELS.receivedAt,
  id: EXPORT_LABELS.id,
  amendsId: EXPORT_LABELS.amendsId,
};

export type CsvColumn = keyof typeof CSV_HEADERS;
type CsvCells = Partial<Record<CsvColumn, string | null>>;

function formatText(text: string | null | undefined): string | null {
  return text ? escapeCellText(text) : null;
}

/** Keeps the ASCII minus sign, since a spreadsheet reads U+2212 as text. */
function formatNumber(value: number | null, locale: Locale): string | null {
  return value === null
    ? null
    : value.toFixed(1).replace('.', DECIMAL_MARKS[locale]);
}

function formatInstant(
  instant: string | null,
  timezone: string,
): string | null {
  return (
    instant && getLocalDateTime(Date.parse(instant), timezone).replace('T', ' ')
  );
}

function getTypeSpecificCells(version: EntryVersion, locale: Locale): CsvCells {
  const { entityType, record } = version;
  switch (entityType) {
    case 'reading':
      return {
        temperatureC: formatNumber(record.valueC, locale),
        minC: formatNumber(record.minC, locale),
        maxC: formatNumber(record.maxC, locale),
        result:
          CELL_STATUS_LABELS[record.inRange ? 'inRange' : 'outOfRange'][locale],
        correctiveAction: formatText(formatCorrectiveAction(record, locale)),
        note: formatText(record.note),
        photo: record.mediaId && EXPORT_LABELS.yes[locale],
      };
    case 'taskCompletion':
      return {
        result: formatResult(version, locale),
        note: formatText(record.note),
      };
    case 'maintenanceEvent':
      return {
        result: formatResult(version, locale),
        note: formatText(record.description),
      };
    case 'delivery':
      return {
        temperatureC: formatNumber(record.temperatureC, locale),
        result: formatResult(version, locale),
        products: formatText(
          record.lines
            .map(line => formatDeliveryLine(line, locale))
            .join(' | '),
        ),
        note: formatText(record.note),
        photo: record.mediaId && EXPORT_LABELS.yes[locale],
      };
  }
}

export function getCsvCells(row: ExportRow, source: ExportSource): CsvCells {
  const { entry, version, edit } = row;
  const { record } = version;
  const { locale } = source;
  const { timezone } = source.restaurant;
  const isCurrent = record === entry.current && !record.isVoid;
  return {
    date: 'date' in record ? record.date : entry.date,
    time: entry.hasTimeOfDay ? getLocalTime(entry.timeMs, timezone) : null,
    type: ENTRY_TYPE_LABELS[entry.entityType][locale],
    subject: formatText(getSubjectName(version, source)),
    author: formatText(row.authorName),
    submittedBy: formatText(getSubmitterName(version, source)),
    isCurrent: EXPORT_LABELS[isCurrent ? 'yes' : 'no'][locale],
    correction: row.correctionLabel,
    reason: formatText(record.amendmentReason),
    firstValue: edit?.firstResult,
    editedBy: formatText(edit?.editorName),
    clockSkew: row.hasClockSkew ? EXPORT_LABELS.yes[locale] : null,
    createdAt: formatInstant(record.createdAt, timezone),
    receivedAt: formatInstant(record.receivedAt, timezone),
    id: row.isCorrection ? record.id : entry.id,
    amendsId: row.isCorrection ? entry.id : null,
    ...(record.isVoid ? {} : getTypeSpecificCells(version, locale)),
  };
}
