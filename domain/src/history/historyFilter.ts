import { CORRECTABLE_TYPES, type CorrectableType } from '../records/entities';
import type { DateRange } from '../time/calendar';

/** A `null` field matches every entry. */
export interface HistoryFilter {
  range: DateRange | null;
  applianceId: string | null;
  entityType: CorrectableType | null;
  isOutOfRangeOnly: boolean;
}

export const EMPTY_HISTORY_FILTER: HistoryFilter = {
  range: null,
  applianceId: null,
  entityType: null,
  isOutOfRangeOnly: false,
};

export function isEmptyFilter(filter: HistoryFilter): boolean {
  return !Object.values(filter).some(Boolean);
}

/** Returns the types whose entries can match `filter`. */
export function listFilteredTypes(filter: HistoryFilter): CorrectableType[] {
  return CORRECTABLE_TYPES.filter(
    type =>
      (filter.entityType === null || type === filter.entityType) &&
      (filter.applianceId === null ||
        type === 'reading' ||
        type === 'maintenanceEvent') &&
      (!filter.isOutOfRangeOnly || type === 'reading'),
  );
}
