import { ENTITY_TYPES } from '@frimas/domain/records/entities';
import * as factories from '@frimas/domain/testing/factories';
import { createSeededDatabase } from '../testing/createSeededDatabase';
import { listRecords } from './records';

const LUNCH_HOURS = { opensAt: '11:00', closesAt: '14:00' };
const RECORDS_BY_TYPE = {
  restaurant: factories.createRestaurant({
    openingHours: [null, ...Array(6).fill(LUNCH_HOURS)],
    permitNumber: '00123',
    inviteCode: '2345ABCD',
  }),
  member: factories.createMember({ displayName: 'Nguyễn' }),
  appliance: factories.createAppliance({ usageHours: LUNCH_HOURS }),
  cleaningTask: factories.createCleaningTask({ area: '' }),
  dish: factories.createDish({ name: '["Bœuf"] 🍲' }),
  menuPublication: factories.createMenuPublication(),
  reading: factories.createReading({ valueC: -18.5, note: 'null' }),
  taskCompletion: factories.createTaskCompletion({ note: 'a\n"b" \\' }),
  maintenanceEvent: factories.createMaintenanceEvent({ doneBy: null }),
  delivery: factories.createDelivery({ clockSkewMs: -86_400_000 }),
  lotAssignment: factories.createLotAssignment(),
};

test.each(ENTITY_TYPES)(
  'a stored %s is read back unchanged',
  async entityType => {
    const record = RECORDS_BY_TYPE[entityType];

    const database = await createSeededDatabase({ [entityType]: [record] });

    expect(await listRecords(database, entityType)).toEqual([
      { ...record, syncState: 'synced' },
    ]);
  },
);

test('every accepted temperature is read back exactly', async () => {
  const valuesC = Array.from(
    { length: 3401 },
    (_, index) => (index - 400) / 10,
  );

  const database = await createSeededDatabase({
    reading: valuesC.map(valueC => factories.createReading({ valueC })),
  });

  const readings = await listRecords(database, 'reading');
  expect(readings.map(reading => reading.valueC)).toEqual(valuesC);
});
