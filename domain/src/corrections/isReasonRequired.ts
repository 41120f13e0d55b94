import { getAuthorId } from '../records/author';
import type { Change, CorrectableType } from '../records/entities';
import type { Role } from '../records/member';
import { isWithinEditWindow } from './editWindow';

interface CorrectionAttempt {
  authorId: string;
  role: Role;
  isVoid: boolean;
  createdAt: string;
}

/**
 * Within the edit window, an owner can edit or delete `original` and its author can
 * edit it. Every other correction is an amendment, which needs `amendmentReason`.
 */
export function isReasonRequired(
  original: Change<CorrectableType>,
  attempt: CorrectionAttempt,
): boolean {
  if (!isWithinEditWindow(original.record.createdAt, attempt.createdAt)) {
    return true;
  }
  if (attempt.role === 'owner') {
    return false;
  }
  const originalAuthorId = getAuthorId(original) ?? original.record.submittedBy;
  return attempt.isVoid || attempt.authorId !== originalAuthorId;
}
