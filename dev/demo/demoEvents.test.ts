import {
  ENTITY_TYPES,
  type Change,
  type EntityType,
  type RecordByType,
} from '@frimas/domain/records/entities';
import { computeAgenda } from '@frimas/domain/schedule/agenda';
import { decidePush } from '@frimas/domain/sync/decidePush';
import { parseChange } from '@frimas/domain/sync/parseChange';
import {
  createMember,
  createRestaurant,
  OWNER_ID,
  RESTAURANT_ID,
  STAFF_ID,
} from '@frimas/domain/testing/factories';
import { listDemoEvents } from './demoEvents';

const SEED_INSTANTS = [
  ...Array.from(
    { length: 24 },
    (_, hour) => `2027-03-01T${String(hour).padStart(2, '0')}:00-05:00`,
  ),
  '2027-03-14T08:00-04:00',
  '2027-11-07T08:00-05:00',
  '2027-12-31T23:59-05:00',
];

function decideDemoPush(instant: string) {
  const now = new Date(instant);
  const restaurant = createRestaurant();
  const events = listDemoEvents(
    restaurant,
    { ownerId: OWNER_ID, staffId: STAFF_ID },
    now.getTime(),
  );
  return decidePush({
    parseResults: events.map(event => parseChange(event)),
    storedChanges: [
      { entityType: 'restaurant', record: restaurant },
      { entityType: 'member', record: createMember({ id: OWNER_ID }) },
      { entityType: 'member', record: createMember({ id: STAFF_ID }) },
    ],
    actor: { userId: OWNER_ID, restaurantId: RESTAURANT_ID, role: 'owner' },
    sentAt: now.toISOString(),
    receivedAt: now.toISOString(),
  });
}

function listRecords<Type extends EntityType>(
  changes: Change[],
  entityType: Type,
) {
  return changes
    .filter(change => change.entityType === entityType)
    .map(change => change.record as RecordByType[Type]);
}

test('the demo has records of every entity type', () => {
  const { writes } = decideDemoPush('2027-03-01T09:00-05:00');

  expect(new Set(writes.map(write => write.entityType))).toEqual(
    new Set(ENTITY_TYPES),
  );
});

describe.each(SEED_INSTANTS)('seeded at %s', instant => {
  const { results, writes } = decideDemoPush(instant);

  test('every record is accepted', () => {
    expect(results.filter(result => result.status !== 'accepted')).toEqual([]);
  });

  test('the agenda has a mix of statuses', () => {
    const snapshot = {
      restaurant: listRecords(writes, 'restaurant')[0],
      appliances: listRecords(writes, 'appliance'),
      latestReadings: listRecords(writes, 'reading'),
      maintenanceEvents: listRecords(writes, 'maintenanceEvent'),
      tasks: listRecords(writes, 'cleaningTask'),
      latestCompletions: listRecords(writes, 'taskCompletion'),
    };

    const { items } = computeAgenda(snapshot, Date.parse(instant));

    expect(items.map(item => item.status)).toEqual(
      expect.arrayContaining(['overdue', 'due', 'done']),
    );
  });
});
