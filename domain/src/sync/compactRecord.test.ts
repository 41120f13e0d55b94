import { ENTITY_TYPES, type Change } from '../records/entities';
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

test('a synced record keeps its receipt', () => {
  const receipt = { receivedAt: factories.CREATED_AT, clockSkewMs: 600_000 };

  const record = compactRecord({
    entityType: 'reading',
    record: factories.createReading(receipt),
  });

  expect(parseReceipt({ record })).toEqual(receipt);
});
