import { ENTITY_TYPES } from '@frimas/domain/records/entities';
import * as factories from '@frimas/domain/testing/factories';
import { createNodeSqlConnection } from '../../dev/fakes/nodeSqlConnection';
import { createDatabase } from './createDatabase';
import { migrateDatabase } from './migrateDatabase';
import { listRecords } from './records';
import { upsertRecords } from './upsertRecords';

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

async function createMigratedDatabase() {
  const database = createDatabase(createNodeSqlConnection());
  await migrateDatabase(database);
  return database;
}

test.each(ENTITY_TYPES)(
  'a stored %s is read back unchanged',
  async entityType => {
    const database = await createMigratedDatabase();
    const record = RECORDS_BY_TYPE[entityType];

    await upsertRecords(database, entityType, [record], 'synced');

    expect(await listRecords(database, entityType)).toEqual([
      { ...record, syncState: 'synced' },
    ]);
  },
);

test('every accepted temperature is read back exactly', async () => {
  const database = await createMigratedDatabase();
  const valuesC = Array.from(
    { length: 3401 },
    (_, index) => (index - 400) / 10,
  );

  await upsertRecords(
    database,
    'reading',
    valuesC.map(valueC => factories.createReading({ valueC })),
    'synced',
  );

  const readings = await listRecords(database, 'reading');
  expect(readings.map(reading => reading.valueC)).toEqual(valuesC);
});
