import { getAuthorId } from '../records/author';
import type { Change, ParsedChange, RecordKey } from '../records/entities';
import type { ParseResult } from './parseChange';

export function formatRecordKey({ entityType, id }: RecordKey): string {
  return `${entityType} ${id}`;
}

export function formatChangeKey({ entityType, record }: Change): string {
  return formatRecordKey({ entityType, id: record.id });
}

export function getParentKey({
  entityType,
  record,
}: ParsedChange): RecordKey | null {
  switch (entityType) {
    case 'reading':
    case 'maintenanceEvent':
      return { entityType: 'appliance', id: record.applianceId };
    case 'taskCompletion':
      return { entityType: 'cleaningTask', id: record.taskId };
    case 'lotAssignment':
      return { entityType: 'dish', id: record.dishId };
    default:
      return null;
  }
}

export function getAuthorKey(change: ParsedChange): RecordKey | null {
  const id = getAuthorId(change);
  return id === null ? null : { entityType: 'member', id };
}

export function getOriginalKey({
  entityType,
  record,
}: ParsedChange): RecordKey | null {
  return 'amendsId' in record && record.amendsId !== null
    ? { entityType, id: record.amendsId }
    : null;
}

/** Lists the stored records that `decidePush` needs for `parseResults`. A key may repeat. */
export function listReferencedKeys(parseResults: ParseResult[]): RecordKey[] {
  return parseResults
    .flatMap(result =>
      result.isValid
        ? [
            result.key,
            getParentKey(result.change),
            getAuthorKey(result.change),
            getOriginalKey(result.change),
          ]
        : [result.key],
    )
    .filter(key => key !== null);
}
