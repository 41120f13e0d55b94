import { isInRange } from '../readings/safeRange';
import { getFutureSkewMs } from '../time/clockSkew';
import {
  hasEntityType,
  LAST_WRITER_WINS_TYPES,
  type Change,
  type ParsedChange,
} from './entities';
import type { AppendOnlyServerFields } from './fields';

function getTypeSpecificFields(
  change: ParsedChange,
  receivedAt: string | null,
  pushSkewMs: number | null,
): object {
  if (change.entityType === 'member') {
    return { isNameOnly: true, previousNames: [] };
  }
  if (change.entityType === 'reading') {
    return {
      clockSkewMs:
        pushSkewMs ?? getFutureSkewMs(change.record.takenAt, receivedAt),
      inRange: isInRange(change.record.valueC, change.record),
    };
  }
  if (hasEntityType(change, LAST_WRITER_WINS_TYPES)) {
    return {};
  }
  return {
    clockSkewMs:
      pushSkewMs ?? getFutureSkewMs(change.record.createdAt, receivedAt),
  };
}

/**
 * Builds the record to store from a validated one. `previousRecord`, the version
 * being replaced, supplies the read-only fields (a restaurant's `menuSlug`).
 */
export function addServerFields(
  change: ParsedChange,
  {
    restaurantId,
    receivedAt,
    submittedBy,
    clockSkewMs,
  }: AppendOnlyServerFields,
  previousRecord?: Change['record'],
): Change {
  const record = {
    ...previousRecord,
    ...change.record,
    ...getTypeSpecificFields(change, receivedAt, clockSkewMs),
    restaurantId,
    receivedAt,
    submittedBy,
  };
  // TypeScript does not correlate `entityType` with `record` through a spread.
  return { entityType: change.entityType, record } as Change;
}
