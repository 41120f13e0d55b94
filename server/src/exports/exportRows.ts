import {
  formatResult,
  getAuthorName,
  getCorrectionKind,
  type HistoryContext,
} from '@frimas/domain/history/describeEntry';
import {
  getEntryVersion,
  type EntryVersion,
  type HistoryEntry,
} from '@frimas/domain/history/historyEntry';
import {
  CORRECTION_KIND_LABELS,
  HISTORY_FLAG_LABELS,
} from '@frimas/domain/history/historyLabels';
import type { Locale } from '@frimas/domain/locale';

/** One row of the PDF's table or of the CSV file. */
export interface ExportRow {
  entry: HistoryEntry;
  /** The values that the row shows. */
  version: EntryVersion;
  /** Whether the row corrects the one above it. */
  isCorrection: boolean;
  /** The kind of a correction, or what became of an original; `null` for an uncorrected one. */
  correctionLabel: string | null;
  authorName: string;
  hasClockSkew: boolean;
  /** Set on an edited entry. `firstResult` is `null` when the edit kept the result. */
  edit: { editorName: string; firstResult: string | null } | null;
}

function getCorrectionLabel(
  { original, status }: HistoryEntry,
  record: EntryVersion['record'],
  locale: Locale,
): string | null {
  if (record !== original) {
    return CORRECTION_KIND_LABELS[getCorrectionKind(original, record)][locale];
  }
  return status === 'amended' || status === 'voided'
    ? HISTORY_FLAG_LABELS[status][locale]
    : null;
}

function createEditedRow(
  entry: HistoryEntry,
  context: HistoryContext,
): ExportRow {
  const original = getEntryVersion(entry, entry.original);
  const version = getEntryVersion(entry, entry.current);
  const firstResult = formatResult(original, context.locale);
  return {
    entry,
    version,
    isCorrection: false,
    correctionLabel: HISTORY_FLAG_LABELS.edited[context.locale],
    authorName: getAuthorName(original, context),
    hasClockSkew: entry.flags.includes('clockSkew'),
    edit: {
      editorName: getAuthorName(version, context),
      firstResult:
        firstResult === formatResult(version, context.locale)
          ? null
          : firstResult,
    },
  };
}

/** An edited entry is one row with its current values. Any other is its original, then each correction. */
export function listExportRows(
  entry: HistoryEntry,
  context: HistoryContext,
): ExportRow[] {
  if (entry.status === 'edited') {
    return [createEditedRow(entry, context)];
  }
  return [entry.original, ...entry.corrections].map(record => {
    const version = getEntryVersion(entry, record);
    return {
      entry,
      version,
      isCorrection: record !== entry.original,
      correctionLabel: getCorrectionLabel(entry, record, context.locale),
      authorName: getAuthorName(version, context),
      hasClockSkew: record.clockSkewMs !== null,
      edit: null,
    };
  });
}
