import { isOutOfRangeEntry } from '@frimas/domain/history/historyEntry';
import type { CorrectableType } from '@frimas/domain/records/entities';
import type { IconName } from '../../components/Icon';
import type { LocalEntry } from '../../database/historyEntries';
import type { Tone } from '../../theme/colors';

export const ENTRY_TYPE_ICONS: Record<CorrectableType, IconName> = {
  reading: 'thermometer-outline',
  taskCompletion: 'sparkles-outline',
  maintenanceEvent: 'construct-outline',
  delivery: 'cube-outline',
};

export function getEntryTone(entry: LocalEntry): Tone {
  if (entry.current.isVoid) {
    return 'neutral';
  }
  if (isOutOfRangeEntry(entry)) {
    return 'danger';
  }
  return entry.entityType === 'reading' || entry.entityType === 'taskCompletion'
    ? 'success'
    : 'primary';
}
