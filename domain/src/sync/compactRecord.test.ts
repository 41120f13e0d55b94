import type { z } from 'zod';
import { ENTITY_TYPES, RECORD_SCHEMAS, type Change } from '../records/entities';
import * as factories from '../testing/factories';
import { compactRecord } from './compactRecord';
import { parseChange } from './parseChange';
import { parseReceipt } from './parseReceipt';

const RECORDS_BY_TYPE = {
  restaurant: factories.createRestaurant({ isAlertEmailEnabled: false }),
  member: factories.createMember({ active: false }),
  appliance: factories.createAppliance({ minC: null }),
  cleaningTask: factories.createCleaningTask({ area: '' }),
  dish: factories.createDish({ archived: true }),
  menuPublication: factories.createMenuPublication({ menuPublished: false }),
  reading: factories.createReading({
    valueC: 0,
    minC: null,
    photoProposedC: 0,
  }),
  taskCompletion: factories.createTaskCompletion(),
  maintenanceEvent: factories.createMaintenanceEvent({ doneBy: null }),
  delivery: factories.createDelivery({ temperatureC: 0 }),
  lotAssignment: factories.createLotAssignment({ isRemoval: true }),
};

test.each(ENTITY_TYPES)(
  'a compact %s is parsed as the whole one',
  entityType => {
    const change = {
      entityType,
      record: RECORDS_BY_TYPE[entityType],
    } as Change;

    const parseResult = parseChange({
      entityType,
      record: compactRecord(change),
    });

    expect(parseResult).toEqual({ ...parseChange(change), isValid: true });
  },
);

test('a reading with only defaults keeps only its required fields', () => {
  const record = compactRecord({
    entityType: 'reading',
    record: factories.createReading(),
  });

  expect(Object.keys(record)).toEqual([
    'id',
    'applianceId',
    'valueC',
    'minC',
    'maxC',
    'source',
    'takenAt',
    'takenBy',
    'createdAt',
  ]);
});

// Released apps omit these values, so a changed default would alter their records.
test('the non-null scalar defaults equal the released values', () => {
  const defaultEntries = ENTITY_TYPES.flatMap(entityType =>
    Object.entries<z.ZodType>(RECORD_SCHEMAS[entityType].shape).map(
      ([field, schema]) => [
        `${entityType}.${field}`,
        schema.safeParse(undefined).data ?? null,
      ],
    ),
  ).filter(([, value]) => value !== null && !Array.isArray(value));

  expect(Object.fromEntries(defaultEntries)).toEqual({
    'restaurant.maintenanceReminderTime': '09:00',
    'restaurant.isAlertEmailEnabled': true,
    'restaurant.isOverdueEmailEnabled': true,
    'member.role': 'staff',
    'member.active': true,
    'appliance.archived': false,
    'dish.archived': false,
    'reading.isVoid': false,
    'taskCompletion.isVoid': false,
    'maintenanceEvent.isVoid': false,
    'delivery.isVoid': false,
    'lotAssignment.isRemoval': false,
  });
});

test('a synced record keeps its receipt', () => {
  const receipt = { receivedAt: factories.CREATED_AT, clockSkewMs: 600_000 };

  const record = compactRecord({
    entityType: 'reading',
    record: factories.createReading(receipt),
  });

  expect(parseReceipt({ record })).toEqual(receipt);
});
