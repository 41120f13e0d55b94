import type { Change } from '../records/entities';
import { decidePush } from '../sync/decidePush';
import { parseChange } from '../sync/parseChange';
import type { Actor } from '../sync/pushContext';
import { OWNER_ID, RESTAURANT_ID, STAFF_ID } from './factories';

export const OWNER: Actor = {
  userId: OWNER_ID,
  restaurantId: RESTAURANT_ID,
  role: 'owner',
};
export const STAFF: Actor = {
  userId: STAFF_ID,
  restaurantId: RESTAURANT_ID,
  role: 'staff',
};

/** Six hours after the factories' `CREATED_AT`. */
export const RECEIVED_AT = '2026-03-02T20:00:00.000Z';

export function decideTestPush(
  actor: Actor,
  changes: unknown[],
  storedChanges: Change[] = [],
  sentAt = RECEIVED_AT,
) {
  return decidePush({
    actor,
    parseResults: changes.map(change => parseChange(change)),
    storedChanges,
    sentAt,
    receivedAt: RECEIVED_AT,
  });
}
