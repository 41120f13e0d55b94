import type { Delivery } from '../records/delivery';
import type {
  Change,
  CorrectableType,
  ParsedChange,
} from '../records/entities';
import type { MaintenanceEvent } from '../records/maintenanceEvent';
import type { Reading } from '../records/reading';

/** The fields that a correction can replace. Each record type has some of them. */
export type CorrectedFields = Partial<
  Pick<
    Reading,
    'isVoid' | 'note' | 'valueC' | 'correctiveAction' | 'correctiveActionText'
  > &
    Pick<MaintenanceEvent, 'date' | 'description'> &
    Pick<Delivery, 'supplier' | 'status' | 'mediaId' | 'lines' | 'temperatureC'>
>;

interface CorrectionMetadata {
  id: string;
  authorId: string;
  createdAt: string;
  amendmentReason: string | null;
}

/** Returns the row that replaces `fields` in an entry's `current` version. It restores a voided entry unless `fields.isVoid` is true. */
export function buildCorrection(
  { entityType, record }: Change<CorrectableType>,
  fields: CorrectedFields,
  { authorId, ...metadata }: CorrectionMetadata,
): ParsedChange<CorrectableType> {
  const newFields = {
    isVoid: false,
    ...fields,
    ...metadata,
    amendsId: record.amendsId ?? record.id,
  };
  switch (entityType) {
    case 'reading': {
      const reading = { ...record, ...newFields, takenBy: authorId };
      const source =
        reading.valueC === record.valueC ? record.source : 'manual';
      return { entityType, record: { ...reading, source } };
    }
    case 'taskCompletion':
      return {
        entityType,
        record: { ...record, ...newFields, doneBy: authorId },
      };
    case 'maintenanceEvent':
      return {
        entityType,
        record: { ...record, ...newFields, doneBy: authorId },
      };
    case 'delivery':
      return {
        entityType,
        record: { ...record, ...newFields, loggedBy: authorId },
      };
  }
}
