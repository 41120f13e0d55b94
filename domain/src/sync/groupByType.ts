import {
  ENTITY_TYPES,
  type Change,
  type EntityType,
  type RecordKey,
} from '../records/entities';

/** Returns the records of each entity type in `changes`, parents first. */
export function groupRecordsByType(
  changes: readonly Change[],
): { entityType: EntityType; records: Change['record'][] }[] {
  return ENTITY_TYPES.map(entityType => ({
    entityType,
    records: changes
      .filter(change => change.entityType === entityType)
      .map(change => change.record),
  })).filter(({ records }) => records.length > 0);
}

/** Returns the distinct ids of each entity type in `keys`. */
export function groupIdsByType(
  keys: readonly RecordKey[],
): { entityType: EntityType; ids: string[] }[] {
  const idsByType = new Map<EntityType, Set<string>>();
  for (const { entityType, id } of keys) {
    const ids = idsByType.get(entityType) ?? new Set();
    idsByType.set(entityType, ids.add(id));
  }
  return [...idsByType].map(([entityType, ids]) => ({
    entityType,
    ids: [...ids],
  }));
}
