import isEqual from 'fast-deep-equal';
import type { Rejection } from '../api/sync';
import { rebaseDishEdit } from '../menu/dishEditScope';
import { getMissingCorrectiveField } from '../readings/correctiveAction';
import {
  CORRECTABLE_TYPES,
  hasEntityType,
  LAST_WRITER_WINS_TYPES,
  type Change,
  type LastWriterWinsType,
  type ParsedChange,
} from '../records/entities';
import { getLargeClockSkewMs } from '../time/clockSkew';
import { checkCorrection } from './checkCorrection';
import { checkPermission } from './checkPermission';
import type { PushContext } from './pushContext';
import { formatRecordKey, getParentKey } from './references';
import { updatePreviousSchedules } from './updatePreviousSchedules';

/** The fields whose stored value can differ from the pushed one. */
const ADJUSTED_FIELDS = ['createdAt', 'updatedAt', 'previousSchedules'];

export type Decision =
  | { outcome: 'write'; change: ParsedChange }
  | { outcome: 'replay' }
  | { outcome: 'superseded' }
  | { outcome: 'rejected'; rejection: Rejection };

/** Tells whether `stored` already holds every pushed field, apart from `ignoredFields`. */
function hasSameContent(
  change: ParsedChange,
  stored: Change,
  ignoredFields: string[] = [],
): boolean {
  const storedValues = new Map<string, unknown>(Object.entries(stored.record));
  return Object.entries(change.record).every(
    ([field, value]) =>
      ignoredFields.includes(field) || isEqual(value, storedValues.get(field)),
  );
}

function checkNewRecord(
  change: ParsedChange,
  context: PushContext,
): Rejection | null {
  const parentKey = getParentKey(change);
  if (parentKey !== null && !context.findChange(parentKey)) {
    return {
      errorCode: 'parent_not_found',
      message: `${formatRecordKey(parentKey)} does not exist`,
    };
  }
  if (change.entityType === 'reading' && !change.record.isVoid) {
    const missingField = getMissingCorrectiveField(change.record);
    if (missingField !== null) {
      return {
        errorCode: 'corrective_action_required',
        message: `${missingField} is required for valueC ${change.record.valueC}`,
      };
    }
  }
  return hasEntityType(change, CORRECTABLE_TYPES)
    ? checkCorrection(change, context)
    : null;
}

function decideInsert(
  change: ParsedChange,
  stored: Change | undefined,
  context: PushContext,
): Decision {
  if (!stored) {
    const rejection = checkNewRecord(change, context);
    return rejection
      ? { outcome: 'rejected', rejection }
      : { outcome: 'write', change };
  }
  if (hasSameContent(change, stored)) {
    return { outcome: 'replay' };
  }
  // The member routes rename and deactivate members, so a different stored version is the newer one.
  if (change.entityType === 'member') {
    return { outcome: 'superseded' };
  }
  return {
    outcome: 'rejected',
    rejection: {
      errorCode: 'record_immutable',
      message: `${change.entityType} ${change.record.id} exists with other values; push a correction with amendsId`,
    },
  };
}

/** Keeps a stale device from reverting the parts of a dish that it did not edit. */
function applyEditScope(
  change: ParsedChange<LastWriterWinsType>,
  stored: Change | undefined,
): ParsedChange<LastWriterWinsType> {
  if (
    change.entityType !== 'dish' ||
    stored?.entityType !== 'dish' ||
    !change.editScope
  ) {
    return change;
  }
  const record = rebaseDishEdit(change.record, change.editScope, stored.record);
  return { entityType: 'dish', record };
}

function decideLastWriterWins(
  change: ParsedChange<LastWriterWinsType>,
  stored: Change | undefined,
  { sentAt, receivedAt }: PushContext,
): Decision {
  const clockSkewMs = getLargeClockSkewMs(sentAt, receivedAt) ?? 0;
  const convertToServerMs = (instant: string): number =>
    Date.parse(instant) - clockSkewMs;
  const convertToStoredInstant = (instant: string): string =>
    new Date(
      Math.max(0, Math.min(convertToServerMs(instant), Date.parse(receivedAt))),
    ).toISOString();

  const storedRecord =
    stored && hasEntityType(stored, LAST_WRITER_WINS_TYPES)
      ? stored.record
      : undefined;
  if (
    storedRecord &&
    convertToServerMs(change.record.updatedAt) <=
      Date.parse(storedRecord.updatedAt)
  ) {
    return {
      outcome:
        stored && hasSameContent(change, stored, ADJUSTED_FIELDS)
          ? 'replay'
          : 'superseded',
    };
  }

  const record = {
    ...updatePreviousSchedules(change, stored, convertToStoredInstant),
    updatedAt: convertToStoredInstant(change.record.updatedAt),
  };
  if ('createdAt' in record) {
    record.createdAt =
      storedRecord && 'createdAt' in storedRecord
        ? storedRecord.createdAt
        : convertToStoredInstant(record.createdAt);
  }
  return { outcome: 'write', change: { ...change, record } as ParsedChange };
}

/** Decides one validated change against `stored`, the server's record with the same key. */
export function decideChange(
  change: ParsedChange,
  stored: Change | undefined,
  context: PushContext,
): Decision {
  const rejection = checkPermission(change, context);
  if (rejection) {
    return { outcome: 'rejected', rejection };
  }
  return hasEntityType(change, LAST_WRITER_WINS_TYPES)
    ? decideLastWriterWins(applyEditScope(change, stored), stored, context)
    : decideInsert(change, stored, context);
}
