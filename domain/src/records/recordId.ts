import { v7 as createUuidV7 } from 'uuid';

/**
 * A version 7 UUID starts with its creation time, so each record is appended to the
 * primary key's index. Random ids would make every pulled page rewrite that whole index.
 */
export function createRecordId(createdAtMs = Date.now()): string {
  return createUuidV7({ msecs: createdAtMs });
}
