import type { Change } from '../records/entities';
import {
  decideTestPush,
  OWNER,
  RECEIVED_AT,
  STAFF,
} from '../testing/decideTestPush';
import {
  APPLIANCE_ID,
  createAppliance,
  createReading,
  OWNER_ID,
  RESTAURANT_ID,
  STAFF_ID,
} from '../testing/factories';

const appliance: Change<'appliance'> = {
  entityType: 'appliance',
  record: createAppliance({ id: APPLIANCE_ID }),
};

function createReadingChange(overrides = {}) {
  return { entityType: 'reading', record: createReading(overrides) };
}

test('a malformed change does not block the rest of its batch', () => {
  const { results } = decideTestPush(
    STAFF,
    [createReadingChange(), null, createReadingChange()],
    [appliance],
  );

  expect(results.map(result => result.status)).toEqual([
    'accepted',
    'rejected',
    'accepted',
  ]);
});

test('a child finds a parent from earlier in the same push', () => {
  const { writes } = decideTestPush(OWNER, [appliance, createReadingChange()]);

  expect(writes.map(write => write.entityType)).toEqual([
    'appliance',
    'reading',
  ]);
});

test('a record repeated in one push is written once', () => {
  const reading = createReadingChange();

  expect(
    decideTestPush(STAFF, [reading, reading], [appliance]).writes,
  ).toHaveLength(1);
});

test('server fields override the values that the client sends', () => {
  const reading = createReadingChange({
    valueC: 7,
    correctiveAction: 'foodMoved',
    inRange: true,
    restaurantId: APPLIANCE_ID,
    submittedBy: OWNER_ID,
    receivedAt: '2020-01-01T00:00:00.000Z',
  });

  expect(
    decideTestPush(STAFF, [reading], [appliance]).writes[0].record,
  ).toMatchObject({
    inRange: false,
    restaurantId: RESTAURANT_ID,
    submittedBy: STAFF_ID,
    receivedAt: RECEIVED_AT,
  });
});

test.each([
  ['2026-03-02T20:05:00.000Z', null],
  ['2026-03-02T20:06:00.000Z', 360_000],
  ['2026-03-01T20:00:00.000Z', -86_400_000],
])('a reading with sentAt %s has clockSkewMs %s', (sentAt, expectedSkewMs) => {
  const { writes } = decideTestPush(
    STAFF,
    [createReadingChange()],
    [appliance],
    sentAt,
  );

  expect(writes[0].record).toHaveProperty('clockSkewMs', expectedSkewMs);
});

test('a reading dated after its receipt has clockSkewMs although sentAt is correct', () => {
  const { writes } = decideTestPush(
    STAFF,
    [createReadingChange({ takenAt: '2026-03-03T20:00:00.000Z' })],
    [appliance],
  );

  expect(writes[0].record).toHaveProperty('clockSkewMs', 86_400_000);
});

test('a rejected edit carries the stored record', () => {
  const edit = {
    entityType: 'appliance',
    record: { ...appliance.record, name: '' },
  };

  expect(decideTestPush(OWNER, [edit], [appliance]).results[0]).toMatchObject({
    status: 'rejected',
    record: { name: 'Walk-in' },
  });
});
