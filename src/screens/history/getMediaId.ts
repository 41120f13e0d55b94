import type { EntryVersion } from '@frimas/domain/history/historyEntry';

export function getMediaId(record: EntryVersion['record']): string | null {
  return 'mediaId' in record ? record.mediaId : null;
}
