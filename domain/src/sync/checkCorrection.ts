import isEqual from 'fast-deep-equal';
import type { Rejection } from '../api/sync';
import { isReasonRequired } from '../corrections/isReasonRequired';
import { getAuthorId } from '../records/author';
import {
  CORRECTABLE_TYPES,
  hasEntityType,
  type CorrectableType,
  type ParsedChange,
} from '../records/entities';
import type { PushContext } from './pushContext';
import { formatRecordKey, getOriginalKey } from './references';

/** Returns the fields that a correction must copy from its original. */
function getFixedFields({
  entityType,
  record,
}: ParsedChange<CorrectableType>): object {
  switch (entityType) {
    case 'reading':
      return {
        applianceId: record.applianceId,
        minC: record.minC,
        maxC: record.maxC,
        takenAt: record.takenAt,
      };
    case 'taskCompletion':
      return { taskId: record.taskId, doneAt: record.doneAt };
    case 'maintenanceEvent':
      return { applianceId: record.applianceId, kind: record.kind };
    case 'delivery':
      return {};
  }
}

function createRejection(message: string): Rejection {
  return { errorCode: 'invalid_correction', message };
}

/** Returns why the correction fields of `change` are refused, or `null` when they are valid. */
export function checkCorrection(
  change: ParsedChange<CorrectableType>,
  { actor, findChange }: PushContext,
): Rejection | null {
  const { amendmentReason, isVoid, createdAt } = change.record;
  const originalKey = getOriginalKey(change);
  if (originalKey === null) {
    return isVoid || amendmentReason !== null
      ? createRejection('isVoid and amendmentReason require amendsId')
      : null;
  }

  const original = findChange(originalKey);
  if (!original || !hasEntityType(original, CORRECTABLE_TYPES)) {
    return {
      errorCode: 'parent_not_found',
      message: `amendsId names ${formatRecordKey(originalKey)}, which does not exist`,
    };
  }
  if (original.record.amendsId !== null) {
    return createRejection(
      `amendsId must name the original, ${original.record.amendsId}`,
    );
  }

  const expectedFields = getFixedFields(original);
  if (!isEqual(getFixedFields(change), expectedFields)) {
    return createRejection(
      `a correction must keep the original's ${JSON.stringify(expectedFields)}`,
    );
  }

  const authorId = getAuthorId(change) ?? actor.userId;
  if (
    amendmentReason === null &&
    isReasonRequired(original, {
      authorId,
      role: actor.role,
      isVoid,
      createdAt,
    })
  ) {
    return {
      errorCode: 'amendment_reason_required',
      message:
        "amendmentReason is required, except for an author's edit or an owner's correction within 15 minutes",
    };
  }
  return null;
}
