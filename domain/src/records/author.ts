import type { ParsedChange } from './entities';

/** Returns the member that the record names as its author, or `null` when it names none. */
export function getAuthorId({
  entityType,
  record,
}: ParsedChange): string | null {
  switch (entityType) {
    case 'reading':
      return record.takenBy;
    case 'taskCompletion':
    case 'maintenanceEvent':
      return record.doneBy;
    case 'delivery':
      return record.loggedBy;
    case 'lotAssignment':
      return record.assignedBy;
    default:
      return null;
  }
}
