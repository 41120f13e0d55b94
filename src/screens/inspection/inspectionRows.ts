import { ENTRY_TYPE_LABELS } from '@frimas/domain/history/historyLabels';
import type { ViewRow } from '@frimas/domain/inspection/gridView';
import { INSPECTION_LABELS } from '@frimas/domain/inspection/inspectionLabels';
import type { Locale } from '@frimas/domain/locale';
import type { TFunction } from 'i18next';
import type { LocalEntry } from '../../database/historyEntries';
import type { InspectionMonth } from '../../database/inspectionMonth';

export type InspectionRow = { key: string } & (
  | { kind: 'heading' | 'days' | 'legend' | 'references' }
  | { kind: 'gridTitle' | 'sectionTitle' | 'emptyText'; text: string }
  | { kind: 'gridRow'; gridRow: ViewRow }
  | { kind: 'entry'; entry: LocalEntry }
);

function listGridRows(title: string, gridRows: ViewRow[]): InspectionRow[] {
  if (gridRows.length === 0) {
    return [];
  }
  return [
    { key: title, kind: 'gridTitle', text: title },
    ...gridRows.map((gridRow): InspectionRow => ({
      key: gridRow.id,
      kind: 'gridRow',
      gridRow,
    })),
  ];
}

function listSectionRows(
  title: string,
  entries: LocalEntry[],
  emptyText: string,
): InspectionRow[] {
  const titleRow: InspectionRow = {
    key: title,
    kind: 'sectionTitle',
    text: title,
  };
  if (entries.length === 0) {
    return [titleRow, { key: emptyText, kind: 'emptyText', text: emptyText }];
  }
  return [
    titleRow,
    ...entries.map((entry): InspectionRow => ({
      key: entry.id,
      kind: 'entry',
      entry,
    })),
  ];
}

export function listInspectionRows(
  month: InspectionMonth,
  hasUnsyncedDays: boolean,
  locale: Locale,
  t: TFunction,
): InspectionRow[] {
  const gridRows = [
    ...listGridRows(
      INSPECTION_LABELS.temperatures[locale],
      month.grid.applianceRows,
    ),
    ...listGridRows(
      INSPECTION_LABELS.cleaningTasks[locale],
      month.grid.taskRows,
    ),
  ];
  const gridSection: InspectionRow[] =
    gridRows.length > 0
      ? [
          { key: 'days', kind: 'days' },
          ...gridRows,
          { key: 'legend', kind: 'legend' },
        ]
      : [
          {
            key: 'emptyGrid',
            kind: 'emptyText',
            text: t('inspection.emptyGrid'),
          },
        ];

  return [
    { key: 'heading', kind: 'heading' },
    ...gridSection,
    ...listSectionRows(
      INSPECTION_LABELS.outOfRangeReadings[locale],
      month.outOfRangeEntries,
      hasUnsyncedDays
        ? t('inspection.noKnownOutOfRange')
        : INSPECTION_LABELS.noOutOfRangeReading[locale],
    ),
    ...listSectionRows(
      ENTRY_TYPE_LABELS.maintenanceEvent[locale],
      month.maintenanceEntries,
      t('inspection.noMaintenance'),
    ),
    {
      key: 'referencesTitle',
      kind: 'sectionTitle',
      text: INSPECTION_LABELS.references[locale],
    },
    { key: 'references', kind: 'references' },
  ];
}
