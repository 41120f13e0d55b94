import { isInRange } from '../readings/safeRange';
import {
  hasEntityType,
  LAST_WRITER_WINS_TYPES,
  type Change,
  type ParsedChange,
} from './entities';
import type { AppendOnlyServerFields } from './fields';

function getTypeSpecificFields(
  change: ParsedChange,
  clockSkewMs: number | null,
): object {
  if (change.entityType === 'member') {
    return { isNameOnly: true, previousNames: [] };
  }
  if (change.entityType === 'reading') {
    return {
      clockSkewMs,
      inRange: isInRange(change.record.valueC, change.record),
    };
  }
  return hasEntityType(change, LAST_WRITER_WINS_TYPES) ? {} : { clockSkewMs };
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
    ...getTypeSpecificFields(change, clockSkewMs),
    restaurantId,
    receivedAt,
    submittedBy,
  };
  // TypeScript does not correlate `entityType` with `record` through a spread.
  return { entityType: change.entityType, record } as Change;
}
