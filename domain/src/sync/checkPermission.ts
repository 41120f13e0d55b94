import type { Rejection } from '../api/sync';
import {
  hasEntityType,
  LAST_WRITER_WINS_TYPES,
  type ParsedChange,
} from '../records/entities';
import type { PushContext } from './pushContext';
import { getAuthorKey } from './references';

function createRejection(message: string): Rejection {
  return { errorCode: 'forbidden', message };
}

export function isOwnerOnly(change: ParsedChange): boolean {
  if (change.entityType === 'maintenanceEvent') {
    return change.record.kind === 'scheduled';
  }
  return (
    change.entityType === 'lotAssignment' ||
    hasEntityType(change, LAST_WRITER_WINS_TYPES)
  );
}

/** Returns why the actor may not push `change`, or `null` when it may. */
export function checkPermission(
  change: ParsedChange,
  { actor, findChange }: Pick<PushContext, 'actor' | 'findChange'>,
): Rejection | null {
  const { entityType, record } = change;
  if (
    (entityType === 'restaurant' || entityType === 'menuPublication') &&
    record.id !== actor.restaurantId
  ) {
    return createRejection(
      `${entityType}.id must be the caller's restaurantId, received ${record.id}`,
    );
  }
  if (entityType === 'member' && record.role !== 'staff') {
    return createRejection(
      `a pushed member's role must be staff, received ${record.role}`,
    );
  }
  if (actor.role === 'owner') {
    return null;
  }
  if (isOwnerOnly(change)) {
    return createRejection(
      `pushing this ${entityType} requires the owner role`,
    );
  }

  const authorKey = getAuthorKey(change);
  if (authorKey === null || authorKey.id === actor.userId) {
    return null;
  }
  const author = findChange(authorKey);
  return author?.entityType === 'member' && author.record.isNameOnly
    ? null
    : createRejection(
        `author ${authorKey.id} is neither the caller nor a name-only member`,
      );
}
